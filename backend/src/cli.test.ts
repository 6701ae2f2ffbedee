// The command as an operator runs it, on the embedded database. The tests follow on from each other.
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aRide } from '@smart-trainer/core/testing/records';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { apiClient } from './testing/client';
import { runCommand, signUpAt, startServerProcess, type ServerProcess } from './testing/command';
import { killWhileWriting } from './testing/crash';
import { TEST_PASSWORD } from './testing/server';

const email = 'rider@example.com';
const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'data-')) };
let server: ServerProcess;
let accessToken: string;

beforeAll(async () => {
  // What a first start leaves behind when it is interrupted.
  mkdirSync(join(env.DATA_DIR, 'database.new'));
  writeFileSync(join(env.DATA_DIR, 'database.new', 'PG_VERSION'), '');
  server = await startServerProcess(env);
  ({ accessToken } = await signUpAt(server.url, email));
});

afterAll(async () => {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});

const refusal = (words: string) => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});

it('makes a secret that only its owner can read', () => {
  expect(statSync(join(env.DATA_DIR, 'auth-secret'))).toMatchObject({ size: 64, mode: 0o100600 });
});

it('refuses a busy port and a bad setting in one line', async () => {
  const { port } = new URL(server.url);
  expect(await runCommand([], { ...env, PORT: port })).toEqual(refusal(`Port ${port} is in use`));
  expect(await runCommand([], { ...env, BILLING: 'yes' })).toEqual(refusal('BILLING must be'));
});

it('keeps others out of its data folder, even while it is suspended', async () => {
  server.signal('SIGSTOP');
  const others = await Promise.all([
    runCommand([], env),
    runCommand(['admin', 'grant-pro', email], env),
  ]);
  server.signal('SIGCONT');
  expect(others).toEqual([refusal('in use.*stop it first'), refusal('in use.*stop it first')]);
  expect((await server.api.get('/health')).status).toBe(200);
});

it('starts straight after being killed, with every ride that it acknowledged', async () => {
  const acknowledged = await killWhileWriting(server, accessToken);
  server = await startServerProcess(env);
  const { body } = await apiClient(server.url, accessToken).get('/rides');
  expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

it('finishes an open request before it shuts down', async () => {
  const upload = request(`${server.url}/api/rides`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const exitCode = server.stop('SIGINT');
  const isListening = () => server.api.get('/health').then(Boolean, () => false);
  await expect.poll(isListening, { timeout: 60_000 }).toBe(false);
  server.signal('SIGINT');

  const [reply] = await once(upload.end(JSON.stringify(aRide())), 'response');
  expect(reply.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

it('grants Pro, sets its status and resets a password', async () => {
  const admin = (...args: string[]) => runCommand(['admin', ...args], env);
  expect(await admin('grant-pro', 'nobody@example.com')).toEqual(refusal('No account'));
  await admin('grant-pro', ' Rider@Example.com', '--period', 'annual');
  await admin('set-pro', email, '--status', 'grace');
  const password = (await admin('reset-password', email)).stdout.trim().split(' ').at(-1);

  server = await startServerProcess(env);
  const signIn = (password) => server.api.post('/auth/signin', { email, password });
  expect((await apiClient(server.url, accessToken).get('/rides')).status).toBe(401);
  expect((await signIn(TEST_PASSWORD)).status).toBe(401);
  const rider = apiClient(server.url, (await signIn(password)).body.accessToken);
  const { entitlement } = (await rider.get('/entitlement')).body;
  expect(entitlement).toMatchObject({
    tier: 'pro',
    period: 'annual',
    status: 'grace',
    source: 'web',
  });
  expect(Date.parse(entitlement.expiresAt) - Date.now()).toBeGreaterThan(364 * 86_400_000);
});
