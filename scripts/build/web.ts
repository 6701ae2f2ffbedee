import { readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expo } from '../expo';
import { writeServiceWorker } from './serviceWorker';
import { filesUnder } from './stamp';

const WEB_DIR = resolve('dist/web');
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compress(file: string) {
  const content = await readFile(file);
  for (const [extension, compressor] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compressor(content));
  }
}

export async function buildWeb() {
  await rm(WEB_DIR, { recursive: true, force: true });
  // Without a getter for each export, the script is smaller and default imports are lazy too.
  process.env.EXPO_UNSTABLE_LIVE_BINDINGS = 'false';
  expo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
  await writeServiceWorker(WEB_DIR);
  await Promise.all(
    filesUnder(WEB_DIR)
      .filter((file) => file.endsWith('.js'))
      .map(compress),
  );
}
