import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { planWorkout, saveFinishedRide, saveWorkout } from '@/services/records';
import { leaveRide } from '@/services/ride/activeRide';
import { startRide } from '@/services/ride/startRide';
import { signOut } from '@/services/session';
import { signInOffline } from '@/services/testing/rider';
import { dayKeyOf } from '@/utils/calendar';

jest.mock('react-native-ble-plx', () =>
  require('@/services/bluetooth/testing/phone').createFakeLibrary(),
);

const APP = join(__dirname, '../app');
const [WORKOUT, RIDE] = [aWorkout(), aRide()];

/** Each route's file, its address, and a text that only its finished screen shows. */
const ROUTES = {
  '(tabs)/index': ['/', WORKOUT.name],
  '(tabs)/library': ['/library', WORKOUT.name],
  '(tabs)/plan': ['/plan', WORKOUT.name],
  '(tabs)/history': ['/history', 'Free ride'],
  '(tabs)/account': ['/account', 'rider@example.com'],
  build: ['/build', 'Generate'],
  'workout/[id]': [`/workout/${WORKOUT.id}`, 'Warm-up'],
  devices: ['/devices', 'Test Trainer'],
  ride: ['/ride', 'No ride in progress'],
  'summary/[id]': [`/summary/${RIDE.id}`, 'Export FIT'],
  paywall: ['/paywall', 'Monthly'],
  '+not-found': ['/nowhere', 'Home'],
} as const;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Text outside a Text is harmless in a browser, and an error on a phone. */
function looseText(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

async function open(initialUrl: string) {
  renderRouter(APP, { initialUrl });
  for (let step = 0; step < 3; step++) await pass(1000);
  expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
}

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(async () => {
  await act(() => leaveRide());
  await act(signOut);
  jest.useRealTimers();
  expect(complaints.flatMap((spy) => spy.mock.calls.splice(0))).toEqual([]);
});

test('every route is listed here', () => {
  const files = readdirSync(APP, { recursive: true })
    .map((file) => String(file).replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  const listed = [...Object.keys(ROUTES), '(auth)/welcome', '(auth)/onboarding'];
  expect(listed.map((route) => `${route}.tsx`).sort()).toEqual(files.sort());
});

test('a phone opens on Welcome when nobody is signed in', async () => {
  await open('/');
  expect(screen).toHavePathname('/welcome');
  expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
});

test('a phone opens on Onboarding for a rider with no profile', async () => {
  await signInOffline(null);
  await open('/');
  expect(screen).toHavePathname('/onboarding');
  expect(screen.getByLabelText(/FTP/)).toBeOnTheScreen();
});

test.each(['/', '/library', '/plan', '/history'])('%s renders for a new rider', async (url) => {
  await signInOffline();
  await open(url);
  expect(screen).toHavePathname(url);
  expect(screen.queryAllByRole('heading')).not.toEqual([]);
});

describe('for a rider with a workout, a plan and a ride', () => {
  beforeEach(async () => {
    await signInOffline();
    await saveWorkout(WORKOUT);
    await planWorkout(WORKOUT.id, dayKeyOf(new Date()));
    await saveFinishedRide(RIDE);
  });

  test.each(Object.entries(ROUTES))('%s renders on a phone', async (_route, [url, text]) => {
    await open(url);
    expect(screen.queryAllByText(text, { exact: false })).not.toEqual([]);
  });

  test('Home leads into a ride in progress', async () => {
    await open('/');
    act(() => startRide(WORKOUT));
    await pass(0);
    await pass(3000);
    expect(screen).toHavePathname('/ride');
    expect(screen.getByTestId('ride-elapsed')).toHaveTextContent('0:03');
  });
});
