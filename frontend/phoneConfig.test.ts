import { afterEach, expect, test, vi } from 'vitest';
import { expo } from '../scripts/expo';
import completeConfig from './app.config';

const config = JSON.parse(String(expo(['config', '--type', 'introspect', '--json'], 'pipe')));
const { android, ios } = config._internal.modResults;

afterEach(() => vi.unstubAllEnvs());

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

test('a release is not built without an HTTPS server to talk to', () => {
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');
  for (const address of [undefined, 'http://192.168.1.20:5280']) {
    vi.stubEnv('API_URL', address);
    expect(() => completeConfig({ config: {} })).toThrow('needs API_URL');
  }
  vi.stubEnv('API_URL', 'https://rides.example.com');
  expect(completeConfig({ config: {} }).extra.apiUrl).toBe('https://rides.example.com');
});
