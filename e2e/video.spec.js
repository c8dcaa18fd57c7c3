import { matchedPair } from './support/chat.js';
import { button, checkScreen, expect, test } from './support/index.js';
import { makeClip, probeClip } from '../server/test/support/clips.js';

const permissions = ['camera', 'microphone'];
const messagesOf = async (member, chatId) => (await member.ok.get(`/chats/${chatId}/messages`)).messages;

async function recordBriefly(page) {
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/^(2[0-8]|1\d) s left/);
  await button(page, 'Stop').click();
}

test('Acceptance check 9: left to record for 40 s, it stops at 30 s, and the message has durationS 30', async ({
  server,
  open,
}) => {
  const { ana, bea, chatId } = await matchedPair(server);
  const page = await open(ana, { path: `/chat/${chatId}`, permissions });
  await button(page, 'Record a video').click();
  await expect(page.getByRole('timer')).toHaveText('30 s left');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/^2\d s left/);
  await checkScreen(page, 'recorder');
  await expect(button(page, 'Send video')).toBeVisible({ timeout: 40_000 });
  await checkScreen(page, 'recorder-preview');
  await button(page, 'Send video').click();
  await expect(button(page, 'Play video, 30 s')).toBeVisible();

  const [message] = await messagesOf(bea, chatId);
  expect(message).toMatchObject({ type: 'video', durationS: 30 });
  expect((await probeClip((await bea.get(message.videoUrl)).body)).seconds).toBeCloseTo(30, 0);

  const other = await open(bea, { path: `/chat/${chatId}` });
  await expect(button(other, 'Play video, 30 s')).toBeVisible();
  await checkScreen(other, 'chat-video');
  await button(other, 'Play video, 30 s').click();
  await expect.poll(() => other.getByLabel('Video message').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('a discarded video is not sent; a failed upload stays queued through a restart, with Retry', async ({
  server,
  open,
}) => {
  const { ana, bea, chatId } = await matchedPair(server);
  const page = await open(ana, { path: `/chat/${chatId}`, permissions });
  await page.route('**/media/video', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Record a video').click();
  await recordBriefly(page);
  await button(page, 'Discard').click();
  await recordBriefly(page);
  await button(page, 'Send video').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await checkScreen(page, 'chat-video-failed');

  const triedAgain = page.waitForResponse('**/media/video');
  await page.reload();
  await triedAgain;
  await page.unrouteAll();
  expect(await messagesOf(bea, chatId)).toEqual([]);
  await button(page, 'Retry').click();
  await expect(page.getByRole('button', { name: /^Play video/ })).toBeVisible();
  expect(await messagesOf(bea, chatId)).toHaveLength(1);
});

test("with no camera, the device's own is the way in; a clip with sound only is refused for good", async ({
  server,
  open,
}) => {
  const { ana, chatId } = await matchedPair(server);
  const page = await open(ana, { path: `/chat/${chatId}` });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No camera', 'NotFoundError'));
  });
  await button(page, 'Record a video').click();
  await expect(page.getByRole('heading', { name: 'Camera and microphone' })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: "Can't record here" })).toBeVisible();
  await checkScreen(page, 'recorder-unavailable');

  const chooser = page.waitForEvent('filechooser');
  await button(page, "Use the device's camera").click();
  await (
    await chooser
  ).setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer: await makeClip(2, { picture: false }) });
  await button(page, 'Send video').click();
  await expect(page.getByRole('main').getByText('This video has no picture. Record it again.')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Say hello' })).toBeVisible();
});
