// The only module that touches the FIT library. The library checks almost nothing, and writes a
// valid checksum over wrong values, so every value is made safe here first.
import { FitWriter, fit_messages, type FitDevInfo } from '@markw65/fit-file-writer';
import { strFromU8, strToU8 } from 'fflate';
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

/** Returns what makes the library write the value, or undefined if the field cannot hold it. */
type Encode = (value: Value) => Value | undefined;

function encoderOf(profile: Profile): Encode {
  if (profile.base_type === 'string') return (value) => encodeText(String(value));
  const largest = LARGEST[profile.base_type ?? ''] ?? 0;
  const scale = [profile.scale].flat()[0] ?? 1;
  return (value) => {
    if (typeof value === 'number') {
      const stored = Math.round(value * scale);
      if (!(stored >= 0 && stored <= largest)) return undefined;
      // The library multiplies and then truncates: the quarter keeps 8.03 from becoming 8.029.
      return scale === 1 ? stored : (stored + 0.25) / scale;
    }
    if (typeof value === 'string') return value;
    // It does not scale arrays at all.
    const stored = value.map((item) => Math.round(item * scale));
    return stored.every((item) => item >= 0 && item <= largest) ? stored : undefined;
  };
}

const profiles: Record<MessageName, { fields: Record<string, Profile> }> = fit_messages;
const encoders: Partial<Record<MessageName, Record<string, Encode>>> = {};

const encodersOf = (name: MessageName) =>
  (encoders[name] ??= Object.fromEntries(
    Object.entries(profiles[name].fields).map(([key, field]) => [key, encoderOf(field)]),
  ));

/** Messages that come again and again keep their definition; others give theirs back at once. */
const REPEATED = new Set<MessageName>(['record', 'lap', 'event', 'workout_step', 'power_zone']);

/** `developer` holds unscaled whole numbers for fields that a `field_description` has declared. */
export type WriteMessage = (name: MessageName, fields: Fields, developer?: FitDevInfo[]) => void;

/** The bytes of one file, whose messages `writeAll` writes in order. */
export function encodeFit(writeAll: (write: WriteMessage) => void): Uint8Array<ArrayBuffer> {
  // Garmin's own JavaScript decoder stops at a compressed timestamp.
  const writer = new FitWriter({ noCompressedTimestamps: true });
  writeAll((name, fields, developer) => {
    const known = encodersOf(name);
    const encoded: Fields = {};
    for (const key in fields) {
      const encode = known[key];
      if (!encode) throw new Error(`The FIT message ${name} has no field ${key}`);
      const value = fields[key];
      if (value != null) encoded[key] = encode(value);
    }
    writer.writeMessage(name, encoded as object, developer, !REPEATED.has(name));
  });
  // The view's buffer has spare room at its end.
  const view = writer.finish();
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice();
}
