import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { currentStore } from '@/services/deviceStore';
import { saveFinishedRide, saveWorkout, syncNow } from '@/services/records';
import { signOut } from '@/services/session';
import { disk } from '@/services/testing/expoSqlite';
import { signInOffline } from '@/services/testing/rider';
import { useSync } from '@/stores/sync';
import SyncIndicator from './SyncIndicator';

beforeEach(async () => {
  disk.full = false;
  await signInOffline();
  await syncNow();
});
afterEach(() => act(signOut));

const settle = (work: () => Promise<unknown>) => act(() => work().then(syncNow));
const openDetails = () => fireEvent.press(screen.getByRole('button', { name: /sync details/ }));

test('counts what is waiting while offline, and goes away once all is sent', async () => {
  render(<SyncIndicator />);
  expect(screen.getByText('Offline · 1 waiting')).toBeTruthy();

  await settle(() => saveWorkout(aWorkout()));
  expect(screen.getByText('Offline · 2 waiting')).toBeTruthy();

  act(() => useSync.setState({ online: true, waiting: 0, problem: null }));
  expect(screen.queryByRole('button')).toBeNull();
});

test('names a refused record with its reason, and queues it again on request', async () => {
  const { id } = await saveWorkout(aWorkout({ name: 'Hill repeats' }));
  const refusal = { code: 'invalid', message: 'name is too long' };
  await currentStore().write((tx) =>
    tx.put('outbox', `workouts/${id}`, { table: 'workouts', id, refusal }),
  );
  await syncNow();
  render(<SyncIndicator />);

  openDetails();
  expect(screen.getByText('Hill repeats')).toBeTruthy();
  expect(screen.getByText(/name is too long/)).toBeTruthy();

  await settle(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(await screen.findByText('Offline · 2 waiting')).toBeTruthy();
  expect(screen.queryByText('Hill repeats')).toBeNull();
});

test('warns of a ride that is only in memory, until the device has room for it', async () => {
  render(<SyncIndicator />);
  disk.full = true;
  await settle(() => saveFinishedRide(aRide()));
  expect(screen.getByText('Ride not stored')).toBeTruthy();

  disk.full = false;
  await act(syncNow);
  expect(screen.getByText('Offline · 2 waiting')).toBeTruthy();
});
