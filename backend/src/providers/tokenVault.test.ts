import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTokenVault } from './tokenVault';

const vault = createTokenVault('one secret');
const tokens = { accessToken: 'access', refreshToken: 'refresh' };

test('any tokens open as they were sealed, and no two seals are alike', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(text, text, (accessToken, refreshToken) => {
      const sealed = vault.seal({ accessToken, refreshToken }, 'owner');
      expect(vault.open(sealed, 'owner')).toEqual({ accessToken, refreshToken });
      expect(vault.seal({ accessToken, refreshToken }, 'owner')).not.toBe(sealed);
    }),
  );
});

test('another secret, another owner or an altered seal opens nothing', () => {
  const sealed = vault.seal(tokens, 'owner');
  expect(createTokenVault('another secret').open(sealed, 'owner')).toBeNull();
  expect(vault.open(sealed, 'another owner')).toBeNull();
  expect(vault.open(sealed.slice(0, -8), 'owner')).toBeNull();
  expect(vault.open('', 'owner')).toBeNull();
});
