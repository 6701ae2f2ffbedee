import { useFocusEffect } from 'expo-router';
import LiveRide from '@/components/ride/LiveRide';
import NoRide from '@/components/ride/NoRide';
import { markOnScreen, useRide } from '@/stores/ride';

export default function RideScreen() {
  const status = useRide((ride) => ride.status);
  useFocusEffect(markOnScreen);
  return status === 'live' || status === 'closing' ? <LiveRide /> : <NoRide status={status} />;
}
