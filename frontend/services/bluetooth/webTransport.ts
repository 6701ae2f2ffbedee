/// <reference types="web-bluetooth" />
import {
  characteristicNamed,
  SENSOR_SERVICES,
  SERVICES,
  type CharacteristicName,
} from '@smart-trainer/core/bluetooth/gatt';
import type { Connection, Transport } from '@smart-trainer/core/bluetooth/transport';
import { createTurns } from '@/utils/turns';

/** A page can reach only the devices that the browser's chooser has handed to it. */
const chosen = new Map<string, BluetoothDevice>();

/** Must be called straight from a click. Gives null when the rider closes the chooser. */
export async function chooseDevice(namePrefix?: string) {
  try {
    const device = await navigator.bluetooth.requestDevice({
      filters: SENSOR_SERVICES.map((service) => ({
        services: [service],
        ...(namePrefix && { namePrefix }),
      })),
      optionalServices: Object.values(SERVICES),
    });
    chosen.set(device.id, device);
    return device;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

const bytesOf = (view: DataView) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

/** Browsers reject overlapping operations. One that finds the link idle starts in the same call. */
function createOperationQueue() {
  const inTurn = createTurns();
  let count = 0;
  return <Result>(operation: () => Promise<Result>) => {
    const started = count++ === 0 ? operation() : null;
    return inTurn(() => started ?? operation()).finally(() => count--);
  };
}

function connect(deviceId: string, onDrop: () => void): Connection {
  const device = chosen.get(deviceId);
  const found = new Map<CharacteristicName, BluetoothRemoteGATTCharacteristic>();
  const listeners = new Map<CharacteristicName, (bytes: Uint8Array) => void>();
  const closing = new AbortController();
  const { signal } = closing;
  const enqueue = createOperationQueue();

  async function discover() {
    if (!device?.gatt) throw new Error('This device has not been chosen on this page.');
    const server = await device.gatt.connect();
    device.addEventListener('gattserverdisconnected', () => onDrop(), { signal });
    for (const service of await server.getPrimaryServices()) {
      for (const characteristic of await service.getCharacteristics()) {
        const name = characteristicNamed(service.uuid, characteristic.uuid);
        if (!name) continue;
        found.set(name, characteristic);
        characteristic.addEventListener(
          'characteristicvaluechanged',
          () => characteristic.value && listeners.get(name)?.(bytesOf(characteristic.value)),
          { signal },
        );
      }
    }
  }

  const operate = <Result>(
    name: CharacteristicName,
    action: (characteristic: BluetoothRemoteGATTCharacteristic) => Promise<Result>,
  ) =>
    enqueue(async () => {
      const characteristic = found.get(name);
      if (!characteristic || signal.aborted) throw new Error(`There is no ${name} to reach.`);
      return action(characteristic);
    });

  return {
    ready: discover(),
    has: (name) => found.has(name),
    read: (name) => operate(name, (characteristic) => characteristic.readValue()).then(bytesOf),
    write: (name, bytes) =>
      operate(name, (characteristic) => characteristic.writeValueWithResponse(bytes.slice())),
    async subscribe(name, listener) {
      listeners.set(name, listener);
      await operate(name, (characteristic) => characteristic.startNotifications());
    },
    close() {
      if (signal.aborted) return;
      closing.abort();
      device?.gatt?.disconnect();
    },
  };
}

export const webTransport: Transport = { connect };
