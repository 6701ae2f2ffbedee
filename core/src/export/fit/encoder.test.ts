import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readWithGarmin } from '../testing/decode';
import { FitEncoder, type Fields } from './encoder';

const readBack = (name: 'lap' | 'workout', fields: Fields) => {
  const bytes = FitEncoder.encode((fit) => {
    fit.write(name, { message_index: 1, ...fields });
    fit.write('file_creator', { software_version: 7 });
  });
  const messages = readWithGarmin(bytes);
  expect(messages.fileCreatorMesgs, 'what follows is readable').toEqual([{ softwareVersion: 7 }]);
  const { messageIndex, ...message } = messages[`${name}Mesgs`][0];
  return message;
};

test('text is UTF-8 and ends in a zero', () => {
  const bytes = FitEncoder.encode((fit) => fit.write('workout', { wkt_name: 'Côte 🚴 登坂' }));
  expect(Buffer.from(bytes).includes(Buffer.from('Côte 🚴 登坂\0'))).toBe(true);
});

test.each([
  ['a'.repeat(300), 'a'.repeat(254)],
  ['坂'.repeat(100), '坂'.repeat(84)],
  [`abc${'🚴'.repeat(70)}`, `abc${'🚴'.repeat(62)}`],
  ['a\0b\ud83d', 'ab'],
  ['\0', undefined],
])('text is cut between characters, and holds only whole ones (%#)', (text, kept) =>
  expect(readBack('workout', { wkt_name: text }).wktName).toBe(kept),
);

test('a scaled number comes back exactly', () =>
  fc.assert(
    fc.property(fc.nat(0xfffe), fc.nat(0xffff_fffe), (mm, cm) => {
      const lap = readBack('lap', { avg_speed: mm / 1000, total_distance: cm / 100 });
      expect(lap).toMatchObject({ avgSpeed: mm / 1000, totalDistance: cm / 100 });
    }),
    { examples: [[8030, 113]] },
  ));

test('a fraction is rounded, not truncated', () =>
  expect(readBack('lap', { avg_power: 199.9 })).toEqual({ avgPower: 200 }));

test('an array is scaled like any number', () =>
  expect(readBack('lap', { time_in_power_zone: [600, 0.5] }).timeInPowerZone).toEqual([600, 0.5]));

test.each<Fields>([
  { avg_heart_rate: 300 },
  { avg_heart_rate: 255 },
  { avg_power: -5 },
  { avg_power: 65_535 },
  { avg_power: NaN },
  { avg_power: Infinity },
  { avg_power: null },
  { avg_speed: 70 },
  { start_time: Date.UTC(2027, 0) },
  { time_in_power_zone: [1, -1] },
])('%o is left out rather than wrapped', (fields) => expect(readBack('lap', fields)).toEqual({}));

test('a field that the profile lacks is an error', () =>
  expect(() => readBack('lap', { duration_time: 300 })).toThrow('lap has no field duration_time'));

test('the file has no spare bytes behind it', () => {
  const bytes = FitEncoder.encode((fit) => fit.write('file_creator', { software_version: 7 }));
  expect(bytes.buffer.byteLength).toBe(14 + 9 + 3 + 2);
});
