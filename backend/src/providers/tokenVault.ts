import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Tokens } from './client';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** `owner` is bound into the seal, so tokens copied to another rider's row do not open. */
export function createTokenVault(secret: string) {
  const key = Buffer.from(hkdfSync('sha256', secret, '', 'provider tokens', KEY_BYTES));

  return {
    seal({ accessToken, refreshToken }: Tokens, owner: string) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(owner));
      const text = JSON.stringify({ accessToken, refreshToken });
      const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },

    /** Null when the server's secret has changed, or the row was altered. */
    open(sealed: string, owner: string): Tokens | null {
      const bytes = Buffer.from(sealed, 'base64');
      try {
        const nonce = bytes.subarray(0, NONCE_BYTES);
        const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
          .setAAD(Buffer.from(owner))
          .setAuthTag(bytes.subarray(-TAG_BYTES));
        const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
        return JSON.parse(Buffer.concat([text, decipher.final()]).toString()) as Tokens;
      } catch {
        return null;
      }
    },
  };
}
