import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { startEmbedded } from '../../platform/database/embedded.js';

/** Set to a PostgreSQL server to run the tests there, each test server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const TEMPLATE = fileURLToPath(new URL('../../../.cache/empty-database', import.meta.url));

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'tonight-test-'));

// Creating an embedded database takes seconds; copying an empty one doesn't.
async function copyEmptyDatabase(dataDir) {
  if (!existsSync(TEMPLATE)) {
    const draft = `${TEMPLATE}-${randomBytes(4).toString('hex')}`;
    await mkdir(draft, { recursive: true });
    await (await startEmbedded(draft)).stop();
    await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
  }
  await cp(TEMPLATE, dataDir, { recursive: true });
}

export async function queryOnce(url, statement, values) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Fresh storage, as the settings that point a server at it. */
export async function createStorage(postgresUrl = POSTGRES_URL) {
  const DATA_DIR = await temporaryFolder();
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    await copyEmptyDatabase(DATA_DIR);
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `tonight_${randomBytes(6).toString('hex')}`;
  await queryOnce(postgresUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href },
    remove: () => Promise.all([removeFolder(), queryOnce(postgresUrl, `drop database ${name} with (force)`)]),
  };
}
