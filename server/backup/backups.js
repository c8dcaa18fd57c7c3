import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { embeddedCopier } from './embedded.js';
import { postgresCopier } from './postgres.js';
import { makeDataDir } from '../platform/dataDir.js';
import { createDiskStore } from '../platform/media/diskStore.js';
import { openMediaStore } from '../platform/media/openStore.js';
import { secretFile } from '../platform/secrets.js';
import { StartupProblem } from '../platform/startupProblem.js';

const FILES_AT_ONCE = 8;
const PRIVATE = { mode: 0o600, flush: true };

const copierFor = (settings) => (settings.databaseUrl ? postgresCopier : embeddedCopier)(settings);
const manifestIn = (folder) => join(folder, 'backup.json');
const mediaIn = (folder) => createDiskStore(join(folder, 'media'));
const secretIn = (folder) => (existsSync(secretFile(folder)) ? readFile(secretFile(folder), 'utf8') : undefined);
const secretOf = async ({ secretKey, dataDir }) => secretKey ?? secretIn(dataDir);
const countOf = (names) => Readable.from(names).reduce((count) => count + 1, 0);

function copyMedia(from, to) {
  async function copy(name) {
    try {
      await to.put(name, await from.read(name));
    } catch (error) {
      // A running server may have erased it since it was listed.
      if ((await from.sizeOf(name)) !== null) throw error;
    }
  }
  return Readable.from(from.names()).forEach(copy, { concurrency: FILES_AT_ONCE });
}

/** Copies the database, the media and the secret into a new folder. The manifest comes last and marks it whole. */
export async function backUp(settings, folder) {
  const database = copierFor(settings);
  if (await database.isEmpty()) throw new StartupProblem('There is no database here. Check DATA_DIR and DATABASE_URL.');
  const secret = await secretOf(settings);
  if (!secret) throw new StartupProblem("The server's secret isn't here. Set its SECRET_KEY or its DATA_DIR.");
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length) throw new StartupProblem(`${folder} isn't empty. Name a new folder.`);
  await chmod(folder, 0o700);

  // The database comes first: a file is stored before anything shows it, so all that the copy shows is there.
  const takenAt = new Date();
  await database.save(folder);
  await copyMedia(await openMediaStore(settings), mediaIn(folder));
  await writeFile(secretFile(folder), secret, PRIVATE);
  const manifest = { takenAt, database: database.kind, files: await countOf(mediaIn(folder).names()) };
  await writeFile(manifestIn(folder), JSON.stringify(manifest), PRIVATE);
  return manifest;
}

/** Fills empty storage from a backup. The database comes last, so a restore that was cut off can be run again. */
export async function restore(settings, folder) {
  if (!existsSync(manifestIn(folder))) throw new StartupProblem(`${folder} isn't a finished backup.`);
  const manifest = JSON.parse(await readFile(manifestIn(folder), 'utf8'));
  const database = copierFor(settings);
  const [secret, secretHere] = [await secretIn(folder), await secretOf(settings)];

  if (manifest.database !== database.kind) {
    throw new StartupProblem(`This backup is of ${manifest.database}, and the settings name ${database.kind}.`);
  }
  if (!secret || (await countOf(mediaIn(folder).names())) < manifest.files) {
    throw new StartupProblem(`Files are missing from ${folder}.`);
  }
  if (!(await database.isEmpty())) {
    throw new StartupProblem('A restore never overwrites. Name an empty database, or a new DATA_DIR.');
  }
  if (secretHere && secretHere !== secret) {
    throw new StartupProblem(`The secret here isn't the backup's. Set SECRET_KEY to what ${secretFile(folder)} holds.`);
  }

  await makeDataDir(settings);
  if (!secretHere) await writeFile(secretFile(settings.dataDir), secret, PRIVATE);
  await copyMedia(mediaIn(folder), await openMediaStore(settings));
  await database.load(folder);
  return manifest;
}
