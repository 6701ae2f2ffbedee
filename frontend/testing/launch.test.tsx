import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CAPABILITIES } from '@smart-trainer/core/bluetooth/capabilities';
import { aWorkout, step } from '@smart-trainer/core/testing/records';
import { toIntervals } from '@smart-trainer/core/workout/intervals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { planWorkout, saveWorkout } from '@/services/records';
import { leaveRide } from '@/services/ride/activeRide';
import { signOut } from '@/services/session';
import { signInOffline } from '@/services/testing/rider';
import { dayKeyOf } from '@/utils/calendar';

jest.mock('react-native-ble-plx', () =>
  require('@/services/bluetooth/testing/phone').createFakeLibrary(),
);

async function pass(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

test("one tap after launch, a known trainer holds today's workout", async () => {
  jest.useFakeTimers();
  const { bike } = require('react-native-ble-plx').fake;
  const devices = [{ id: 'trainer', name: 'Test Trainer', capabilities: CAPABILITIES }];
  const roles = { trainer: 'trainer', power: 'trainer' };
  await AsyncStorage.setItem('pairedDevices', JSON.stringify({ devices, roles }));
  const workout = aWorkout({ intervals: toIntervals([step('warmup', 600, 60)]) });
  await signInOffline();
  await saveWorkout(workout);
  await planWorkout(workout.id, dayKeyOf(new Date()));

  renderRouter(join(__dirname, '../app'));
  await pass(3);
  expect(screen.getByTestId('device-chip')).toHaveTextContent('Controlling');
  fireEvent.press(screen.getByTestId('ride-today'));
  await pass(15);

  expect(screen).toHavePathname('/ride');
  expect(bike.trainer.targetW).toBe(150);
  await act(() => leaveRide());
  await act(signOut);
});
