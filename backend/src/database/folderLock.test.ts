import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { lockFolder } from './folderLock';

it('has one holder at a time, under any name and however long the path', async () => {
  const root = mkdtempSync(join(tmpdir(), 'lock-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const folder = join(root, 'long '.repeat(30).trim());
  const alias = join(root, 'alias');
  mkdirSync(folder);
  symlinkSync(folder, alias, 'junction');

  const unlock = await lockFolder(folder);
  await expect(lockFolder(alias)).rejects.toThrow('is in use');
  await unlock();

  const attempts = await Promise.allSettled([folder, alias, folder, alias].map(lockFolder));
  const holders = attempts.filter((attempt) => attempt.status === 'fulfilled');
  expect(holders.length).toBeLessThanOrEqual(1);
  await holders[0]?.value();
  expect(readdirSync(folder)).toEqual([]);
});
