import { PHRASES } from '@tonight/rules/phrases';

import { button, checkScreen, expect, plainPhoto, test } from './support/index.js';
import { cardOf, outAt } from './support/tonight.js';

test('Acceptance check 3: the 16th ping is refused with the reset message, and not stored', async ({
  server,
  open,
}) => {
  const ana = await outAt(server, 'Ana', 0);
  for (let used = 0; used < 14; used++) await ana.ok.post('/pings', { toId: (await outAt(server, 'Guest', 4)).id });
  await outAt(server, 'Bea', 1, { bio: 'Records and late dinners.', status: { note: 'Jazz at ten' } });
  const cleo = await outAt(server, 'Cleo', 2);
  const page = await open(ana);

  await cardOf(page, 'Bea').click();
  await expect(page.getByText('Records and late dinners.')).toBeVisible();
  await expect(page.getByText('1 ping left tonight. Bea will see that you pinged.')).toBeVisible();
  await checkScreen(page, 'profile');
  await button(page, 'Ping').click();
  await expect(button(page, 'Pinged')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(cardOf(page, 'Bea')).toContainText('Pinged');

  await cardOf(page, 'Cleo').click();
  await button(page, 'Ping').click();
  await expect(page.getByRole('alert').filter({ hasText: PHRASES.noPingsLeft })).toBeVisible();
  expect((await cleo.ok.get('/pings')).people).toEqual([]);
});

test('Acceptance check 4: Gold pings Silver from 10 km, Silver answers, and both get the match', async ({
  server,
  open,
}) => {
  const ana = await outAt(server, 'Ana', 0, { tier: 'gold', status: { radiusKm: 15 } });
  const bea = await outAt(server, 'Bea', 10);
  const [anaPage, beaPage] = [await open(ana), await open(bea)];
  await expect(beaPage.getByText(PHRASES.emptyFeed)).toBeVisible();

  await cardOf(anaPage, 'Bea').click();
  await button(anaPage, 'Ping').click();
  await button(beaPage, 'Ana pinged you, 10 km away').click();
  await button(beaPage, 'Ping back').click();

  await expect(anaPage.getByText('You and Bea.')).toBeVisible();
  await expect(beaPage.getByText('You and Ana.')).toBeVisible();
  await checkScreen(beaPage, 'match');
  const [chat] = (await ana.ok.get('/chats')).chats;
  await button(beaPage, 'Say hello').click();
  await button(anaPage, 'Keep looking').click();
  await button(anaPage, 'Open chat').click();
  for (const page of [anaPage, beaPage]) await expect(page).toHaveURL(new RegExp(`/chat/${chat.id}$`));
});

test('a block and a report each take the person away at once, and for good when offline', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const [bea, cleo] = [await outAt(server, 'Bea', 1), await outAt(server, 'Cleo', 2)];
  await outAt(server, 'Dora', 3);
  await bea.ok.post('/pings', { toId: ana.id });
  const page = await open(ana);
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect(cardOf(page, 'Bea')).toContainText('Pinged you');
  await expect.poll(saved).toContain(bea.id);

  // From here on no list can be read again, so only the app itself can take anyone off it.
  await page.route(/\/(feed|pings)\b/, (route) => route.fulfill({ status: 500 }));
  await cardOf(page, 'Bea').click();
  await button(page, 'Block Bea').click();
  await checkScreen(page, 'block');
  await button(page, 'Yes, block').click();
  await cardOf(page, 'Cleo').click();
  await button(page, 'Report Cleo').click();
  await page.getByLabel('Anything to add? (optional)').fill('Asked for money');
  await button(page, 'Send report').click();
  await expect(page.getByText('Choose a reason for the report.')).toBeVisible();
  await checkScreen(page, 'report');
  await page.getByRole('radio', { name: 'Fake or a scam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  await expect.poll(saved).not.toMatch(new RegExp(`${bea.id}|${cleo.id}`));
  expect(await bea.sees()).not.toContain(ana.id);

  await page.route(/\/(me|config|health|feed|pings)\b/, (route) => route.abort());
  await page.reload();
  await expect(cardOf(page, 'Dora')).toBeVisible();
  await expect(page.getByText(/^Stale/)).toBeVisible();
  await expect(page.getByText(/Bea|Cleo/)).toHaveCount(0);
});

test('a profile steps through its photos, and one that has gone can still be reported', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const bea = await outAt(server, 'Bea', 1);
  const { photoKey } = (await bea.upload('/media/photo', await plainPhoto())).body;
  await bea.ok.patch('/profile', { photoKeys: [...(await bea.ok.get('/me')).profile.photoKeys, photoKey] });
  const page = await open(ana);
  await cardOf(page, 'Bea').click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Bea, photo 2 of 2' })).toBeInViewport({ ratio: 0.9 });
  await checkScreen(page, 'profile-photos');

  await bea.goOff();
  await button(page, 'Ping').click();
  await expect(page.getByText("This profile isn't available")).toBeVisible();
  await expect(button(page, 'Report Bea')).toBeVisible();
  await checkScreen(page, 'profile-gone');
});
