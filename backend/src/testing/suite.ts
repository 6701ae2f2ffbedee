import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from './server';

const START = '2027-01-06T12:00:00.000Z';

/** One server for a test file, on a clock that stands still until a test sets it. */
export function serverForSuite(options: Parameters<typeof startTestServer>[0] = {}) {
  let now = new Date(START);
  const server = { setTime: (time: string | number) => void (now = new Date(time)) };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ now: () => now, ...options }));
  });
  beforeEach(() => server.setTime(START));
  afterAll(() => (server as typeof server & TestServer).close());
  return server as typeof server & TestServer;
}

export const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many replies had each status. */
export function tally(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const failure = (status: number, code: string) => ({ status, body: { code } });
