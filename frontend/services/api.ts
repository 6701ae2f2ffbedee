import Constants from 'expo-constants';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { StoreError } from './deviceStore/store';
import { ApiError, FOREIGN_ANSWER } from './http/ApiError';
import { createClient } from './http/client';
import { vault } from './vault';

export { ApiError };

// The built page comes from the server itself. Phones and the development page are told where it is.
const origin: string = Platform.OS === 'web' && !__DEV__ ? '' : Constants.expoConfig?.extra?.apiUrl;

export const client = createClient({
  baseURL: `${origin}/api`.replace(/\/+api$/, '/api'),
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
  if (error instanceof StoreError) return t('sync.errors.store');
  if (!(error instanceof ApiError)) return t('sync.errors.unexpected');
  const code = TRANSLATED_CODES.find((known) => known === error.code);
  if (code) return t(`sync.errors.${code}`);
  if (error.status === 401) return t('sync.errors.expired');
  if (error.code === FOREIGN_ANSWER || error.status === 500) return t('sync.errors.server');
  return error.message;
}
