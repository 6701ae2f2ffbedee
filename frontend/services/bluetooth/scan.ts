import { advertisedCapabilities } from '@smart-trainer/core/bluetooth/capabilities';
import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import { SENSOR_SERVICES } from '@smart-trainer/core/bluetooth/gatt';
import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import { clock } from '@/services/clock';
import { displayName } from './pairing';
import { readyManager } from './phoneManager';

const SCAN_MS = 60_000;
/** Many devices send their name in a second packet, which iOS reports by itself. */
const NAME_FOLLOWS_MS = 1000;
/** Android silently ignores an app that starts more scans than this. */
const START_LIMIT = { count: 5, withinMs: 30_000 };

export type ScanEnding = 'done' | 'locationOff' | 'failed';

let startTimes: number[] = [];

function delayOfNextStart() {
  startTimes = startTimes.slice(-START_LIMIT.count);
  const oldest = startTimes[startTimes.length - START_LIMIT.count] ?? -Infinity;
  return Math.max(0, oldest + START_LIMIT.withinMs - clock.now());
}

/** For phones. A device is reported each time that it is heard. The returned function stops. */
export function scan(onFound: (device: KnownDevice) => void, onEnd: (ending: ScanEnding) => void) {
  let manager: BleManager | null = null;

  function stop() {
    cancelTimer();
    // It fails only when the radio has ended the scan already.
    manager?.stopDeviceScan().catch(() => {});
    manager = null;
  }

  function end(ending: ScanEnding) {
    stop();
    onEnd(ending);
  }

  const fail = (error: Partial<BleError>) =>
    end(error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed');

  function report({ id, localName, name, serviceUUIDs }: Device) {
    const given = localName || name;
    const capabilities = advertisedCapabilities(serviceUUIDs ?? []);
    const tell = () => manager && onFound({ id, name: displayName(given), capabilities });
    if (given) tell();
    else clock.after(NAME_FOLLOWS_MS, tell);
  }

  async function start() {
    startTimes.push(clock.now());
    cancelTimer = clock.after(SCAN_MS, () => end('done'));
    manager = readyManager();
    await manager.startDeviceScan(
      SENSOR_SERVICES,
      { scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (error) fail(error);
        if (device) report(device);
      },
    );
  }

  let cancelTimer = clock.after(delayOfNextStart(), () => void start().catch(fail));
  return stop;
}
