// JavaScript, because Node starts this file itself. It answers in the order that it was asked.
import { parentPort } from 'node:worker_threads';
import { hashSync } from 'bcryptjs';

parentPort?.on('message', (/** @type {{ text: string, salt: string }} */ { text, salt }) =>
  parentPort?.postMessage(hashSync(text, salt)),
);
