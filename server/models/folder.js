import { existsSync } from 'node:fs';
import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const HASH_PATTERN = /^[0-9a-f]{64}$/;

/** Holds each file under its SHA-256, and `catalog.json`: by pack id, `{ source, files: { role: fingerprint } }`. */
export function modelsFolder(dataDir) {
  const path = join(dataDir, 'models');
  const catalogPath = join(path, 'catalog.json');
  const read = async () => (existsSync(catalogPath) ? JSON.parse(await readFile(catalogPath, 'utf8')) : {});
  return {
    path,
    read,
    pathOf: (file) => join(path, file.sha256),

    /** Renamed into place, since a running server may be reading. */
    async list(id, pack) {
      await writeFile(`${catalogPath}.new`, JSON.stringify({ ...(await read()), [id]: pack }, null, 2));
      await rename(`${catalogPath}.new`, catalogPath);
    },

    async removeUnlisted() {
      const listed = Object.values(await read()).flatMap(({ files }) =>
        Object.values(files).map((file) => file.sha256),
      );
      const unlisted = (await readdir(path)).filter((name) => HASH_PATTERN.test(name) && !listed.includes(name));
      await Promise.all(unlisted.map((name) => rm(join(path, name))));
    },
  };
}
