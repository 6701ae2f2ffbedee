import { FakeClock } from '@smart-trainer/core/testing/clock';
import { expect, test } from 'vitest';
import { createScheduler } from './scheduler';

function setUp() {
  const clock = new FakeClock();
  const job = { startedAt: [] as number[], fails: false };
  const scheduler = createScheduler(async () => {
    job.startedAt.push(clock.now() / 1000);
    await new Promise<void>((resolve) => clock.after(1000, resolve));
    if (job.fails) throw new Error('offline');
  }, clock.after);
  return { clock, job, ...scheduler };
}

test('requests made during a run share one more run, and wait for it', async () => {
  const { clock, job, request } = setUp();
  void request();
  void request();
  await clock.until(request());

  expect(job.startedAt).toEqual([0, 1]);
  expect(clock.now()).toBe(2000);
  expect(clock.pendingTimers).toBe(0);
});

test('retries ever more slowly, up to a minute apart, and rests after a success', async () => {
  const { clock, job, request } = setUp();
  job.fails = true;
  void request();
  await clock.advance(200_000);
  expect(job.startedAt).toEqual([0, 3, 8, 17, 34, 67, 128, 189]);

  job.fails = false;
  await clock.until(request());
  expect(clock.pendingTimers).toBe(0);
});

test('does nothing more once stopped', async () => {
  const { clock, job, request, stop } = setUp();
  job.fails = true;
  void request();
  void request();
  stop();
  await clock.advance(600_000);
  expect(job.startedAt).toEqual([0]);
});
