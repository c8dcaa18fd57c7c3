// Translation here is the real engine on a toy model, in the phone's own page. llama.rn is a stand-in.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { initLlama } from 'llama.rn';
import { TurboModuleRegistry } from 'react-native';

import { openApp, press, server } from './support';
import { fromNode, storedFiles } from './support/modelDevice';
import { LocalAI } from '@/src/services/localAI';
import { chooseReadingLanguage, detectLanguage } from '@/src/services/localAI/languages';

jest.mock('expo-file-system', () => require('./support/modelDevice').fileSystemModule);
jest.mock('expo-crypto', () => require('./support/modelDevice').cryptoModule);
jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));
jest.mock(
  'eld/extrasmall',
  () => require('./support/modelDevice').fromNode('../../node_modules/eld/src/entries/static.extrasmall.js'),
  { virtual: true },
);

const { TOY_SENTENCES, offerToyModels, sha256Of, toyFile } = fromNode('../../server/test/support/models.js');
const [[DRINK_ES, DRINK_EN], , [WHERE_ES, WHERE_EN]] = TOY_SENTENCES.pairs;
const placeOf = (toy) => `file:///cache/models/${sha256Of(toyFile(toy))}`;
const hiddenView = () => screen.queryByTestId('web-view', { includeHiddenElements: true });
const refusalOf = (call) => call.then(null, (error) => error);

async function chatWithBea(...said) {
  const { ana, bea, chatId } = await globalThis.backend.matchedPair(server);
  for (const text of said) await bea.say(chatId, text);
  await openApp(ana, { path: `/chat/${chatId}` });
  await screen.findByLabelText('Message');
  return { bea, chatId };
}

async function downloadFor(call) {
  const { code, offer } = await refusalOf(call);
  expect(code).toBe('model_missing');
  await LocalAI.download(offer);
  return offer;
}

function giveLlama(completion) {
  const context = { completion: jest.fn(completion), stopCompletion: jest.fn(), release: jest.fn() };
  const get = TurboModuleRegistry.get;
  jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => (name === 'RNLlama' ? {} : get(name)));
  initLlama.mockResolvedValue(context);
  return context;
}

beforeAll(() => offerToyModels(server.app().settings.dataDir));
beforeEach(async () => {
  storedFiles.clear();
  await chooseReadingLanguage('en');
});
afterEach(() => jest.restoreAllMocks());

test('a tap offers the model, then translates in a hidden WebView, which may be killed, with no server', async () => {
  await chatWithBea(DRINK_ES, WHERE_ES);
  await press(/quieres/);
  expect(hiddenView()).toBeNull();
  await press('Download (6 MB)');
  await screen.findByText(DRINK_EN);
  expect(hiddenView().props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);

  await act(async () => fireEvent(hiddenView(), 'contentProcessDidTerminate'));
  expect(hiddenView()).toBeNull();
  await server.stop();
  try {
    await press(/quedamos/);
    await screen.findByText(WHERE_EN);
    expect(await refusalOf(LocalAI.translate('Hello', 'en', 'es'))).toMatchObject({ code: 'offline' });
  } finally {
    await server.resume();
  }
});

test('a damaged model is deleted and offered again, alone, and downloads can be removed', async () => {
  await chatWithBea();
  await downloadFor(LocalAI.translate(WHERE_ES, 'es'));
  storedFiles.get(placeOf('model.bin')).fill(0, 5000, 5100);
  const { bytes } = await downloadFor(LocalAI.translate(WHERE_ES, 'es'));
  expect(bytes).toBe(toyFile('model.bin').length);
  expect(await LocalAI.translate(WHERE_ES.normalize('NFD'), 'es')).toBe(WHERE_EN);
  expect(await refusalOf(LocalAI.translate('Olá', 'pt'))).toMatchObject({
    code: 'unavailable',
    message: 'Translation unavailable on this device.',
  });

  await openApp(undefined, { path: '/you' });
  await press(/Frees 6 MB/);
  await press('Remove');
  await waitFor(() => expect(screen.queryByText(/Remove language models/)).toBeNull());
  expect(storedFiles.size).toBe(0);
});

test("a short message is read with the sender's previous ones, unless it is plainly in another language", async () => {
  expect(await detectLanguage('hey')).toMatchObject({ sure: false });
  expect(await detectLanguage('Hola', [DRINK_ES])).toEqual({ language: 'es', sure: true });
  expect(await detectLanguage('vale, perfecto', [DRINK_ES])).toEqual({ language: 'es', sure: true });
  expect(await detectLanguage(WHERE_ES, [DRINK_EN, DRINK_EN])).toEqual({ language: 'es', sure: true });
  expect(await detectLanguage('😀', [DRINK_ES])).toEqual({ language: '', sure: false });
  expect(await detectLanguage(DRINK_EN, [DRINK_ES, DRINK_ES])).toEqual({ language: 'en', sure: true });
});

test('Draft gives a starter and the offer, then a cleaned draft from the downloaded model, and sends nothing', async () => {
  const llama = giveLlama(async () => ({ text: '"Jazz tonight? https://example.com"' }));
  const { bea, chatId } = await chatWithBea('Sounds good');
  await screen.findByText('Sounds good');
  await press('Draft');
  await screen.findByDisplayValue(/^Good to hear from you, Bea!/);
  await press('Download (1 MB)');
  await screen.findByText(/^The model is ready/);
  expect([...storedFiles.keys()]).toEqual([placeOf('draft.gguf')]);

  await press('Draft');
  await screen.findByDisplayValue('Jazz tonight?');
  expect(initLlama).toHaveBeenLastCalledWith(expect.objectContaining({ model: placeOf('draft.gguf') }));
  expect(llama.completion.mock.lastCall[0].messages[1].content).toMatch(/"Bea".*"Sounds good"/s);
  expect(await bea.reads(chatId)).toEqual(['Sounds good']);
});

test('cancelling stops the model and frees its memory', async () => {
  let stopWriting;
  const llama = giveLlama(() => new Promise((resolve) => (stopWriting = resolve)));
  llama.stopCompletion.mockImplementation(() => stopWriting({ text: 'Half a' }));
  await chatWithBea();
  await downloadFor(LocalAI.draft());
  await press('Draft');
  await waitFor(() => expect(llama.completion).toHaveBeenCalled());
  await press('Cancel');
  await waitFor(() => expect(llama.release).toHaveBeenCalled());
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
