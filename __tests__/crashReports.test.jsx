/** @neighbour crashReceiver */
import { close, getClient } from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press, server } from './support';
import { lastCrash } from '@/src/services/lastCrash';
import { scrubCrash } from '@/src/utils/scrubCrash';

const { neighbour: receiver } = globalThis.backend;

// Jest has no native Sentry, so the SDK's JavaScript half sends by itself, here through Node's network stack.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const { createTransport } = require('@sentry/core');
  const send =
    (url) =>
    async ({ body }) => ({ statusCode: (await require('axios').post(url, body)).status });
  const transport = (options) => createTransport(options, send(options.url));
  return {
    ...sentry,
    init: (options) => sentry.init({ ...options, transport, enableNative: false, defaultIntegrations: [] }),
  };
});
afterAll(() => close());

test('a caught crash reaches Sentry without its words, and the app carries on when Sentry is away', async () => {
  const ana = await server.member();
  await openApp(ana, { path: '/you' });
  await waitFor(() => expect(getClient()).toBeDefined());
  lastCrash.set(new RangeError(`Meet me at 38.7139 ${ana.token}`));
  await waitFor(() => expect(receiver.envelopes).toHaveLength(1));
  expect(receiver.crashes()[0].type).toBe('RangeError');
  expect(receiver.crashes()[0].stacktrace.frames.length).toBeGreaterThan(0);
  for (const secret of ['Meet me', '38.7139', ana.token]) expect(receiver.envelopes[0]).not.toContain(secret);

  receiver.down = true;
  lastCrash.set(new TypeError('Another'));
  await waitFor(() => expect(receiver.dropped).toBe(1));
  await press('Blocked people');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('only known-safe parts of an event survive', () => {
  const frames = [
    { filename: 'app:///index.android.bundle?secret', function: 'draw', lineno: 1, vars: { body: 'secret' } },
    { filename: 'https://secret.example/party', function: 'secret', lineno: 22 },
  ];
  const scrubbed = scrubCrash({
    user: { id: 'secret' },
    request: { url: 'secret' },
    extra: { body: 'secret' },
    breadcrumbs: [{ message: 'secret' }],
    contexts: { device: { model: 'Pixel', name: 'secret', timezone: 'secret' }, culture: { timezone: 'secret' } },
    exception: {
      values: [{ type: 'TypeError', value: 'secret', mechanism: { data: 'secret' }, stacktrace: { frames } }],
    },
  });
  expect(JSON.stringify(scrubbed)).not.toContain('secret');
  expect(scrubbed.contexts.device.model).toBe('Pixel');
  expect(scrubbed.exception.values[0].stacktrace.frames).toMatchObject([{ function: 'draw', lineno: 1 }]);
  expect(scrubCrash({ message: 'secret' })).toBeNull();
});
