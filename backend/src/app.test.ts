import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { aRide } from '@smart-trainer/core/testing/records';
import { afterAll, describe, expect, it } from 'vitest';
import { serverForSuite, tally, times } from './testing/suite';

const SCRIPT = 'entry-0123456789abcdef0123456789abcdef.js';
const root = mkdtempSync(join(tmpdir(), 'web-'));
// Below a dot folder, as a package installed by a version manager is.
const webDir = join(root, '.packages', 'web');
mkdirSync(webDir, { recursive: true });
writeFileSync(join(webDir, '..', 'outside.txt'), 'outside');
for (const [name, text] of Object.entries({
  'index.html': 'page',
  'sw.js': 'sw',
  [SCRIPT]: 'app',
})) {
  writeFileSync(join(webDir, name), text);
  writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(text));
  writeFileSync(join(webDir, `${name}.gz`), gzipSync(text));
}
afterAll(() => rmSync(root, { recursive: true }));

const server = serverForSuite({
  webDir,
  env: { AUTH_PER_MINUTE: '3', CORS_ORIGINS: 'http://localhost:8081' },
});

async function load(path: string, headers = {}) {
  const response = await fetch(server.url + path, { headers });
  const text = await response.text();
  return { status: response.status, text, ...Object.fromEntries(response.headers) };
}

describe('the web app', () => {
  it.each(['/', '/library', '/workout/7?from=a.b', '/plan/'])('opens at %s', async (path) => {
    expect(await load(path)).toMatchObject({ text: 'page', 'cache-control': 'no-cache' });
  });

  it.each(['br', 'gzip', 'identity'])('sends a hashed script as %s, for good', async (encoding) => {
    const reply = await load(`/${SCRIPT}`, { 'Accept-Encoding': encoding });
    expect(reply['content-encoding'] ?? 'identity').toBe(encoding);
    expect(reply).toMatchObject({
      text: 'app',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it('has the service worker checked on every visit', async () => {
    expect(await load('/sw.js')).toMatchObject({ text: 'sw', 'cache-control': 'no-cache' });
  });

  it.each(['/gone.js', '/..%2foutside.txt', '/%00.js'])('has no file at %s', async (path) => {
    expect(await load(path)).toMatchObject({
      status: 404,
      text: expect.stringMatching('not_found'),
    });
  });

  it('allows only its own scripts, and does not force HTTPS on a plain address', async () => {
    const reply = await load('/');
    expect(reply['content-security-policy']).toMatch(/default-src 'self';.*frame-ancestors 'none'/);
    expect(reply['content-security-policy']).not.toMatch(/script-src|upgrade-insecure/);
    expect(reply['x-content-type-options']).toBe('nosniff');
    expect(reply).not.toHaveProperty('strict-transport-security');
  });
});

describe('the API', () => {
  it('compresses its replies, and lets nothing cache them', async () => {
    const rider = await server.addRider();
    const { body: ride } = await rider.post('/rides', aRide());
    const { headers } = await rider.get(`/rides/${ride.id}`);
    expect(headers.get('Content-Encoding')).toMatch(/gzip|br/);
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('opens itself only to the listed origins', async () => {
    const allowed = async (Origin: string) =>
      (await load('/api/health', { Origin }))['access-control-allow-origin'];
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://example.com')).toBeUndefined();
  });

  it('believes no forwarded address unless a proxy is declared', async () => {
    const replies = await times(5, (index) =>
      server.api.call('POST', '/auth/signin', {}, { 'X-Forwarded-For': `203.0.113.${index}` }),
    );
    expect(tally(replies)).toEqual({ 422: 3, 429: 2 });
  });

  it('logs one JSON line for a request, without its query', async () => {
    const rider = await server.addRider();
    await rider.get('/plan?code=private');
    await expect
      .poll(() =>
        server.logLines.map((line) => JSON.parse(line)).filter((at) => at.userId === rider.id),
      )
      .toMatchObject([{ method: 'GET', path: '/api/plan', status: 200 }]);
    expect(server.logLines.join()).not.toContain('private');
  });
});
