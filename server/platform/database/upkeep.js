import { MINUTE_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

/** The embedded database has no autovacuum. */
export function scheduleUpkeep(app) {
  if (app.database.shared) return;
  app.jobs.every(15 * MINUTE_MS, 'vacuum', async () => {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(app.db);
    // A table at a time, so that requests get the one connection in between.
    for (const { tablename } of rows) await sql`vacuum analyze ${sql.table(tablename)}`.execute(app.db);
    await sql`checkpoint`.execute(app.db);
  });
}
