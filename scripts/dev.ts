// The API and Metro side by side, both reloading on a change.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch backend/src/cli.ts',
      env: { CORS_ORIGINS: 'http://localhost:8081' },
    },
    { name: 'app', command: 'expo start --port 8081', cwd: 'frontend' },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
