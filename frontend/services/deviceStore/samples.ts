import type { Sample } from '@smart-trainer/core/ride/schema';

/** A column per reading: exact, and a quarter of the size of an object per second. */
export type PackedSamples = Record<Exclude<keyof Sample, 't'>, (number | null)[]>;

export function packSamples(samples: readonly Sample[]): PackedSamples {
  const column = (name: keyof PackedSamples) => samples.map((sample) => sample[name] ?? null);
  return {
    powerW: column('powerW'),
    cadenceRpm: column('cadenceRpm'),
    hrBpm: column('hrBpm'),
    targetW: column('targetW'),
    speedKph: column('speedKph'),
  };
}

export const unpackSamples = (packed: PackedSamples): Sample[] =>
  packed.powerW.map((powerW, t) => ({
    t,
    powerW,
    cadenceRpm: packed.cadenceRpm[t],
    hrBpm: packed.hrBpm[t],
    targetW: packed.targetW[t],
    speedKph: packed.speedKph[t],
  }));
