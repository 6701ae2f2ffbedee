import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the worker that keeps every file of the built app, lazy chunks too, for offline use. */
export async function writeServiceWorker(webDir: string) {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the pictures that Expo files under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/],
    // The first visit is served at once. Later releases wait until every tab has closed.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file left out would show only as a screen that fails offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
