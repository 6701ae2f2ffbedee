import type { Clock } from '../../clock';
import { FakeClock } from '../../testing/clock';
import { strapFirmware } from '../demo/firmware';
import { simulatedTransport, type Firmware } from '../demo/simulatedDevice';
import { Equipment } from '../equipment';
import {
  cadenceSensorFirmware,
  FakeDevice,
  FakeRider,
  FakeTrainer,
  powerMeterFirmware,
} from './fakeDevices';

/** Enough for a trainer to grant control, and for cadence to be worked out from two packets. */
const SETTLE_MS = 2500;

/** A rider and a set of byte-level devices, for the real `Equipment` to connect to. */
export class FakeBike {
  readonly rider: FakeRider;
  readonly trainer: FakeTrainer;
  readonly spareTrainer: FakeTrainer;
  readonly powerMeter: FakeDevice;
  readonly cadenceSensor: FakeDevice;
  readonly strap: FakeDevice;
  readonly devices: Record<string, FakeDevice> = {};

  private app = { isAlive: true };

  constructor(readonly clock = new FakeClock()) {
    this.rider = new FakeRider(clock);
    this.trainer = this.addTrainer('trainer', 'Test Trainer');
    this.spareTrainer = this.addTrainer('spare', 'Spare Trainer');
    this.powerMeter = this.addDevice('meter', 'Test Pedals', powerMeterFirmware(this.rider));
    this.cadenceSensor = this.addDevice('crank', 'Test Cadence', cadenceSensorFirmware(this.rider));
    this.strap = this.addDevice('strap', 'Test Strap', strapFirmware(this.rider));
  }

  addDevice(id: string, name: string, firmware: Firmware) {
    return (this.devices[id] = new FakeDevice(this.clock, this.rider, id, name, firmware));
  }

  /** A new app with nothing paired. It may be given a clock that misbehaves. */
  launch(clock: Clock = this.clock) {
    const app = this.app;
    const mortalClock: Clock = {
      now: () => clock.now(),
      wallTime: () => clock.wallTime(),
      after: (delayMs, callback) => clock.after(delayMs, () => app.isAlive && callback()),
    };
    const radio = simulatedTransport(this.devices);
    const connect: typeof radio.connect = (id, onDrop) => {
      const connection = radio.connect(id, () => app.isAlive && onDrop());
      connection.ready.then(
        () => app.isAlive || connection.close(),
        () => {},
      );
      return connection;
    };
    return new Equipment({ connect }, mortalClock);
  }

  /** A new app with these devices paired and reporting. */
  async pair(...devices: FakeDevice[]) {
    const equipment = this.launch();
    for (const device of devices) await this.add(equipment, device);
    await this.clock.advance(SETTLE_MS);
    return equipment;
  }

  /** Returns as soon as the device is paired: control and readings follow. */
  add(equipment: Equipment, { id, name }: FakeDevice) {
    return this.clock.until(equipment.pairings.pair({ id, name, capabilities: [] }));
  }

  /** Every app launched so far stops dead, and its links drop. */
  killApp() {
    this.app.isAlive = false;
    this.app = { isAlive: true };
    for (const device of Object.values(this.devices)) device.dropLink();
  }

  setRadio(isOn: boolean) {
    for (const device of Object.values(this.devices)) {
      device.isRadioOn = isOn;
      if (!isOn) device.dropLink();
    }
  }

  private addTrainer(id: string, name: string) {
    return (this.devices[id] = new FakeTrainer(this.clock, this.rider, id, name));
  }
}
