import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { SECOND_MS } from '@tonight/rules/durations';

import { invalid } from '../platform/refusal.js';

// A real 25 MB file takes about a second. A malformed one can ask for any amount of time and memory.
const MOST_MS = 30 * SECOND_MS;
const resourceLimits = { maxOldGenerationSizeMb: 256 };

const NO_PICTURE = 'This video has no picture. Record it again.';
const UNREADABLE = "This video can't be read. Record it again, or send an MP4, MOV or WebM file.";

async function cutInThread(workerData) {
  const worker = new Worker(new URL('./cutWorker.js', import.meta.url), { workerData, resourceLimits, execArgv: [] });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(MOST_MS) });
    return result;
  } catch (error) {
    // An error with a system call is our disk's fault, not the file's.
    throw error.syscall ? error : invalid(error.code === 'NO_PICTURE' ? NO_PICTURE : UNREADABLE, 'file');
  } finally {
    // Nothing that the thread throws from here on matters, and unheard it would end the process.
    await worker.on('error', () => {}).terminate();
  }
}

let turn = Promise.resolve();

/**
 * Writes the first 30 seconds of the video at `from` to `to`, without re-encoding and without its metadata, which can
 * hold a position. Gives `{ extension, durationS }`, measured from the frames and not from what the file claims.
 * Videos are cut one at a time and off the main thread, so that other requests don't wait for them.
 */
export function cutVideo(from, to) {
  const cutting = turn.then(() => cutInThread({ from, to }));
  turn = cutting.catch(() => {});
  return cutting;
}
