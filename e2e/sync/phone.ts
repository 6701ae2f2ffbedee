// The app's whole data layer as it runs on a phone, with the system's parts faked.
import { randomFillSync } from 'node:crypto';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import * as secureStore from '@/services/testing/expoSecureStore';
import * as sqlite from '@/services/testing/expoSqlite';
import { startTestServer, type TestServer } from '../../backend/src/testing/server';
import { noAnswer } from './network';

type Send = () => Promise<AxiosResponse>;
type Meddler = (send: Send, request: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

export let server: TestServer;
let serverAheadMs = 0;

export const expireAccessTokens = () => void (serverAheadMs += 20 * 60_000);

export const phone = {
  keychain: secureStore.keychain,
  disk: sqlite.disk,
  files: sqlite.files,
  /** Such as `put /profile`. */
  calls: [] as string[],
  meddlers: new Map<string, Meddler>(),
  /** Takes over the calls whose name starts with `prefix`. */
  meddle: (prefix: string, meddler: Meddler) => void phone.meddlers.set(prefix, meddler),
  goOffline: () => phone.meddle('', () => Promise.reject(noAnswer())),
  onNetwork: (_state: { isConnected: boolean }) => {},
  onAppState: (_state: string) => {},
};

vi.stubGlobal('__DEV__', false);
vi.doMock('expo-sqlite', () => sqlite);
vi.doMock('expo-secure-store', () => secureStore);
vi.doMock('expo-crypto', () => ({ getRandomValues: randomFillSync }));
vi.doMock('expo-constants', () => ({ default: { expoConfig: { extra: { apiUrl: server.url } } } }));
vi.doMock('expo-network', () => ({
  addNetworkStateListener: (listener) => (phone.onNetwork = listener),
}));
vi.doMock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: { addEventListener: (_event, listener) => (phone.onAppState = listener) },
}));
// Retries never come by themselves, so whatever a test sees was set off by that test.
vi.doMock('@/services/clock', () => ({ clock: { after: () => () => {} } }));
vi.doMock('axios', async () => {
  const axios = await vi.importActual<typeof import('axios')>('axios');
  const transport = (request: InternalAxiosRequestConfig) => {
    const name = `${request.method} ${request.url}`;
    const send = () => axios.getAdapter('http')(request);
    phone.calls.push(name);
    const meddler = [...phone.meddlers].find(([prefix]) => name.startsWith(prefix))?.[1];
    return meddler ? meddler(send, request) : send();
  };
  return { ...axios, getAdapter: () => transport };
});

let quit: (() => Promise<void>) | undefined;

/** Starts the app afresh, with only what the phone has stored. */
export async function launch() {
  await quit?.();
  vi.resetModules();
  await import('@/locales/i18n');
  const { closeAccount } = await import('@/services/openAccount');
  quit = () => closeAccount('close');
  const { useSession } = await import('@/stores/session');
  const { useRecords } = await import('@/stores/records');
  const { useSync } = await import('@/stores/sync');
  const app = {
    ...(await import('@/services/api')),
    ...(await import('@/services/deviceStore')),
    ...(await import('@/services/records')),
    ...(await import('@/services/session')),
    session: useSession.getState,
    records: useRecords.getState,
    sync: useSync.getState,
  };
  await app.restoreSession();
  return app;
}

/** A rider with a profile, signed in on this phone and fully synced. */
export async function launchSignedIn() {
  const rider = await server.addRider();
  const app = await launch();
  await app.signIn({ email: rider.email, password: rider.password });
  // The second waits out the one that signing in sets off.
  await app.syncNow();
  await app.syncNow();
  return { app, rider };
}

/** Waits for something that the app does on its own. */
export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(Date.now() + serverAheadMs) });
});
afterAll(() => server.close());
afterEach(async () => {
  await quit?.();
  serverAheadMs = 0;
  phone.keychain.items.clear();
  phone.meddlers.clear();
  phone.disk.full = false;
});
