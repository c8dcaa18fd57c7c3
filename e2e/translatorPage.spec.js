// The page that phones translate in, driven by the app's own code as a WebView would be: inline HTML, no origin, no
// network, and only strings across the bridge.
import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';

import { translatorFiles } from '../server/models/engines.js';
import { TOY_SENTENCES, toyFile } from '../server/test/support/models.js';

// The app's files aren't ES modules to Node, but Playwright compiles whatever is required.
const { startTranslatorPage } = createRequire(import.meta.url)('../src/services/localAI/translatorPage.js');

const asPhoneFile = (bytes) => ({
  size: bytes.length,
  text: async () => bytes.toString(),
  base64: async () => bytes.toString('base64'),
});

async function startIn(page, model = toyFile('model.bin')) {
  const contents = { ...(await translatorFiles()), model, shortlist: toyFile('lex.bin'), vocab: toyFile('vocab.spm') };
  const files = Object.fromEntries(Object.entries(contents).map(([role, bytes]) => [role, asPhoneFile(bytes)]));
  return startTranslatorPage(files, async ({ html, onMessage }) => {
    await page.exposeFunction('toApp', onMessage);
    await page.evaluate('window.ReactNativeWebView = { postMessage: (data) => toApp(String(data)) }');
    await page.setContent(html);
    return (source) => void page.evaluate(source);
  });
}

test.use({ offline: true });

test("the phone's page translates offline, and a message stays text", async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const translate = await startIn(page);
  expect(await page.evaluate('origin')).toBe('null');

  for (const [spanish, english] of TOY_SENTENCES.pairs) expect(await translate(spanish)).toBe(english);

  expect(typeof (await translate('"); window.ran = true; ("</script>\\ \u2028 `${1}` 😀'))).toBe('string');
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(await translate(TOY_SENTENCES.pairs[0][0])).toBe(TOY_SENTENCES.pairs[0][1]);
  expect(requests).toEqual([]);
});

test("the phone's page may not load anything", async ({ page }) => {
  await startIn(page);
  const refusedBy = await page.evaluate(() => {
    const refusal = new Promise((resolve) => addEventListener('securitypolicyviolation', resolve));
    fetch('data:,').catch(() => {});
    return refusal.then((event) => event.effectiveDirective);
  });
  expect(refusedBy).toBe('connect-src');
});

test("the phone's page answers with a failure when a model is cut short", async ({ page }) => {
  const translating = startIn(page, toyFile('model.bin').subarray(0, 400_000)).then((translate) => translate('Hola'));
  await expect(translating).rejects.toThrow('The engine failed.');
});
