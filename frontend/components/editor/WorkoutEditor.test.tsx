import { aWorkout } from '@smart-trainer/core/testing/records';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import BuildScreen from '@/screens/BuildScreen';
import WorkoutScreen from '@/screens/WorkoutScreen';
import { api } from '@/services/api';
import { currentStore } from '@/services/deviceStore';
import { saveWorkout } from '@/services/records';
import { startRide } from '@/services/ride/startRide';
import { signOut } from '@/services/session';
import { disk } from '@/services/testing/expoSqlite';
import { signInOffline } from '@/services/testing/rider';
import { useEditor } from '@/stores/editor';
import { useFeedback } from '@/stores/feedback';
import { useRecords } from '@/stores/records';

jest.mock('@/services/ride/startRide', () => ({ startRide: jest.fn() }));

const open = (initialUrl: string) =>
  renderRouter({ build: BuildScreen, 'workout/[id]': WorkoutScreen }, { initialUrl });
const press = async (testID: string) => {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
};
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const library = () => useRecords.getState().workouts;

beforeEach(() => {
  disk.full = false;
  return signInOffline();
});
afterEach(async () => {
  await act(signOut);
  jest.useRealTimers();
});

test('a workout is made by hand offline, and ridden with a value that is still being typed', async () => {
  open('/build');
  await press('start-blank');
  await press('add-interval');
  await type('Target', '225 W');
  await press('start-ride');
  expect(startRide.mock.lastCall[0].intervals.map((each) => each.targetPct)).toEqual([55, 90, 45]);
  expect(library()).toEqual([]);

  await press('save-workout');
  await waitFor(() => expect(library()).toMatchObject([{ durationSec: 1200, origin: 'manual' }]));
  expect(await currentStore().drafts.list()).toEqual([]);
});

test('a save that the device refuses is shown, and the edits stay', async () => {
  open(`/workout/${(await saveWorkout(aWorkout())).id}`);
  await press('add-recovery');
  disk.full = true;
  await press('save-workout');
  await waitFor(() => expect(useFeedback.getState().toast?.message).toMatch(/could not store/));
  expect(screen.getByText('Not saved')).toBeTruthy();

  disk.full = false;
  await press('save-workout');
  await waitFor(() => expect(library()).toMatchObject([{ durationSec: 2880 }]));
});

test('a change that arrives while the coach is at work is not overwritten by its answer', async () => {
  const workout = await saveWorkout(aWorkout());
  const cutTo = (count: number) => ({ ...workout, intervals: workout.intervals.slice(0, count) });
  const { credits } = useRecords.getState().standing;
  jest.spyOn(api, 'post').mockImplementationOnce(async () => {
    await saveWorkout(cutTo(2));
    return { data: { workout: cutTo(4), notes: [], coach: 'built-in', credits, freeEditsUsed: 1 } };
  });
  open(`/workout/${workout.id}`);
  await press('ask-coach');
  await type('Change it in words', 'shorter');
  await press('ask-coach');
  expect(await screen.findByText('Save copy')).toBeTruthy();
});

test("the next rider on the device sees nothing of the last one's drafts", async () => {
  const app = open('/build');
  await press('start-blank');
  await type('Workout name', 'Private');
  app.unmount();
  await signOut();
  await signInOffline();
  expect(useEditor.getState().drafts).toEqual({});
  expect(await currentStore().drafts.list()).toEqual([]);
});
