import { access, constants, mkdir } from 'node:fs/promises';

import { StartupProblem } from './startupProblem.js';

/** Makes the data folder, for its owner alone, unless it is there. */
export async function makeDataDir({ dataDir, databaseUrl }) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    // With PostgreSQL, S3 and a given secret, the folder may be read-only.
    if (!databaseUrl) await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new StartupProblem(`${dataDir} isn't a folder that this user can write to (${error.code}). Check DATA_DIR.`);
  }
}
