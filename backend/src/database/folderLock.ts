// Two processes on one embedded database lose data without an error. The lock is a listening
// socket, because the system frees it the moment its process dies and keeps it while the process is
// busy or suspended. A lock file that is judged by its age or its process id does neither.
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hasCode, OperatorError } from '../failures';

type Unlock = () => Promise<void>;

const SOCKET_NAME = /^lock-[0-9a-f]{8}$/;

const inUse = (folder: string) =>
  new OperatorError(`The data folder ${folder} is in use by a running server: stop it first.`);

async function listenOn(path: string): Promise<Unlock> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen({ path, writableAll: true }), 'listening');
  return async () => void server.close();
}

async function isHeld(path: string) {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !(hasCode(error) && ['ECONNREFUSED', 'ENOENT', 'ENOTSOCK'].includes(error.code));
  } finally {
    socket.destroy();
  }
}

/** Each process puts up its own socket before it looks for others, so two can never both win. */
async function lockWithSocket(folder: string): Promise<Unlock> {
  const own = `lock-${randomBytes(4).toString('hex')}`;
  // A socket's path may be only about 100 bytes long.
  const shortcut = join(tmpdir(), own);
  await symlink(folder, shortcut);
  try {
    const stopListening = await listenOn(join(shortcut, own));
    const unlock = () => rm(join(folder, own), { force: true }).then(stopListening);
    for (const name of await readdir(folder)) {
      if (name === own || !SOCKET_NAME.test(name)) continue;
      if (await isHeld(join(shortcut, name))) {
        await unlock();
        throw inUse(folder);
      }
      await rm(join(folder, name), { force: true });
    }
    return unlock;
  } finally {
    await rm(shortcut);
  }
}

async function lockWithPipe(folder: string): Promise<Unlock> {
  const name = createHash('sha256').update(await realpath(folder));
  return listenOn(`\\\\.\\pipe\\${name.digest('hex')}`).catch((error: unknown) => {
    throw hasCode(error) && error.code === 'EADDRINUSE' ? inUse(folder) : error;
  });
}

export const lockFolder = process.platform === 'win32' ? lockWithPipe : lockWithSocket;
