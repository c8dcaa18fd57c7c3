import { hash } from 'node:crypto';

import { sql } from 'kysely';
import pg from 'pg';

const MARK = '/* prepared */';

/** For `modifyEnd` on a query of fixed text and named columns that takes longer to plan than to run. Each connection keeps its plan. */
export const PREPARED = sql.raw(MARK);

/** Kysely never names a statement, and a name is what makes node-postgres prepare one. */
export class PreparingClient extends pg.Client {
  query(query, ...rest) {
    const marked = typeof query === 'string' && query.endsWith(MARK);
    return super.query(marked ? { name: hash('sha1', query), text: query } : query, ...rest);
  }
}
