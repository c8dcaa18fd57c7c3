import { PHRASES } from '@tonight/rules/phrases';

import { LISBON, button, checkScreen, expect, kmNorthOf, test } from './support/index.js';
import { cardOf, outAt, radiusSlider, scrollFeedTo } from './support/tonight.js';

test('Acceptance check 5: Silver stays at 5 km, even when the request asks for 15', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  await outAt(server, 'Bea', 3);
  await outAt(server, 'Cleo', 8);
  const page = await open(ana);
  await expect(cardOf(page, 'Bea')).toBeVisible();

  await page.route(/\/feed\?/, (route) => route.continue({ url: `${server.url}/feed?radiusKm=15` }));
  const forced = page.waitForResponse(/\/feed\?/);
  await page.reload();
  expect(await (await forced).json()).toMatchObject({ radiusKm: 5, people: [{ firstName: 'Bea' }] });
  await expect(radiusSlider(page)).toHaveAttribute('max', '5');
  await expect(radiusSlider(page)).toHaveAttribute('aria-valuetext', '5 km, 1 person out');
  await expect(button(page, 'Gold reaches 15 km')).toBeVisible();
  await expect(cardOf(page, 'Cleo')).toHaveCount(0);
});

test('Platinum Black sees 49 km and not 51, and the slider follows the tier', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  await outAt(server, 'Bea', 49);
  await outAt(server, 'Cleo', 51);
  const page = await open(ana);
  await expect(page.getByText(PHRASES.emptyFeed)).toBeVisible();

  await ana.grant('platinum');
  await expect(page.getByText('50 km · Platinum Black')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Widen to (49|50) km · 1 person$/ })).toBeVisible();
  await expect(radiusSlider(page)).toHaveValue('5');
  await checkScreen(page, 'tonight-empty');

  await radiusSlider(page).press('End');
  await expect(cardOf(page, 'Bea')).toContainText('49 km');
  await expect(page.getByText("That's everyone within 50 km.")).toBeVisible();
  await expect(cardOf(page, 'Cleo')).toHaveCount(0);
  await expect.poll(async () => (await ana.ok.get('/me')).status.radiusKm).toBe(50);

  await radiusSlider(page).press('Home');
  await button(page, '1 km more').click();
  await expect(radiusSlider(page)).toHaveAttribute('aria-valuetext', '2 km, Nobody yet');
  await page.getByRole('button', { name: /^Widen to/ }).click();
  await expect(cardOf(page, 'Bea')).toBeVisible();
});

test('preferences work both ways, and a failed read never looks like an empty feed', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0, { intents: ['friends'] });
  const bea = await outAt(server, 'Bea', 1, { intents: ['dating'] });
  await outAt(server, 'Cleo', 1, { intents: ['dating'], birthDate: '1970-01-01' });
  const [page, beaPage] = [await open(ana), await open(bea)];
  await expect(page.getByText(PHRASES.emptyFeed)).toBeVisible();
  await expect(cardOf(beaPage, 'Cleo')).toBeVisible();
  await expect(cardOf(beaPage, 'Ana')).toHaveCount(0);
  expect((await ana.post('/pings', { toId: bea.id })).status).toBe(404);

  await button(page, 'Preferences').click();
  await page.getByRole('checkbox', { name: 'Dating' }).click();
  await page.getByLabel('Youngest age').fill('45');
  await page.getByLabel('Oldest age').fill('40');
  await button(page, 'Save').click();
  await expect(page.getByText("The youngest age can't be above the oldest.")).toBeVisible();
  await checkScreen(page, 'tonight-preferences');
  await page.getByLabel('Youngest age').fill('');
  await button(page, 'Save').click();
  await expect(cardOf(page, 'Bea')).toBeVisible();
  await expect(cardOf(page, 'Cleo')).toHaveCount(0);
  await expect(cardOf(beaPage, 'Ana')).toBeVisible();

  const lonely = await open(await outAt(server, 'Dora', 30));
  await expect(lonely.getByText(PHRASES.emptyFeed)).toBeVisible();
  await lonely.route(/\/feed\?/, (route) => route.fulfill({ status: 500 }));
  await radiusSlider(lonely).press('ArrowLeft');
  await expect(lonely.getByText("That didn't load")).toBeVisible();
  await expect(lonely.getByText(PHRASES.emptyFeed)).toHaveCount(0);
  await lonely.unrouteAll();
  await button(lonely, 'Try again').click();
  await expect(lonely.getByText(PHRASES.emptyFeed)).toBeVisible();
});

test('a scrolled grid holds still: arrivals wait, and a departure leaves its place', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const crowd = [];
  for (let index = 0; index < 34; index++) crowd.push(await outAt(server, `Guest${index}`, 2));
  const late = await server.member({ name: 'Late' });
  const order = await ana.sees();
  const nameAt = (place) => `Guest${crowd.findIndex(({ id }) => id === order[place])}`;
  const page = await open(ana);
  await expect(page.getByText('34 people out')).toBeVisible();

  await scrollFeedTo(page, 700);
  const watched = cardOf(page, nameAt(7));
  await expect(watched).toBeInViewport();
  const box = await watched.boundingBox();
  await late.goOn(LISBON);
  await late.ok.post('/pings', { toId: ana.id });
  await crowd.find(({ id }) => id === order[6]).goOff();
  await expect(button(page, '1 just went on')).toBeVisible();
  await expect(page.getByText('No longer here')).toBeVisible();
  await expect(cardOf(page, nameAt(6))).toHaveCount(0);
  expect(await watched.boundingBox()).toEqual(box);
  await checkScreen(page, 'tonight-held');

  await button(page, '1 just went on').press('Enter');
  await expect(cardOf(page, 'Late')).toBeInViewport();
  await expect(page.getByText('No longer here')).toHaveCount(0);

  await expect(async () => {
    await scrollFeedTo(page, 100_000);
    await expect(page.getByText("That's everyone within 5 km.")).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('card').count()).toBeLessThan(30);

  // A move elsewhere makes every cursor useless, so the list starts again.
  await ana.ok.put('/status', kmNorthOf(LISBON, 6));
  await crowd[0].ok.put('/status', { note: 'Here now' });
  await crowd[1].ok.put('/status', { note: 'Here now' });
  await expect(page.getByTestId('card').last()).toContainText('4 km');
});

test('it watches only while the screen is in front, and catches up on return', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  await outAt(server, 'Bea', 1);
  const page = await open(ana);
  const watchers = () => server.app().feed.watchers.size;
  await expect.poll(watchers).toBe(1);
  await cardOf(page, 'Bea').click();
  await expect.poll(watchers).toBe(0);
  await outAt(server, 'Cleo', 2);
  await button(page, 'Back').click();
  await expect(cardOf(page, 'Cleo')).toBeVisible();
});
