import { LISBON, button, expect, test as base } from './support/index.js';
import { startCrashReceiver } from '../server/test/support/crashReceiver.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  receiver: async ({}, use) => {
    const receiver = await startCrashReceiver();
    await use(receiver);
    await receiver.close();
  },
  serverOptions: ({ receiver }, use) => use({ env: receiver.env }),
});

const sentryStarted = (page) => page.waitForFunction(() => window.onerror?.__SENTRY_INSTRUMENTED__);

/** Reports an error as the browser does an uncaught one, but without failing the test. */
const raise = (page, message) =>
  page.evaluate((text) => void window.onerror(text, location.href, 1, 1, new RangeError(text)), message);

test('crashes reach Sentry with no position, token or words', async ({ server, receiver, open }) => {
  const ana = await server.member({ name: 'Quillon', at: LISBON });
  const page = await open(ana, { at: LISBON, path: '/you' });
  await sentryStarted(page);
  await raise(page, `Meet me at ${LISBON.lat} with ${ana.token}`);
  await expect.poll(() => receiver.envelopes.length).toBe(1);

  // A reply that the screen can't draw brings up the error screen.
  await page.route('**/blocks*', (route) =>
    route.fulfill({ json: { people: [{ id: 'a', firstName: { Quillon: 1 } }] } }),
  );
  await button(page, 'Blocked people').click();
  await expect(page.getByText('Something broke')).toBeVisible();
  await expect.poll(() => receiver.envelopes.length).toBe(2);

  const [uncaught, caught] = receiver.crashes();
  expect(uncaught.type).toBe('RangeError');
  expect(caught.stacktrace.frames.length).toBeGreaterThan(0);
  for (const secret of ['Meet me', `${LISBON.lat}`, 'Quillon', ana.token, ana.id, ana.email]) {
    expect(receiver.envelopes.join()).not.toContain(secret);
  }
});

test('the app carries on while Sentry is unreachable', async ({ server, receiver, open }) => {
  receiver.down = true;
  const page = await open(await server.member(), { path: '/you' });
  await sentryStarted(page);
  await raise(page, 'Lost');
  await expect.poll(() => receiver.dropped).toBeGreaterThan(0);
  await button(page, 'Blocked people').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await expect(page.getByText(/You're offline/)).toHaveCount(0);
});
