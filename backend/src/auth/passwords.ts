import { createHmac, timingSafeEqual } from 'node:crypto';
import { Worker } from 'node:worker_threads';
import { genSaltSync, getSalt } from 'bcryptjs';

const COST = 10;

let worker: Worker | undefined;
const waiting: ((hash: string) => void)[] = [];

function startWorker() {
  const started = new Worker(new URL('./passwordWorker.js', import.meta.url), { execArgv: [] });
  return started.on('message', (hash: string) => {
    waiting.shift()?.(hash);
    if (waiting.length === 0) started.unref();
  });
}

/** Runs on a thread of its own, so that a sign-in holds up no other rider. */
export function hashPassword(password: string, salt = genSaltSync(COST)): Promise<string> {
  // bcrypt reads only 72 bytes, so it gets a digest. Keyboards differ in how they encode accents.
  const text = createHmac('sha256', salt).update(password.normalize('NFKC')).digest('base64');
  worker ??= startWorker();
  worker.ref();
  worker.postMessage({ text, salt });
  return new Promise((resolve) => waiting.push(resolve));
}

/** Takes as long with no hash to compare, so that timing does not tell who has an account. */
export async function isPassword(password: string, hash: string | undefined): Promise<boolean> {
  const attempt = await hashPassword(password, hash && getSalt(hash));
  return hash !== undefined && timingSafeEqual(Buffer.from(attempt), Buffer.from(hash));
}
