import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { describe, expect, test } from 'vitest';
import { approvals } from '../models/approvals';
import { connections } from '../models/connections';
import { uploads } from '../models/uploads';
import { useScene } from './testing/scene';

const scene = useScene();
const HOUR = 3600;

const disconnect = (provider: string, rider = scene.rider) =>
  rider.call('DELETE', `/connections/${provider}`);
const deleteAccount = () =>
  scene.rider.call('DELETE', '/account', { password: scene.rider.password });

describe.each(PROVIDERS)('disconnecting %s', (provider) => {
  test.each([0, 7])('after %i hours revokes the grant, and may be repeated', async (hours) => {
    await scene.rider.connect(provider);
    scene.setClockAhead(hours * HOUR);
    expect((await disconnect(provider)).status).toBe(204);
    expect(scene.fakes[provider].liveGrants()).toBe(0);
    expect(await scene.rider.connectionTo(provider)).toBe('disconnected');
    expect((await disconnect(provider)).status).toBe(204);
  });

  test('tries a 503 again', async () => {
    await scene.rider.connect(provider);
    scene.fakes[provider].answerNext('revoke', { status: 503 });
    await disconnect(provider);
    await expect.poll(scene.fakes[provider].liveGrants, { timeout: 60_000 }).toBe(0);
  });

  test('drops the tokens whatever the provider answers', async () => {
    await scene.rider.connect(provider);
    scene.fakes[provider].answerNext('revoke', { status: 400 });
    expect((await disconnect(provider)).status).toBe(204);
    expect(await scene.database.db.select().from(connections)).toEqual([]);
  });

  test('stops an upload in flight, whose late answer changes nothing', async () => {
    const { rider, fakes } = scene;
    await rider.connect(provider);
    const rideId = await rider.upload(provider);
    const checking = fakes[provider].holdNext('check');
    const working = scene.wait(5);
    const release = await checking;
    await disconnect(provider);
    release();
    await working;
    const stopped = { status: 'failed', code: 'reconnect', remoteId: null };
    expect(await rider.uploadOf(rideId)).toMatchObject(stopped);
  });

  test('during a refresh revokes the tokens that the refresh brings too', async () => {
    const { rider, fakes } = scene;
    await rider.connect(provider);
    scene.setClockAhead(7 * HOUR);
    const refreshing = fakes[provider].holdNext('token');
    const working = rider.upload(provider);
    const release = await refreshing;
    await disconnect(provider);
    release();
    await working;
    expect(fakes[provider].liveGrants()).toBe(0);
    expect(fakes[provider].received).toEqual([]);
  });
});

test("disconnecting Strava forgets its activity ids on every device, and keeps Wahoo's", async () => {
  const { rider } = scene;
  const rideId = await rider.addRide();
  for (const provider of PROVIDERS) {
    await rider.connect(provider);
    await rider.upload(provider, rideId);
  }
  await scene.wait(5);
  const { cursor } = (await rider.call('GET', '/sync')).body;
  for (const provider of PROVIDERS) await disconnect(provider);
  expect((await rider.call('GET', `/sync?since=${cursor}`)).body.rides[0].uploads).toMatchObject([
    { target: 'strava', status: 'done', remoteId: null },
    { target: 'wahoo', status: 'done', remoteId: expect.any(String) },
  ]);
});

test('deleting the account revokes both grants and leaves no row, even in mid-upload', async () => {
  const { rider, fakes, database } = scene;
  for (const provider of PROVIDERS) await rider.connect(provider);
  await rider.approve('wahoo');
  const sending = fakes.strava.holdNext('send');
  const working = rider.upload('strava');
  const release = await sending;
  expect((await deleteAccount()).status).toBe(204);
  release();
  await working;
  expect(fakes.strava.liveGrants() + fakes.wahoo.liveGrants()).toBe(0);
  for (const table of [approvals, connections, uploads]) {
    expect(await database.db.select().from(table)).toEqual([]);
  }
});

describe('another rider', () => {
  test('cannot upload, see or stop what is not theirs, even with the same ride id', async () => {
    const { rider, fakes } = scene;
    const other = await scene.addRider();
    await rider.connect('strava');
    await other.connect('strava');
    const rideId = await rider.upload('strava');

    expect((await other.requestUpload(rideId, 'strava')).status).toBe(404);
    await other.addRide({ id: rideId });
    expect(await other.uploadOf(rideId)).toBeUndefined();
    await disconnect('strava', other);
    await scene.wait(2);

    expect(await rider.connectionTo('strava')).toBe('connected');
    expect(await rider.uploadOf(rideId)).toMatchObject({ remoteId: expect.any(String) });
    expect(fakes.strava.received).toHaveLength(1);
  });

  test("cannot upload on the strength of someone else's connection", async () => {
    await scene.rider.connect('strava');
    const other = await scene.addRider();
    const { status, body } = await other.requestUpload(await other.addRide(), 'strava');
    expect([status, body.code]).toEqual([409, 'not_connected']);
  });

  test('who is not signed in gets a 401', async () => {
    const { api } = scene.servers[0];
    const rideId = await scene.rider.addRide();
    expect((await api.post('/connections/strava/start')).status).toBe(401);
    expect((await api.delete('/connections/strava')).status).toBe(401);
    expect((await api.post(`/rides/${rideId}/upload/strava`)).status).toBe(401);
  });
});
