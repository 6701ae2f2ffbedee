import { flagged, hasBit, numberAt, readFields, widthOf, type Field } from './layout';

const MORE_DATA_BIT = 0;
const CADENCE_BIT = 2;
const AVG_CADENCE_BIT = 3;
const FLAGS_WIDTH = 2;
/** What a notification holds until a larger size is agreed; some bikes cut their record there. */
const DEFAULT_PACKET_SIZE = 20;

const LAYOUT = [
  { bit: MORE_DATA_BIT, name: 'speedKph', type: 'u16', perUnit: 100 },
  { bit: 1, name: 'avgSpeedKph', type: 'u16', perUnit: 100 },
  { bit: CADENCE_BIT, name: 'cadenceRpm', type: 'u16', perUnit: 2 },
  { bit: AVG_CADENCE_BIT, name: 'avgCadenceRpm', type: 'u16', perUnit: 2 },
  { bit: 4, name: 'distanceM', type: 'u24' },
  { bit: 5, name: 'resistanceRaw', type: 's16' },
  { bit: 6, name: 'powerW', type: 's16' },
  { bit: 7, name: 'avgPowerW', type: 's16' },
  { bit: 8, name: 'energyKcal', type: 'u16', none: 0xffff },
  { bit: 8, name: 'energyPerHourKcal', type: 'u16', none: 0xffff },
  { bit: 8, name: 'energyPerMinKcal', type: 'u8', none: 0xff },
  { bit: 9, name: 'hrBpm', type: 'u8' },
  { bit: 10, name: 'met', type: 'u8', perUnit: 10 },
  { bit: 11, name: 'elapsedS', type: 'u16' },
  { bit: 12, name: 'remainingS', type: 'u16' },
] as const satisfies Field[];

type BikeField = Field<(typeof LAYOUT)[number]['name']>;

/** Where a packet's length disagrees with its flags in a known way, the length is believed. */
function fieldsIn(flags: number, length: number): BikeField[] {
  // Speed is the one field that is present when its bit is clear.
  const present = flags ^ (1 << MORE_DATA_BIT);
  const fields = flagged(LAYOUT, present);
  const surplus = length - FLAGS_WIDTH - widthOf(fields);

  // Newer editions of the standard give resistance one byte, where devices send two.
  if (surplus === -1 && length !== DEFAULT_PACKET_SIZE) {
    return fields.map((field) =>
      field.name === 'resistanceRaw' ? { ...field, type: 'u8' } : field,
    );
  }
  // The first edition printed the cadence bit inverted, and some bikes follow it.
  if (surplus === 2 && hasBit(flags, AVG_CADENCE_BIT)) {
    return flagged(LAYOUT, present | (1 << CADENCE_BIT));
  }
  return fields;
}

export function parseIndoorBikeData(bytes: Uint8Array) {
  if (bytes.length < FLAGS_WIDTH) return null;
  const flags = numberAt(bytes, 0, 'u16');
  return {
    flags,
    moreData: hasBit(flags, MORE_DATA_BIT),
    ...readFields(bytes, FLAGS_WIDTH, fieldsIn(flags, bytes.length)),
  };
}
