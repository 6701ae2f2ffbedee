import { basename, extname } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Expo puts a digest of a file's content in its name. */
const isHashed = (file: string) => /[.-][0-9a-f]{32}[.@]/.test(basename(file));

/** The built app. Any address that is not a file is one of its screens. */
export function webApp(folder: string) {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (res, file) =>
        res.setHeader(
          'Cache-Control',
          isHashed(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router().get('/{*path}', (req, res, next) => {
    // A missing script must be a 404, or a browser would run the page as that script.
    if (extname(req.path) === '') req.url = '/index.html';
    files(req, res, next);
  });
}
