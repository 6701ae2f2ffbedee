import { readFileSync } from 'node:fs';
import { createDemoDevices } from '@smart-trainer/core/bluetooth/demo/demoDevices';
import { Equipment } from '@smart-trainer/core/bluetooth/equipment';
import { FakeBike } from '@smart-trainer/core/bluetooth/testing/fakeBike';
import { fromHex, toHex } from '@smart-trainer/core/bluetooth/testing/hex';
import { target } from '@smart-trainer/core/bluetooth/testing/loads';
import { readValue, type Transport } from '@smart-trainer/core/bluetooth/transport';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { clock } from '@/services/clock';
import { createPhoneTransport } from './phoneTransport';
import { FakeBleManager } from './testing/fakeBleManager';
import { chooseDevice, webTransport } from './webTransport';

interface Rig {
  transport: Transport;
  trainerId: string;
  /** Demo devices have no switch. */
  setPower?: (isOn: boolean) => void;
}

const VIRTUAL_BIKE = readFileSync(
  new URL('../../../e2e/support/virtual-trainer.js', import.meta.url),
  'utf8',
);

function phoneRig(os: 'android' | 'ios') {
  const bike = new FakeBike({ ...clock });
  const { devices, trainer } = bike;
  const manager = new FakeBleManager(devices, os);
  return {
    transport: createPhoneTransport(() => manager, os),
    trainerId: trainer.id,
    setPower: (isOn) => (isOn ? trainer.switchOn() : trainer.switchOff()),
    bike,
    manager,
  };
}

const RIGS: Record<string, () => Promise<Rig>> = {
  async demo() {
    const { transport, devices } = createDemoDevices(clock);
    return { transport, trainerId: devices[0].id };
  },
  Android: async () => phoneRig('android'),
  iOS: async () => phoneRig('ios'),
  async browser() {
    const [window, navigator] = [{}, {}];
    new Function('window', 'navigator', VIRTUAL_BIKE)(window, navigator);
    vi.stubGlobal('navigator', navigator);
    return {
      transport: webTransport,
      trainerId: (await chooseDevice()).id,
      setPower: (isOn) => window.virtualBike.setPower('trainer', isOn),
    };
  },
};

let rig: Rig;
const onDrop = vi.fn();
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Gives the promise time to settle, without leaving a rejection unhandled meanwhile. */
async function settle<Result>(promise: Promise<Result>, ms = 1000) {
  promise.catch(() => {});
  await pass(ms);
  return promise;
}

async function connect() {
  const connection = rig.transport.connect(rig.trainerId, onDrop, clock);
  await settle(connection.ready);
  return connection;
}

async function rideAt(watts: number) {
  const equipment = new Equipment(rig.transport, clock);
  await settle(equipment.pairings.pair({ id: rig.trainerId, name: 'Trainer', capabilities: [] }));
  equipment.setLoad(target(watts));
  await pass(10_000);
  return equipment;
}

function setUpRig(name: string) {
  beforeEach(async () => {
    vi.useFakeTimers();
    onDrop.mockClear();
    rig = await RIGS[name]();
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
    vi.restoreAllMocks();
  });
}

describe.each(Object.keys(RIGS))('the %s transport', (name) => {
  setUpRig(name);

  test('finds the characteristics that the device has, and rejects the others', async () => {
    const connection = await connect();
    expect(connection.has('controlPoint')).toBe(true);
    expect(connection.has('heartRateMeasurement')).toBe(false);
    await expect(settle(connection.read('batteryLevel'))).rejects.toThrow();
    await expect(settle(connection.subscribe('batteryLevel', () => {}))).rejects.toThrow();
  });

  test('takes reads that are asked for at once', async () => {
    const connection = await connect();
    const reads = [readValue(connection, 'powerRange'), readValue(connection, 'machineFeature')];
    expect(await settle(Promise.all(reads))).toMatchObject([
      { minW: 0, maxW: 2000, stepW: 1 },
      { supportsTargetPower: true },
    ]);
  });

  test('gives packets to the latest listener only', async () => {
    const connection = await connect();
    const [first, second] = [vi.fn(), vi.fn()];
    await settle(connection.subscribe('indoorBikeData', first));
    await settle(connection.subscribe('indoorBikeData', second));
    vi.clearAllMocks();
    await pass(3000);
    expect(first).not.toHaveBeenCalled();
    expect(second.mock.calls.map(([bytes]) => toHex(bytes).slice(0, 4))).toEqual(
      Array(3).fill('4400'),
    );
  });

  test('a command that follows its subscription at once is answered', async () => {
    const connection = await connect();
    const answers: string[] = [];
    const subscribed = connection.subscribe('controlPoint', (bytes) => answers.push(toHex(bytes)));
    await settle(subscribed.then(() => connection.write('controlPoint', fromHex('00'))));
    expect(answers).toEqual(['800001']);
  });

  test('a rejected write fails, and blocks nothing after it', async () => {
    const connection = await connect();
    await expect(settle(connection.write('controlPoint', fromHex('00')))).rejects.toThrow();
    expect(await settle(connection.read('powerRange'))).toHaveLength(6);
  });

  test('closing is silent and final', async () => {
    const connection = await connect();
    const listener = vi.fn();
    await settle(connection.subscribe('indoorBikeData', listener));
    listener.mockClear();
    connection.close();
    await expect(settle(connection.read('powerRange'), 5000)).rejects.toThrow();
    expect([listener.mock.calls, onDrop.mock.calls]).toEqual([[], []]);
  });

  test('a link that is closed, even twice, does not harm the next', async () => {
    const old = await connect();
    old.close();
    const next = await connect();
    old.close();
    expect(await settle(next.read('powerRange'))).toHaveLength(6);
    expect(onDrop).not.toHaveBeenCalled();
  });

  test('an attempt can be called off', async () => {
    const attempt = rig.transport.connect(rig.trainerId, onDrop, clock);
    await pass(1);
    attempt.close();
    await expect(settle(attempt.ready)).rejects.toThrow();
    expect((await connect()).has('controlPoint')).toBe(true);
  });

  test('carries a ride: the trainer takes a target and reports it', async () => {
    const equipment = await rideAt(225);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 225 });
    expect(Math.abs(equipment.readingsAt(clock.now()).powerW - 225)).toBeLessThan(8);
  });
});

describe.each(['Android', 'iOS', 'browser'])(
  'the %s transport, when a device goes away',
  (name) => {
    setUpRig(name);

    test('tells of the drop once, and fails what was under way', async () => {
      const connection = await connect();
      const reading = connection.read('powerRange');
      rig.setPower(false);
      await expect(settle(reading)).rejects.toThrow();
      expect(onDrop).toHaveBeenCalledOnce();
    });

    test('fails to connect, and calls that no drop', async () => {
      rig.setPower(false);
      const attempt = rig.transport.connect(rig.trainerId, onDrop, clock);
      // iOS would wait for ever.
      setTimeout(attempt.close, 14_000);
      await expect(settle(attempt.ready, 15_000)).rejects.toThrow();
      expect(onDrop).not.toHaveBeenCalled();
    });

    test('reconnects by id, and the trainer gets its target again', async () => {
      const equipment = await rideAt(225);
      rig.setPower(false);
      await pass(65_000);
      expect(equipment.control()).toEqual({ state: 'connecting' });
      rig.setPower(true);
      await pass(6500);
      expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 225 });
    });
  },
);

describe('the Android transport', () => {
  setUpRig('Android');

  const remembered = (devices) => ({
    devices: devices.map(({ id, name }) => ({ id, name, capabilities: [] })),
    roles: { trainer: rig.trainerId },
  });

  test.each([1, 2, 4])('reaches the trainer past %i sensors that are asleep', async (count) => {
    const { trainer, devices } = rig.bike;
    const asleep = Object.values(devices)
      .filter((device) => device !== trainer)
      .slice(0, count);
    for (const sensor of asleep) sensor.switchOff();
    trainer.latencyMs = 300;
    const equipment = new Equipment(rig.transport, clock);
    equipment.pairings.restore(remembered([...asleep, trainer]));
    equipment.setLoad(target(225));
    await pass(5000 * count + 8000);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 225 });
  });

  test('regains control with the screen off, when packets arrive but no timer fires', async () => {
    vi.spyOn(clock, 'after').mockReturnValue(() => {});
    const equipment = new Equipment(rig.transport, clock);
    const { trainer, strap } = rig.bike;
    equipment.pairings.restore(remembered([trainer, strap]));
    equipment.setLoad(target(225));
    await pass(10_000);
    trainer.dropLink();
    equipment.setLoad(target(240));
    await pass(10_000);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 240 });
  });

  test('keeps a device that refuses larger packets', async () => {
    rig.manager.refusesMtu = true;
    expect((await rideAt(225)).control()).toEqual({ state: 'controlling', confirmedW: 225 });
  });

  test('leaves no link behind when an attempt is called off on its way to the system', async () => {
    const attempt = rig.transport.connect(rig.trainerId, onDrop, clock);
    await pass(1);
    attempt.close();
    await expect(settle(attempt.ready)).rejects.toThrow();
    expect(rig.bike.trainer.isConnected).toBe(false);
  });
});

describe('the browser transport', () => {
  setUpRig('browser');

  test('reaches the browser within the call, when the link is idle', async () => {
    const { gatt } = await chooseDevice();
    const equipment = await rideAt(100);
    const service = await settle(gatt.getPrimaryService(0x1826));
    const write = vi.spyOn(
      await settle(service.getCharacteristic(0x2ad9)),
      'writeValueWithResponse',
    );
    equipment.setLoad(target(225));
    expect(write).toHaveBeenCalledExactlyOnceWith(fromHex('05e100'));
  });
});
