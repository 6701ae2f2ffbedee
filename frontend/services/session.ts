import type { Credentials, SignInReply } from '@smart-trainer/core/account/auth';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { createTurns } from '@/utils/turns';
import { api, client } from './api';
import { StoreError } from './deviceStore/store';
import { hasStatus } from './http/ApiError';
import { installApp, protectStorage } from './installation';
import { closeAccount, openAccount, openedAccount } from './openAccount';
import { otherTabs } from './otherTabs';
import { vault } from './vault';

const VAULT_READS = 3;

// Entering and leaving never overlap, so no rider's store is open under another's token.
const inTurn = createTurns();

async function leave(how: 'close' | 'erase' = 'close') {
  useSession.setState({ status: 'signedOut', user: null, expired: false });
  client.signAs(null);
  await closeAccount(how);
}

async function remember(session: SignInReply | null) {
  await vault.write(session).catch((cause: unknown) => {
    throw new StoreError('The session could not be stored', { cause });
  });
  otherTabs.tell({ about: 'session' });
}

async function enter(session: SignInReply, how: 'signup' | 'signin' | 'restore') {
  if (openedAccount()) await leave();
  client.signAs(session);
  try {
    const account = await openAccount(session.user.id);
    // No profile on this device does not yet mean that the rider has none.
    if (how !== 'signup' && !useRecords.getState().profile) await account.engine.pullPage();
    if (how !== 'restore') await remember(client.tokens());
    useSession.setState({ status: 'signedIn', user: session.user, expired: false });
    void account.loadRest();
    protectStorage();
  } catch (error) {
    await leave();
    throw error;
  }
}

/** A keychain can fail for a moment, just after the phone unlocks. */
const readVault = (tries = VAULT_READS): Promise<SignInReply | null> =>
  vault.read().catch((error: unknown) => {
    if (tries === 1) throw error;
    return new Promise((resolve) => setTimeout(resolve, 150)).then(() => readVault(tries - 1));
  });

/** Signs in or out as the vault says. A failure erases nothing, and is tried again on waking. */
const followVault = () =>
  inTurn(async () => {
    try {
      const stored = await readVault();
      const { user, holds, expired } = useSession.getState();
      if (holds > 0) return;
      // A session that died here may have been started afresh in another tab.
      const isDead = expired && stored?.refreshToken === client.tokens()?.refreshToken;
      if (isDead) await remember(null).finally(leave);
      else if (!stored) await leave();
      else if (expired || stored.user.id !== user?.id) await enter(stored, 'restore');
    } catch (error) {
      if (hasStatus(error, 401)) await vault.write(null).catch(() => undefined);
      const { status, holds, expired } = useSession.getState();
      if (status === 'starting' || (expired && holds === 0)) await leave();
    }
  });

async function wake() {
  void openedAccount()?.sync();
  await followVault();
}

function watchSurroundings() {
  addNetworkStateListener(({ isConnected }) => {
    useSync.setState({ online: isConnected !== false });
    if (isConnected) void wake();
  });
  AppState.addEventListener('change', (state) => state === 'active' && void wake());
  otherTabs.listen((news) => {
    const account = openedAccount();
    if (news.about === 'session') void followVault();
    else if (news.userId === account?.userId) account.mirror.refresh(news.changes).catch(wake);
  });
  // Only a call that gets through can show that the server is back, so sync starts trying.
  useSync.subscribe((now, before) => {
    if (before.online && !now.online && !now.syncing) void openedAccount()?.sync();
  });
  useSession.subscribe((now, before) => {
    if (now.holds === 0 && before.holds > 0) void wake();
    else if (now.expired && !before.expired) void followVault();
  });
}

let isWatching = false;

/** Call once, at launch. Needs no network once the device holds the rider's profile. */
export async function restoreSession() {
  const isLaunch = !isWatching;
  isWatching = true;
  if (isLaunch) watchSurroundings();
  await followVault();
  if (isLaunch) installApp();
}

const authenticate = (how: 'signup' | 'signin') => async (credentials: Credentials) => {
  const { data } = await client.unsigned.post<SignInReply>(`/auth/${how}`, credentials);
  await inTurn(() => enter(data, how));
};

export const signUp = authenticate('signup');
export const signIn = authenticate('signin');

/** Works offline. Unsent work waits on the device for this rider's next sign-in. */
export const signOut = () =>
  inTurn(async () => {
    // Another tab may hold a newer token than this one.
    const { refreshToken } = (await vault.read().catch(() => null)) ?? client.tokens() ?? {};
    await remember(null);
    await leave();
    client.unsigned.post('/auth/signout', { refreshToken }).catch(() => undefined);
  });

export const deleteAccount = (password: string) =>
  inTurn(async () => {
    await api.delete('/account', { data: { password } });
    await remember(null).finally(() => leave('erase'));
  });

/** Until it is released, nothing but the rider ends the session. */
export function holdSession() {
  const addHolds = (count: number) =>
    useSession.setState(({ holds }) => ({ holds: holds + count }));
  let isHeld = true;
  addHolds(1);
  return () => {
    if (isHeld) addHolds(-1);
    isHeld = false;
  };
}
