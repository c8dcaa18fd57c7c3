import { bubble, composer, matchedPair, write } from './support/chat.js';
import { LISBON, button, checkScreen, expect, test } from './support/index.js';
import { reportsIn, sendReport } from './support/reports.js';
import { groupOfThree, online } from '../server/test/support/chat.js';

const ended = (page) => page.getByRole('heading', { name: 'This chat has ended' });

/** Stands between a page and the server's socket. While `deaf`, the server's replies are lost; while `cut`, all is. */
async function unreliableLink(page) {
  const link = { deaf: false, cut: false };
  await page.routeWebSocket(/socket\.io/, (near) => {
    if (link.cut) return near.close();
    near.connectToServer().onMessage((frame) => link.deaf || near.send(frame));
    link.drop = () => near.close();
  });
  await page.reload();
  return link;
}

async function chatOverUnreliableLink(server, open) {
  const pair = await matchedPair(server);
  const page = await open(pair.ana, { path: `/chat/${pair.chatId}` });
  return { ...pair, page, link: await unreliableLink(page) };
}

test('Matches lists a chat with its unread count, and the two talk', async ({ server, open }) => {
  const { ana, bea, chatId } = await matchedPair(server);
  const page = await open(ana, { path: '/matches' });
  await expect(page.getByText("It's a match. Say hello.")).toBeVisible();
  await bea.say(chatId, 'Are you still going to the jazz set at ten?');
  await bea.say(chatId, '<b>I have</b> a spare ticket');
  await expect(page.getByRole('tab', { name: 'Matches, 2 new' })).toBeVisible();
  await expect.poll(() => bea.socket.heard('message:state').length).toBe(2);
  await checkScreen(page, 'matches');

  await page.getByRole('button', { name: /^Bea, 2 unread/ }).click();
  await expect(bubble(page, '<b>I have</b> a spare ticket')).toBeVisible();
  await write(page, 'Yes! Meet at the door?');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await open(bea, { path: '/matches' });
  await expect(page.getByText(/· Delivered$/)).toBeVisible();
  await composer(page).fill('Half a thought that is long enough to run on to a second line');
  await checkScreen(page, 'chat');

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Matches', exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Bea, You: Yes!/ }).click();
  await expect(composer(page)).toHaveValue(/^Half a thought/);
  await composer(page).fill('x'.repeat(2001));
  await expect(page.getByText('A message can be up to 2000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'Chat options').click();
  await button(page, 'Unmatch').click();
  await button(page, 'Yes, unmatch').click();
  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
  await checkScreen(page, 'matches-empty');
});

test('Acceptance check 7: A blocks B; B’s message is rejected, and they are hidden from each other', async ({
  server,
  open,
}) => {
  const { ana, bea, chatId } = await matchedPair(server, LISBON);
  await bea.say(chatId, 'Hey');
  const [anaPage, beaPage] = [
    await open(ana, { at: LISBON, path: `/chat/${chatId}` }),
    await open(bea, { at: LISBON }),
  ];
  await expect(beaPage.getByRole('button', { name: /Ana/ }).first()).toBeVisible();
  await beaPage.goto(`./chat/${chatId}`);
  const link = await unreliableLink(beaPage);
  await write(beaPage, 'Are you there?');
  await expect(bubble(anaPage, 'Are you there?')).toBeVisible();
  link.cut = true;
  await link.drop();

  await button(anaPage, "Options for Bea's message").first().click();
  await checkScreen(anaPage, 'message-menu');
  await button(anaPage, 'Block Bea').click();
  await button(anaPage, 'Yes, block').click();
  await expect(ended(anaPage)).toBeVisible();

  await write(beaPage, 'Answer me');
  await expect(beaPage.getByText('Sending…')).toBeVisible();
  link.cut = false;
  await expect(ended(beaPage)).toBeVisible({ timeout: 30_000 });
  await expect(bubble(beaPage, "This chat isn't available.").first()).toBeVisible();
  await expect(button(beaPage, 'Discard')).toBeVisible();
  await checkScreen(beaPage, 'chat-ended');
  expect(ana.socket.heard('message:new').map(({ body }) => body)).toEqual(['Hey', 'Are you there?']);

  for (const page of [anaPage, beaPage]) {
    await button(page, 'Back to Matches').click();
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
    await page.getByRole('tab', { name: 'Tonight' }).click();
    await expect(page.getByText(/^Nobody out nearby yet/)).toBeVisible();
  }
});

test('a lost acknowledgement, three more queued and a restart give exactly four, in order', async ({
  server,
  open,
}) => {
  const { bea, chatId, page, link } = await chatOverUnreliableLink(server, open);
  await bea.say(chatId, 'Ready');
  await expect.poll(() => bea.socket.heard('message:state').length).toBe(1);

  link.deaf = true;
  await write(page, 'One');
  await expect.poll(() => bea.reads(chatId)).toEqual(['Ready', 'One']);
  link.cut = true;
  await link.drop();
  for (const text of ['Same', 'Same', 'Four']) await write(page, text);
  await page.reload();
  await expect(page.getByText('Sending…')).toHaveCount(3);
  await checkScreen(page, 'chat-queued');

  Object.assign(link, { deaf: false, cut: false });
  await page.reload();
  await expect(page.getByText(/· Sent$/)).toHaveCount(4);
  expect(await bea.reads(chatId)).toEqual(['Ready', 'One', 'Same', 'Same', 'Four']);
});

test('the server restarts with a chat open, and what is written before and after the reconnect arrives', async ({
  server,
  open,
}) => {
  const { bea, chatId, page, link } = await chatOverUnreliableLink(server, open);
  await expect(page.getByRole('heading', { name: 'Say hello' })).toBeVisible();

  link.cut = true;
  await server.stop();
  await write(page, 'While it was down');
  await server.resume();
  await (await online(bea)).say(chatId, 'Before');
  link.cut = false;
  await expect(page.getByText(/· Sent$/)).toBeVisible({ timeout: 30_000 });
  await bea.say(chatId, 'After');
  await expect(button(page, "Options for Bea's message")).toHaveCount(2);
  for (const text of ['Before', 'While it was down', 'After']) await expect(bubble(page, text)).toBeVisible();
});

test('two tabs write while cut off and both close: nothing is lost', async ({ server, open }) => {
  const { bea, chatId, page, link } = await chatOverUnreliableLink(server, open);
  const other = await page.context().newPage();
  await other.goto(page.url());
  for (const each of [link, await unreliableLink(other)]) each.cut = true;
  await Promise.all([page.reload(), other.reload()]);
  for (const [tab, text] of [
    [page, 'One'],
    [other, 'Two'],
    [page, 'Three'],
  ])
    await write(tab, text);
  expect(await bea.reads(chatId)).toEqual([]);

  await other.close();
  link.cut = false;
  await page.reload();
  await expect.poll(() => bea.reads(chatId)).toEqual(['One', 'Two', 'Three']);
});

test('Report is at hand when blocking, when unmatching, and after being unmatched', async ({ server, open }) => {
  const ways = {
    'Block and report': (page) => button(page, 'Block Bea').click(),
    'Report instead': (page) => button(page, 'Unmatch').click(),
    'Report this person': (page, { bea, matchId }) => bea.ok.delete(`/matches/${matchId}`),
  };
  for (const [opener, reach] of Object.entries(ways)) {
    const pair = await matchedPair(server);
    const page = await open(pair.ana, { path: `/chat/${pair.chatId}` });
    await button(page, 'Chat options').click();
    await reach(page, pair);
    await sendReport(page, opener);
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await reportsIn(server)).toContainEqual({ targetType: 'profile', accusedId: pair.bea.id });
    expect((await pair.ana.ok.get('/blocks')).people).toHaveLength(opener === 'Block and report' ? 1 : 0);
  }
});

test('a long group chat opens at its end, pages back, and loses a reported message', async ({ server, open }) => {
  const { ana, bea, cat, chatId } = await groupOfThree(server);
  for (let number = 1; number <= 120; number++) await [bea, cat, ana][number % 3].say(chatId, `Message ${number}`);
  const page = await open(ana, { path: `/chat/${chatId}`, viewport: { width: 320, height: 640 } });
  await expect(bubble(page, 'Message 120')).toBeInViewport();
  await cat.say(chatId, 'Something rude');
  await expect(bubble(page, 'Something rude')).toBeInViewport();
  await checkScreen(page, 'group-chat');

  await bubble(page, 'Something rude')
    .locator('xpath=ancestor::*[button][1]')
    .getByRole('button', { name: /^Options/ })
    .click();
  await sendReport(page, 'Report this message');
  await expect(page.getByText('Something rude')).toHaveCount(0);
  expect(await bea.reads(chatId)).toContain('Something rude');

  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000, intervals: [100] });
  await write(page, 'Back to now');
  await expect(bubble(page, 'Back to now')).toBeInViewport();
});
