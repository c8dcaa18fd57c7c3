// These steps run before anything is installed, so they use only what Node ships.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_CLI = 'node_modules/expo/bin/cli';
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the project's root with its output shown, and ends this process if it fails. */
export function run(title, [command, ...args], env) {
  console.log(`\n▸ ${title}`);
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status === 0) return;
  console.error(`\n✗ Failed: ${title}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

export const node = (...args) => [process.execPath, ...args];
