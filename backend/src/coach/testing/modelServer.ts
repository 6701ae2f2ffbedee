import { once } from 'node:events';
import express from 'express';

export const completion =
  (content, finish_reason = 'stop', refusal = null) =>
  (response) =>
    response.json({
      choices: [{ index: 0, finish_reason, message: { role: 'assistant', content, refusal } }],
    });

/** A chat-completions server that gives these replies in turn, and keeps what it was asked. */
export async function startModelServer(...replies) {
  const calls = [];
  const server = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      calls.push({ body: request.body, authorization: request.headers.authorization });
      replies[calls.length - 1](response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}/v1`, calls, close };
}
