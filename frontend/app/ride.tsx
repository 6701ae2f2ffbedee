import { useFocusEffect } from 'expo-router';
import LiveRide from '@/components/ride/LiveRide';
import NoRide from '@/components/ride/NoRide';
import { useRide } from '@/stores/ride';

function markOnScreen() {
  useRide.setState({ isOnScreen: true });
  return () => useRide.setState({ isOnScreen: false });
}

export default function RideScreen() {
  const status = useRide((ride) => ride.status);
  useFocusEffect(markOnScreen);
  return status === 'live' || status === 'saving' ? <LiveRide /> : <NoRide status={status} />;
}
