import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { eventually } from './client.js';
import { freePorts } from './ports.js';
import { queryOnce, temporaryFolder } from './storage.js';

/** A throwaway PostgreSQL on loopback, with `tuning` as its settings. `crash()` ends it without a checkpoint. */
export async function startCluster(tuning = {}) {
  const output = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();
  const programs = output('pg_config', '--bindir');
  const folder = await temporaryFolder();
  // PostgreSQL refuses to run as root.
  const [uid, gid] = process.getuid() === 0 ? ['-u', '-g'].map((flag) => Number(output('id', flag, 'nobody'))) : [];
  if (uid) await chown(folder, uid, gid);
  const asOwner = { uid, gid, cwd: folder, stdio: 'ignore' };
  execFileSync(join(programs, 'initdb'), ['-D', folder, '-U', 'bench', '-A', 'trust', '-E', 'UTF8', '-N'], asOwner);

  const [port] = await freePorts(1);
  const settings = Object.entries({ ...tuning, port, unix_socket_directories: '' }).map(
    (pair) => `--${pair.join('=')}`,
  );
  let server, exited;
  const cluster = {
    url: `postgres://bench@127.0.0.1:${port}/postgres`,
    async resume() {
      server = spawn(join(programs, 'postgres'), ['-D', folder, ...settings], asOwner);
      exited = once(server, 'exit');
      cluster.pid = server.pid;
      await eventually(() => queryOnce(cluster.url, 'select').catch(() => false), 60_000);
    },
    async crash() {
      server.kill('SIGQUIT');
      await exited;
    },
    async stop() {
      await cluster.crash();
      await rm(folder, { recursive: true });
    },
  };
  await cluster.resume();
  return cluster;
}
