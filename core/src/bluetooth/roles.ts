import { DEVICE_ROLES, type DeviceRole } from '../ride/limits';
import type { Capability } from './capabilities';

/** The id of the device that was given each role. */
export type Roles = Partial<Record<DeviceRole, string>>;

/** A figure that no sensor was given comes from the trainer. */
export const sourceOf = (roles: Roles, role: DeviceRole) => roles[role] ?? roles.trainer;

/** Best fit first. A trainer without FTMS shows itself as a power meter with a wheel. */
export function possibleRoles(capabilities: readonly Capability[]): DeviceRole[] {
  const has = (capability: Capability) => capabilities.includes(capability);
  return DEVICE_ROLES.filter((role) =>
    role === 'trainer' ? has('machine') || (has('power') && has('speed')) : has(role),
  );
}

export function withoutDevice(roles: Roles, id: string): Roles {
  return Object.fromEntries(Object.entries(roles).filter(([, holder]) => holder !== id));
}

/** The trainer holds its figures by default only, so that they pass to the next trainer. */
export function withRole(roles: Roles, role: DeviceRole, id: string): Roles {
  const next = { ...roles, [role]: id };
  return next.trainer === id ? { ...withoutDevice(next, id), trainer: id } : next;
}

/**
 * A newly paired device takes the role that it is made for. A sensor also takes its other figures,
 * unless a sensor that stays in use has them.
 */
export function withBestRoles(roles: Roles, id: string, capabilities: readonly Capability[]) {
  // What only looks like a trainer may be a hub power meter, and displaces no trainer.
  const mayBeTrainer = capabilities.includes('machine') || (roles.trainer ?? id) === id;
  const [best, ...others] = possibleRoles(capabilities).filter(
    (role) => role !== 'trainer' || mayBeTrainer,
  );
  if (!best) return roles;
  const isFree = (role: DeviceRole) => !roles[role] || roles[role] === roles[best];
  const taken = best === 'trainer' ? [best] : [best, ...others.filter(isFree)];
  return taken.reduce((next, role) => withRole(next, role, id), roles);
}
