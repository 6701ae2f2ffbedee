// The only module that touches the FIT library. The library checks almost nothing, and writes a
// valid checksum over wrong values, so every value is made safe here first.
import { FitWriter, fit_messages } from '@markw65/fit-file-writer';
import { strFromU8, strToU8 } from 'fflate';
import type { Point } from '../points';
import { writableText } from '../text';

type MessageName = keyof typeof fit_messages;
type Profile = { base_type?: string; scale: number | readonly number[] };
type Value = number | string | readonly number[];

/** Numbers are in the profile's units, and an enum is given by name. Null leaves a field out. */
export type Fields = Record<string, Value | null | undefined>;

const FIT_EPOCH_SEC = 631_065_600;

/** From whole seconds since 1970. */
export const fitTime = (time: number) => time - FIT_EPOCH_SEC;

const MAX_TEXT_BYTES = 254;

/** UTF-8 with a closing zero, as one character per byte: the library keeps only the low byte. */
function encodeText(text: string) {
  const bytes = strToU8(writableText(text));
  let length = Math.min(bytes.length, MAX_TEXT_BYTES);
  while (((bytes[length] ?? 0) & 0xc0) === 0x80) length--;
  return length > 0 ? `${strFromU8(bytes.subarray(0, length), true)}\0` : undefined;
}

/** Each type's top value means "no value", and the library wraps whatever lies beyond it. */
const LARGEST: Partial<Record<string, number>> = {
  enum: 0xfe,
  uint8: 0xfe,
  byte: 0xff,
  uint16: 0xfffe,
  uint32: 0xffff_fffe,
  uint32z: 0xffff_ffff,
};

/** What makes the library store exactly this number, or undefined if the field cannot hold it. */
function numberEncoder({ base_type = '', scale: scales }: Profile) {
  const largest = LARGEST[base_type] ?? 0;
  const scale = [scales].flat()[0] ?? 1;
  return (value: number | null, isInArray = false) => {
    if (value === null) return undefined;
    const stored = Math.round(value * scale);
    if (!(stored >= 0 && stored <= largest)) return undefined;
    // The library scales a lone number and then truncates: the quarter keeps 8.03 from becoming
    // 8.029. It does not scale arrays at all.
    return scale === 1 || isInArray ? stored : (stored + 0.25) / scale;
  };
}

function encodeValue(profile: Profile, value: Value) {
  if (typeof value === 'string') return profile.base_type === 'string' ? encodeText(value) : value;
  const encode = numberEncoder(profile);
  if (typeof value === 'number') return encode(value);
  const items = value.map((item) => encode(item, true));
  return items.includes(undefined) ? undefined : items;
}

const PROFILES: Record<MessageName, { fields: Record<string, Profile> }> = fit_messages;

const { fields: RECORD } = fit_messages.record;
const encodeHeartRate = numberEncoder(RECORD.heart_rate);
const encodeCadence = numberEncoder(RECORD.cadence);
const encodeDistance = numberEncoder(RECORD.distance);
const encodeSpeed = numberEncoder(RECORD.speed);
const encodePower = numberEncoder(RECORD.power);

/** The number of our one developer field. */
export const TARGET_POWER_FIELD = 0;

/** Messages that come again and again keep their definition; others give theirs back at once. */
const REPEATED = new Set<MessageName>(['lap', 'event', 'workout_step', 'power_zone']);

export class FitEncoder {
  // Garmin's own JavaScript decoder stops at a compressed timestamp.
  private readonly writer = new FitWriter({ noCompressedTimestamps: true });

  /** The only way to a file, because the library corrupts one that is finished twice. */
  static encode(writeAll: (fit: FitEncoder) => void): Uint8Array<ArrayBuffer> {
    const fit = new FitEncoder();
    writeAll(fit);
    // The view's buffer has spare room at its end.
    const view = fit.writer.finish();
    return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice();
  }

  write(name: MessageName, fields: Fields) {
    const encoded = Object.entries(fields).map(([key, value]) => {
      const profile = PROFILES[name].fields[key];
      if (!profile) throw new Error(`The FIT message ${name} has no field ${key}`);
      return [key, value == null ? undefined : encodeValue(profile, value)];
    });
    const message: object = Object.fromEntries(encoded);
    this.writer.writeMessage(name, message, null, !REPEATED.has(name));
  }

  /** There is one for every second, so its fields are spelt out, in the library's own order. */
  writeRecord({ time, hrBpm, cadenceRpm, distanceM, speedMps, powerW, targetW }: Point) {
    const timestamp = fitTime(time);
    const target = encodePower(targetW);
    const developer =
      target === undefined ? null : [{ field_num: TARGET_POWER_FIELD, value: target }];
    if ((powerW ?? hrBpm ?? cadenceRpm ?? distanceM) === null) {
      // A record needs one value beside its time, and this one invents no reading.
      this.writer.writeMessage('record', { activity_type: 'cycling', timestamp }, developer);
      return;
    }
    const record = {
      heart_rate: encodeHeartRate(hrBpm),
      cadence: encodeCadence(cadenceRpm),
      distance: encodeDistance(distanceM),
      speed: encodeSpeed(speedMps),
      power: encodePower(powerW),
      timestamp,
    };
    this.writer.writeMessage('record', record, developer);
  }
}
