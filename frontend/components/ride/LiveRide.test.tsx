import { step } from '@smart-trainer/core/testing/records';
import { toIntervals } from '@smart-trainer/core/workout/intervals';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import RideScreen from '@/app/ride';
import QuestionHost from '@/components/ui/QuestionHost';
import { currentStore } from '@/services/deviceStore';
import { leaveRide } from '@/services/ride/activeRide';
import { startRide } from '@/services/ride/startRide';
import { signOut } from '@/services/session';
import { signInOffline } from '@/services/testing/rider';
import { useRecords } from '@/stores/records';
import { cueHaptic } from '@/utils/haptics';
import UnfinishedRide from './UnfinishedRide';

jest.mock('@/utils/haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const WORKOUT = {
  id: '0b0e6c0e-3f0a-4c56-9f55-2f6a3d1c7a10',
  name: 'Two steps',
  origin: 'manual' as const,
  intervals: toIntervals([step('warmup', 60, 60), step('work', 300, 100)]),
};

const Blank = () => null;
const Layout = () => (
  <>
    <Stack />
    <UnfinishedRide />
    <QuestionHost />
  </>
);

const launch = () =>
  renderRouter({
    _layout: Layout,
    index: Blank,
    paywall: Blank,
    ride: RideScreen,
    'summary/[id]': Blank,
  });
const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));

async function ride(workout: Parameters<typeof startRide>[0]) {
  launch();
  act(() => startRide(workout));
  await screen.findByTestId('ride-power');
}

beforeEach(() => signInOffline());
afterEach(async () => {
  await act(() => leaveRide());
  await act(signOut);
  jest.useRealTimers();
});

it('rides a workout on a phone, marks each interval, and saves it', async () => {
  await ride(WORKOUT);
  expect(screen.getByTestId('ride-target')).toHaveTextContent('150');
  expect(screen.getByTestId('ride-power')).toHaveTextContent('—');
  await pass(58);
  expect(screen.getByTestId('ride-time-left')).toHaveTextContent('2');
  expect(cueHaptic).not.toHaveBeenCalled();
  await pass(2);
  expect(cueHaptic).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText('Decrease Intensity'));
  expect(screen.getByTestId('ride-target')).toHaveTextContent('238');
  const slider = screen.getByLabelText('Intensity');
  fireEvent(slider, 'slidingStart', 95);
  fireEvent(slider, 'valueChange', 120);
  expect(screen.getByTestId('ride-target')).toHaveTextContent('238');
  fireEvent(slider, 'slidingComplete', 120);
  expect(screen.getByTestId('ride-target')).toHaveTextContent('300');

  press('end');
  press('confirm');
  await waitFor(() => expect(useRecords.getState().rides).toHaveLength(1));
  const [saved] = useRecords.getState().rides!;
  expect(saved).toMatchObject({ workoutId: WORKOUT.id, summary: { durationSec: 60 } });
  await waitFor(() => expect(screen).toHavePathname(`/summary/${saved!.id}`));
  expect(await currentStore().journal.rideIds()).toEqual([]);
});

it('offers back a ride that was cut short, and saves it on request', async () => {
  await ride(null);
  await pass(90);
  screen.unmount();
  await pass(1);
  launch();
  expect(await screen.findByText(/Free ride stopped after 1 min 30 s/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Save ride'));
  await waitFor(() => expect(useRecords.getState().rides?.[0]?.summary.durationSec).toBe(90));
});

it('opens the Paywall for a locked workout', async () => {
  launch();
  act(() => startRide({ ...WORKOUT, origin: 'pro_coach' }));
  await waitFor(() => expect(screen).toHavePathname('/paywall'));
  expect(await currentStore().journal.rideIds()).toEqual([]);
});
