import { bubble, write } from './support/chat.js';
import { LISBON, button, checkScreen, expect, test } from './support/index.js';
import { cardOf, nightSwitch, outAt } from './support/tonight.js';

const tab = (page, name) => page.getByRole('tab', { name });
const banner = (page, text) => page.getByRole('status').getByRole('button', { name: text });

test('a whole evening: ping, match, chat, go offline, reconnect, report, moderate, delete', async ({
  server,
  open,
}) => {
  test.slow();
  const [ana, bea, cat] = [
    await server.member({ name: 'Ana' }),
    await outAt(server, 'Bea', 1),
    await outAt(server, 'Cat', 2),
  ];
  const [anaPage, beaPage] = [await open(ana, { at: LISBON }), await open(bea)];

  await test.step('Ana goes on and pings; Bea answers from the banner', async () => {
    await nightSwitch(anaPage).click();
    await expect(cardOf(anaPage, 'Cat')).toBeVisible();
    await cardOf(anaPage, 'Bea').click();
    await tab(beaPage, 'You').click();
    await anaPage.getByRole('button', { name: /^Ping/ }).click();
    await banner(beaPage, 'Ana pinged you.').click();
    await beaPage.getByRole('button', { name: /^Ping .*back/ }).click();
    await button(anaPage, 'Say hello').click();
    await button(beaPage, 'Keep looking').click();
  });

  await test.step('a message shows a banner, except in its own chat', async () => {
    await write(anaPage, 'Jazz at ten?');
    await banner(beaPage, /Jazz at ten/).click();
    await write(beaPage, 'Count me in');
    await expect(bubble(anaPage, 'Count me in')).toBeVisible();
    expect(await banner(anaPage, /Count me in/).count()).toBe(0);
  });

  await test.step('what is written offline arrives after the reconnect', async () => {
    await server.stop();
    await expect(anaPage.getByText("You're offline. Reconnecting…")).toBeVisible();
    await write(anaPage, 'In the metro');
    await expect(anaPage.getByText('Sending…')).toBeVisible();
    await server.resume();
    await expect(bubble(beaPage, 'In the metro')).toBeVisible({ timeout: 40_000 });
  });

  await test.step('Ana reports a message, and a moderator suspends its sender', async () => {
    await write(beaPage, 'Send me 200 first');
    await expect(bubble(anaPage, 'Send me 200 first')).toBeVisible();
    await button(anaPage, "Options for Bea's message").last().click();
    await button(anaPage, 'Report this message').click();
    await anaPage.getByRole('radio', { name: 'Fake or a scam' }).click();
    await button(anaPage, 'Send report').click();
    await expect(bubble(anaPage, 'Send me 200 first')).toHaveCount(0);

    const desk = await open(await server.member({ email: 'moderator@example.com' }), { path: '/you' });
    await desk.getByRole('button', { name: /^Reports queue/ }).click();
    await expect(desk.getByText('Send me 200 first')).toBeVisible();
    await checkScreen(desk, 'report-message');
    await button(desk, 'Suspend').click();
    await button(desk, 'Yes, suspend').click();
    await expect(beaPage.getByRole('heading', { name: 'Account suspended' })).toBeVisible();
    await expect(anaPage.getByRole('heading', { name: 'This chat has ended' })).toBeVisible();
    expect(await cat.sees()).toEqual([ana.id]);
  });

  await test.step('both delete their accounts, and nothing that they wrote is left', async () => {
    await anaPage.goto('./you');
    for (const page of [anaPage, beaPage]) {
      await button(page, 'Delete account').click();
      await button(page, 'Delete for good').click();
      await expect(button(page, 'Send me a code')).toBeVisible();
    }
    expect(await cat.sees()).toEqual([]);
    await server.app().jobs.run('erase deleted accounts');
    for (const table of ['messages', 'matches', 'chats', 'reports']) {
      expect(await server.app().db.selectFrom(table).selectAll().execute(), table).toEqual([]);
    }
  });
});
