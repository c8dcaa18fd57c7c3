import { after, before } from 'node:test';

import { startTestServer } from './start.js';

/** One server for a test file, there from its first test to its last. */
export function serverForFile(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close());
  return server;
}
