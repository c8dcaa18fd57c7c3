import { readdirSync, rmSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press, server } from './support';
import { DEVICE_FOLDER, lens } from './support/recording';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-camera', () => require('./support/recording').cameraModule);
jest.mock('expo-file-system', () => require('./support/recording').fileSystemModule);
jest.mock('react-native-compressor', () => require('./support/recording').compressorModule);

const { matchedPair, makeClip } = globalThis.backend;

const videosLeft = () => readdirSync(DEVICE_FOLDER, { recursive: true }).filter((name) => name.includes('.'));

afterEach(() => rmSync(DEVICE_FOLDER, { recursive: true, force: true }));

/** Records, and presses Send with a compressor that gives `compressed`. */
async function sendRecording(compressed) {
  const pair = await matchedPair(server);
  Object.assign(lens, { allowed: false, bytes: Buffer.alloc(30_000_000), compressed });
  await openApp(pair.ana, { path: `/chat/${pair.chatId}` });
  await press('Record a video');
  await press('Continue');
  await screen.findByText('30 s left');
  for (const name of ['Record', 'Stop', 'Send video']) await press(name);
  return pair;
}

test('a recording is capped at 30 s, compressed, sent and played on a tap', async () => {
  const { bea, chatId } = await sendRecording(await makeClip(40));
  await press('Play video, 30 s');
  const { lastMessage } = await bea.ok.get(`/chats/${chatId}`);
  expect(screen.getByLabelText('Video message').props.player.source).toBe(server.url + lastMessage.videoUrl);
  expect(lens.options.maxDuration).toBe(30);
  await waitFor(() => expect(videosLeft()).toEqual([]));
});

test('the compressor reports success but gives 40 MB: a clear message, and Discard', async () => {
  const { bea, chatId } = await sendRecording(Buffer.alloc(40_000_000));
  await screen.findByText(/This video is 40 MB, and the limit is 25 MB/);
  await press('Discard');
  await screen.findByText('30 s left');
  expect([await bea.reads(chatId), videosLeft()]).toEqual([[], []]);
});

test('the compressor gives sound only: a clear message, no retry, and Discard', async () => {
  await sendRecording(await makeClip(2, { picture: false }));
  await screen.findAllByText('This video has no picture. Record it again.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await press('Discard');
  await screen.findByText('Say hello');
  await waitFor(() => expect(videosLeft()).toEqual([]));
});
