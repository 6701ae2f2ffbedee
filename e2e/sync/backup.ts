import { sql } from 'drizzle-orm';
import type { TestServer } from '../../backend/src/testing/server';

/** Copies every table of the server, and returns a function that puts the copies back. */
export async function takeBackup({ db }: TestServer) {
  const forEachTable = (statement: string, before = '') =>
    db.execute(
      sql.raw(`do $$ declare name text; begin ${before}
        for name in select tablename from pg_tables where schemaname = 'public' loop
          execute format('${statement}', name);
        end loop;
      end $$`),
    );

  await forEachTable(
    'create table backup.%1$I as table public.%1$I',
    'drop schema if exists backup cascade; create schema backup;',
  );
  return () =>
    forEachTable(
      'delete from public.%1$I; insert into public.%1$I table backup.%1$I',
      // Foreign keys are off meanwhile, so the tables may come in any order.
      'set local session_replication_role = replica;',
    );
}
