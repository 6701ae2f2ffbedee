// Hermes is the phones' JavaScript engine. Its command-line build is older than theirs and has no
// TextEncoder or Intl, so whatever runs here leans on neither.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

const binary = BINARIES[`${process.platform}-${process.arch}`];

/** False where Hermes has no build, as on Linux for Arm. */
export const hasHermes = binary !== undefined;

/**
 * Compiles a module as React Native would, runs it, and parses each line that it `print`s as JSON.
 * Its imports are relative to `folder`, and it finds `input` in a global of that name.
 */
export function runOnHermes(source: string, folder: string, input: unknown = null): any[] {
  if (!hasHermes) throw new Error(`Hermes has no build for ${process.platform} on ${process.arch}`);
  const { outputFiles } = buildSync({
    stdin: { contents: source, resolveDir: folder },
    bundle: true,
    format: 'iife',
    write: false,
  });
  const compiled = transformSync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [['@react-native/babel-preset', { enableBabelRuntime: false, dev: false }]],
  });

  const scratch = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(scratch, 'bundle.js');
    const inputLine = `var input = JSON.parse(${JSON.stringify(JSON.stringify(input))});`;
    writeFileSync(script, `${inputLine}\n${compiled?.code}`);
    const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${binary}`);
    const printed = execFileSync(hermes, ['-O', '-w', script], { maxBuffer: Infinity });
    return String(printed)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
