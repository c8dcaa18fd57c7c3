import { spawn } from 'node:child_process';

import { installIfNeeded } from './steps/install.js';
import { EXPO_CLI, QUIET_EXPO, ROOT } from './steps/run.js';

const METRO_PORT = '8081';

installIfNeeded({ withTestTools: true });

const start = (args, env, input) =>
  spawn(process.execPath, args, { cwd: ROOT, stdio: [input, 'inherit', 'inherit'], env: { ...env, ...process.env } });

const children = [
  start(
    ['--watch', '--watch-preserve-output', 'server/main.js'],
    { WEB_ORIGINS: `http://localhost:${METRO_PORT},http://127.0.0.1:${METRO_PORT}`, BILLING: 'local' },
    'ignore',
  ),
  start([EXPO_CLI, 'start', '--port', METRO_PORT], QUIET_EXPO, 'inherit'),
];
const stopBoth = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopBoth);
process.on('SIGTERM', stopBoth);
