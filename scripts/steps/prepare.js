import { buildWebIfNeeded } from './buildWeb.js';
import { installIfNeeded } from './install.js';
import { node, run } from './run.js';

/** Everything that a fresh clone needs before it can serve. Each part is skipped when it is already done. */
export function prepare(options) {
  installIfNeeded(options);
  run('Checking the list of cities', node('server/cities/prepare.js'));
  buildWebIfNeeded();
}
