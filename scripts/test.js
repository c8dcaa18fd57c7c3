import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { prepare } from './steps/prepare.js';
import { EXPO_CLI, QUIET_EXPO, ROOT, node, run } from './steps/run.js';

const testsIn = (folder) =>
  readdirSync(join(ROOT, folder))
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

// Each test server holds an embedded database of some 400 MB.
const atOnce = Math.min(4, availableParallelism());
const nodeTests = (...folders) =>
  node('--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...folders.flatMap(testsIn));
const bin = (path, ...args) => node(join('node_modules', path), ...args);
const EMBEDDED = { TEST_DATABASE_URL: '' };

const SUITES = {
  lint() {
    run('Prettier', bin('prettier/bin/prettier.cjs', '--check', '.'));
    run('ESLint', bin('eslint/bin/eslint.js', '--max-warnings=0', '.'));
  },
  server: () => run('Rules, and the server on the embedded database', nodeTests('rules/test', 'server/test'), EMBEDDED),
  postgres() {
    if (process.env.TEST_DATABASE_URL) run('The server on PostgreSQL', nodeTests('server/test'));
    else console.log('\n▸ Skipped the server on PostgreSQL: set TEST_DATABASE_URL to run it');
  },
  screens: () => run('Screens under the iOS and Android presets', bin('jest/bin/jest.js'), EMBEDDED),
  browser: () => run('The app in Chromium', bin('@playwright/test/cli.js', 'test'), EMBEDDED),
  bundles() {
    const platforms = ['--platform', 'ios', '--platform', 'android', '--no-bytecode'];
    run(
      'The iOS and Android bundles',
      node(EXPO_CLI, 'export', ...platforms, '--output-dir', '.cache/bundles'),
      QUIET_EXPO,
    );
  },
};

const chosen = process.argv.slice(2);
if (chosen.some((name) => !SUITES[name])) {
  console.error(`Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

prepare({ withTestTools: true });
for (const name of chosen.length ? chosen : Object.keys(SUITES)) SUITES[name]();
console.log('\n✓ Everything passed');
