import { TestEnvironment } from 'jest-environment-node';

import { matchedPair } from '../../server/test/support/chat.js';
import { makeClip } from '../../server/test/support/clips.js';
import { startCrashReceiver } from '../../server/test/support/crashReceiver.js';
import { matchUp, plainPhoto } from '../../server/test/support/members.js';
import * as places from '../../server/test/support/places.js';
import { browseProvider, startProvider } from '../../server/test/support/provider.js';
import { startTestServer } from '../../server/test/support/start.js';

const NEIGHBOURS = { provider: startProvider, crashReceiver: startCrashReceiver };

/**
 * Starts the real server for a test file, outside Jest's sandbox, and points the app at it.
 * A file's opening comment can say `@server {"env":{"BILLING":"local"}}` for options, or `@server none`.
 * `@neighbour provider` or `@neighbour crashReceiver` also starts that service, and sets the server up to use it.
 */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.serverOptions = context.docblockPragmas.server ?? '{}';
    this.startNeighbour = NEIGHBOURS[context.docblockPragmas.neighbour];
  }

  async setup() {
    await super.setup();
    // A phone never exits, so the app's caches set timers of days. They must not keep Jest alive.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.global.setInterval = (...timer) => setInterval(...timer).unref();
    this.neighbour = await this.startNeighbour?.();
    if (this.serverOptions !== 'none') {
      const options = JSON.parse(this.serverOptions);
      this.server = await startTestServer({ ...options, env: { ...options.env, ...this.neighbour?.env } });
    }
    this.global.process.env.EXPO_PUBLIC_API_URL = this.server?.url ?? 'http://127.0.0.1:0';
    this.global.backend = {
      server: this.server,
      neighbour: this.neighbour,
      browseProvider,
      makeClip,
      matchedPair,
      matchUp,
      plainPhoto,
      ...places,
    };
  }

  async teardown() {
    await this.server?.close();
    await this.neighbour?.close();
    await super.teardown();
  }
}
