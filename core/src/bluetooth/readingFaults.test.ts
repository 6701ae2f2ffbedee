import { testReadingFaults } from './testing/readingFaults';

testReadingFaults({
  withDistance: { hex: '5400 b80b b400 102700 d200', powerW: 210, cadenceRpm: 90 },
  speedOnly: '0008 b80b 3c00',
  powerOnly: { hex: '4100 9600', powerW: 150 },
  threeParts: {
    hexes: ['4500 be00 9001', '1100 e80300', '0000 ac0d'],
    powerW: 400,
    cadenceRpm: 95,
    speedKph: 35,
  },
  crankRun: { hexes: ['2000 6400 0100 0004', '2000 6400 0300 000a'], lastRpm: 80 },
  wrappingRun: {
    hexes: ['02 0100 00f8', '02 0100 00f8', '02 0200 00fd', '02 0200 00fd', '02 0300 0002'],
    rpm: { min: 48, max: 48 },
  },
  beatsVarying: { hexes: ['16 82 d801 d901', '16 83 d501'], hrBpm: [130, 131] },
  noStrap: { bikeData: '4102 c800 00', relay: '06 00' },
});
