import { existsSync } from 'node:fs';
import { cp, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { lockDataDir } from '../platform/database/embedded.js';
import { StartupProblem } from '../platform/startupProblem.js';

/** The copy gets its name only once it is whole and on disk. */
async function copyDatabase(from, to) {
  const draft = join(to, 'database.new');
  await rm(draft, { recursive: true, force: true });
  await cp(join(from, 'database'), draft, { recursive: true });
  for (const path of await readdir(draft, { recursive: true })) {
    const file = await open(join(draft, path));
    await file.sync().finally(() => file.close());
  }
  await rename(draft, join(to, 'database'));
}

export function embeddedCopier({ dataDir }) {
  const isEmpty = () => !existsSync(join(dataDir, 'database'));
  async function whileStopped(work) {
    const lock = await lockDataDir(dataDir).catch((error) => {
      throw error instanceof StartupProblem
        ? new StartupProblem('Stop the server first: the embedded database is in use.')
        : error;
    });
    await work().finally(() => lock.close());
  }
  return {
    kind: 'the embedded database',
    isEmpty,
    save: (folder) => whileStopped(() => copyDatabase(dataDir, folder)),
    load: (folder) => whileStopped(() => copyDatabase(folder, dataDir)),
  };
}
