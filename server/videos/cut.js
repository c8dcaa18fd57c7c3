import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { SECOND_MS } from '@tonight/rules/durations';

import { invalid } from '../platform/refusal.js';

// A real 25 MB file takes about a second. A malformed one can ask for any amount of time and memory.
const MOST_MS = 30 * SECOND_MS;
const resourceLimits = { maxOldGenerationSizeMb: 256 };

const NO_PICTURE = 'This video has no picture. Record it again.';
const UNREADABLE = "This video can't be read. Record it again, or send an MP4, MOV or WebM file.";

/**
 * The first 30 seconds of a video, without re-encoding and without its metadata, which can hold a position. Gives
 * `{ bytes, extension, durationS }`, measured from the frames and not from what the file claims. It runs off the
 * main thread, so that other requests don't wait for it.
 */
export async function cutVideo(uploaded) {
  const worker = new Worker(new URL('./cutWorker.js', import.meta.url), {
    workerData: uploaded,
    resourceLimits,
    execArgv: [],
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(MOST_MS) });
    return { ...result, bytes: Buffer.from(result.bytes) };
  } catch (error) {
    throw invalid(error.code === 'NO_PICTURE' ? NO_PICTURE : UNREADABLE, 'file');
  } finally {
    // Nothing that the thread throws from here on matters, and unheard it would end the process.
    await worker.on('error', () => {}).terminate();
  }
}
