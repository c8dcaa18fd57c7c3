import { PHRASES } from '@tonight/rules/phrases';

import {
  LISBON,
  button,
  checkScreen,
  expect,
  kmNorthOf,
  moveTo,
  setLocationPermission,
  test,
} from './support/index.js';
import { cardOf, nightSwitch, outAt } from './support/tonight.js';
import { roughPosition } from '../rules/grid.js';

const statusOf = async (member) => (await member.ok.get('/me')).status;
const savedOnDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('Acceptance check 2: two members see each other only once both are on', async ({ server, open }) => {
  const [ana, bea] = [await server.member({ name: 'Ana' }), await server.member({ name: 'Bea' })];
  const anaPage = await open(ana, { at: LISBON });
  const beaPage = await open(bea, { at: kmNorthOf(LISBON, 3) });
  await expect(anaPage.getByText(PHRASES.statusOff)).toBeVisible();
  await expect(anaPage.getByText(/^Until 1:0\d AM/)).toBeVisible();
  await checkScreen(anaPage, 'tonight-off');

  const sent = anaPage.waitForRequest('**/status');
  await nightSwitch(anaPage).click();
  expect((await sent).postDataJSON()).toMatchObject(roughPosition(LISBON));
  await expect(anaPage.getByText(PHRASES.emptyFeed)).toBeVisible();
  await expect(beaPage.getByText(PHRASES.statusOff)).toBeVisible();
  await expect(cardOf(beaPage, 'Ana')).toHaveCount(0);

  await nightSwitch(beaPage).click();
  await expect(cardOf(beaPage, 'Ana')).toContainText('3 km');
  await expect(cardOf(anaPage, 'Bea')).toBeVisible();

  await expect.poll(() => savedOnDevice(beaPage)).toContain(ana.id);
  await nightSwitch(beaPage).click();
  await expect(beaPage.getByText(PHRASES.statusOff)).toBeVisible();
  await expect(cardOf(anaPage, 'Bea')).toHaveCount(0);
  await expect.poll(() => savedOnDevice(beaPage)).not.toContain(ana.id);
  await expect.poll(() => savedOnDevice(beaPage)).not.toContain(String(roughPosition(kmNorthOf(LISBON, 3)).lat));
});

test('Acceptance check 6: at 04:58 an end of 07:00 is capped, and at 05:00 the member is gone', async ({
  server,
  open,
}) => {
  const ana = await server.member({ name: 'Ana' });
  server.clock.set('2027-01-07T04:58:00Z');
  // On the Azores' clock the night has another hour to run.
  const bea = await outAt(server, 'Bea', 1, { timezone: 'Atlantic/Azores' });
  const beaPage = await open(bea, { timezoneId: 'Atlantic/Azores' });
  const page = await open(ana, { at: LISBON });

  await button(page, 'Change end time or note').click();
  await page.getByLabel('End time', { exact: true }).fill('07:00');
  await expect(page.getByText('Capped: every night ends at 5:00 AM.')).toBeVisible();
  await page.getByLabel('Note (optional)').fill('One last dance');
  await expect(page.getByLabel('End time', { exact: true })).toHaveValue('05:00');
  await button(page, 'Save').click();
  await nightSwitch(page).click();
  await expect(page.getByText('Visible until 5:00 AM')).toBeVisible();
  await expect(cardOf(beaPage, 'Ana')).toContainText('One last dance');

  // The app takes the server's time as it starts, and must then notice the end by itself.
  server.clock.set('2027-01-07T04:59:52Z');
  await page.reload();
  await expect(page.getByText(PHRASES.statusOff)).toBeVisible({ timeout: 30_000 });
  await expect(cardOf(beaPage, 'Ana')).toHaveCount(0);
});

test('the end can be changed, and a reminder offers to extend it', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const page = await open(ana, { at: LISBON });
  await button(page, 'Change end time or note').click();
  await page.getByLabel('End time', { exact: true }).fill('22:30');
  await button(page, '1 hour more').click();
  await page.getByLabel('Note (optional)').fill('x'.repeat(61));
  await expect(page.getByText('Your note can be up to 60 characters.')).toBeVisible();
  await page.getByLabel('Note (optional)').fill('Jazz at ten');
  await checkScreen(page, 'tonight-status');
  await button(page, 'Save').click();
  await expect(page.getByText('Visible until 11:30 PM')).toBeVisible();

  await button(page, 'How I appear').click();
  await expect(page.getByRole('dialog')).toContainText(/Ana, 30.*Jazz at ten.*within 50 km/);
  await checkScreen(page, 'tonight-appear');
  await button(page, 'Close').click();

  server.clock.set('2027-01-06T23:20:00Z');
  await ana.ok.put('/status', { radiusKm: 4 });
  await page.getByRole('button', { name: /You go off at 11:30 PM/ }).click();
  await expect(page.getByRole('heading', { name: 'Visible until 12:30 AM' })).toBeVisible();
  expect(await statusOf(ana)).toMatchObject({ endsAt: '2027-01-07T00:30:00.000Z', note: 'Jazz at ten' });
});

test('offline: the feed is stale, pings are off, and going off waits for the connection', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  await outAt(server, 'Bea', 1);
  const page = await open(ana, { at: LISBON });
  await cardOf(page, 'Bea').click();
  await expect(button(page, 'Ping')).toBeEnabled();

  await server.stop();
  await expect(button(page, 'Ping')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(page.getByText(/^Stale: last updated 9:0\d PM/)).toBeVisible();
  await expect(cardOf(page, 'Bea')).toBeVisible();
  await checkScreen(page, 'tonight-offline');

  await nightSwitch(page).click();
  await expect(page.getByText(/^Still visible until 1:0\d AM/)).toBeVisible();
  await expect(cardOf(page, 'Bea')).toHaveCount(0);
  await checkScreen(page, 'tonight-leaving');
  await server.resume();
  await expect(page.getByText(PHRASES.statusOff)).toBeVisible({ timeout: 30_000 });
  expect((await statusOf(ana)).active).toBe(false);
});

test('location: explained first, denied, allowed later, then withdrawn while on', async ({ server, open }) => {
  const ana = await server.member({ name: 'Ana' });
  const page = await open(ana);
  await nightSwitch(page).click();
  await button(page, 'Not now').click();
  await expect(nightSwitch(page)).not.toBeChecked();

  await setLocationPermission(page, 'denied');
  await expect(page.getByText('Location is off for Tonight')).toBeVisible();
  await expect(page.getByText('You can still see plans in Lisbon')).toBeVisible();
  await checkScreen(page, 'tonight-denied');

  await moveTo(page, LISBON);
  await setLocationPermission(page, 'granted');
  await expect(page.getByText('Location is off for Tonight')).toHaveCount(0);
  expect((await statusOf(ana)).active).toBe(false);
  await nightSwitch(page).click();
  await expect(nightSwitch(page)).toBeChecked();

  await setLocationPermission(page, 'denied');
  await expect(page.getByText(/You stay visible in the area you last shared/)).toBeVisible();
  await nightSwitch(page).click();
  await expect.poll(async () => (await statusOf(ana)).active).toBe(false);
});

test('after a move, Tonight offers the new area and the new city, and changes neither unasked', async ({
  server,
  open,
}) => {
  const porto = { lat: 41.1496, lon: -8.611 };
  const ana = await server.member({ name: 'Ana' });
  const bea = await server.member({ name: 'Bea', at: porto });
  const page = await open(ana, { at: LISBON });
  await nightSwitch(page).click();
  await expect(page.getByText(PHRASES.emptyFeed)).toBeVisible();

  await moveTo(page, porto);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText(/^You've moved about 27\d km/)).toBeVisible();
  await checkScreen(page, 'tonight-moved');
  expect(await bea.sees()).toEqual([]);
  await button(page, 'Update my area').click();
  await expect(cardOf(page, 'Bea')).toBeVisible();

  await button(page, 'Use Porto').click();
  await expect(page.getByText('In Porto now?')).toHaveCount(0);
  expect((await ana.ok.get('/me')).profile.city).toBe('Porto');
});

test('Travel Mode centres the feed, and says why the status went off when it lapses', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const [porto] = (await ana.ok.get('/cities?q=Porto&near=38.7,-9.1')).cities;
  const bea = await server.member({ name: 'Bea', at: { lat: porto.lat, lon: porto.lon } });
  const [page, beaPage] = [await open(ana, { at: LISBON }), await open(bea)];
  await expect(page.getByText(PHRASES.emptyFeed)).toBeVisible();

  await ana.grant('gold', '2027-01-06T22:00:00Z');
  await ana.ok.put('/travel', { cityId: porto.id, from: '2027-01-06', to: '2027-01-09' });
  await expect(page.getByText('Travel Mode: Porto')).toBeVisible();
  await expect(cardOf(page, 'Bea')).toBeVisible();
  await expect(cardOf(beaPage, 'Ana')).toContainText('Visiting Jan 6 – Jan 9');
  await expect(cardOf(beaPage, 'Ana')).not.toContainText('km');
  await checkScreen(page, 'tonight-trip');
  await checkScreen(beaPage, 'tonight-visitor');

  server.clock.set('2027-01-06T22:00:01Z');
  await page.reload();
  await expect(page.getByText('Travel Mode ended, so you went off')).toBeVisible();
  await expect(nightSwitch(page)).not.toBeChecked();
});

test('a wish to go off outlasts a restart', async ({ server, open }) => {
  const ana = await outAt(server, 'Ana', 0);
  const page = await open(ana);
  await page.route('**/status', (route) => route.fulfill({ status: 500 }));
  await nightSwitch(page).click();
  await expect.poll(() => savedOnDevice(page)).toContain('failed');
  await page.reload();
  await expect(page.getByText(/^Still visible until/)).toBeVisible();
  expect((await statusOf(ana)).active).toBe(true);

  await page.unrouteAll();
  await expect(page.getByText(PHRASES.statusOff)).toBeVisible();
  expect((await statusOf(ana)).active).toBe(false);
});
