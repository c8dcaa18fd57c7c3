import { TestEnvironment } from 'jest-environment-node';

import { matchedPair } from '../../server/test/support/chat.js';
import { makeClip } from '../../server/test/support/clips.js';
import { matchUp, plainPhoto } from '../../server/test/support/members.js';
import * as places from '../../server/test/support/places.js';
import { startTestServer } from '../../server/test/support/start.js';

/**
 * Starts the real server for a test file, outside Jest's sandbox, and points the app at it.
 * A file's opening comment can say `@server {"env":{"BILLING":"local"}}` for options, or `@server none`.
 */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.serverOptions = context.docblockPragmas.server ?? '{}';
  }

  async setup() {
    await super.setup();
    // A phone never exits, so the app's caches set timers of days. They must not keep Jest alive.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.global.setInterval = (...timer) => setInterval(...timer).unref();
    if (this.serverOptions !== 'none') this.server = await startTestServer(JSON.parse(this.serverOptions));
    this.global.process.env.EXPO_PUBLIC_API_URL = this.server?.url ?? 'http://127.0.0.1:0';
    this.global.backend = { server: this.server, makeClip, matchedPair, matchUp, plainPhoto, ...places };
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}
