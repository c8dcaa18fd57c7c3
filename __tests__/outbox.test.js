/** @server none */
import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { MemoryLink } from './support/memoryLink';
import { createOutbox } from '@/src/services/outbox';
import { session, storageOf } from '@/src/services/session';

const text = (body, chatId = 'one') => ({ chatId, clientId: randomUUID(), type: 'text', body });
const clip = () => ({ chatId: 'one', clientId: randomUUID(), type: 'video' });

let link;
let videos;
let stop;
const onTrouble = jest.fn();
const storage = storageOf('ana');

/** Called again, it is a restart of the app. */
function start(device = storage) {
  stop?.();
  const outbox = createOutbox({ storage: device, link, videos });
  stop = outbox.run({ onSent() {}, onTrouble });
  return outbox;
}
const storedAre = (expected) =>
  waitFor(() => expect(link.stored.map((one) => one.body ?? one.videoKey)).toEqual(expected));

beforeEach(async () => {
  link = new MemoryLink();
  await AsyncStorage.clear();
  session.set({ accountId: 'ana' });
  videos = { upload: jest.fn(async () => ({ videoKey: 'key' })), erase: jest.fn(async () => {}), keepOnly: jest.fn() };
  onTrouble.mockClear();
});
afterEach(() => stop());

test('a lost acknowledgement, three more queued and a restart give exactly four, in order', async () => {
  link.loseAnswers = true;
  link.connect();
  const before = start();
  for (const body of ['One', 'Same', 'Same', 'Four']) await before.add(text(body));
  await storedAre(['One']);

  const after = start();
  link.loseAnswers = false;
  link.connect();
  await storedAre(['One', 'Same', 'Same', 'Four']);
  await waitFor(async () => expect([after.queue.get(), await AsyncStorage.getAllKeys()]).toEqual([[], []]));
});

test('two tabs queue offline and one is closed: the other sends all, in order', async () => {
  const closed = createOutbox({ storage, link: new MemoryLink(), videos });
  const staying = start();
  for (const [tab, body] of [
    [closed, 'One'],
    [staying, 'Two'],
    [closed, 'Three'],
  ]) {
    await tab.add(text(body));
    await waitFor(() => expect(Date.now()).toBeGreaterThan(tab.queue.get().at(-1).queuedAt));
  }
  link.connect();
  await storedAre(['One', 'Two', 'Three']);
});

test('a queue that was saved as one list is still sent, once', async () => {
  await storage.setItem(
    'outbox',
    ['One', 'Two'].map((body, queuedAt) => ({ ...text(body), queuedAt })),
  );
  start();
  link.connect();
  await storedAre(['One', 'Two']);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('a refused message stops retrying, says why, and holds up no other', async () => {
  link.refuse = ({ body }) => body === 'No' && { code: 'not_found', message: "This chat isn't available." };
  const first = start();
  for (const body of ['No', 'Yes']) await first.add(text(body));
  link.connect();
  await storedAre(['Yes']);

  const outbox = start();
  link.connect();
  await outbox.add(text('Later'));
  await storedAre(['Yes', 'Later']);
  expect(link.received.filter(({ body }) => body === 'No')).toHaveLength(1);
  expect(outbox.queue.get()[0].problem).toEqual({ message: "This chat isn't available.", canRetry: false });
});

test("a passing fault of the server's is tried again, in order", async () => {
  link.refuse = () => link.received.length === 1 && { code: 'unavailable', message: 'Try again in a moment.' };
  const outbox = start();
  for (const body of ['First', 'Second']) await outbox.add(text(body));
  link.connect();
  await storedAre(['First', 'Second']);
  expect(onTrouble).not.toHaveBeenCalled();
});

test('an upload holds up only its own chat, and discarding it lets the rest go', async () => {
  videos.upload.mockImplementation((id, { signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  });
  link.connect();
  const outbox = start();
  const video = clip();
  for (const outgoing of [video, text('Behind'), text('Elsewhere', 'two')]) await outbox.add(outgoing);
  await storedAre(['Elsewhere']);
  expect(outbox.queue.get()[0].progress).toBe(0.4);

  await outbox.discard(video);
  await storedAre(['Elsewhere', 'Behind']);
  expect(videos.erase).toHaveBeenCalledWith(video.clientId);
});

test('a failed upload waits for Retry, and a key that has lapsed is uploaded again', async () => {
  videos.upload.mockRejectedValueOnce(new Error('The upload stalled.'));
  link.refuse = () => link.received.length === 1 && { code: 'video_gone', message: 'Upload it again.' };
  link.connect();
  const outbox = start();
  const video = clip();
  await outbox.add(video);
  for (const message of ['The upload stalled.', 'Upload it again.']) {
    await waitFor(() => expect(outbox.queue.get()[0].problem).toEqual({ message, canRetry: true }));
    await outbox.retry(video);
  }
  await storedAre(['key']);
  expect(videos.upload).toHaveBeenCalledTimes(3);
});

test('a device that is full says so, and the message still goes', async () => {
  link.connect();
  await start({ ...storage, setItem: () => Promise.reject(new Error('Full')) }).add(text('Hello'));
  await storedAre(['Hello']);
  expect(onTrouble).toHaveBeenCalledWith(expect.stringContaining("couldn't save"));
});
