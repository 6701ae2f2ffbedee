import {
  characteristicNamed,
  CHARACTERISTICS,
  type CharacteristicName,
} from '@smart-trainer/core/bluetooth/gatt';
import type { Transport } from '@smart-trainer/core/bluetooth/transport';
import { wait } from '@smart-trainer/core/bluetooth/wait';
import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import { createTurns } from '@/utils/turns';

/** Room for the longest record. iOS agrees on a size by itself. */
const PACKET_SIZE = 185;
/** The library gives no signal that answers are switched on, and a trainer rejects early commands. */
const ANSWERS_ON_MS = 500;
/**
 * On Android the library runs one attempt at a time, and one that waits for an absent device holds
 * up every other, and the scan too. So each gets a short turn. iOS runs them side by side.
 */
const ANDROID_TURN_MS = 5000;

/** `readyManager` throws while Bluetooth is off or refused, so that no native call is made then. */
export function createPhoneTransport(readyManager: () => BleManager, os: string): Transport {
  const inTurn = createTurns();
  /** A cancellation that is still under way would end the next link to the same device. */
  const cancellations = new Map<string, Promise<unknown>>();

  return {
    connect(deviceId, onDrop, clock) {
      const found = new Set<CharacteristicName>();
      const listeners = new Map<CharacteristicName, (bytes: Uint8Array) => void>();
      const subscriptions: Subscription[] = [];
      let manager: BleManager | null = null;
      let isClosed = false;

      const opened = () => {
        if (!manager || isClosed) throw new Error('The connection is closed.');
        return manager;
      };

      const addressOf = (name: CharacteristicName) =>
        [deviceId, CHARACTERISTICS[name].service, CHARACTERISTICS[name].uuid] as const;

      function cancel() {
        // It fails when the link is gone already.
        const cancellation = manager?.cancelDeviceConnection(deviceId).catch(() => {});
        if (cancellation) cancellations.set(deviceId, cancellation);
      }

      async function reach(timeout?: number) {
        await cancellations.get(deviceId);
        if (!isClosed) manager = readyManager();
        await opened().connectToDevice(deviceId, { timeout });
      }

      async function reachOnAndroid() {
        await reach(ANDROID_TURN_MS);
        // The library pauses before it connects there, so a cancellation can overtake the attempt.
        if (isClosed) cancel();
      }

      async function discover(reaching: Promise<void>) {
        await reaching;
        subscriptions.push(opened().onDeviceDisconnected(deviceId, () => onDrop()));
        // A device that refuses sends its records in parts.
        await opened()
          .requestMTUForDevice(deviceId, PACKET_SIZE)
          .catch(() => {});
        const device = await opened().discoverAllServicesAndCharacteristicsForDevice(deviceId);
        for (const service of device.serviceUUIDs ?? []) {
          for (const { uuid } of await opened().characteristicsForDevice(deviceId, service)) {
            const name = characteristicNamed(service, uuid);
            if (name) found.add(name);
          }
        }
      }

      function monitor(name: CharacteristicName) {
        return opened().monitorCharacteristicForDevice(
          ...addressOf(name),
          // A monitor's error means a drop, which is told apart, or silence, which the link notices.
          (_error, characteristic) => {
            if (characteristic?.value) listeners.get(name)?.(toByteArray(characteristic.value));
          },
          undefined,
          name === 'controlPoint' ? 'indication' : undefined,
        );
      }

      return {
        turn: inTurn(async () => {}),
        ready: discover(os === 'android' ? inTurn(reachOnAndroid) : reach()),
        has: (name) => found.has(name),
        async read(name) {
          const { value } = await opened().readCharacteristicForDevice(...addressOf(name));
          return toByteArray(value ?? '');
        },
        async write(name, bytes) {
          await opened().writeCharacteristicWithResponseForDevice(
            ...addressOf(name),
            fromByteArray(bytes),
          );
        },
        async subscribe(name, listener) {
          if (!found.has(name)) throw new Error(`There is no ${name} to reach.`);
          if (!listeners.has(name)) subscriptions.push(monitor(name));
          listeners.set(name, listener);
          if (name === 'controlPoint') await wait(clock, ANSWERS_ON_MS);
        },
        close() {
          if (isClosed) return;
          isClosed = true;
          listeners.clear();
          for (const subscription of subscriptions) subscription.remove();
          cancel();
        },
      };
    },
  };
}
