import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { test } from 'node:test';

import { DAY_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';

import { matchedPair } from './support/chat.js';
import { makeClip, probeClip } from './support/clips.js';
import { plainPhoto } from './support/members.js';
import { spawnServer } from './support/process.js';
import { serverForFile } from './support/server.js';
import { createStorage, temporaryFolder } from './support/storage.js';

const server = serverForFile();

const upload = (member, bytes) => member.upload('/media/video', bytes, 'video.mp4');
const sendKey = ({ socket }, chatId, videoKey) =>
  socket.emitWithAck('message:send', { chatId, clientId: randomUUID(), type: 'video', videoKey, durationS: 10 });
const isStored = async (videoKey) => (await server.app().media.sizeOf(videoKey)) !== null;

async function sendClip(member, chatId, bytes) {
  const { body } = await upload(member, bytes);
  assert.ok(body.videoKey, body.message);
  return { ...(await sendKey(member, chatId, body.videoKey)).message, videoKey: body.videoKey };
}

/** Rewrites the length in an MP4's movie header. */
function claimSeconds(bytes, seconds) {
  const header = bytes.lastIndexOf('mvhd');
  bytes.writeUInt32BE(seconds * bytes.readUInt32BE(header + 16), header + 20);
  return bytes;
}

/** Makes every picture of an MP4 a long run from the start of the file's data. */
function withOverlappingFrames(bytes) {
  const fill = (box, countAt, value) => {
    const start = bytes.indexOf(box, bytes.lastIndexOf('moov')) + countAt;
    for (let entry = bytes.readUInt32BE(start); entry > 0; entry--) bytes.writeUInt32BE(value, start + 4 * entry);
  };
  fill('stco', 8, bytes.indexOf('mdat') + 4);
  fill('stsz', 12, 2000);
  return bytes;
}

for (const [seconds, extension] of [
  [30.04, 'mp4'],
  [40, 'mp4'],
  [40, 'mov'],
  [40, 'webm'],
]) {
  test(`a ${seconds} s ${extension} that is claimed as 10 s plays 30 s, with durationS 30`, async () => {
    const { ana, chatId } = await matchedPair(server);
    const clip = await makeClip(seconds, { extension });
    const message = await sendClip(ana, chatId, extension === 'webm' ? clip : claimSeconds(clip, 10));
    assert.equal(message.durationS, 30);
    const played = await probeClip((await server.stranger.get(message.videoUrl)).body);
    assert.ok(played.seconds > 29.8 && played.seconds <= 30.05, `the last picture is at ${played.seconds} s`);
    assert.ok(Math.abs(played.format.duration - 30) < 0.15, `it lasts ${played.format.duration} s`);
    assert.equal(played.streams.length, 2);
  });
}

test('a short video keeps its length and rotation, loses its position, and is served in ranges', async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  const clip = await makeClip(3, { extension: 'mov', options: ['-metadata', 'location=+38.7139-009.1394/'] });
  // A quarter turn, in the matrix of the picture's track header.
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    clip.writeInt32BE(value, clip.indexOf('tkhd') + 44 + 4 * index),
  );
  assert.ok(clip.includes('38.7139'));
  await sendClip(ana, chatId, clip);

  const [{ videoUrl, durationS, body }] = (await bea.ok.get(`/chats/${chatId}/messages`)).messages;
  assert.deepEqual([durationS, body], [3, null]);
  const served = (await server.stranger.get(videoUrl)).body;
  const { streams, format } = await probeClip(served);
  assert.ok(!served.includes('38.7139') && !format.tags.location);
  assert.equal(streams.find((stream) => stream.codec_type === 'video').side_data_list[0].rotation, -90);

  const part = await fetch(server.url + videoUrl, { headers: { range: 'bytes=10-19' } });
  assert.deepEqual([part.status, part.headers.get('content-type')], [206, 'video/mp4']);
  assert.deepEqual(Buffer.from(await part.arrayBuffer()), served.subarray(10, 20));
});

test('whatever is not a video within 25 MB is refused with its reason', async () => {
  const ana = await server.member();
  const streamable = await makeClip(3, { options: ['-movflags', 'faststart'] });
  for (const [bytes, status, reason] of [
    [await makeClip(2, { picture: false }), 400, /no picture/],
    [await plainPhoto(), 400, /can't be read/],
    [(await makeClip(2)).subarray(0, 2000), 400, /can't be read|no picture/],
    [streamable.subarray(0, streamable.indexOf('mdat') + 10), 400, /can't be read|no picture/],
    [withOverlappingFrames(await makeClip(3)), 400, /can't be read/],
    [Buffer.alloc(0), 400, /empty/],
    [Buffer.alloc(LIMITS.videoBytes + 1), 413, /up to 25 MB/],
  ]) {
    const refusal = await upload(ana, bytes);
    assert.equal(refusal.status, status, JSON.stringify(refusal.body));
    assert.match(refusal.body.message, reason);
  }
});

test('an odd video leaves no stray line in the log, and one cut off by a crash leaves no file', async (context) => {
  const [storage, TMPDIR] = [await createStorage(), await temporaryFolder()];
  const own = spawnServer({ ...storage.env, TMPDIR });
  context.after(() => own.stop('SIGKILL').then(() => Promise.all([storage.remove(), rm(TMPDIR, { recursive: true })])));
  const ana = await (await own.ready).member();
  const clip = await makeClip(1);
  clip.write('odd!', clip.lastIndexOf('avc1'));

  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const stalled = request(`${own.url}/media/video`, { method: 'POST', headers }).on('error', () => {});
  stalled.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nfilmed at home');
  assert.equal((await upload(ana, clip)).status, 400);
  await own.stop('SIGKILL');
  assert.doesNotMatch(own.output, /odd!/);
  assert.deepEqual(await readdir(TMPDIR), []);
});

test('a key works only for its uploader, and only for a day', async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  const { videoKey } = (await upload(ana, await makeClip(1))).body;
  assert.equal((await sendKey(bea, chatId, videoKey)).error.code, 'video_gone');
  server.clock.advance(DAY_MS + 1);
  assert.equal((await sendKey(ana, chatId, videoKey)).error.code, 'video_gone');
});

test("unused videos and a deleted member's are erased, unless an open report holds them", async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  const clip = await makeClip(1);
  const [unused, sent, reported] = [
    (await upload(ana, clip)).body,
    await sendClip(ana, chatId, clip),
    await sendClip(ana, chatId, clip),
  ];
  async function storedAfterJobs() {
    for (const job of ['erase deleted accounts', 'erase unused videos']) await server.app().jobs.run(job);
    return Promise.all([unused, sent, reported].map(({ videoKey }) => isStored(videoKey)));
  }
  assert.deepEqual(await storedAfterJobs(), [true, true, true]);
  server.clock.advance(3 * DAY_MS);
  assert.deepEqual(await storedAfterJobs(), [false, true, true]);

  await bea.ok.post('/reports', { targetType: 'message', targetId: reported.id, reason: 'sexual_content' });
  await ana.ok.delete('/me');
  server.clock.advance(29 * DAY_MS);
  assert.deepEqual(await storedAfterJobs(), [false, false, true]);

  const moderator = await server.member({ email: 'moderator@example.com', step: 'age' });
  const [{ id }] = (await moderator.ok.get('/moderation/reports')).reports;
  await moderator.ok.post(`/moderation/reports/${id}`, { action: 'dismiss' });
  assert.deepEqual(await storedAfterJobs(), [false, false, false]);
});

test("a profile report carries the match's latest video, and holds it after the chat is erased", async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  const clip = await makeClip(1);
  const [earlier, latest] = [await sendClip(ana, chatId, clip), await sendClip(ana, chatId, clip)];
  await ana.ok.post('/blocks', { userId: bea.id });
  await bea.ok.post('/reports', { targetType: 'profile', targetId: ana.id, reason: 'sexual_content' });
  server.clock.advance(31 * DAY_MS);
  for (const job of ['erase closed chats', 'erase unused videos']) await server.app().jobs.run(job);

  assert.deepEqual([await isStored(earlier.videoKey), await isStored(latest.videoKey)], [false, true]);
  const moderator = await server.member({ email: 'moderator@example.com', step: 'age' });
  const { reports } = await moderator.ok.get('/moderation/reports');
  assert.ok(reports.find(({ targetId }) => targetId === ana.id).evidence.videoUrl.includes(latest.videoKey));
});
