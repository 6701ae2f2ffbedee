import { randomUUID } from 'node:crypto';
import type { PlanItem } from '@smart-trainer/core/account/plan';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';

export const aPlanItem = (workoutId: string, changes: Partial<PlanItem> = {}): PlanItem => ({
  id: randomUUID(),
  workoutId,
  date: '2027-01-07',
  done: false,
  version: 1,
  updatedAt: '2027-01-06T16:00:00.000Z',
  ...changes,
});

/** The tables in which any row holds this text, whatever tables there are. */
export async function tablesHolding(db: Db, text: string) {
  const rowsOf = async (query: ReturnType<typeof sql>) => ((await db.execute(query)) as any).rows;
  const names: string[] = [];
  for (const { tablename } of await rowsOf(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const table = sql.identifier(tablename);
    const rows = await rowsOf(sql`select 1 from ${table} t where strpos(t::text, ${text}) > 0`);
    if (rows.length > 0) names.push(tablename);
  }
  return names;
}
