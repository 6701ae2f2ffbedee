// A release's data folder is kept as an archive, beside a note of what its API answered.
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDataFolder } from '../database/embedded';
import { MIGRATIONS } from './databases';
import { startTestServer } from './server';

export const FIXTURES = fileURLToPath(new URL('../../fixtures', import.meta.url));

export const newFolder = () => mkdtempSync(join(tmpdir(), 'data-'));

/** With the folder's own secret, on the day that the fixtures are written as of. */
export const serveFolder = (folder: string) =>
  startTestServer({
    env: { DATA_DIR: folder, AUTH_SECRET: '' },
    openDatabase: () => openDataFolder(folder, MIGRATIONS),
    now: () => new Date('2027-01-06T19:00:00Z'),
  });
