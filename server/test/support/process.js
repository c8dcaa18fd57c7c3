import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { createClient } from './client.js';
import { memberMaker } from './members.js';
import { TEST_ENV } from './start.js';
import { systemClock } from '../../platform/clock.js';

const MAIN = fileURLToPath(new URL('../../main.js', import.meta.url));

/**
 * The server as `npm run server` runs it, in a process of its own. `ready` resolves once it listens, and
 * `exited` to its exit code. `wrapper` is a command to run it under.
 */
export function spawnServer(env, { wrapper = [], nodeOptions = [], entry = MAIN } = {}) {
  const [command, ...args] = [...wrapper, process.execPath, ...nodeOptions, entry];
  const child = spawn(command, args, { env: { PATH: process.env.PATH, ...TEST_ENV, ...env }, stdio: 'pipe' });
  const server = { child, output: '', exited: once(child, 'close').then(([code]) => code) };

  /** Resolves to the first match of `pattern` in what the process prints from `from` on. */
  const printed = (pattern, from = 0) =>
    new Promise((resolve, reject) => {
      const look = () => {
        const match = server.output.slice(from).match(pattern);
        if (match) child.stdout.off('data', look) && resolve(match[1]);
      };
      child.stdout.on('data', look);
      server.exited.then(() => reject(new Error(`The server stopped:\n${server.output}`)));
      look();
    });
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (server.output += text));

  // Without SMTP_URL, the code is printed.
  async function tokenFor(email) {
    const from = server.output.length;
    await server.stranger.ok.post('/auth/code', { email });
    const code = await printed(new RegExp(`${email}.*?(\\d{6}) is`), from);
    return (await server.stranger.ok.post('/auth/signin', { email, code })).token;
  }

  server.ready = printed(/running at (\S+)\/app\//).then((url) =>
    Object.assign(server, {
      url,
      stranger: createClient(url),
      member: memberMaker({ url, clock: systemClock, tokenFor }),
      /** The same member, calling this process. */
      as: ({ id, token }) => Object.assign(createClient(url, token), { id }),
    }),
  );
  server.ready.catch(() => {});
  server.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return server.exited;
  };
  return server;
}

/** A zone in which it is now the middle of the day, for tests on the real clock. */
export function daytimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
