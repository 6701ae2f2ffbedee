import type { Provider, Upload } from '@smart-trainer/core/account/uploads';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { aRide } from '@smart-trainer/core/testing/records';
import { addSeconds } from 'date-fns/addSeconds';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { issueTokens } from '../../auth/tokens';
import type { Database } from '../../database/database';
import { users } from '../../models/users';
import { apiClient } from '../../testing/client';
import { openTestDatabase } from '../../testing/databases';
import { startTestServer, type TestServer } from '../../testing/server';
import { redirectFrom } from './clients';
import { startFakeStrava } from './fakeStrava';
import { startFakeWahoo } from './fakeWahoo';

async function startScene(database: Database) {
  let time = new Date('2027-01-06T18:00:00Z');
  const now = () => time;
  const fakes = { strava: await startFakeStrava(now), wahoo: await startFakeWahoo(now) };
  const servers: TestServer[] = [];
  let ridesMade = 0;

  /** Another API process on the same database. Riders call the newest. */
  async function startServer(env = {}) {
    const server = await startTestServer({
      env: { ...fakes.strava.env, ...fakes.wahoo.env, ...env },
      openDatabase: async () => ({ ...database, close: async () => {} }),
      now,
    });
    servers.unshift(server);
    return server;
  }
  const stopServers = () => Promise.all(servers.splice(0).map((server) => server.close()));
  await startServer();

  /** Lets every worker finish what is due. */
  const settle = () => Promise.all(servers.map(({ context }) => context.uploadWorker.wake()));
  const setClockAhead = (seconds: number) => void (time = addSeconds(time, seconds));

  async function addRider() {
    const { id, password } = await servers[0].addRider();
    const replies: string[] = [];

    // A new token for each call, since the tests move the clock by hours.
    async function call(method: string, path: string, body?: unknown, headers?: object) {
      const { accessToken } = await issueTokens(servers[0].context, id);
      const reply = await apiClient(servers[0].url, accessToken).call(method, path, body, headers);
      replies.push(JSON.stringify([[...reply.headers], reply.body]));
      return reply;
    }

    /** The callback address that the provider sends the browser to. */
    async function approve(provider: Provider, body?: object, headers?: object) {
      const started = await call('POST', `/connections/${provider}/start`, body, headers);
      return redirectFrom(started.body.url);
    }

    async function connect(provider: Provider) {
      const landing = await redirectFrom(await approve(provider));
      replies.push(landing.href);
      return landing.searchParams.get('outcome');
    }

    async function addRide(changes: Partial<Ride> = {}) {
      const startedAt = addSeconds('2027-01-01T17:00:00Z', 600 * ridesMade++).toISOString();
      const ride = aRide(120, { startedAt, ...changes });
      expect((await call('POST', '/rides', ride)).status).toBe(200);
      return ride.id;
    }

    const requestUpload = (rideId: string, provider: Provider) =>
      call('POST', `/rides/${rideId}/upload/${provider}`);

    /** Asks for an upload, and waits for the worker's first step. */
    async function upload(provider: Provider, rideId?: string) {
      rideId ??= await addRide();
      expect((await requestUpload(rideId, provider)).status).toBe(200);
      await settle();
      return rideId;
    }

    return {
      ...{ id, password, replies, call, approve, connect, addRide, requestUpload, upload },
      uploadOf: async (rideId: string): Promise<Upload> =>
        (await call('GET', `/rides/${rideId}`)).body.uploads[0],
      connectionTo: async (provider: Provider) =>
        (await call('GET', '/entitlement')).body.connections[provider],
    };
  }

  return {
    ...{ fakes, servers, startServer, stopServers, settle, setClockAhead, addRider, database },
    rider: await addRider(),
    async wait(seconds: number) {
      setClockAhead(seconds);
      await settle();
    },
  };
}

/** Gives each test a server, both fake providers and a rider, on a clock that moves when told. */
export function useScene() {
  const scene = {} as Awaited<ReturnType<typeof startScene>>;
  let database: Database;
  beforeAll(async () => void (database = await openTestDatabase()));
  beforeEach(async () => void Object.assign(scene, await startScene(database)));
  afterEach(async () => {
    const logLines = scene.servers.flatMap((server) => server.logLines);
    await scene.stopServers();
    await database.db.delete(users);
    await Promise.all([scene.fakes.strava.close(), scene.fakes.wahoo.close()]);
    expect(logLines.filter((line) => line.includes('"stack"'))).toEqual([]);
  });
  afterAll(() => database.close());
  return scene;
}
