import { expect, test } from 'vitest';
import { expo } from '../scripts/expo';

const config = JSON.parse(String(expo(['config', '--type', 'introspect', '--json'], 'pipe')));
const { android, ios } = config._internal.modResults;

test('Android asks for Bluetooth, the network, vibration, and location up to Android 11', () => {
  const { manifest } = android.manifest;
  const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((permission) => permission.$)
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => [
      permission['android:name'].replace('android.permission.', ''),
      permission['android:maxSdkVersion'] ?? permission['android:usesPermissionFlags'] ?? null,
    ]);
  expect(Object.fromEntries(asked)).toEqual({
    BLUETOOTH: null,
    BLUETOOTH_ADMIN: null,
    BLUETOOTH_CONNECT: null,
    BLUETOOTH_SCAN: 'neverForLocation',
    ACCESS_COARSE_LOCATION: '30',
    ACCESS_FINE_LOCATION: '30',
    INTERNET: null,
    ACCESS_NETWORK_STATE: null,
    VIBRATE: null,
  });
});

test('iOS asks for Bluetooth, also in the background, and for a server on the local network', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});
