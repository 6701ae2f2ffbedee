import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveKeys } from '../auth/keys';
import { openTokens, sealTokens } from './seal';

const key = deriveKeys('one secret').providerTokens;
const owner = { userId: 'a rider', provider: 'strava' } as const;

test('any tokens open as they were sealed, and no two seals are alike', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(text, text, (accessToken, refreshToken) => {
      const tokens = { accessToken, refreshToken };
      const sealedTokens = sealTokens(key, owner, tokens);
      expect(openTokens(key, { ...owner, sealedTokens })).toEqual(tokens);
      expect(sealTokens(key, owner, tokens)).not.toBe(sealedTokens);
    }),
  );
});

test('another secret, another owner or an altered seal opens nothing', () => {
  const sealedTokens = sealTokens(key, owner, { accessToken: 'a', refreshToken: 'r' });
  const row = { ...owner, sealedTokens };
  expect(openTokens(deriveKeys('another secret').providerTokens, row)).toBeNull();
  expect(openTokens(key, { ...row, userId: 'another rider' })).toBeNull();
  expect(openTokens(key, { ...row, provider: 'wahoo' })).toBeNull();
  expect(openTokens(key, { ...row, sealedTokens: sealedTokens.slice(0, -8) })).toBeNull();
});
