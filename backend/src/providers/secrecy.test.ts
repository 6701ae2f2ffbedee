import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { expect, test } from 'vitest';
import { stravaUpload } from './testing/fakeStrava';
import { wahooUpload } from './testing/fakeWahoo';
import { useScene } from './testing/scene';

const scene = useScene();

/** Every column of every table, as text. */
async function dumpDatabase() {
  const rowsOf = async (sql: string) => ((await scene.database.query(sql, [])) as any).rows;
  const tables = await rowsOf(`select tablename from pg_tables where schemaname = 'public'`);
  const rows = [];
  for (const { tablename } of tables) rows.push(await rowsOf(`select t::text from ${tablename} t`));
  return JSON.stringify(rows);
}

const spellingsOf = (secret: string) => [
  secret,
  Buffer.from(secret).toString('hex'),
  // Base64 spells a text in three ways, depending on what comes before it.
  ...[0, 1, 2].map((skip) => btoa(secret.slice(skip, skip + 30))),
];

test('no token, code or client secret shows in a reply, a log line or a database column', async () => {
  const { rider, fakes, servers } = scene;
  const dumps: string[] = [];
  async function lookEverywhere(seconds: number) {
    await scene.wait(seconds);
    for (const path of ['/sync', '/rides', '/entitlement']) await rider.call('GET', path);
    dumps.push(await dumpDatabase());
  }

  for (const provider of PROVIDERS) {
    const fake = fakes[provider];
    fake.answerNext('token', 'lose reply');
    await rider.connect(provider);
    await rider.connect(provider);
    await lookEverywhere(7 * 3600);

    fake.answerNext('token', 'hang up');
    fake.answerNext('send', 'hang up');
    const rideId = await rider.upload(provider);
    for (const seconds of [0, 2, 10]) await lookEverywhere(seconds);

    const error = `Bad request with Bearer ${fake.secrets.at(-2)}`;
    const quote =
      provider === 'strava' ? stravaUpload(200, { error }) : wahooUpload('error', { error });
    fake.answerNext('check', quote);
    await lookEverywhere(5);
    expect((await rider.uploadOf(rideId)).error).toContain('Bad request with Bearer [token]');

    fake.revokeAll();
    await rider.upload(provider, rideId);
    await lookEverywhere(0);
    fake.answerNext('revoke', 'hang up', { status: 400 });
    await rider.call('DELETE', `/connections/${provider}`);
  }

  const everything = [...rider.replies, ...servers[0].logLines, ...dumps].join('\n');
  for (const sign of ['connecting failed', 'an upload step failed', 'revoking failed', rider.id]) {
    expect(everything).toContain(sign);
  }
  const secrets = [...fakes.strava.secrets, ...fakes.wahoo.secrets];
  expect(secrets.length).toBeGreaterThan(16);
  expect(secrets.flatMap(spellingsOf).filter((secret) => everything.includes(secret))).toEqual([]);
});
