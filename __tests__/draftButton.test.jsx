import { act, screen } from '@testing-library/react-native';

import { openApp, press, server, type } from './support';
import { CANNED_DRAFT, canLocalAI } from './support/cannedLocalAI';

const composer = () => screen.getByLabelText('Message');
const writing = () => screen.findByRole('progressbar', { value: { now: 25 } });

async function chatWithBea(state) {
  const { ana, chatId } = await globalThis.backend.matchedPair(server);
  await openApp(ana, { path: `/chat/${chatId}` });
  await screen.findByLabelText('Message');
  return canLocalAI(state);
}

afterEach(() => jest.restoreAllMocks());

test('it asks once before replacing typed text, and not before replacing its own draft', async () => {
  const model = await chatWithBea('ready');
  await type('Message', 'My own words');
  await press('Draft');
  await press('Keep my text');
  expect(composer()).toHaveDisplayValue('My own words');

  await press('Draft');
  await press('Replace');
  await writing();
  await act(async () => model.finishDraft());
  expect(composer()).toHaveDisplayValue(CANNED_DRAFT);
  await press('Draft');
  await writing();
});

test('words typed while the model writes are not replaced unasked', async () => {
  const model = await chatWithBea('ready');
  await press('Draft');
  await writing();
  await type('Message', 'Typed meanwhile');
  await act(async () => model.finishDraft());
  await screen.findByText('Replace what you typed?');
  expect(composer()).toHaveDisplayValue('Typed meanwhile');
  await press('Replace');
  expect(composer()).toHaveDisplayValue(CANNED_DRAFT);
});

test('a model that fails leaves a labelled starter, and says why', async () => {
  const model = await chatWithBea('ready');
  await press('Draft');
  await writing();
  await act(async () => model.failDraft(new Error('It broke.')));
  expect(composer()).toHaveDisplayValue(/^Hi Bea!/);
  await screen.findByText(/^A starter.*It broke\.$/);
});

test('the offer gives the size, and goes with the starter', async () => {
  await chatWithBea('model_missing');
  await press('Draft');
  await screen.findByRole('button', { name: 'Download (491 MB)' });
  await type('Message', '');
  expect(screen.queryByText(/^A starter|^Download/)).toBeNull();
});
