import { LISBON, button, checkScreen, expect, test } from './support/index.js';

const tonightTab = (page) => page.getByRole('tab', { name: 'Tonight' });
const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^(account:|tonight\.)/.test(key)));

test('a revoked sign-in returns to Welcome and leaves nothing on the device', async ({ server, open }) => {
  const ana = await server.member();
  const page = await open(ana);
  await expect(tonightTab(page)).toBeVisible();
  await expect.poll(() => storedKeys(page)).toContain(`account:${ana.id}:cache`);

  await ana.ok.post('/auth/signout');
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('the offline strip follows our server', async ({ server, open }) => {
  const page = await open(await server.member());
  await expect(tonightTab(page)).toBeVisible();
  await page.waitForLoadState('networkidle');

  await server.stop();
  await expect(page.getByText("You're offline. Reconnecting…")).toBeVisible();
  await checkScreen(page, 'offline');
  await server.resume();
  await expect(page.getByText("You're offline. Reconnecting…")).toHaveCount(0, { timeout: 40_000 });
});

test("the profile takes the device's zone", async ({ server, open }) => {
  const ana = await server.member({ timezone: 'Europe/Lisbon' });
  await open(ana, { timezoneId: 'Asia/Tokyo' });
  await expect.poll(async () => (await ana.ok.get('/me')).timezone).toBe('Asia/Tokyo');
});

test('a suspended member is told why, and can still delete the account', async ({ server, open }) => {
  const ana = await server.member({ at: LISBON });
  const page = await open(ana, { at: LISBON });
  await expect(tonightTab(page)).toBeVisible();
  for (let reports = 0; reports < 3; reports++) {
    const reporter = await server.member({ at: LISBON });
    await reporter.ok.post('/reports', { targetType: 'profile', targetId: ana.id, reason: 'spam' });
  }

  await expect(page.getByText((await ana.get('/me')).body.message)).toBeVisible();
  await checkScreen(page, 'suspended');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  expect((await ana.get('/me')).status).toBe(401);
});

test("a member's address leads a stranger to Welcome, and an unknown one offers the way back", async ({ open }) => {
  const page = await open(null, { path: '/edit-profile' });
  await expect(button(page, 'Send me a code')).toBeVisible();

  await page.goto('./no-such-page');
  await expect(page.getByText("There's nothing here")).toBeVisible();
  await checkScreen(page, 'not-found');
  await button(page, 'Go to Tonight').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
});
