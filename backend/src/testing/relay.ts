import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a server and its test database, so that a test can take the database away. */
export async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let cutOn: RegExp | undefined;

  const relay = createServer((client) => {
    const database = connect(target);
    for (const socket of [client, database]) {
      sockets.add(socket);
      socket
        .on('error', () => {})
        .on('close', () => [client, database].map((end) => end.destroy()));
    }
    database.pipe(client);
    client.on('data', (sent) =>
      cutOn?.test(String(sent)) ? client.destroy() : database.write(sent),
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Drops any connection that sends this. With no pattern, mends the link. */
    cutOn: (pattern?: RegExp) => void (cutOn = pattern),
    close() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}
