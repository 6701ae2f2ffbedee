import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import type { SignInReply } from '@smart-trainer/core/account/auth';
import type { AxiosAdapter } from 'axios';
import { vi } from 'vitest';
import { openDatabase as sqlite } from '@/services/deviceStore/openDatabase.ts';
import { openDatabase as indexedDb } from '@/services/deviceStore/openDatabase.web';
import { createDeviceStore } from '@/services/deviceStore/store';
import { createClient } from '@/services/http/client';
import { createSyncEngine } from '@/services/sync/engine';
import { createRemote } from '@/services/sync/remote';
import { issueTokens } from '../../backend/src/auth/tokens';
import type { TestRider, TestServer } from '../../backend/src/testing/server';

vi.mock('expo-sqlite', () => import('@/services/testing/expoSqlite'));

const DATABASES = { phone: sqlite, browser: indexedDb };

/** Signs the rider in on a new device. The result opens the app there, once for each tab. */
export async function addDevice(server: TestServer, rider: TestRider, kind: 'phone' | 'browser') {
  const name = randomUUID();
  const user = { id: rider.id, email: rider.email, createdAt: '' };
  let stored: SignInReply | null = { ...(await issueTokens(server.context, rider.id)), user };
  const vault = {
    read: async () => stored,
    write: async (session: SignInReply | null) => void (stored = session),
  };

  return async (transport?: AxiosAdapter) => {
    const onExpired = vi.fn();
    const baseURL = `${server.url}/api`;
    const client = createClient({ baseURL, vault, transport, onExpired, onContact() {} });
    client.signAs(stored);
    const store = createDeviceStore(await DATABASES[kind](name));
    const engine = createSyncEngine(store, createRemote(client.api, new AbortController().signal));
    return { store, engine, onExpired };
  };
}
