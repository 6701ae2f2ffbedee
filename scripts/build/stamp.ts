import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';

const NOT_AN_INPUT = /^(node_modules|testing|android|ios|expo-env\.d\.ts|\..*|.*\.test\.tsx?)$/;

export function filesUnder(path: string): string[] {
  if (NOT_AN_INPUT.test(basename(path))) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless its last finished run had the same inputs. */
export async function buildIfStale(name: string, inputs: string[], build: () => Promise<void>) {
  const hash = createHash('sha256');
  for (const file of [...inputs, 'scripts/build', 'package-lock.json'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const stampFile = `dist/.${name}-stamp`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  console.log(`Building the ${name}…`);
  mkdirSync('dist', { recursive: true });
  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
}
