// What a browser test needs:
//
//   test('…', async ({ server, open }) => {
//     const ana = await server.member({ name: 'Ana' });
//     const page = await open(ana, { at: LISBON, path: '/plans' });
//     await checkScreen(page, 'plans');
//   });
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { signedInState } from './session.js';
import { startTestServer } from '../../server/test/support/start.js';

export { expect };
export { button } from './button.js';
export { matchUp, plainPhoto } from '../../server/test/support/members.js';
export { kmNorthOf, LISBON } from '../../server/test/support/places.js';

const THEMES = ['dark', 'light'];

/** Allows location for a page and puts it at `{ lat, lon }`. */
export async function moveTo(page, { lat, lon, accuracy = 20 }) {
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
  await page.context().grantPermissions(['geolocation']);
}

/** Sets location as the browser's site settings would: 'granted', 'denied' or 'prompt'. */
export async function setLocationPermission(page, setting) {
  const devtools = await page.context().newCDPSession(page);
  const { browserContextId } = (await devtools.send('Target.getTargetInfo')).targetInfo;
  await devtools.send('Browser.setPermission', { permission: { name: 'geolocation' }, setting, browserContextId });
}

export const test = base.extend({
  /** Options of `startTestServer`, as in `test.use({ serverOptions: { env: { BILLING: 'local' } } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server, new for each test. Its clock starts at 21:00 in Lisbon, and the app follows that clock. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  /**
   * Opens the app in a browser of its own, signed in as `member` if one is given. `at` allows location and sets it;
   * `prepare(page)` runs before the app loads;
   * the other options are Playwright's for a context. An uncaught error in any page fails the test.
   */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (member, { path = '/', at, prepare, ...options } = {}) => {
      const storageState = member ? signedInState(server.url, member) : undefined;
      const context = await browser.newContext({ baseURL: `${server.url}/app/`, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      if (at) await moveTo(page, at);
      await prepare?.(page);
      await page.goto(`.${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

async function inBothThemes(page, look) {
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await document.fonts.ready;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    await look(colorScheme);
  }
}

/** With SCREENSHOTS set to a folder, saves the page there as `<name>-light.png` and `<name>-dark.png`. */
export async function snap(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.waitForTimeout(300); // Lets a sheet finish sliding.
  await inBothThemes(page, (theme) => page.screenshot({ path: `${folder}/${name}-${theme}.png` }));
}

/** Holds the page to WCAG 2.2 AA in both themes, with axe. Given a name, it also calls `snap`. */
export async function checkScreen(page, name) {
  if (name) await snap(page, name);
  await inBothThemes(page, async (theme) => {
    // Left to itself, the builder loads all of axe into the page twice for every check.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* loaded */' : undefined;
    const axe = new AxeBuilder({ page, axeSource }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
    const { violations } = await axe.setLegacyMode().analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(faults, `axe in the ${theme} theme`).toEqual([]);
  });
}
