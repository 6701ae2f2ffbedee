import AsyncStorage from '@react-native-async-storage/async-storage';
import { freeRideWatts } from '@smart-trainer/core/ride/limits';
import { useSession } from '@/stores/session';

const key = () => `freeRideWatts/${useSession.getState().user?.id}`;

// Only a preference: a ride must never fail over it.
const ignoreFailure = () => null;

export const rememberFreeWatts = (watts: number) =>
  void AsyncStorage.setItem(key(), String(watts)).catch(ignoreFailure);

/** A free ride starts where the last one was set, unless that was a sprint to finish on. */
export async function startingFreeWatts(ftpWatts: number) {
  const { min, initial } = freeRideWatts(ftpWatts);
  const last = Number(await AsyncStorage.getItem(key()).catch(ignoreFailure));
  return last >= min && last <= ftpWatts ? last : initial;
}
