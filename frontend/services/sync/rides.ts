import { nextVersion } from '@smart-trainer/core/account/conflict';
import { localStart } from '@smart-trainer/core/ride/localStart';
import type { Ride, RideOverview } from '@smart-trainer/core/ride/schema';
import { summarize } from '@smart-trainer/core/ride/summary';
import { packSamples, unpackSamples } from '../deviceStore/samples';
import type { Reader, Writer } from '../deviceStore/store';
import { enqueue, putAndEnqueue } from './outbox';

export const overviewOf = ({ samples, ...ride }: Ride): RideOverview => ({
  ...ride,
  summary: summarize(samples, ride.ftpWatts),
  uploads: [],
});

async function markPlanDone(tx: Writer, ride: Ride, now: Date) {
  const day = localStart(ride).slice(0, 10);
  const item = (await tx.list('plan')).find(
    ({ workoutId, date, done, deletedAt }) =>
      workoutId === ride.workoutId && date === day && !done && !deletedAt,
  );
  if (!item) return;
  await putAndEnqueue(tx, 'plan', item.id, { ...item, done: true, ...nextVersion(item, now) });
}

export async function putSamples(tx: Writer, { id, samples }: Ride) {
  await tx.put('samples', id, packSamples(samples));
  await tx.delete('wantedSamples', id);
}

/** Turns a ride's journal into the finished ride. Doing it again changes nothing. */
export async function putFinishedRide(tx: Writer, ride: Ride, now: Date) {
  await tx.clearJournal(ride.id);
  if (await tx.get('rides', ride.id)) return;
  await tx.put('rides', ride.id, overviewOf(ride));
  await putSamples(tx, ride);
  await enqueue(tx, 'rides', ride.id);
  await markPlanDone(tx, ride, now);
}

/** Undefined unless the device holds the samples too. */
export async function getRide(tx: Reader, id: string): Promise<Ride | undefined> {
  const overview = await tx.get('rides', id);
  const packed = await tx.get('samples', id);
  if (!overview || !packed) return undefined;
  const { summary, uploads, ...ride } = overview;
  return { ...ride, samples: unpackSamples(packed) };
}
