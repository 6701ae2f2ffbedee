// Lets screen tests run on the real data layer: real SQLite, a keychain in memory and no network.
jest.mock('expo-sqlite', () => require('./expoSqlite'));
jest.mock('expo-secure-store', () => require('./expoSecureStore'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  const offline = () => Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  return { ...axios, getAdapter: () => offline };
});
