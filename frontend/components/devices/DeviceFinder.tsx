import { useDevices } from '@/stores/devices';
import NearbyList from './NearbyList';

/** A phone scans for as long as its radio is ready. */
export default function DeviceFinder() {
  return useDevices(({ radio }) => radio === 'ready') ? <NearbyList /> : null;
}
