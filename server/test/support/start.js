import { createClient } from './client.js';
import { createTestClock } from './clock.js';
import { startMailbox } from './mailbox.js';
import { OPERATOR_TOKEN, memberMaker } from './members.js';
import { createStorage } from './storage.js';
import { emailIdentity, signIn } from '../../accounts/identities.js';
import { buildServer } from '../../build.js';
import { readSettings } from '../../platform/settings.js';

/** 21:00 in Lisbon, so that the night doesn't end in the middle of a test. */
export const EVENING = '2027-01-06T21:00:00Z';

export const TEST_ENV = { PORT: '0', RATE_LIMITS: 'off', OPERATOR_TOKEN, MODERATOR_EMAILS: 'moderator@example.com' };

/**
 * The real server on loopback, with fresh storage, a real mailbox and a clock that the test can move.
 * `now: null` starts it at the real time. `build` replaces `buildServer`, as the demo does.
 */
export async function startTestServer({ env, now = EVENING, build = buildServer } = {}) {
  const [storage, mailbox] = await Promise.all([createStorage(), startMailbox()]);
  const clock = createTestClock(now);
  const logs = [];
  const logStream = {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  };
  const settings = readSettings({ ...TEST_ENV, SMTP_URL: mailbox.url, ...storage.env, ...env });

  let app;
  async function listen(port) {
    app = await build(settings, { clock, logStream, checkReplies: true });
    return app.listen({ host: '127.0.0.1', port });
  }
  async function stop() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  }
  const url = await listen(settings.port);
  const tokenFor = async (email) => (await signIn(app, emailIdentity(email))).token;

  return {
    url,
    clock,
    mailbox,
    logs,
    /** The running Fastify app; a restart replaces it. */
    app: () => app,
    /** A client with no token. */
    stranger: createClient(url),
    member: memberMaker({ url, clock, tokenFor }),
    tokenFor,
    stop,
    /** After `stop`, starts again on the same port and data. */
    resume: () => listen(Number(new URL(url).port)),
    async close() {
      await stop();
      await Promise.all([mailbox.close(), storage.remove()]);
    },
  };
}
