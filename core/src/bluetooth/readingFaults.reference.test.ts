import { readReference } from '../testing/reference';
import { testReadingFaults } from './testing/readingFaults';

const { packets, sequences } = readReference('ble-packets.json');
const packet = (wanted: string) => packets.find(({ id }) => id === wanted).hex;
const run = (wanted: string) =>
  sequences.find(({ id }) => id === wanted).steps.map(({ hex }) => hex);

testReadingFaults({
  withDistance: { hex: packet('ibd-11'), powerW: 69, cadenceRpm: 88 },
  speedOnly: packet('ibd-20'),
  powerOnly: { hex: packet('ibd-18'), powerW: 107 },
  threeParts: {
    hexes: ['ibd-15', 'ibd-16', 'ibd-17'].map(packet),
    powerW: 605,
    cadenceRpm: 91,
    speedKph: 35.61,
  },
  crankRun: { hexes: run('crank-two-revs-in-one-step'), lastRpm: 56 },
  wrappingRun: { hexes: run('crank-repeats-and-time-rollover'), rpm: { min: 93, max: 95 } },
  beatsVarying: { hexes: [packet('hr-01'), packet('hr-02')], hrBpm: [115, 116] },
  noStrap: { bikeData: packet('ibd-06'), relay: packet('hr-03') },
});
