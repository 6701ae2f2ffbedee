import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { OperatorError } from '../failures';
import { readSettings } from './settings';

it('is private, unpaid and without a secret by default', () => {
  const settings = readSettings({ PORT: '', BILLING: ' ' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 5280,
    AUTH_PER_MINUTE: 30,
    AUTH_SECRET: undefined,
    BILLING: 'off',
    TRUST_PROXY: 0,
    CORS_ORIGINS: [],
  });
  expect(settings.DATA_DIR.startsWith(process.cwd())).toBe(false);
});

it('reads values as people type them', () => {
  expect(
    readSettings({
      PORT: ' 8080\r',
      BILLING: 'Test',
      PUBLIC_URL: 'https://ride.example.com/',
      CORS_ORIGINS: 'http://localhost:8081/ , https://example.com',
      DATA_DIR: 'data',
    }),
  ).toMatchObject({
    PORT: 8080,
    BILLING: 'test',
    PUBLIC_URL: 'https://ride.example.com',
    CORS_ORIGINS: ['http://localhost:8081', 'https://example.com'],
    DATA_DIR: resolve('data'),
  });
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a number.'],
  [{ PORT: '70000' }, 'PORT must be at most 65535.'],
  [{ BILLING: 'on' }, 'BILLING must be off or test.'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must have at least 16 characters.'],
  [{ DATABASE_URL: 'postgres://db/rides' }, 'AUTH_SECRET is required when DATABASE_URL is set.'],
  [{ STRAVA_CLIENT_ID: '1' }, 'STRAVA_CLIENT_SECRET is required when STRAVA_CLIENT_ID is set.'],
  [
    { PUBLIC_URL: 'localhost:80' },
    'PUBLIC_URL must be a full address, starting with http:// or https://.',
  ],
])('refuses %o in one line', (env, message) => {
  expect(() => readSettings(env)).toThrow(new OperatorError(message));
});

it('reads a leading ~ in DATA_DIR as the home folder', () => {
  expect(readSettings({ DATA_DIR: '~/rides' }).DATA_DIR).toBe(resolve(homedir(), 'rides'));
  expect(readSettings({ DATA_DIR: '~rides' }).DATA_DIR).toBe(resolve('~rides'));
});
