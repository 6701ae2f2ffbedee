import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import { possibleRoles } from '@smart-trainer/core/bluetooth/roles';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Heart from 'lucide-react-native/icons/heart';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';

export const ROLE_ICONS = { trainer: Bike, power: Zap, cadence: RotateCw, hr: Heart };

const FIGURES = [
  { role: 'power', metric: 'powerW' },
  { role: 'cadence', metric: 'cadenceRpm' },
  { role: 'hr', metric: 'hrBpm' },
] as const;
export type Figure = (typeof FIGURES)[number];

export const figuresOf = ({ capabilities }: KnownDevice) =>
  FIGURES.filter(({ role }) => capabilities.includes(role));

export function iconOf({ capabilities }: KnownDevice) {
  const [role] = possibleRoles(capabilities);
  return role ? ROLE_ICONS[role] : Bluetooth;
}

/** Devices that share a name are told apart by the end of their id. */
export function titleAmong(device: KnownDevice, others: readonly KnownDevice[]) {
  const isShared = others.some(({ id, name }) => name === device.name && id !== device.id);
  return isShared ? `${device.name} (${device.id.replace(/\W/g, '').slice(-4)})` : device.name;
}

/** Some pedal sets appear as two meters, named alike, that each report one leg. */
export function hasTwinMeters(devices: readonly KnownDevice[]) {
  const makes = devices
    .filter(({ capabilities }) => possibleRoles(capabilities)[0] === 'power')
    .map(({ name }) => name.slice(0, 5).toLowerCase());
  return new Set(makes).size < makes.length;
}
