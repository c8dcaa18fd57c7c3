import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Media files under `folder`. A name is a random key and an extension. */
export function createDiskStore(folder) {
  const pathOf = (name) => join(folder, name.slice(0, 2), name);

  return {
    /** `content` is a buffer or a stream. The file is whole and on disk once this returns. */
    async put(name, content) {
      const path = pathOf(name);
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(`${path}.part`, content, { flush: true });
        await rename(`${path}.part`, path);
      } finally {
        await rm(`${path}.part`, { force: true });
      }
      const directory = await open(dirname(path));
      await directory.sync().finally(() => directory.close());
    },

    /** Null when there is no such file. */
    async sizeOf(name) {
      try {
        return (await stat(pathOf(name))).size;
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    /** `range` is `{ start, end }`, both included. */
    read: async (name, range) => createReadStream(pathOf(name), range),

    remove: (name) => rm(pathOf(name), { force: true }),

    async *names() {
      if (!existsSync(folder)) return;
      for (const shelf of await readdir(folder, { withFileTypes: true })) {
        if (shelf.isDirectory())
          yield* (await readdir(join(folder, shelf.name))).filter((name) => !name.endsWith('.part'));
      }
    },
  };
}
