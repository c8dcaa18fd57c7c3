// The real engines, on toy models that have memorised a few lines.
import { composer as composerIn, matchedPair } from './support/chat.js';
import { button, checkScreen, expect, test } from './support/index.js';
import { TOY_SENTENCES, offerToyModels } from '../server/test/support/models.js';

const [[DRINK_ES, DRINK_EN], [TRAFFIC_ES, TRAFFIC_EN], [WHERE_ES, WHERE_EN]] = TOY_SENTENCES.pairs;
const ENGINE_WAIT = { timeout: 60_000 };

/** Ana's browser, in her chat with Bea, who has said `said`. */
async function chatting({ server, open }, { said = [], models = true } = {}) {
  if (models) await offerToyModels(server.app().settings.dataDir);
  const { ana, bea, chatId } = await matchedPair(server);
  for (const text of said) await bea.say(chatId, text);
  const page = await open(ana, { path: `/chat/${chatId}` });
  return { page, composer: composerIn(page), ana, bea, chatId };
}

/** A message becomes a button once its language has been told. */
const tapToTranslate = (page, text) => page.getByRole('button', { name: text }).click();

/** Chooses Translate in the menu of each message. */
async function chooseTranslate({ page }) {
  const menus = button(page, "Options for Bea's message");
  await menus.first().waitFor();
  for (const menu of await menus.all()) {
    await menu.click();
    await button(page, 'Translate').click();
  }
}

test('Acceptance check 10: offline, with the model downloaded, Translate shows a Spanish message in English', async ({
  server,
  open,
}) => {
  const chat = await chatting({ server, open }, { said: [DRINK_ES, WHERE_ES] });
  const { page } = chat;
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData() ?? ''}`));

  await tapToTranslate(page, DRINK_ES);
  await expect(button(page, /^Download \(6 MB\)/)).toBeVisible();
  await checkScreen(page, 'translate-offer');
  await button(page, /^Download/).click();
  await expect(page.getByText(DRINK_EN)).toBeVisible(ENGINE_WAIT);

  // A new page has no engine running, so everything that follows comes from the device's storage.
  await page.goto('./matches');
  await expect(page.getByText(WHERE_ES)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByText(WHERE_ES).click();
  await chooseTranslate(chat);
  await expect(page.getByText(WHERE_EN)).toBeVisible(ENGINE_WAIT);
  await expect(page.getByText(DRINK_EN)).toBeVisible();
  await expect(page.getByText('Translated from Spanish on this device')).toHaveCount(2);
  await checkScreen(page, 'translate-offline');

  expect(sent.filter((request) => /quieres|quedamos|drink/.test(request))).toEqual([]);
  expect(sent.filter((request) => !request.includes(server.url))).toEqual([]);
});

test('Acceptance check 11: Draft fills an empty composer with editable text, and only Send sends', async ({
  server,
  open,
}) => {
  const { page, composer, bea, chatId } = await chatting({ server, open });
  await button(page, 'Draft').click();
  await expect(composer).toHaveValue(/^Hi Bea!/);
  await expect(page.getByText(/^A starter/)).toBeVisible();
  await expect(button(page, /^Download/)).toBeVisible();
  await checkScreen(page, 'draft-starter');

  await button(page, /^Download/).click();
  await expect(page.getByText(/^The model is ready/)).toBeVisible(ENGINE_WAIT);
  await page.context().setOffline(true);
  await button(page, 'Draft').click();
  await expect(composer).toHaveValue(TOY_SENTENCES.draft, ENGINE_WAIT);
  await expect(page.getByText(/^Drafted on this device/)).toBeVisible();
  await page.context().setOffline(false);

  await composer.fill('My own words');
  await button(page, 'Draft').click();
  await checkScreen(page, 'draft-replace');
  await button(page, 'Keep my text').click();
  await expect(composer).toHaveValue('My own words');
  expect(await bea.reads(chatId)).toEqual([]);

  await button(page, 'Send').click();
  await expect.poll(() => bea.reads(chatId), ENGINE_WAIT).toEqual(['My own words']);
  await expect(page.getByText(/^Drafted on this device/)).toBeHidden();
});

test('a server with no models: translation is unavailable, and Draft gives a starter', async ({ server, open }) => {
  const { page, composer } = await chatting({ server, open }, { said: [DRINK_ES], models: false });
  await tapToTranslate(page, DRINK_ES);
  await expect(page.getByText('Translation unavailable on this device.')).toBeVisible();
  await button(page, 'Draft').click();
  await expect(composer).toHaveValue(/Bea/);
  await expect(page.getByText(/^A starter.*unavailable/)).toBeVisible();
  await expect(button(page, /^Download/)).toBeHidden();
  await checkScreen(page, 'language-unavailable');
});

test('a download can be cancelled, and a damaged one is refused and tried again', async ({ server, open }) => {
  const { page } = await chatting({ server, open }, { said: [TRAFFIC_ES] });
  await tapToTranslate(page, TRAFFIC_ES);

  await page.route('**/models/files/*', () => {});
  await button(page, /^Download/).click();
  await expect(page.getByRole('progressbar', { name: /^Downloading 6 MB/ })).toBeVisible();
  await checkScreen(page, 'translate-downloading');
  await button(page, 'Cancel').click();

  await page.route('**/models/files/*', async (route) => {
    const body = await (await route.fetch()).body();
    await route.fulfill({ body: body.fill(0, 10, 20) });
  });
  await button(page, /^Download/).click();
  await expect(page.getByText(/^The download didn't finish/)).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, /^Download/).click();
  await expect(page.getByText(TRAFFIC_EN)).toBeVisible(ENGINE_WAIT);
});

test('the reader can name a language that was not detected', async ({ server, open }) => {
  const chat = await chatting({ server, open }, { said: ['Sounds good, see you there at nine'] });
  const { page } = chat;
  await chooseTranslate(chat);
  await expect(page.getByText('This looks like English already.')).toBeVisible();
  await button(page, 'Change language').click();
  await page.getByRole('radiogroup', { name: 'This message is in' }).getByRole('radio', { name: 'Spanish' }).click();
  await checkScreen(page, 'translate-languages');
  await button(page, 'Translate').click();
  await expect(page.getByText(/^Translating Spanish into English takes one free download/)).toBeVisible();
});

test('the detector loads with the first message shown, and no engine before it is used', async ({ server, open }) => {
  const { ana, bea, chatId } = await matchedPair(server);
  await bea.say(chatId, DRINK_ES);
  const page = await open(ana);
  const loadedScripts = async () => {
    const addresses = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(addresses.join()).not.toContain('/models');
    const scripts = addresses.filter((address) => address.endsWith('.js'));
    const source = (await Promise.all(scripts.map(async (address) => (await fetch(address)).text()))).join();
    return { detector: source.includes('enableTextCleanup'), drafter: source.includes('wllamaAction') };
  };
  await page.getByRole('tab', { name: /Matches/ }).click();
  await expect(page.getByText(DRINK_ES)).toBeVisible();
  expect(await loadedScripts()).toEqual({ detector: false, drafter: false });

  await tapToTranslate(page, DRINK_ES);
  await expect(page.getByText('Tap to translate')).toBeVisible();
  expect(await loadedScripts()).toEqual({ detector: true, drafter: false });
});
