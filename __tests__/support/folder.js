import { readdirSync } from 'node:fs';
import path from 'node:path';

/** What Metro's `require.context` gives for a folder of the project. */
export function folderContext(folder, pattern) {
  const root = path.join(__dirname, '../..', folder);
  const files = readdirSync(root, { recursive: true }).filter((file) => pattern.test(file));
  return Object.assign((file) => require(path.join(root, file)), {
    keys: () => files.map((file) => `./${file.replaceAll(path.sep, '/')}`),
  });
}
