import { expect, test } from 'vitest';
import { summarize } from './summary';

const samplesOf = (...values) => values.flat().map((value, t) => ({ t, ...value }));
const repeat = (count, value) => Array(count).fill(value);

test('an hour at FTP is 100 TSS', () => {
  expect(summarize(samplesOf(repeat(3600, { powerW: 250 })), 250)).toMatchObject({
    durationSec: 3600,
    avgPowerW: 250,
    npW: 250,
    intensityFactor: 1,
    tss: 100,
    kJ: 900,
    avgHr: null,
    avgCadence: null,
  });
});

test('NP needs one full window of power', () => {
  const short = samplesOf(repeat(29, { powerW: 200 }), repeat(60, { powerW: null }));
  expect(summarize(short, 250)).toMatchObject({ avgPowerW: 200, npW: null, tss: null });
  expect(summarize(samplesOf(repeat(30, { powerW: 200 })), 250).npW).toBe(200);
});

test('zero is a reading, while gaps and glitches are not', () => {
  const samples = samplesOf(
    { powerW: 300, cadenceRpm: 90, hrBpm: 140 },
    { powerW: 0, cadenceRpm: 0, hrBpm: 0 },
    { powerW: -5, cadenceRpm: 97_984, hrBpm: 255 },
    { powerW: 47_140 },
    {},
  );
  expect(summarize(samples, 250)).toMatchObject({
    durationSec: 5,
    avgPowerW: 100,
    avgCadence: 90,
    avgHr: 140,
  });
});
