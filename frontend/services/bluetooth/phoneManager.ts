import { AppState } from 'react-native';
import { BleManager, type State } from 'react-native-ble-plx';
import { useDevices, type RadioState } from '@/stores/devices';
import { hasBluetoothPermission } from './permissions';

const RADIO_STATES: Record<State, RadioState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

let manager: BleManager | null = null;
let isWatchingForPermission = false;

/** The manager is created this late because on iOS that is what brings up the permission prompt. */
export async function wakeManager(options: { mayAsk: boolean }) {
  if (manager) return;
  if (!(await hasBluetoothPermission(options))) {
    useDevices.setState({ radio: 'denied' });
    watchForPermission();
  } else if (!manager) {
    manager = new BleManager();
    manager.onStateChange((state) => useDevices.setState({ radio: RADIO_STATES[state] }), true);
  }
}

/** Android tells nobody when a permission is granted in its settings. */
function watchForPermission() {
  if (isWatchingForPermission) return;
  isWatchingForPermission = true;
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void wakeManager({ mayAsk: false });
  });
}

export function readyManager() {
  if (!manager || useDevices.getState().radio !== 'ready') throw new Error('Bluetooth is not on.');
  return manager;
}
