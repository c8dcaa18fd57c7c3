// Prepares the gazetteer's table, unless it is there already.
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { waitForLock } from 'fs-native-extensions';

import { buildTable } from './source/buildTable.js';
import { bytesOfTable, tablePath } from './tableFile.js';

const path = await tablePath();
const folder = dirname(path);
await mkdir(folder, { recursive: true });

// Of several processes that start together one prepares, and the others wait for it.
const lock = await open(join(folder, 'lock'), 'a');
await waitForLock(lock.fd);
if (!existsSync(path)) {
  console.log('Preparing the table of cities. This happens once.');
  const draft = join(folder, 'draft');
  await writeFile(draft, bytesOfTable(buildTable()), { flush: true });
  for (const file of await readdir(folder)) if (file.endsWith('.table')) await rm(join(folder, file));
  await rename(draft, path);
}
await lock.close();
console.log('The table of cities is ready.');
