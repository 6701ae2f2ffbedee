import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { aRide, aWorkout, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { aPlanItem } from '../testing/records';
import { TEST_PROFILE, type TestRider } from '../testing/server';
import { failure, serverForSuite, times } from '../testing/suite';
import { api } from './api';

const server = serverForSuite();

// One id for every kind of record, so that any address with an id names something of the owner's.
const id = randomUUID();
const workout = aWorkout({ id, name: 'Private name', origin: 'pro_coach' });
const credentials = { email: 'someone@example.com', password: 'long enough' };

const BODIES = {
  'POST /auth/signup': credentials,
  'POST /auth/signin': credentials,
  'POST /auth/refresh': { refreshToken: 'unknown' },
  'POST /auth/signout': { refreshToken: 'unknown' },
  'DELETE /account': { password: 'wrong' },
  'PUT /profile': { ...TEST_PROFILE, ftpWatts: 123, version: 9 },
  'PUT /workouts/:id': aWorkout({ id, version: 9 }),
  'PUT /plan/:id': aPlanItem(id, { id, version: 9 }),
  'POST /rides': aRide(3, {
    id,
    workout: aWorkout(),
    pauses: [{ atT: 1, seconds: 5, auto: true }],
  }),
  'POST /coach/generate': { prompt: '', focus: 'sprint', minutes: 30, tier: 'free', requestId: id },
  'POST /coach/edit': { workoutId: id, intervals: THRESHOLD_INTERVALS, instruction: 'easier' },
  'POST /billing/purchase': { period: 'annual' },
};

/** Read from the router, so that a new route is checked without being listed here. */
const ROUTES = api.stack.flatMap(({ route }) =>
  route ? [`${route.stack[0].method.toUpperCase()} ${route.path}`] : [],
);
const isOpen = (route: string) => /\/(health|auth\/\w+|callback)$/.test(route);

function send(client: Pick<TestRider, 'call'>, route: string, body = BODIES[route], headers = {}) {
  const [method, path] = route.split(' ');
  return client.call(method, path.replace(':id', id).replace(':provider', 'strava'), body, headers);
}

describe("another rider's records", () => {
  let owner: TestRider;
  const everything = () =>
    Promise.all(
      ['/sync', `/rides/${id}`, `/coach/edits/${id}`].map(async (at) => (await owner.get(at)).body),
    );

  beforeAll(async () => {
    owner = await server.addRider();
    await server.setPro(owner.id);
    await owner.put(`/workouts/${id}`, workout);
    await owner.put(`/plan/${id}`, aPlanItem(id, { id, date: '2031-03-03' }));
    await owner.post('/rides', aRide(60, { id, workout }));
    await owner.post('/coach/generate', { prompt: '47 min threshold', requestId: id });
  });

  it.each(ROUTES.filter((route) => !isOpen(route)))('are safe from %s', async (route) => {
    const before = await everything();
    expect(await send(server.api, route)).toMatchObject(failure(401, 'unauthorized'));

    const gone = await server.addRider();
    await gone.post('/auth/signout', gone);
    expect(await send(gone, route)).toMatchObject(failure(401, 'unauthorized'));

    const other = await server.addRider();
    const reply = await send(other, route, BODIES[route] && { ...BODIES[route], userId: owner.id });
    expect(reply.status).toBeLessThan(500);
    if (/^(GET|DELETE) \/(workouts|plan|rides)\/:id/.test(route)) expect(reply.status).toBe(404);
    expect(JSON.stringify(reply.body)).not.toMatch(
      `${owner.id}|Private name|2031|47 min|pro_coach`,
    );
    expect(await everything()).toEqual(before);
  });

  it('outlast the deletion of an account that used the same ids', async () => {
    const before = await everything();
    const other = await server.addRider();
    await send(other, 'PUT /workouts/:id');
    await send(other, 'POST /rides');
    await send(other, 'DELETE /workouts/:id');
    expect((await send(other, 'DELETE /account', { password: other.password })).status).toBe(204);
    expect(await everything()).toEqual(before);
  });
});

it('lets nobody buy Pro unless billing is switched on', async () => {
  const rider = await server.addRider();
  expect(await send(rider, 'POST /billing/purchase')).toMatchObject(failure(403, 'billing_off'));
  expect((await rider.get('/entitlement')).body.entitlement.tier).toBe('free');
});

describe('bad input', () => {
  let rider: TestRider;
  beforeAll(async () => {
    rider = await server.addRider();
  });

  it.each(Object.keys(BODIES))('to %s gets a 4xx with a message', async (route) => {
    const limit = route === 'POST /rides' ? 16 * 2 ** 20 : 256 * 2 ** 10;
    const oversized = `"${'x'.repeat(limit)}"`;
    const cases: [number, unknown, object?][] = [
      [400, '{"cut": '],
      [400, 'null'],
      [400, Buffer.from([0xff, 0xfe, 0])],
      [400, '{}', { 'Content-Encoding': 'gzip' }],
      [400, '{}', { 'Content-Type': 'application/json; charset=latin1' }],
      [422, 'a=b', { 'Content-Type': 'application/x-www-form-urlencoded' }],
      [422, `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
      [413, oversized],
      [413, gzipSync(oversized), { 'Content-Encoding': 'gzip' }],
    ];
    for (const [status, body, headers] of cases) {
      expect(await send(rider, route, body, headers)).toMatchObject({
        status,
        body: { code: expect.any(String), message: expect.any(String) },
      });
    }
  });

  const oddValue = fc.oneof(
    fc.constantFrom('a\0b@c', '\ud800@c', '', ' ', '__proto__', 'x'.repeat(5000), 'DEEP'),
    fc.constantFrom('0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-14:00', '2027-02-30'),
    fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, [null], [[]]),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const DEEP = `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`;

  const placesIn = (value: unknown): [object, string][] =>
    value && typeof value === 'object'
      ? Object.entries(value)
          .slice(0, Array.isArray(value) ? 1 : undefined)
          .flatMap(([key, inner]) => [[value, key], ...placesIn(inner)] as [object, string][])
      : [];

  it('in any one field never gives a 500, and leaves the account readable', async () => {
    const oddRequest = fc.tuple(fc.constantFrom(...Object.keys(BODIES)), fc.nat(), oddValue);
    await fc.assert(
      fc.asyncProperty(oddRequest, async ([route, place, value]) => {
        const body = structuredClone(BODIES[route]);
        if (route === 'POST /rides') body.id = randomUUID();
        const places = placesIn(body);
        const [parent, key] = places[place % places.length];
        parent[key] = value;
        const reply = await send(rider, route, JSON.stringify(body).replace('"DEEP"', DEEP));
        expect(reply.status).toBeLessThan(500);
      }),
      { numRuns: 150 },
    );
    expect((await rider.get('/sync')).status).toBe(200);
  });

  it('in an address gets a 4xx', async () => {
    const paths = [
      ...['%00', '%E0%A4%A', "1'--"].flatMap((bad) => [`/rides/${bad}`, `/sync?since=${bad}`]),
      ...['since=1&since=2', `since=${'9'.repeat(30)}`, 'since=99999999999', 'limit=0'].map(
        (query) => `/workouts?${query}`,
      ),
      `/rides/${id}/export.gpx`,
    ];
    const replies = await times(paths.length, (index) => rider.get(paths[index]));
    for (const { status } of replies) expect([400, 404, 410, 422]).toContain(status);
  });

  const steps = (changes: object) => [{ ...THRESHOLD_INTERVALS[0], ...changes }];
  it.each([
    ['POST /auth/signup', { email: 'a\0b@example.com' }, 'email must be an email address.'],
    ['POST /auth/signup', { email: '\ud83d@example.com' }, 'email must be an email address.'],
    ['POST /auth/signup', { password: 'short' }, 'password must have at least 8 characters.'],
    ['PUT /profile', { ftpWatts: 601 }, 'ftpWatts must be at most 600.'],
    ['PUT /profile', { ftpWatts: '250' }, 'ftpWatts must be a number.'],
    ['PUT /profile', { maxHr: 180.5 }, 'maxHr must be a whole number.'],
    [
      'PUT /profile',
      { focus: 'hills' },
      'focus must be endurance, threshold, vo2max, sprint or recovery.',
    ],
    ['PUT /profile', { focus: null }, 'focus is required.'],
    ['PUT /workouts/:id', { name: '  ' }, 'name must not be empty.'],
    ['PUT /workouts/:id', { name: 'x'.repeat(101) }, 'name must have at most 100 characters.'],
    [
      'PUT /workouts/:id',
      { intervals: steps({ targetPct: 29 }) },
      'intervals[0].targetPct must be at least 30.',
    ],
    [
      'PUT /workouts/:id',
      { intervals: steps({ durationSec: 299 }) },
      'intervals must add up to between 5 and 300 minutes.',
    ],
    ['PUT /plan/:id', { date: '2027-02-30' }, 'date must be a date such as 2027-01-06.'],
    [
      'POST /rides',
      { startedAt: '9999-12-31T23:59:59-14:00' },
      'startedAt must lie in the years 0 to 9999.',
    ],
    ['POST /rides', { samples: [{ t: 1 }] }, 'samples must have t = 0, 1, 2 and so on.'],
    ['POST /coach/generate', { tier: 'gold' }, 'tier must be free or pro.'],
    [
      'POST /coach/generate',
      { prompt: 'x'.repeat(501) },
      'prompt must have at most 500 characters.',
    ],
    ['POST /coach/edit', { workoutId: '7' }, 'workoutId must be a UUID.'],
  ])('to %s is named in plain words (%#)', async (route, changes, message) => {
    const { status, body } = await send(rider, route, { ...BODIES[route], ...changes });
    expect([status, body]).toEqual([422, { code: 'invalid', message }]);
  });
});
