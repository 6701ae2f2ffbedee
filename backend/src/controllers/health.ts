import { sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';

export const getHealth: RequestHandler = async (req, res) => {
  await req.context.db.execute(sql`select 1`);
  res.json({ status: 'ok' });
};
