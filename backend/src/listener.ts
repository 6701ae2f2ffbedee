import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { hasCode, OperatorError } from './failures';

/** Longer than a proxy keeps an idle connection, so that we never close one as it is reused. */
const KEEP_ALIVE_MS = 125_000;

const whileStarting: RequestListener = (_req, res) => {
  res.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' });
  res.end(JSON.stringify({ code: 'unavailable', message: 'The server is starting.' }));
};

/** Takes the port before anything slow happens, so that a busy one is reported at once. */
export async function listen(host: string, port: number) {
  let handler = whileStarting;
  let open = 0;
  let whenDrained = () => {};
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => {
    open++;
    res.on('close', () => --open === 0 && whenDrained());
    handler(req, res);
  });

  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    if (!hasCode(error)) throw error;
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set PORT to another.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
    );
  });

  const bound = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`,
    serve: (app: RequestListener) => void (handler = app),
    /** Lets open requests finish, for at most `graceMs`. */
    async close(graceMs: number) {
      const closed = once(server.close(), 'close');
      whenDrained = () => server.closeAllConnections();
      const deadline = setTimeout(whenDrained, open === 0 ? 0 : graceMs);
      await closed;
      clearTimeout(deadline);
    },
  };
}
