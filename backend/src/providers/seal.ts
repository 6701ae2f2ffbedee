// Provider tokens at rest.
import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';
import type { Connection, ConnectionKey } from '../models/connections';
import type { Tokens } from './client';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Bound into the seal, so that tokens copied to another row do not open. */
const ownerOf = ({ userId, provider }: ConnectionKey) => Buffer.from(`${userId} ${provider}`);

export function sealTokens(key: KeyObject, owner: ConnectionKey, tokens: Tokens) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(ownerOf(owner));
  const text = JSON.stringify(tokens, ['accessToken', 'refreshToken']);
  const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Null when the server's secret has changed, or the row was altered. */
export function openTokens(key: KeyObject, row: ConnectionKey & Pick<Connection, 'sealedTokens'>) {
  const bytes = Buffer.from(row.sealedTokens, 'base64');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(ownerOf(row))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    return JSON.parse(Buffer.concat([text, decipher.final()]).toString()) as Tokens;
  } catch {
    return null;
  }
}
