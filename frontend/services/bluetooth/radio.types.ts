import type { Transport } from '@smart-trainer/core/bluetooth/transport';

/** The platform's Bluetooth. It reports its state to `useDevices`. */
export interface Radio {
  transport: Transport;
  /** False in a browser, which forgets its devices with the page. */
  remembersDevices: boolean;
  /** Starts following the radio's state. Only a rider who is looking for devices is asked anything. */
  wake(options: { mayAsk: boolean }): Promise<void>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?: (cause: 'off' | 'denied' | 'locationOff') => void;
}
