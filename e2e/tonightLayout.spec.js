import { LISBON, button, checkScreen, expect, test } from './support/index.js';
import { nightSwitch, radiusSlider } from './support/tonight.js';
import { buildDemo } from '../server/demo/build.js';

test.use({ serverOptions: { build: buildDemo } });

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};

/** Any text or control that sticks out past a side of the window. */
const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=main] :is(button, [role=switch], [dir=auto])')]
      .filter((element) => element.checkVisibility() && element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent),
  );

/** Doubles every text as a phone's largest setting would, since a browser's zoom scales the whole page. */
const doubleText = (page) =>
  page.evaluate(() => {
    const sized = [...document.querySelectorAll('[role=main] [dir=auto]:not([aria-hidden])')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` }];
    });
    for (const [element, style] of sized) Object.assign(element.style, style);
  });

test('among samples, Tonight holds on a small phone, on a desktop and with text at 200%', async ({ server, open }) => {
  const page = await open(await server.member({ name: 'Ana' }), { at: LISBON });
  await page.setViewportSize(SIZES.small);
  await expect(nightSwitch(page)).toBeVisible();
  await checkScreen(page, 'tonight-off-small');
  await nightSwitch(page).click();
  await expect(page.getByText('Demo: sample people')).toBeVisible();
  await button(page, 'Try Platinum Black 50 km').click();
  await expect(radiusSlider(page)).toHaveAttribute('max', '50');
  await radiusSlider(page).fill('32');
  await expect(radiusSlider(page)).toHaveAttribute('aria-valuetext', /^32 km, 1\d\d people out$/);

  for (const [name, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await expect.poll(() => overflowing(page)).toEqual([]);
    await checkScreen(page, `tonight-${name}`);
  }

  await page.setViewportSize(SIZES.phone);
  await page
    .getByRole('button', { name: /pinged you, / })
    .first()
    .click();
  await expect(page.getByText(/^Sample member/)).toBeVisible();
  await checkScreen(page, 'profile-sample');
  await button(page, 'Ping back').click();
  await expect(button(page, 'Say hello')).toBeVisible();
  await checkScreen(page, 'match-sample');
  await button(page, 'Keep looking').click();
  await button(page, 'Back').click();

  await expect(nightSwitch(page)).toBeVisible();
  await doubleText(page);
  await expect.poll(() => overflowing(page)).toEqual([]);
  await checkScreen(page, 'tonight-large-text');
});
