import type { Context } from '../context';

/** Runs `work` with a context whose `db` is one transaction. */
export const inTransaction = <Outer extends Pick<Context, 'db'>, Result>(
  context: Outer,
  work: (tx: Outer) => Promise<Result>,
) => context.db.transaction((db) => work({ ...context, db }));
