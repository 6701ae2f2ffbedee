import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Decoder, Stream } from '@garmin/fitsdk';
import express, { type Request, type Response } from 'express';

type Endpoint = 'authorize' | 'token' | 'revoke' | 'send' | 'check';

export interface Answer {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `hang up` closes the connection before the request is handled, `lose reply` after. */
type Mishap = Answer | 'hang up' | 'lose reply';

export const randomToken = () => randomBytes(20).toString('hex');

export const redirectTo = (uri: string, query: Record<string, string>): Answer => ({
  status: 302,
  headers: { Location: `${uri}?${new URLSearchParams(query)}` },
});

export function assertFields(fields: object, required: string[], optional: string[] = []) {
  const names = Object.keys(fields).filter((name) => !optional.includes(name));
  assert.deepEqual(names.sort(), required.toSorted());
}

export async function formOf(request: Request, type: string): Promise<Record<string, any>> {
  assert.ok(request.is(type), `the body must be ${type}`);
  assert.deepEqual({ ...request.query }, {}, 'nothing belongs in the query');
  const headers = { 'Content-Type': request.get('Content-Type')! };
  return Object.fromEntries(await new Response(request.body, { headers }).formData());
}

export function bearerOf(request: Request) {
  const token = /^Bearer (\w+)$/.exec(request.get('Authorization') ?? '')?.[1];
  assert.ok(token, 'the token must come in the Authorization header');
  return token;
}

/** Decodes with Garmin's own SDK, and demands what the providers are documented to need. */
export function decodeActivity(bytes: Buffer) {
  assert.ok(new Decoder(Stream.fromBuffer(bytes)).checkIntegrity(), 'the file must be sound FIT');
  const { messages, errors } = new Decoder(Stream.fromBuffer(bytes)).read() as any;
  assert.deepEqual(errors, []);
  assert.equal(messages.fileIdMesgs[0].type, 'activity');
  assert.equal(messages.sessionMesgs[0].sport, 'cycling');
  assert.ok(messages.sessionMesgs[0].totalElapsedTime > 0);
  assert.ok(messages.activityMesgs[0].timestamp);
  assert.ok(messages.recordMesgs.every((record: any) => record.timestamp));
  return { session: messages.sessionMesgs[0], records: messages.recordMesgs as any[] };
}

type ReceivedFile = ReturnType<typeof decodeActivity> & {
  bytes: Buffer;
  fields: Record<string, string>;
};

/** What the two fakes share: a loopback server, a record of what it saw, and scripted mishaps. */
export async function startFakeProvider() {
  const app = express().use(express.raw({ type: () => true, limit: '25mb' }));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const mishaps: { endpoint: Endpoint; mishap: Mishap }[] = [];
  const gates = new Map<Endpoint, () => Promise<void>>();
  const calls: Endpoint[] = [];
  const violations: string[] = [];

  function write(response: Response, { status, body, headers = {} }: Answer) {
    response.status(status).set(headers);
    if (typeof body === 'object') response.json(body);
    else response.send(body);
  }

  async function answer(endpoint: Endpoint, handle: () => Answer | Promise<Answer>) {
    calls.push(endpoint);
    const index = mishaps.findIndex((planned) => planned.endpoint === endpoint);
    const mishap = index < 0 ? undefined : mishaps.splice(index, 1)[0].mishap;
    if (mishap === 'hang up') return null;
    const result = typeof mishap === 'object' ? mishap : await handle();
    const gate = gates.get(endpoint);
    gates.delete(endpoint);
    await gate?.();
    return mishap === 'lose reply' ? null : result;
  }

  const serve =
    (endpoint: Endpoint, handle: (request: Request<any>) => Answer | Promise<Answer>) =>
    async (request: Request, response: Response) => {
      try {
        const result = await answer(endpoint, () => handle(request));
        if (result) write(response, result);
        else request.socket.destroy();
      } catch (error) {
        violations.push(`${endpoint}: ${(error as Error).message}`);
        write(response, { status: 418 });
      }
    };

  const controls = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** What the rider does on the approval page. Without `scopes`, all that is asked is granted. */
    rider: { approves: true, scopes: undefined as string[] | undefined },
    /** While it is stalled, every upload is still being processed. */
    processing: { isStalled: false },
    received: [] as ReceivedFile[],
    /** Every token and code handed out, and the client secret. */
    secrets: [] as string[],
    /** Requests that the provider's documentation does not allow. */
    violations,
    callsTo: (endpoint: Endpoint) => calls.filter((called) => called === endpoint).length,

    answerNext(endpoint: Endpoint, ...planned: Mishap[]) {
      mishaps.push(...planned.map((mishap) => ({ endpoint, mishap })));
    },

    /** Handles the next call but keeps its reply. Resolves, on arrival, with the way to let it go. */
    holdNext: (endpoint: Endpoint) =>
      new Promise<() => void>((arrived) => {
        gates.set(endpoint, () => new Promise<void>((release) => arrived(release)));
      }),

    /** Fails if any request broke the provider's rules. */
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      assert.deepEqual(violations, []);
    },
  };

  function newSecret() {
    controls.secrets.push(randomToken());
    return controls.secrets.at(-1)!;
  }

  return { app, serve, newSecret, controls };
}
