import fc from 'fast-check';
import { test } from 'vitest';
import { RIDE_LIMITS } from '../ride/limits';
import { AWKWARD_RIDES, aStructuredRide, anyRide } from './testing/rides';
import { expectRoundTrip } from './testing/roundTrip';

test.each(Object.entries(AWKWARD_RIDES))('a ride with %s comes back whole', (_, makeRide) =>
  expectRoundTrip(makeRide()),
);

test('a ride of 24 hours comes back whole', () =>
  expectRoundTrip(aStructuredRide(RIDE_LIMITS.samples)));

test('any ride that the API accepts comes back whole', () =>
  fc.assert(fc.asyncProperty(anyRide, expectRoundTrip), { numRuns: 200 }));
