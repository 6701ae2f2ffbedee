import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { aWorkout } from '../testing/records';
import { RIDE_FORMATS } from './formats';
import { hasHermes, runOnHermes } from './testing/hermes';
import { AWKWARD_RIDES, anyRide } from './testing/rides';
import { writeRide, writeWorkout } from './writers';

const EXPORT_ALL = `
  import { ZipWriter, writeRide, writeWorkout } from './writers';
  const files = input.rides.flatMap((ride) => [writeRide(ride, 'fit'), writeRide(ride, 'tcx')]);
  files.push(writeWorkout(input.workout));
  const zip = new ZipWriter((bytes) => print(JSON.stringify(Array.from(bytes))));
  files.forEach(({ name, bytes }, at) => zip.add({ name: at + '-' + name, bytes }));
  zip.end();
`;

const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

test.runIf(hasHermes)('Hermes writes the same names and bytes as Node', () => {
  const rides = [...Object.values(AWKWARD_RIDES).map((make) => make()), ...fc.sample(anyRide, 40)];
  const workout = aWorkout({ name: 'Côte 🚴' });
  const onNode = [
    ...rides.flatMap((ride) => RIDE_FORMATS.map((format) => writeRide(ride, format))),
    writeWorkout(workout),
  ];

  const chunks = runOnHermes(EXPORT_ALL, import.meta.dirname, { rides, workout });
  const onHermes = Object.entries(unzipSync(Uint8Array.from(chunks.flat())));

  expect(onHermes.map(([name, bytes]) => [name, hex(bytes)])).toEqual(
    onNode.map(({ name, bytes }, at) => [`${at}-${name}`, hex(bytes)]),
  );
});
