import i18next from 'i18next';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { API_URL } from './apiUrl';
import { StoreError } from './deviceStore/store';
import { ApiError, FOREIGN_ANSWER } from './http/ApiError';
import { createClient } from './http/client';
import { vault } from './vault';

export { ApiError };

export const client = createClient({
  baseURL: API_URL,
  vault,
  onExpired: () => useSession.setState({ expired: true }),
  onContact: (online) => useSync.setState({ online }),
});

/** Calls the server as the signed-in rider. */
export const { api } = client;

const TRANSLATED_CODES = [
  'offline',
  'timeout',
  'bad_credentials',
  'email_taken',
  'wrong_password',
  'rate_limited',
] as const;

/** A sentence for the rider. A refusal keeps the server's words, which name its cause. */
export function describeError(error: unknown): string {
  if (error instanceof StoreError) return i18next.t('sync.errors.store');
  if (!(error instanceof ApiError)) return i18next.t('sync.errors.unexpected');
  const code = TRANSLATED_CODES.find((known) => known === error.code);
  if (code) return i18next.t(`sync.errors.${code}`);
  if (error.status === 401) return i18next.t('sync.errors.expired');
  if (error.code === FOREIGN_ANSWER || error.status === 500) return i18next.t('sync.errors.server');
  return error.message;
}
