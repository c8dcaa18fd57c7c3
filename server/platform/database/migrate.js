import { readFile, readdir } from 'node:fs/promises';

import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  const run = (file) => async (db) => {
    await sql`set local statement_timeout = 0`.execute(db);
    await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
  };
  return Object.fromEntries(files.map((file) => [file, { up: run(file) }]));
}

export const migratorFor = (db) => new Migrator({ db, provider: { getMigrations } });

/** Kysely holds a lock while it migrates, so processes may start together. */
export async function migrate(db) {
  const { error } = await migratorFor(db).migrateToLatest();
  if (error) throw error;
}
