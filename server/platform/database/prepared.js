import { hash } from 'node:crypto';

import { sql } from 'kysely';
import pg from 'pg';

const MARK = '/* prepared */';

const slots = new Proxy({}, { get: (_, name) => Symbol(name) });

/**
 * For a query of fixed text and named columns that takes longer to build and plan than to run. It is built once, and
 * each connection keeps its plan. `build(db, slots)` gets a stand-in for each named value, so it can't look at one.
 * The result takes `(db, values)` and gives the rows.
 */
export function preparedQuery(build) {
  let compiled;
  return async (db, values) => {
    compiled ??= build(db, slots).modifyEnd(sql.raw(MARK)).compile();
    const parameters = compiled.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** Kysely never names a statement, and a name is what makes node-postgres prepare one. */
export class PreparingClient extends pg.Client {
  query(query, ...rest) {
    const marked = typeof query === 'string' && query.endsWith(MARK);
    return super.query(marked ? { name: hash('sha1', query), text: query } : query, ...rest);
  }
}
