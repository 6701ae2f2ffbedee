import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from './http/client';

const KEY = 'session';

// A ride goes on under a locked screen, and its token must still be renewable.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const vault: Vault = {
  read: async () => JSON.parse((await getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (session) =>
    session ? setItemAsync(KEY, JSON.stringify(session), OPTIONS) : deleteItemAsync(KEY, OPTIONS),
};
