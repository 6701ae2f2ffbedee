import AsyncStorage from '@react-native-async-storage/async-storage';
import { CAPABILITIES } from '@smart-trainer/core/bluetooth/capabilities';
import type { SavedPairings } from '@smart-trainer/core/bluetooth/pairings';
import { DEVICE_ROLES } from '@smart-trainer/core/ride/limits';
import { t } from 'i18next';
import * as z from 'zod/mini';
import { useDevices } from '@/stores/devices';
import { showToast } from '@/stores/feedback';
import { equipment } from './equipment';
import { radio } from './radio';

/** Ids differ from phone to phone, so pairings belong to the device and are never synced. */
const KEY = 'pairedDevices';

const savedSchema = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      capabilities: z.array(z.enum(CAPABILITIES)),
      lastSeen: z.optional(z.number()),
    }),
  ),
  roles: z.partialRecord(z.enum(DEVICE_ROLES), z.string()),
});

/** Pairing again is all that a missing or damaged list costs. */
async function load(): Promise<SavedPairings> {
  try {
    return savedSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
  } catch {
    return { devices: [], roles: {} };
  }
}

function serialize() {
  const { devices, roles } = equipment.pairings.saved();
  return JSON.stringify({ devices: [...devices, ...useDevices.getState().earlier], roles });
}

/** Called once, at launch: brings back the last devices, and stores each change from then on. */
export async function rememberDevices() {
  const saved = await load();
  if (!radio.remembersDevices) useDevices.setState({ earlier: saved.devices });
  else if (saved.devices.length > 0) {
    // An attempt made before the radio wakes is doomed, and the next would be 5 s later.
    await radio.wake({ mayAsk: false });
    equipment.pairings.restore(saved);
  }

  let stored = serialize();
  useDevices.subscribe(() => {
    const text = serialize();
    if (text === stored) return;
    stored = text;
    AsyncStorage.setItem(KEY, text).catch(() => showToast(t('devices.notRemembered'), 'danger'));
  });
}
