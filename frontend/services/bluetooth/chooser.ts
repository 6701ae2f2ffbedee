import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import { t } from 'i18next';
import { useDevices } from '@/stores/devices';
import { showToast } from '@/stores/feedback';
import { displayName, pairDevice } from './pairing';
import { chooseDevice } from './webTransport';

export function forgetEarlier(device: KnownDevice | undefined) {
  useDevices.setState(({ earlier }) => ({ earlier: earlier.filter((other) => other !== device) }));
}

/** For desktop, straight from a click. Given a known device, the chooser lists only its namesakes. */
export async function pairFromChooser(known?: KnownDevice) {
  const name = known?.name === displayName(null) ? undefined : known?.name;
  const chosen = await chooseDevice(name).catch(() => {
    showToast(t('devices.chooser.blocked'), 'danger');
  });
  if (chosen === null && useDevices.getState().radio === 'off') {
    showToast(t('devices.radio.off.title'), 'danger');
  }
  if (!chosen) return;

  const device = { id: chosen.id, name: displayName(chosen.name), capabilities: [] };
  if (!(await pairDevice(device))) return;
  // A browser may give the same device a new id on each visit.
  const { earlier } = useDevices.getState();
  forgetEarlier(
    earlier.find(({ id }) => id === device.id) ?? earlier.find((old) => old.name === device.name),
  );
}
