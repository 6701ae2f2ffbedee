import { aRide } from '@smart-trainer/core/testing/records';
import { apiClient } from './client';
import type { ServerProcess } from './command';
import { times } from './suite';

/** Kills the server amid a stream of writes, and returns the ids of the rides it acknowledged. */
export async function killWhileWriting(server: ServerProcess, accessToken: string) {
  const rider = apiClient(server.url, accessToken);
  const acknowledged: string[] = [];
  await times(4, async () => {
    for (;;) {
      const reply = await rider.post('/rides', aRide(600)).catch(() => undefined);
      if (!reply) return;
      if (reply.status !== 200) throw new Error(reply.body.message);
      if (acknowledged.push(reply.body.id) === 20) server.signal('SIGKILL');
    }
  });
  await server.stop('SIGKILL');
  return acknowledged;
}
