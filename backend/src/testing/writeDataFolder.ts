// Run once for each release: npx tsx backend/src/testing/writeDataFolder.ts 0.2.0
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { storeConnection } from '../models/connections';
import { grantColumns } from '../providers/connections';
import { FIXTURES, newFolder, serveFolder } from './dataFolder';
import { aPlanItem } from './records';

const folder = newFolder();
const server = await serveFolder(folder);
const rider = await server.addRider();

const [workout, deleted] = [aWorkout({ name: '3 × 8 côte 🚴' }), aWorkout()];
const item = aPlanItem(workout.id);
const ride = aRide(12, {
  mode: 'structured',
  workoutId: workout.id,
  workout,
  laps: [{ atT: 0, intervalIndex: 0 }],
  pauses: [{ atT: 5, seconds: 60, auto: false }],
});
await rider.put(`/workouts/${workout.id}`, workout);
await rider.put(`/workouts/${deleted.id}`, deleted);
await rider.delete(`/workouts/${deleted.id}`);
await rider.put(`/plan/${item.id}`, item);
await rider.post('/rides', ride);
await server.setPro(rider.id);
await rider.post('/coach/generate', { tier: 'pro' });

const connection = { userId: rider.id, provider: 'strava' } as const;
const providerTokens = { accessToken: 'made-up access', refreshToken: 'made-up refresh' };
const grant = grantColumns(server.context, connection, { ...providerTokens, expiresInSec: 3600 });
await storeConnection(server.db, { ...connection, ...grant });

const { id, email, password, refreshToken } = rider;
const note = {
  rider: { id, email, password, refreshToken },
  providerTokens,
  changes: (await rider.get('/sync')).body,
  ride: (await rider.get(`/rides/${ride.id}`)).body,
};
await server.close();

const name = join(FIXTURES, `data-folder-${process.argv[2]}`);
const tar = execFileSync('tar', ['-cf', '-', '.'], { cwd: folder, maxBuffer: Infinity });
// The widest window, because the folder holds three nearly equal copies of the system tables.
const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
writeFileSync(`${name}.tar.br`, brotliCompressSync(tar, { params }));
writeFileSync(`${name}.json`, `${JSON.stringify(note)}\n`);
rmSync(folder, { recursive: true });
