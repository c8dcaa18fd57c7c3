import { LEGAL_PAGES } from '@tonight/rules/legalPages';

import { matchedPair } from './support/chat.js';
import { button, checkScreen, expect, test } from './support/index.js';
import { reportsIn, sendReport } from './support/reports.js';
import { signInByEmail } from './support/signUp.js';
import { textMessage } from '../server/test/support/chat.js';
import { makeClip } from '../server/test/support/clips.js';

test.use({ serverOptions: { env: { CONTACT_EMAIL: "o'neil@example.com" } } });

const report = (reporter, { id }, rest) =>
  reporter.ok.post('/reports', { targetType: 'profile', targetId: id, reason: 'spam', ...rest });

test('a match who blocks the member is reported from Past matches, and the moderator reads their messages', async ({
  server,
  open,
}) => {
  const { ana, bea, chatId } = await matchedPair(server);
  await bea.say(chatId, 'A sample of something nasty');
  await bea.ok.post('/blocks', { userId: ana.id });
  const page = await open(ana, { path: '/you' });
  await page.getByText('Past matches').click();
  await expect(button(page, 'Report Bea')).toBeVisible();
  await checkScreen(page, 'past-matches');
  await sendReport(page, 'Report Bea');
  await expect(page.getByText('No past matches')).toBeVisible();

  const queue = await open(await server.member({ email: 'moderator@example.com', step: 'age' }), {
    path: '/moderation',
  });
  await expect(queue.getByText('A sample of something nasty')).toBeVisible();
  await checkScreen(queue, 'report-with-messages');
});

test('the You tab reports and unblocks someone blocked, and deletes the account once the server is back', async ({
  server,
  open,
}) => {
  const ana = await server.member({ name: 'Ana Sample', bio: 'Late dinners, live jazz and long walks home.' });
  const ben = await server.member({ name: 'Ben' });
  await ana.ok.post('/blocks', { userId: ben.id });
  const page = await open(ana);
  await page.getByRole('tab', { name: 'You' }).click();
  await expect(page.getByText('Ana, 30')).toBeVisible();
  await checkScreen(page, 'you');

  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock Ben')).toBeVisible();
  await checkScreen(page, 'blocked');
  await sendReport(page, 'Report Ben');
  expect(await reportsIn(server)).toEqual([{ targetType: 'profile', accusedId: ben.id }]);
  await button(page, 'Unblock Ben').click();
  await button(page, 'Yes, unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();

  await server.stop();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('dialog').getByText(/Can't reach Tonight/)).toBeVisible();
  await checkScreen(page, 'delete-offline');
  await server.resume();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Continue with/ })).toHaveCount(0);
  expect((await ana.get('/me')).status).toBe(401);
});

test('a moderator with no profile works through the queue, where reported text stays text', async ({
  server,
  open,
}) => {
  const markup = '<img src=x onerror="document.title=1"> <b>Send me money</b>';
  const [ben, cat] = [await server.member({ name: 'Ben', bio: markup }), await server.member({ name: 'Cat' })];
  for (let reports = 0; reports < 3; reports++) await report(await server.member(), ben, { note: 'Asked for my card' });
  const page = await open(null, { path: '/moderation' });
  await signInByEmail(page, server, 'moderator@example.com');
  await button(page, 'Reports queue').click();
  await expect(page.getByText(markup).first()).toBeVisible();
  await checkScreen(page, 'reports');

  await button(page, 'Dismiss').first().click();
  await button(page, 'Yes, dismiss').click();
  await expect(page.getByText(/Suspension lifted/).first()).toBeVisible();
  expect((await ben.get('/me')).status).toBe(200);

  await report(ben, cat, { reason: 'underage' });
  await button(page, 'Refresh').click();
  await expect(page.getByRole('heading', { name: 'Under 18' })).toBeInViewport();
  await page.reload();
  await button(page, 'Suspend').first().click();
  await expect(page.getByRole('heading', { name: 'Suspend Cat?' })).toBeVisible();
  await button(page, 'Yes, suspend').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(page.getByText(/Suspended by a moderator/)).toBeVisible();
  await checkScreen(page, 'suspensions');
  await button(page, 'Reinstate').click();
  await button(page, 'Yes, reinstate').click();
  await expect(page.getByText('Nobody is suspended')).toBeVisible();

  const outsider = await open(cat, { path: '/moderation' });
  await expect(outsider.getByRole('tab', { name: 'Tonight' })).toBeVisible();
});

test('a moderator watches a reported video, and removes it', async ({ server, open }) => {
  const { ana, bea, chatId } = await matchedPair(server);
  const { videoKey } = (await bea.upload('/media/video', await makeClip(3, { extension: 'webm' }))).body;
  const { message } = await bea.socket.emitWithAck('message:send', { ...textMessage(chatId), type: 'video', videoKey });
  await ana.ok.post('/reports', { targetType: 'message', targetId: message.id, reason: 'sexual_content' });

  const page = await open(await server.member({ email: 'moderator@example.com', step: 'age' }), {
    path: '/moderation',
  });
  await button(page, 'Play video, 3 s').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await button(page, 'Remove').click();
  await button(page, 'Yes, remove').click();
  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await bea.reads(chatId)).toEqual([]);
});

test("the legal pages open without an account and give the operator's contact", async ({ open }) => {
  const page = await open(null);
  for (const [name, title] of Object.entries(LEGAL_PAGES)) {
    const response = await page.goto(`/legal/${name}`);
    expect(response.headers()['content-security-policy']).toContain("default-src 'self'");
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.getByRole('link', { name: "o'neil@example.com" })).toBeVisible();
    await checkScreen(page, name === 'privacy' && 'legal');
  }
});
