import type { Db } from './database';

/**
 * For the queries behind every request or every sync: building and planning one costs several
 * times as much as running it, so it is done once for each database.
 */
export function preparedOnce<Statement>(prepare: (db: Db) => Statement) {
  const statements = new WeakMap<Db, Statement>();
  return (db: Db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
