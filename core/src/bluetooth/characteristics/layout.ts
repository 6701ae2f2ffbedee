const WIDTHS = { u8: 1, u16: 2, s16: 2, u24: 3, u32: 4 } as const;

/** A little-endian number in a packet. */
export interface Field<Name extends string = string> {
  name: Name;
  type: keyof typeof WIDTHS;
  /** How many raw steps make one unit. */
  perUnit?: number;
  /** The flag bit that announces the field. Without one, it is always there. */
  bit?: number;
  /** The raw value that stands for "not available". */
  none?: number;
}

/** A key is absent when the packet lacks the field, and null when it says "not available". */
export type Decoded<Name extends string> = Partial<Record<Name, number | null>>;

export const hasBit = (flags: number, bit: number) => ((flags >>> bit) & 1) === 1;

export const flagged = <Name extends string>(layout: readonly Field<Name>[], flags: number) =>
  layout.filter(({ bit }) => bit === undefined || hasBit(flags, bit));

export const widthOf = (fields: readonly Field[]) =>
  fields.reduce((width, { type }) => width + WIDTHS[type], 0);

/** Bytes past the end of the packet count as zero. */
export function numberAt(bytes: Uint8Array, offset: number, type: Field['type']) {
  let value = 0;
  for (let index = WIDTHS[type] - 1; index >= 0; index--) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return type === 's16' && value >= 0x8000 ? value - 0x10000 : value;
}

/** Some devices cut their packets short, so this keeps the whole fields that fit. */
export function readFields<Name extends string>(
  bytes: Uint8Array,
  start: number,
  fields: readonly Field<Name>[],
): Decoded<Name> {
  const decoded: Decoded<Name> = {};
  let offset = start;
  for (const { name, type, perUnit = 1, none } of fields) {
    if (offset + WIDTHS[type] > bytes.length) break;
    const raw = numberAt(bytes, offset, type);
    decoded[name] = raw === none ? null : raw / perUnit;
    offset += WIDTHS[type];
  }
  return decoded;
}

/** The two bytes of a 16-bit number, signed or not. */
export const bytes16 = (value: number) => [value & 0xff, (value >> 8) & 0xff];
