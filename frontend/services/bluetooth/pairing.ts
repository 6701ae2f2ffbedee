import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import { t } from 'i18next';
import { showToast } from '@/stores/feedback';
import { equipment } from './equipment';

/** Some devices pad their name with spaces or zero bytes. */
export const displayName = (name: string | null | undefined) =>
  name?.split('\0')[0]?.trim() || t('devices.unnamed');

/** Tells the rider when it fails. */
export async function pairDevice(device: KnownDevice) {
  const outcome = await equipment.pairings.pair(device);
  if (outcome === 'unreachable' || outcome === 'unsupported') {
    showToast(t(`devices.pairingFailed.${outcome}`, { name: device.name }), 'danger');
  }
  return outcome === 'paired';
}
