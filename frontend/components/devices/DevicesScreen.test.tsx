import '@testing-library/react-native';
import type { FakeBike } from '@smart-trainer/core/bluetooth/testing/fakeBike';
import type { FakeBleManager } from '@/services/bluetooth/testing/fakeBleManager';

jest.mock('react-native-ble-plx', () =>
  require('@/services/bluetooth/testing/phone').createFakeLibrary(),
);
jest.mock('expo-router', () => ({ router: {} }));

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

let ui: typeof import('@testing-library/react-native');
let native: typeof import('react-native');
let bike: FakeBike;
let manager: FakeBleManager;
let isAllowed: boolean;

const pass = (ms: number) => ui.act(() => jest.advanceTimersByTimeAsync(ms));
const storage = () => require('@react-native-async-storage/async-storage');
const managersCreated = () => require('react-native-ble-plx').BleManager.mock.calls.length;
const card = (name: string) => ui.within(ui.screen.getByLabelText(name));

async function press(name: string | RegExp) {
  ui.fireEvent.press(ui.screen.getByRole('button', { name }));
  await pass(3000);
}

/** A fresh process: every module starts again, and only what is in storage survives. */
async function launch({ android = 0, stored = null as string | null } = {}) {
  ui?.cleanup();
  jest.clearAllTimers();
  jest.resetModules();
  require('@/locales/i18n');
  ui = require('@testing-library/react-native/pure');
  native = require('react-native');
  ({ bike, manager } = require('react-native-ble-plx').fake);
  if (android) {
    manager.os = 'android';
    Object.defineProperties(native.Platform, {
      OS: { value: 'android' },
      Version: { value: android },
    });
  }
  jest.spyOn(native.PermissionsAndroid, 'check').mockImplementation(async () => isAllowed);
  jest
    .spyOn(native.PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, 'denied'])));
  if (stored) await storage().setItem('pairedDevices', stored);
  await require('@/services/bluetooth/rememberedDevices').rememberDevices();
}

async function show(component: 'DevicesScreen' | 'DeviceChip') {
  const Component = require(`./${component}`).default;
  const QuestionHost = require('@/components/ui/QuestionHost').default;
  const { createElement, Fragment } = require('react');
  ui.render(createElement(Fragment, null, createElement(Component), createElement(QuestionHost)));
  await pass(10);
  await pass(4000);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => void (isAllowed = true));
afterAll(() => ui.cleanup());

test('the scan lists devices with live readings, and takes control of none', async () => {
  await launch();
  expect(managersCreated()).toBe(0);
  await show('DevicesScreen');
  const rows = ui.screen.getAllByTestId('nearby-device');
  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveTextContent(/Test Trainer.*Trainer control120 W90 rpm/);
  // Only so many are connected to at once.
  expect(rows[4]).toHaveTextContent(/Test Strap.*Heart rate/);
  expect(bike.trainer.writes).toEqual([]);

  ui.screen.unmount();
  await pass(1000);
  expect(manager.isScanning).toBe(false);
  expect(Object.values(bike.devices).filter((device) => device.isConnected)).toEqual([]);
});

test('a rider pairs by a tap, moves a role and forgets a device', async () => {
  await launch();
  await show('DevicesScreen');
  await press(/Test Trainer/);
  await press(/Test Pedals/);
  expect(card('Test Trainer').getByText('Controlling')).toBeTruthy();
  expect(card('Test Pedals').getByText('Battery 64%')).toBeTruthy();
  expect(card('Test Pedals').getAllByText('In use')).toHaveLength(2);

  await press('Use for power');
  expect(card('Test Pedals').getByRole('button', { name: 'Use for power' })).toBeTruthy();

  await press('Forget Test Trainer');
  await press('Forget');
  expect(ui.screen.getAllByTestId('paired-device')).toHaveLength(1);
  expect(ui.screen.getAllByTestId('nearby-device')[0]).toHaveTextContent(/Test TrainerTap to pair/);
});

test('paired devices reconnect at the next launch, with no scan and no prompt', async () => {
  await launch({ android: 34 });
  await show('DevicesScreen');
  await press(/Test Trainer/);

  await launch({ android: 34, stored: await storage().getItem('pairedDevices') });
  await show('DeviceChip');
  expect(ui.screen.getByTestId('device-chip')).toHaveTextContent('Controlling');
  expect(manager.scanStarts).toBe(0);
  expect(native.PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();

  await ui.act(async () => manager.setState('PoweredOff'));
  await pass(7000);
  expect(ui.screen.getByTestId('device-chip')).toHaveTextContent('Bluetooth off');
  await ui.act(async () => manager.setState('PoweredOn'));
  await pass(1500);
  expect(ui.screen.getByTestId('device-chip')).toHaveTextContent('Controlling');
});

test('a damaged list of devices is an empty one', async () => {
  await launch({ stored: '{"devices":[{"id":' });
  await show('DeviceChip');
  expect(ui.screen.getByTestId('device-chip')).toHaveTextContent('Pair devices');
});

test.each([
  [30, [LOCATION]],
  [31, [SCAN, CONNECT]],
])(
  'on Android API %i a refusal links to settings, and a grant there is noticed',
  async (android, asked) => {
    isAllowed = false;
    await launch({ android });
    await show('DevicesScreen');
    expect(native.PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(asked);
    expect(ui.screen.getByText('Bluetooth is not allowed')).toBeTruthy();
    expect(managersCreated()).toBe(0);
    await press('Open settings');
    expect(native.Linking.openSettings).toHaveBeenCalled();

    isAllowed = true;
    for (const [, listener] of native.AppState.addEventListener.mock.calls) listener('active');
    await pass(10);
    await pass(1000);
    expect(ui.screen.queryByTestId('bluetooth-banner')).toBeNull();
    expect(ui.screen.getAllByTestId('nearby-device')).toHaveLength(5);
  },
);

test.each([
  ['Unauthorized', 'Bluetooth is not allowed'],
  ['PoweredOff', 'Bluetooth is off'],
])('on iOS the state %s links to settings, and nothing is scanned', async (state, title) => {
  await launch();
  manager.state = state;
  await show('DevicesScreen');
  expect(ui.screen.getByText(title)).toBeTruthy();
  await press('Open settings');
  expect(native.Linking.openSettings).toHaveBeenCalled();
  expect(manager.scanStarts).toBe(0);
});

test('on Android, a switch that is off links to its own page', async () => {
  await launch({ android: 30 });
  manager.scanError = { errorCode: 601 };
  await show('DevicesScreen');
  expect(ui.screen.getByText('Location is off')).toBeTruthy();
  await press('Open settings');
  await ui.act(async () => manager.setState('PoweredOff'));
  await press('Open settings');
  expect(native.Linking.sendIntent.mock.calls).toEqual([
    ['android.settings.LOCATION_SOURCE_SETTINGS'],
    ['android.settings.BLUETOOTH_SETTINGS'],
  ]);
});

test('a scan ends by itself and can be repeated, but not more often than Android allows', async () => {
  await launch({ android: 34 });
  for (const device of Object.values(bike.devices)) device.switchOff();
  await show('DevicesScreen');
  await pass(60_000);
  expect(ui.screen.getByText('No new devices found.')).toBeTruthy();
  manager.scanError = { errorCode: 600 };
  for (let tap = 0; tap < 6; tap++) await press('Search again');
  expect(manager.scanStarts).toBe(1 + 5);
  await pass(15_000);
  expect(manager.scanStarts).toBe(1 + 6);
});

test('two pedals with one name are told apart, each with its watts', async () => {
  await launch();
  for (const device of Object.values(bike.devices)) device.switchOff();
  bike.addDevice('C4:00:1A:2B', 'Pedal', bike.powerMeter.firmware);
  bike.addDevice('C4:00:3C:4D', 'Pedal', bike.powerMeter.firmware);
  await show('DevicesScreen');
  const [left, right] = ui.screen.getAllByTestId('nearby-device');
  expect(left).toHaveTextContent(/Pedal \(1A2B\).*120 W/);
  expect(right).toHaveTextContent(/Pedal \(3C4D\).*120 W/);
  expect(ui.screen.getByText(/each reads half your power/)).toBeTruthy();
});

test('a device with no name, or with a padded one, is listed readably', async () => {
  await launch();
  for (const device of Object.values(bike.devices)) device.switchOff();
  bike.addDevice('C4:00:1A:2B', '', bike.strap.firmware);
  bike.addDevice('C4:00:3C:4D', 'Pedal \0\0', bike.powerMeter.firmware);
  await show('DevicesScreen');
  expect(ui.screen.getByText('Pedal')).toBeTruthy();
  expect(ui.screen.getByText('Unnamed device')).toBeTruthy();
});
