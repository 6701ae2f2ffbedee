import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { describe, expect, test } from 'vitest';
import { confirmationPage } from './confirmationPage';
import { redirectFrom } from './testing/clients';
import { TOO_MANY_TOKENS } from './testing/fakeWahoo';
import { useScene } from './testing/scene';

const scene = useScene();

const outcomeOf = async (callback: URL | string) =>
  (await redirectFrom(callback)).searchParams.get('outcome');

test('the confirmation shows an email address and a state as text', () => {
  expect(confirmationPage('strava', '<b>@example.com', '"><b>')).not.toContain('<b>');
});

describe.each(PROVIDERS)('connecting %s', (provider) => {
  test('an approval connects the rider who started it, and returns to Account', async () => {
    const { rider, servers } = scene;
    const other = await scene.addRider();
    await other.approve(provider);
    expect(await rider.connectionTo(provider)).toBe('disconnected');
    const landing = await redirectFrom(await rider.approve(provider));
    expect(landing.href).toBe(`${servers[0].url}/account?provider=${provider}&outcome=connected`);
    expect(await rider.connectionTo(provider)).toBe('connected');
    expect(await other.connectionTo(provider)).toBe('disconnected');
  });

  test('another browser connects nothing until it has confirmed', async () => {
    const callback = await scene.rider.approve(provider);
    const headers = { 'User-Agent': 'Mozilla/5.0', Cookie: 'approval=of-an-earlier-link' };
    const page = await fetch(callback, { headers });
    expect(await page.text()).toContain('<form method="post">');
    expect(await scene.rider.connectionTo(provider)).toBe('disconnected');
    await fetch(callback, { headers, method: 'POST', redirect: 'manual' });
    expect(await scene.rider.connectionTo(provider)).toBe('connected');
  });

  test('a state works once, even when callbacks race', async () => {
    const callback = await scene.rider.approve(provider);
    const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(callback)));
    expect(outcomes.sort()).toEqual(['connected', 'expired', 'expired']);
    expect(scene.fakes[provider].callsTo('token')).toBe(1);
  });

  test('a state that is late, made up, missing or for the other provider connects nothing', async () => {
    const callback = await scene.rider.approve(provider);
    const other = provider === 'strava' ? 'wahoo' : 'strava';
    for (const address of [
      callback.href.replace(provider, other),
      callback.href.replace(/state=[\w-]+/, 'state=%00guess'),
      callback.href.replace(/state=[\w-]+/, 'state=a&state=b'),
      callback.href.replace(/\?.*/, ''),
    ]) {
      expect(await outcomeOf(address)).toBe('expired');
    }
    scene.setClockAhead(15 * 60);
    expect(await outcomeOf(callback)).toBe('expired');
    expect(scene.fakes.strava.callsTo('token') + scene.fakes.wahoo.callsTo('token')).toBe(0);
  });

  test('a refusal leaves things as they were', async () => {
    const { rider, fakes } = scene;
    await rider.connect(provider);
    fakes[provider].rider.approves = false;
    expect(await rider.connect(provider)).toBe('denied');
    expect(await rider.connectionTo(provider)).toBe('connected');
  });

  test('a grant that cannot upload is not kept, and is revoked', async () => {
    const { rider, fakes } = scene;
    fakes[provider].rider.scopes = ['read', 'user_read'];
    expect(await rider.connect(provider)).toBe('missing_scope');
    expect(await rider.connectionTo(provider)).toBe('disconnected');
    expect(fakes[provider].liveGrants()).toBe(0);
  });

  test("an outage and the operator's wrong secret are told apart", async () => {
    scene.fakes[provider].answerNext('token', { status: 503 });
    expect(await scene.rider.connect(provider)).toBe('failed');
    await scene.startServer({ STRAVA_CLIENT_SECRET: 'wrong', WAHOO_CLIENT_SECRET: 'wrong' });
    expect(await scene.rider.connect(provider)).toBe('misconfigured');
  });

  test('without a client id it is not offered', async () => {
    const { rider } = scene;
    await scene.startServer({ [`${provider.toUpperCase()}_CLIENT_ID`]: '' });
    const refusal = { status: 409, body: { code: 'not_set_up' } };
    expect(await rider.connectionTo(provider)).toBe('unavailable');
    expect(await rider.call('POST', `/connections/${provider}/start`)).toMatchObject(refusal);
    expect(await rider.requestUpload(await rider.addRide(), provider)).toMatchObject(refusal);
  });
});

test("Wahoo's cap on tokens has an outcome of its own", async () => {
  scene.fakes.wahoo.answerNext('token', TOO_MANY_TOKENS);
  expect(await scene.rider.connect('wahoo')).toBe('too_many_tokens');
});

test('a phone is sent back to the app, and a browser to a trusted origin that it came from', async () => {
  const landingFor = async (body: object, headers?: object) =>
    (await redirectFrom(await scene.rider.approve('strava', body, headers))).href.split('?')[0];
  expect(await landingFor({ returnTo: 'phone' })).toBe('smarttrainercycling://account');
  expect(await landingFor({}, { Origin: 'http://localhost:5280' })).toBe(
    'http://localhost:5280/account',
  );
  expect(await landingFor({}, { Origin: 'http://localhost.example' })).toBe(
    `${scene.servers[0].url}/account`,
  );
});

test('the callback is under PUBLIC_URL', async () => {
  await scene.startServer({ PUBLIC_URL: 'https://ride.example/' });
  const { body } = await scene.rider.call('POST', '/connections/wahoo/start');
  expect(new URL(body.url).searchParams.get('redirect_uri')).toBe(
    'https://ride.example/api/connections/wahoo/callback',
  );
});

test.each([
  ['POST', '/connections/garmin/start', undefined, 404],
  ['GET', '/connections/constructor/callback', undefined, 404],
  ['DELETE', '/connections/__proto__', undefined, 404],
  ['POST', '/connections/strava/start', { returnTo: 'https://elsewhere.example' }, 422],
  ['POST', '/connections/strava/start', [], 422],
  ['POST', '/connections/strava/start', '{"returnTo', 400],
  ['POST', '/rides/not-an-id/upload/strava', undefined, 422],
])('%s %s with %j is refused with %i', async (method, path, body, status) => {
  expect((await scene.rider.call(method, path, body)).status).toBe(status);
});
