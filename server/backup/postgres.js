import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { StartupProblem } from '../platform/startupProblem.js';

const dumpIn = (folder) => join(folder, 'database.dump');

async function runTool(tool, databaseUrl, ...args) {
  // Other users of the machine can read a command's arguments, so the password goes by the environment.
  const url = URL.parse(databaseUrl);
  const env = { ...process.env, ...(url?.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  const address = url?.password ? Object.assign(url, { password: '' }).href : databaseUrl;
  try {
    await promisify(execFile)(tool, ['--no-owner', '--no-acl', '--no-password', '--dbname', address, ...args], { env });
  } catch (error) {
    if (error.code === 'ENOENT') throw new StartupProblem(`Install PostgreSQL's client programs: ${tool} is missing.`);
    throw new StartupProblem(error.stderr.trim());
  }
}

export const postgresCopier = ({ databaseUrl }) => ({
  kind: 'PostgreSQL',
  save: (folder) => runTool('pg_dump', databaseUrl, '--format=custom', '--file', dumpIn(folder)),
  load: (folder) => runTool('pg_restore', databaseUrl, '--single-transaction', dumpIn(folder)),
  async isEmpty() {
    const client = new pg.Client(databaseUrl);
    await client.connect().catch((error) => {
      throw new StartupProblem(`The database can't be opened: ${error.message || error.code}`);
    });
    const tables = await client.query("select from pg_tables where schemaname = 'public'").finally(() => client.end());
    return tables.rowCount === 0;
  },
});
