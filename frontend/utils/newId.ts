import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from a home server reached over plain HTTP. */
export function newId() {
  const digits = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (place, at: number) => {
    const digit = (digits[at] ?? 0) % 16;
    return (place === 'v' ? 8 + (digit % 4) : digit).toString(16);
  });
}
