import { resolve } from 'node:path';

import { readSettings } from '../platform/settings.js';
import { StartupProblem } from '../platform/startupProblem.js';

/** Runs `work(settings, folder)` as the npm script `name`, with the server's own settings. */
export async function runOnFolder(name, work) {
  try {
    const [folder, ...rest] = process.argv.slice(2);
    if (!folder || folder.startsWith('-') || rest.length) throw new StartupProblem(`Usage: npm run ${name} -- FOLDER`);
    const { database, files, takenAt } = await work(
      readSettings(process.env),
      resolve(process.env.INIT_CWD ?? '', folder),
    );
    console.log(`Copied ${database} as of ${new Date(takenAt).toISOString()}, ${files} media files and the secret.`);
  } catch (error) {
    console.error(
      error instanceof StartupProblem ? error.message : `The ${name} failed: ${error.message || error.name}`,
    );
    process.exit(1);
  }
}
