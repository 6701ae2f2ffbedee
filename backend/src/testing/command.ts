// The real command, in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { apiClient } from './client';
import { TEST_PASSWORD } from './server';

type Env = Record<string, string>;

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const FROM_SOURCE = ['--import', TSX, fileURLToPath(new URL('../cli.ts', import.meta.url))];

/** Away from the checkout, so that a developer's .env file is not read. */
const launch = (args: string[], env: Env) =>
  spawn(process.execPath, args, { cwd: tmpdir(), env: { PORT: '0', ...env } });

export async function runCommand(args: string[], env: Env) {
  const child = launch([...FROM_SOURCE, ...args], env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

export async function startServerProcess(env: Env, program = FROM_SOURCE) {
  const child = launch(program, env);
  const exited = once(child, 'exit');
  const errors = text(child.stderr);
  const firstLine = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(async () => Promise.reject(new Error(await errors))),
  ]);
  const url = /http:\S+/.exec(firstLine[0])![0];
  return {
    url,
    api: apiClient(url),
    signal: (signal: NodeJS.Signals) => child.kill(signal),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Signs up over HTTP. The client's token also works on any other process of the same database. */
export async function signUpAt(url: string, email: string) {
  const { body } = await apiClient(url).post('/auth/signup', { email, password: TEST_PASSWORD });
  return { ...apiClient(url, body.accessToken), ...(body as Record<string, string>) };
}
