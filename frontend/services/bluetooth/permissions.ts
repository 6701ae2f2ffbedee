import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12 = 31;

/** iOS asks by itself when the manager is created, and reports a refusal as a radio state. */
function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBluetoothPermission({ mayAsk }: { mayAsk: boolean }) {
  const needed = neededPermissions();
  const granted = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
  if (granted.every(Boolean)) return true;
  if (!mayAsk) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((name) => answers[name] === 'granted');
}
