#!/usr/bin/env node
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { config as loadDotEnv } from 'dotenv';
import { addAdminCommands } from './admin';
import { readSettings } from './config/settings';
import { openDatabase } from './database/database';
import { OperatorError } from './failures';
import { startServer } from './server';

// The build fills these two in for the bundle. The defaults hold for the source.
const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const migrations = fromHere(process.env.BUILT_MIGRATIONS ?? '../migrations');
const webDir = fromHere(process.env.BUILT_WEB ?? '../../dist/web');

async function serve() {
  const settings = readSettings(process.env);
  const server = await startServer(settings, {
    openDatabase: () => openDatabase(settings, migrations),
    webDir,
  });
  // These listeners stay on, because npm passes on a Ctrl-C that this process has already had.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  console.log(`Smart Trainer Cycling is ready at ${server.url}`);
  await once(stop.signal, 'abort');
  await server.close();
  // A coach call that outlived the shutdown would keep the process alive.
  process.exit();
}

const program = new Command('smart-trainer-cycling').description(
  'Settings come from the environment, or from a .env file in this folder.',
);
program
  .command('serve', { isDefault: true })
  .description('serve the app and its API')
  .action(serve);
addAdminCommands(
  program
    .command('admin')
    .description('operator tasks; stop the server first unless on PostgreSQL'),
  () => openDatabase(readSettings(process.env), migrations),
);

loadDotEnv({ quiet: true });
await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
});
