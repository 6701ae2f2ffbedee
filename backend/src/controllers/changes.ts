// The three lists, and /sync, which is all of them under one cursor.
import type { Changes, Page } from '@smart-trainer/core/account/replies';
import { wholeWithin } from '@smart-trainer/core/fields';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod/mini';
import type { Db } from '../database/database';
import { ApiFailure } from '../failures';
import { requireAccount } from '../middleware/access';
import type { AccountState } from '../models/accountState';
import { changeOf, cursorAt, FIRST_CURSOR } from '../models/changes';
import { changedPlanItems } from '../models/planItems';
import { changedRides } from '../models/rides';
import type { Changed, ChangeSpan } from '../models/synced';
import { changedWorkouts } from '../models/workouts';
import { standingOf } from '../services/standing';
import { parse } from '../validation';
import { owned } from './owned';

const PAGE_SIZE = 500;

const cursorField = z.optional(
  z.string().check(z.regex(/^(\d{1,15}(-\w+)?)?$/, { error: 'must be from an earlier reply' })),
);

const querySchema = z.object({
  since: cursorField,
  cursor: cursorField,
  limit: z._default(z.pipe(z.coerce.number(), wholeWithin({ min: 1, max: Infinity })), PAGE_SIZE),
});

interface Span extends ChangeSpan {
  account: AccountState;
}

/** Ends at the last change committed so far, so the queries that follow need no transaction. */
async function spanOf(req: Request): Promise<Span> {
  const { cursor, since = cursor, limit } = parse(querySchema, req.query);
  const start = since || FIRST_CURSOR;
  const account = await requireAccount(req, start);
  if (!account.knowsCursor) {
    throw new ApiFailure('cursor_unknown', 'since is not known here. Ask again without it.');
  }
  return {
    userId: account.userId,
    account,
    after: changeOf(start),
    upTo: changeOf(account.latestCursor),
    // The extra row tells whether there is another page.
    limit: Math.min(limit, PAGE_SIZE) + 1,
    withDeleted: Boolean(since),
  };
}

/** Where the page ends, given what was read from each table. */
async function paging(req: Request, span: Span, rows: Changed<object>[]) {
  const firstLeftOut = rows.map((row) => row.change).sort((a, b) => a - b)[span.limit - 1];
  const more = firstLeftOut !== undefined;
  const cursor = more
    ? await cursorAt(req.context.db, req.userId, firstLeftOut - 1)
    : span.account.latestCursor;
  return {
    page: { cursor, more },
    itemsOf: <Stored extends object>(changed: Changed<Stored>[]) =>
      changed.filter((row) => row.change <= changeOf(cursor)).map((row) => owned(req, row.record)),
  };
}

const listOf =
  <Stored extends object>(
    read: (db: Db, span: ChangeSpan) => Promise<Changed<Stored>[]>,
    order: (a: Stored, b: Stored) => number,
  ): RequestHandler =>
  async (req, res) => {
    const span = await spanOf(req);
    const rows = await read(req.context.db, span);
    const { page, itemsOf } = await paging(req, span, rows);
    res.json({ items: itemsOf(rows).sort(order), ...page } satisfies Page<Stored>);
  };

const earlierFirst = (a: string, b: string) => Date.parse(a) - Date.parse(b);

export const listWorkouts = listOf(changedWorkouts, (a, b) =>
  earlierFirst(b.updatedAt, a.updatedAt),
);
export const listPlan = listOf(changedPlanItems, (a, b) => earlierFirst(a.date, b.date));
export const listRides = listOf(changedRides, (a, b) => earlierFirst(b.startedAt, a.startedAt));

export const getChanges: RequestHandler = async (req, res) => {
  const { context } = req;
  const span = { ...(await spanOf(req)), withDeleted: true };
  const isQuiet = span.after === span.upTo;
  const [workouts, plan, rides] = await Promise.all([
    isQuiet ? [] : changedWorkouts(context.db, span),
    isQuiet ? [] : changedPlanItems(context.db, span),
    isQuiet ? [] : changedRides(context.db, span),
  ]);
  const { page, itemsOf } = await paging(req, span, [...workouts, ...plan, ...rides]);
  const { account } = span;
  res.json({
    profile: account.profile && owned(req, account.profile),
    workouts: itemsOf(workouts),
    plan: itemsOf(plan),
    rides: itemsOf(rides),
    standing: standingOf(context, account),
    ...page,
  } satisfies Changes);
};
