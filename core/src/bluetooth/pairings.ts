import type { Clock } from '../clock';
import type { DeviceRole } from '../ride/limits';
import { createDemoDevices } from './demo/demoDevices';
import { DeviceLink, type KnownDevice, type LinkEvent } from './deviceLink';
import { possibleRoles, sourceOf, withBestRoles, withoutDevice, withRole } from './roles';
import type { Roles } from './roles';
import type { Transport } from './transport';

type PairingOutcome = 'paired' | 'unreachable' | 'unsupported' | 'forgotten';

/** A preview only shows its readings in the scan list; `leaving` lasts until it is unloaded. */
type Membership = 'preview' | 'pairing' | 'paired' | 'demo' | 'leaving';

export interface SavedPairings {
  devices: KnownDevice[];
  roles: Roles;
}

interface PairingsContext {
  transport: Transport;
  clock: Clock;
  emit(event: LinkEvent): void;
  /** Resolves once a trainer that has just lost its role is unloaded. */
  followTrainer(trainer: DeviceLink | undefined): Promise<void>;
}

/** The devices in use, and the role of each. */
export class Pairings {
  private readonly members = new Map<string, { link: DeviceLink; membership: Membership }>();
  private realRoles: Roles = {};
  /** Demo devices stand in for all the real ones, so that no ride mixes the two. */
  private demoRoles: Roles | null = null;

  constructor(private readonly context: PairingsContext) {}

  get roles(): Roles {
    return this.demoRoles ?? this.realRoles;
  }

  get isDemo() {
    return this.demoRoles !== null;
  }

  link(id: string) {
    return this.members.get(id)?.link;
  }

  source(role: DeviceRole) {
    const id = sourceOf(this.roles, role);
    return id === undefined ? undefined : this.link(id);
  }

  list(...memberships: Membership[]) {
    return [...this.members.values()]
      .filter(({ membership }) => memberships.includes(membership))
      .map(({ link }) => link);
  }

  saved(): SavedPairings {
    const devices = this.list('paired').map(({ id, name, capabilities, lastSeen }) => ({
      id,
      name,
      capabilities,
      lastSeen,
    }));
    return { devices, roles: this.realRoles };
  }

  restore({ devices, roles }: SavedPairings) {
    for (const device of devices) void this.join(device, 'paired').connect();
    this.realRoles = { ...roles, ...this.realRoles };
    void this.changed();
  }

  async pair(device: KnownDevice): Promise<PairingOutcome> {
    const wasPaired = this.members.get(device.id)?.membership === 'paired';
    const link = this.join(device, wasPaired ? 'paired' : 'pairing');
    const isWanted = () => this.list('pairing', 'paired').includes(link);
    void this.changed();
    // A first attempt often fails for no reason, on Android above all.
    const isUp = (await link.connect()) || (isWanted() && (await link.connect()));
    if (!isWanted()) return 'forgotten';
    if (!isUp || possibleRoles(link.capabilities).length === 0) {
      if (!wasPaired) await this.drop([link]);
      return isUp ? 'unsupported' : 'unreachable';
    }
    this.join(device, 'paired');
    this.realRoles = withBestRoles(this.realRoles, link.id, link.capabilities);
    void this.removeDemoDevices();
    return 'paired';
  }

  /** Moves a role to a paired device. */
  assign(id: string, ...roles: DeviceRole[]) {
    this.realRoles = roles.reduce((next, role) => withRole(next, role, id), this.realRoles);
    void this.changed();
  }

  forget(id: string) {
    this.realRoles = withoutDevice(this.realRoles, id);
    return this.drop(this.list('paired').filter((link) => link.id === id));
  }

  /** Tries every device that is down at once, as when Bluetooth has been switched on. */
  reconnect() {
    for (const link of this.list('paired')) void link.connect();
  }

  preview(device: KnownDevice) {
    if (!this.members.has(device.id)) void this.join(device, 'preview').connect();
  }

  closePreviews() {
    return this.drop(this.list('preview'));
  }

  addDemoDevices() {
    if (this.isDemo) return;
    const { transport, devices } = createDemoDevices(this.context.clock);
    this.demoRoles = {};
    for (const device of devices) {
      void this.join(device, 'demo', transport).connect();
      this.demoRoles = withBestRoles(this.demoRoles, device.id, device.capabilities);
    }
    void this.changed();
  }

  removeDemoDevices() {
    this.demoRoles = null;
    return this.drop(this.list('demo'));
  }

  /** A device keeps its one link whatever it is used for: a second would break the first. */
  private join(device: KnownDevice, membership: Membership, transport = this.context.transport) {
    const link =
      this.link(device.id) ??
      new DeviceLink(device, transport, this.context.clock, (event) => {
        if (event === 'change') void this.changed();
        else this.context.emit(event);
      });
    this.members.set(device.id, { link, membership });
    return link;
  }

  private async drop(links: DeviceLink[]) {
    for (const link of links) this.join(link, 'leaving');
    await this.changed();
    for (const link of this.list('leaving').filter((leaving) => links.includes(leaving))) {
      link.close();
      this.members.delete(link.id);
    }
  }

  private changed() {
    const unloaded = this.context.followTrainer(this.source('trainer'));
    this.context.emit('change');
    return unloaded;
  }
}
