import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import type { ControlStatus, GuideOnlyReason } from '@smart-trainer/core/bluetooth/rideEquipment';
import type { DeviceRole } from '@smart-trainer/core/ride/limits';
import { create } from 'zustand';

/** `insecure` is a page that is not served over HTTPS. */
export type RadioState = 'unknown' | 'ready' | 'off' | 'denied' | 'unsupported' | 'insecure';

export interface DeviceView extends KnownDevice {
  status: 'preview' | 'pairing' | 'paired' | 'demo';
  isConnected: boolean;
  batteryPct: number | null;
  /** What a ride would take from it. */
  supplies: DeviceRole[];
}

interface Devices {
  radio: RadioState;
  /** Every device that the app holds a link to. Live readings are in `useLiveReading`. */
  devices: DeviceView[];
  control: Exclude<ControlStatus['state'], 'guideOnly'> | GuideOnlyReason;
  /** Paired before this page was loaded. A browser must be asked for them again. */
  earlier: KnownDevice[];
}

export const useDevices = create<Devices>(() => ({
  radio: 'unknown',
  devices: [],
  control: 'noTrainer',
  earlier: [],
}));

export const selectIsDemoOn = ({ devices }: Devices) =>
  devices.some(({ status }) => status === 'demo');
