import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { aRide } from '@smart-trainer/core/testing/records';
import { expect, it, onTestFinished } from 'vitest';
import { listConnections } from '../models/connections';
import { openTokens } from '../providers/seal';
import { apiClient } from '../testing/client';
import { FIXTURES, newFolder, serveFolder } from '../testing/dataFolder';

const archives = readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.br'));

it.each(archives)('opens %s and carries on from it', async (archive) => {
  const read = (name: string) => readFileSync(join(FIXTURES, name));
  const note = JSON.parse(String(read(archive.replace('.tar.br', '.json'))));
  const folder = newFolder();
  execFileSync('tar', ['-xf', '-'], { cwd: folder, input: brotliDecompressSync(read(archive)) });
  const server = await serveFolder(folder);
  onTestFinished(() => server.close().then(() => rmSync(folder, { recursive: true })));

  expect((await server.api.post('/auth/signin', note.rider)).status).toBe(200);
  const { body: tokens } = await server.api.post('/auth/refresh', note.rider);
  const rider = apiClient(server.url, tokens.accessToken);
  expect((await rider.get('/sync')).body).toMatchObject(note.changes);
  expect((await rider.get(`/rides/${note.ride.id}`)).body).toMatchObject(note.ride);
  const [connection] = await listConnections(server.db, note.rider.id);
  expect(openTokens(server.context.keys.providerTokens, connection)).toEqual(note.providerTokens);

  const { body: added } = await rider.post('/rides', aRide());
  expect((await rider.get(`/sync?since=${note.changes.cursor}`)).body.rides).toEqual([added]);
});
