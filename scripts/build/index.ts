// Builds whichever of the server and the web app is out of date. An argument picks one.
import { buildIfStale } from './stamp';

const only = process.argv[2];

// The builders are loaded only when needed, which keeps a second start quick.
if (only !== 'app') {
  await buildIfStale('server', ['backend', 'core'], async () =>
    (await import('./server')).buildServer(),
  );
}
if (only !== 'server') {
  await buildIfStale('app', ['frontend', 'core'], async () => (await import('./web')).buildWeb());
}
