import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { LOCK_FILE } from './install.js';
import { EXPO_CLI, QUIET_EXPO, ROOT, node, run } from './run.js';

const SOURCE_FOLDERS = ['app', 'assets', 'components', 'constants', 'contexts', 'hooks', 'public', 'rules', 'src'];
const SOURCE_FILES = ['app.config.js', 'babel.config.js', 'metro.config.js', LOCK_FILE];
const STAMP = join(ROOT, 'dist', '.sources');

function filesUnder(folder) {
  if (!existsSync(join(ROOT, folder))) return [];
  const paths = readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path));
  return paths.filter((path) => statSync(join(ROOT, path)).isFile()).sort();
}

function hashOfSources() {
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesUnder)]) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

function compress(path) {
  const bytes = readFileSync(join(ROOT, path));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(join(ROOT, `${path}.gz`), gzipSync(bytes, { level: 9 }));
  writeFileSync(join(ROOT, `${path}.br`), brotliCompressSync(bytes, { params }));
}

/** Exports the web app to dist/, unless that already holds a build of these sources. */
export function buildWebIfNeeded() {
  const sources = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  const exportWeb = node(EXPO_CLI, 'export', '--platform', 'web', '--output-dir', 'dist');
  run('Building the web app (about a minute)', exportWeb, QUIET_EXPO);
  filesUnder('dist')
    .filter((path) => /\.(js|css|ttf)$/.test(path))
    .forEach(compress);
  writeFileSync(STAMP, sources);
}
