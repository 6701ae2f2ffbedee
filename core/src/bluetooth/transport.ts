import type { Clock } from '../clock';
import { CHARACTERISTICS, type CharacteristicName } from './gatt';

export interface DeviceIdentity {
  /** Means something only to the transport, and only on this phone or page. */
  id: string;
  name: string;
}

/** One attempt to reach a device, and the link that comes of it. It cannot be opened again. */
export interface Connection {
  /** Where attempts take turns: resolves when this one begins. */
  readonly turn?: Promise<void>;
  /** Resolves once the device's characteristics are known. Nothing else but `close` works before. */
  readonly ready: Promise<void>;
  has(name: CharacteristicName): boolean;
  read(name: CharacteristicName): Promise<Uint8Array>;
  /** With response. When nothing else is under way, the write starts before this returns. */
  write(name: CharacteristicName, bytes: Uint8Array): Promise<void>;
  /** Resolves when packets can flow. A second listener replaces the first. */
  subscribe(name: CharacteristicName, listener: (bytes: Uint8Array) => void): Promise<void>;
  /** Ends the link or the attempt. No listener is called afterwards. */
  close(): void;
}

export interface Transport {
  /**
   * `onDrop` tells of a link that ended without `close`. Any waiting is done on `clock`, whose
   * timers still fire where the platform's are held back.
   */
  connect(deviceId: string, onDrop: () => void, clock: Clock): Connection;
}

type ValueOf<Name extends CharacteristicName> = ReturnType<(typeof CHARACTERISTICS)[Name]['parse']>;

/** Null where the device lacks the characteristic or fails to give it, which is never fatal. */
export async function readValue<Name extends CharacteristicName>(
  connection: Connection,
  name: Name,
): Promise<ValueOf<Name> | null> {
  if (!connection.has(name)) return null;
  const bytes = await connection.read(name).catch(() => null);
  return bytes && (CHARACTERISTICS[name].parse(bytes) as ValueOf<Name>);
}
