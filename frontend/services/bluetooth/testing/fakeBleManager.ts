import type { Connection } from '@smart-trainer/core/bluetooth/transport';
import {
  characteristicNamed,
  CHARACTERISTICS,
  type CharacteristicName,
} from '@smart-trainer/core/bluetooth/gatt';
import type { FakeDevice } from '@smart-trainer/core/bluetooth/testing/fakeDevices';
import { fromByteArray, toByteArray } from 'base64-js';
import { createTurns } from '@/utils/turns';

const CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  mtuRefused: 206,
  notDiscovered: 303,
  writeFailed: 401,
  readFailed: 402,
  notFound: 404,
};

const bleError = (cause: keyof typeof CODES) =>
  Object.assign(new Error(cause), { errorCode: CODES[cause] });

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const failAs = (cause: keyof typeof CODES) => () => Promise.reject(bleError(cause));

const ANDROID_GIVES_UP_MS = 30_000;

type Monitor = (error: Error | null, characteristic: { value: string } | null) => void;

interface Link {
  connection?: Connection;
  isDiscovered: boolean;
  monitors: Set<Monitor>;
}

/**
 * react-native-ble-plx 3.5.1 as its source behaves: base64 values, monitors that give no signal of
 * being on and that end with an error, and a late disconnection event for every ending, one's own
 * included. An attempt waits for an absent device: on iOS for ever, and on Android for 30 s, during
 * which the attempts behind it wait too.
 */
export class FakeBleManager {
  state = 'PoweredOn';
  scanError: { errorCode: number } | null = null;
  scanStarts = 0;
  refusesMtu = false;

  private inTurn = createTurns();
  private links = new Map<string, Link>();
  private stateListeners: ((state: string) => void)[] = [];
  private dropListeners = new Set<{ id: string; listener: (error: null) => void }>();
  private advertising: ReturnType<typeof setInterval> | undefined;

  constructor(
    private devices: Record<string, FakeDevice>,
    public os: 'android' | 'ios' = 'ios',
  ) {}

  get isScanning() {
    return this.advertising !== undefined;
  }

  setState(state: string) {
    this.state = state;
    if (state !== 'PoweredOn') for (const device of Object.values(this.devices)) device.dropLink();
    for (const listener of this.stateListeners) listener(state);
  }

  onStateChange(listener: (state: string) => void, emitCurrentState = false) {
    this.stateListeners.push(listener);
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.state));
  }

  async startDeviceScan(uuids: string[], _options: object, listener) {
    this.scanStarts += 1;
    const heard = new Set<string>();
    this.advertising = setInterval(() => {
      if (this.scanError) return listener(this.scanError, null);
      for (const device of Object.values(this.devices)) {
        const serviceUUIDs = this.servicesOf(device.id).filter((uuid) => uuids.includes(uuid));
        if (!device.isOn || device.isConnected || serviceUUIDs.length === 0) continue;
        // On iOS the first report comes before the packet that holds the name.
        const hasName = this.os === 'android' || heard.has(device.id);
        heard.add(device.id);
        const name = (hasName && device.name) || null;
        listener(null, { id: device.id, name, localName: null, serviceUUIDs });
      }
    }, 200);
  }

  async stopDeviceScan() {
    clearInterval(this.advertising);
    this.advertising = undefined;
  }

  async connectToDevice(id: string, { timeout = Infinity } = {}) {
    const isAndroid = this.os === 'android';
    // The library first asks Android whether the device is connected already.
    if (isAndroid) await sleep(20);
    if (this.state !== 'PoweredOn') throw bleError('poweredOff');
    this.end(id);
    const link: Link = { isDiscovered: false, monitors: new Set() };
    this.links.set(id, link);
    const limit = Date.now() + timeout;
    const reach = () => this.reach(id, link, isAndroid ? ANDROID_GIVES_UP_MS : Infinity, limit);
    await (isAndroid ? this.inTurn(reach) : reach()).catch((error) => {
      if (this.links.get(id) !== link) throw bleError('cancelled');
      this.end(id);
      throw error;
    });
    return { id };
  }

  async requestMTUForDevice(id: string) {
    this.linkTo(id);
    if (this.refusesMtu) throw bleError('mtuRefused');
    return { id };
  }

  async cancelDeviceConnection(id: string) {
    await sleep(10);
    if (!this.links.has(id)) throw bleError('notConnected');
    this.end(id);
    return { id };
  }

  onDeviceDisconnected(id: string, listener: (error: null) => void) {
    const entry = { id, listener };
    this.dropListeners.add(entry);
    return { remove: () => this.dropListeners.delete(entry) };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    this.linkTo(id).isDiscovered = true;
    return { id, serviceUUIDs: this.servicesOf(id) };
  }

  async characteristicsForDevice(id: string, serviceUuid: string) {
    if (!this.linkTo(id).isDiscovered) throw bleError('notDiscovered');
    return this.characteristicsOf(id).filter(({ service }) => service === serviceUuid);
  }

  async readCharacteristicForDevice(id: string, service: string, uuid: string) {
    const { connection, name } = this.find(id, service, uuid);
    return { value: fromByteArray(await connection.read(name).catch(failAs('readFailed'))) };
  }

  async writeCharacteristicWithResponseForDevice(id, service, uuid, value: string) {
    const { connection, name } = this.find(id, service, uuid);
    await connection.write(name, toByteArray(value)).catch(failAs('writeFailed'));
    return { value };
  }

  monitorCharacteristicForDevice(id: string, service: string, uuid: string, monitor: Monitor) {
    const monitors = this.links.get(id)?.monitors;
    monitors?.add(monitor);
    const switchOn = async () => {
      await sleep(100);
      const { connection, name } = this.find(id, service, uuid);
      await connection.subscribe(name, (bytes) => {
        if (monitors?.has(monitor)) monitor(null, { value: fromByteArray(bytes) });
      });
    };
    switchOn().catch((error) => monitor(error, null));
    return { remove: () => monitors?.delete(monitor) && monitor(bleError('cancelled'), null) };
  }

  private async reach(id: string, link: Link, patienceMs: number, limit: number) {
    const device = this.devices[id]!;
    const givesUpAt = Date.now() + patienceMs;
    for (;;) {
      if (this.links.get(id) !== link) throw bleError('cancelled');
      if (Date.now() >= limit) throw bleError('timedOut');
      if (Date.now() >= givesUpAt) throw bleError('connectionFailed');
      if (device.isOn) break;
      await sleep(100);
    }
    link.connection = device.connect(() => this.end(id));
    await link.connection.ready.catch(failAs('connectionFailed'));
  }

  private end(id: string) {
    const link = this.links.get(id);
    if (!link) return;
    this.links.delete(id);
    link.connection?.close();
    for (const monitor of link.monitors) monitor(bleError('disconnected'), null);
    setTimeout(() => {
      for (const entry of this.dropListeners) if (entry.id === id) entry.listener(null);
    }, 5);
  }

  private linkTo(id: string) {
    const link = this.links.get(id);
    if (!link) throw bleError('notConnected');
    return link;
  }

  private find(id: string, service: string, uuid: string) {
    const { connection } = this.linkTo(id);
    const name = characteristicNamed(service, uuid);
    if (!name || !connection?.has(name)) throw bleError('notFound');
    return { connection, name };
  }

  private characteristicsOf(id: string) {
    const names = Object.keys(this.devices[id]!.firmware.characteristics) as CharacteristicName[];
    return names.map((name) => CHARACTERISTICS[name]);
  }

  private servicesOf(id: string) {
    return [...new Set(this.characteristicsOf(id).map(({ service }) => service))];
  }
}
