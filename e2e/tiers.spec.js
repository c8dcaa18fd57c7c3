import { LISBON, button, checkScreen, expect, kmNorthOf, test } from './support/index.js';

const slider = (page) => page.getByRole('slider');

test('by default the tiers are compared and nothing is on sale', async ({ server, open }) => {
  const page = await open(await server.member(), { path: '/subscription' });
  await expect(page.getByText("Purchases aren't set up here.")).toBeVisible();
  await expect(page.getByRole('group', { name: 'Platinum Black' })).toContainText('50 km');
  await expect(button(page, /^Try /)).toHaveCount(0);
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('There is no purchase to restore.')).toBeVisible();
});

test('Acceptance check 12: Gold sees a city 400 km away, and Travel Mode ends with the tier', async ({
  server,
  open,
}) => {
  const ana = await server.member({ name: 'Ana', tier: 'gold' });
  const [{ lat, lon }] = (await ana.ok.get('/cities?q=Madrid')).cities;
  const home = kmNorthOf({ lat, lon }, 400);
  await Promise.all([server.member({ name: 'Lola', at: { lat, lon } }), ana.goOn(home, { radiusKm: 15 })]);
  const page = await open(ana, { at: home, path: '/travel' });
  await button(page, 'Start Travel Mode').click();
  await expect(page.getByText('Choose a city from the suggestions.')).toBeVisible();
  await page.getByLabel('Where to?').fill('madrid');
  await button(page, /^Madrid.*Spain/)
    .first()
    .click();
  await page.getByLabel('Last day').fill('2027-01-09');
  await button(page, 'Start Travel Mode').click();
  await expect(page.getByText('Visiting Madrid')).toBeVisible();
  await checkScreen(page, 'travel');
  await button(page, "See who's out in Madrid").click();
  await expect(button(page, /^Lola/)).toBeVisible();

  // Nothing tells the app when this runs out; it has to watch the clock.
  await ana.grant('gold', new Date(server.clock.now().getTime() + 3000));
  await expect(button(page, /^Lola/)).toBeHidden();
  await page.goto('./travel');
  await expect(page.getByText('Travel Mode comes with Gold and Platinum Black.')).toBeVisible();
  await checkScreen(page, 'travel-locked');
});

test.describe('with test billing', () => {
  test.use({ serverOptions: { env: { BILLING: 'local' } } });

  test('a purchase opens 50 km, and its expiry shrinks the radius on screen', async ({ server, open }) => {
    const ana = await server.member({ name: 'Ana', at: LISBON });
    await server.member({ name: 'Faye', at: kmNorthOf(LISBON, 42) });
    const page = await open(ana, { at: LISBON, path: '/subscription' });
    await expect(button(page, 'Try Gold')).toBeVisible();
    await checkScreen(page, 'subscription');
    await button(page, 'Try Platinum Black').click();
    await expect(page.getByText('No money changes hands.')).toBeVisible();
    await button(page, 'Confirm test purchase').click();
    await expect(page.getByRole('group', { name: 'Platinum Black' })).toContainText('Your tier');
    await expect(button(page, 'Try Silver')).toBeVisible();

    await page.goto('./');
    await expect(slider(page)).toHaveAttribute('max', '50');
    await slider(page).press('End');
    await expect(button(page, /^Faye/)).toBeVisible();

    const expiresAt = new Date(server.clock.now().getTime() + 3000);
    await server.app().db.updateTable('entitlements').set({ expiresAt }).execute();
    server.app().sockets.tell([ana.id], 'me:changed');
    await expect(slider(page)).toHaveAttribute('max', '5');
    await expect(slider(page)).toHaveValue('5');
    await expect(button(page, /^Faye/)).toBeHidden();
  });
});
