import { randomUUID } from 'node:crypto';
import type { CoachReply, EditRequest, GenerateRequest } from '@smart-trainer/core/account/coach';
import { nextVersion } from '@smart-trainer/core/account/conflict';
import { workoutSchema, type Workout } from '@smart-trainer/core/workout/schema';
import { CoachFailure, type CoachAnswer } from '../coach/coach';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { ApiFailure } from '../failures';
import { addCoachResult, findCoachResult, type CoachResult } from '../models/coachResults';
import { getCredits, getFreeEditsUsed } from '../models/credits';
import { findProfile } from '../models/profiles';
import { withAccount } from '../models/users';
import { findWorkout, storeWorkout } from '../models/workouts';
import { parse } from '../validation';
import { freeEdit, monthlyCredit, type Charge } from './charges';

const ASSUMED_FTP_WATTS = 200;
const ASSUMED_FTP_NOTE = `You have no profile yet, so an FTP of ${ASSUMED_FTP_WATTS} W was assumed.`;

interface CoachCall {
  /** Absent when the caller sent no `requestId`. */
  requestKey: string | undefined;
  charge: Charge;
  ask(ftpWatts: number): Promise<CoachAnswer>;
  /** The workout that the coach's name and intervals go into. */
  base: Pick<Workout, 'id' | 'origin'> & Partial<Workout>;
  storesDraft: boolean;
}

const coachFailed = (message: string) => new ApiFailure('coach_failed', message);

async function askCoach(context: Context, userId: string, call: CoachCall): Promise<CoachResult> {
  const profile = await findProfile(context.db, userId);
  const answer = await call.ask(profile?.ftpWatts ?? ASSUMED_FTP_WATTS).catch((error: unknown) => {
    if (!(error instanceof CoachFailure)) throw error;
    context.log.warn({ cause: String(error.cause) }, error.message);
    throw coachFailed(error.message);
  });
  if (answer.declined) throw new ApiFailure('declined', answer.reason);

  const { name, intervals, notes } = answer;
  const { version, updatedAt } = nextVersion(null, context.now());
  const fields = { saved: false, version, createdAt: updatedAt, ...call.base };
  return {
    workout: parse(workoutSchema, { ...fields, name, intervals, updatedAt }, (problem) =>
      coachFailed(`The coach's workout was not valid: ${problem}`),
    ),
    notes: profile ? notes : [...notes, ASSUMED_FTP_NOTE],
    coach: context.coach.name,
  };
}

/** Checks the balance, asks the coach outside any transaction, then pays and stores in one. */
async function consult(context: Context, userId: string, call: CoachCall): Promise<CoachReply> {
  const { db, now } = context;
  const { requestKey, charge } = call;

  const withBalances = async (tx: Db, result: CoachResult) => ({
    ...result,
    credits: await getCredits(tx, userId, now()),
    freeEditsUsed: await getFreeEditsUsed(tx, userId, result.workout.id),
  });

  const earlierReply = async (tx: Db) => {
    const result = requestKey && (await findCoachResult(tx, userId, requestKey));
    return result ? withBalances(tx, result) : undefined;
  };

  const repeat = await withAccount(db, userId, async (tx) => {
    const earlier = await earlierReply(tx);
    if (!earlier) await charge(tx, userId, now());
    return earlier;
  });
  if (repeat) return repeat;

  const result = await askCoach(context, userId, call);

  // Both checks are made again: other requests may have finished while the coach was thinking.
  return withAccount(db, userId, async (tx) => {
    const earlier = await earlierReply(tx);
    if (earlier) return earlier;
    const spend = await charge(tx, userId, now());
    await spend();
    if (call.storesDraft) await storeWorkout(tx, userId, result.workout, true);
    if (requestKey) await addCoachResult(tx, userId, requestKey, result, now());
    return withBalances(tx, result);
  });
}

export function generateWorkout(context: Context, userId: string, request: GenerateRequest) {
  const { prompt, focus, minutes, tier, requestId } = request;
  return consult(context, userId, {
    requestKey: requestId && `generate ${requestId}`,
    charge: monthlyCredit(tier === 'pro' ? 'createdUsed' : 'freeCreatedUsed'),
    ask: (ftpWatts) => context.coach.generate({ prompt, focus, minutes, ftpWatts }),
    base: { id: randomUUID(), origin: `${tier}_coach`, prompt },
    storesDraft: true,
  });
}

/** The stored workout stays as it is: an edit can be undone, and only Save changes the library. */
export async function editWorkout(context: Context, userId: string, request: EditRequest) {
  const { workoutId, intervals, instruction, requestId } = request;
  const held = (await findWorkout(context.db, userId, workoutId))?.record;
  const name = request.name ?? held?.name ?? 'Workout';
  return consult(context, userId, {
    requestKey: requestId && `edit ${workoutId} ${requestId}`,
    charge: held?.origin === 'pro_coach' ? monthlyCredit('editsUsed') : freeEdit(workoutId),
    ask: (ftpWatts) => context.coach.edit({ instruction, name, intervals, ftpWatts }),
    base: held ?? { id: workoutId, origin: 'manual' },
    storesDraft: false,
  });
}
