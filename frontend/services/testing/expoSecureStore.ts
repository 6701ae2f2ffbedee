export const AFTER_FIRST_UNLOCK = 0;

export const keychain = { items: new Map<string, string>(), readsToFail: 0 };

export async function getItemAsync(key: string) {
  if (keychain.readsToFail === 0) return keychain.items.get(key) ?? null;
  keychain.readsToFail--;
  throw new Error('User interaction is not allowed');
}

export const setItemAsync = async (key: string, value: string) =>
  void keychain.items.set(key, value);

export const deleteItemAsync = async (key: string) => void keychain.items.delete(key);
