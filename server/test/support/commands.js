import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs scripts/NAME.js with only these settings, and gives `{ failed, output }`. */
export function runScript(name, env, ...args) {
  const script = fileURLToPath(new URL(`../../../scripts/${name}.js`, import.meta.url));
  return new Promise((resolve) =>
    execFile(process.execPath, [script, ...args], { env: { PATH: process.env.PATH, ...env } }, (error, out, err) =>
      resolve({ failed: Boolean(error), output: out + err }),
    ),
  );
}
