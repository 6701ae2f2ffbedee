import fc from 'fast-check';
import { expect, test } from 'vitest';
import { step } from '../testing/records';
import { plannedLoad } from './load';
import { percentOfFtp, targetWatts } from './watts';
import { zoneOf } from './zones';

test('targets round half up', () => {
  expect(targetWatts(250, 90)).toBe(225);
  expect(targetWatts(250, 57)).toBe(143);
  expect(targetWatts(250, 100, 105)).toBe(263);
});

test('watts come back as the same watts', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 600 }),
      fc.integer({ min: 15, max: 1200 }),
      (ftp, watts) => {
        expect(targetWatts(ftp, percentOfFtp(ftp, watts))).toBe(watts);
      },
    ),
  );
});

test('a zone includes its top', () => {
  expect([55, 56, 75, 90, 105, 120, 150, 151].map(zoneOf)).toEqual([1, 2, 2, 3, 4, 5, 6, 7]);
});

test('a planned hour at FTP is 100 TSS in zone 4', () => {
  const load = plannedLoad([step('work', 3600, 100)], 250);
  expect(load).toMatchObject({ durationSec: 3600, intensityFactor: 1, tss: 100, kJ: 900 });
  expect(load.zones.filter(({ seconds }) => seconds > 0)).toEqual([{ zone: 4, seconds: 3600 }]);
});
