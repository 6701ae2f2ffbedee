import { createHash, createSecretKey, hkdfSync } from 'node:crypto';

/** One 256-bit key per purpose, all from the server's one secret. */
export function deriveKeys(secret: string) {
  const keyFor = (purpose: string) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  return {
    accessTokens: keyFor('access tokens'),
    refreshTokens: keyFor('refresh tokens'),
    providerTokens: keyFor('provider tokens'),
  };
}
export type Keys = ReturnType<typeof deriveKeys>;

/** Any text as 43 plain characters that do not give it away. */
export const digestOf = (text: string) => createHash('sha256').update(text).digest('base64url');
