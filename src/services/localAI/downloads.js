import { SECOND_MS } from '@tonight/rules/durations';

import { LocalAIError, abortWith, cancelled } from './errors';
import { storeFromServer, removeFile } from './files';
import { isPresent, openVerified } from './integrity';
import { absentFiles, bytesOf, changePacks } from './packs';
import { createStore } from '../../utils/store';

const STALLED_MS = 30 * SECOND_MS;
const FAILED = "The download didn't finish. Check your connection and free space, then try again.";

/** By offer id, `{ share, cancel, finished }` for each download under way. They go on when their screen is left. */
export const activeDownloads = createStore({});

async function fetchVerified(file, signal, onBytes) {
  const transfer = new AbortController();
  const untie = abortWith(signal, transfer);
  let stall;
  function progressed(bytes) {
    clearTimeout(stall);
    stall = setTimeout(() => transfer.abort(), STALLED_MS);
    // Once it has all arrived, storing it may take a while.
    if (bytes >= file.bytes) clearTimeout(stall);
    onBytes(bytes);
  }
  try {
    progressed(0);
    await storeFromServer(file, { signal: transfer.signal, onBytes: progressed });
    await openVerified(file);
  } catch (error) {
    await removeFile(file);
    throw error;
  } finally {
    clearTimeout(stall);
    untie();
  }
}

const transfers = new Map();

/** Two offers may need the same engine file. The second waits, and fetches it only if the first didn't. */
async function fetchOnce(file, signal, onBytes) {
  while (transfers.has(file.sha256)) await transfers.get(file.sha256).catch(() => {});
  const transfer = isPresent(file).then((present) => present || fetchVerified(file, signal, onBytes));
  transfers.set(file.sha256, transfer);
  await transfer.finally(() => transfers.delete(file.sha256));
}

async function fetchPacksOf({ packs }, signal, onShare) {
  const files = await absentFiles(packs);
  // Listed first, so that what an interrupted download leaves behind can be removed with the rest.
  await changePacks((saved) => ({ ...saved, ...packs }));
  let done = 0;
  for (const file of files) {
    await fetchOnce(file, signal, (bytes) => onShare((done + bytes) / bytesOf(files)));
    done += file.bytes;
  }
}

/** Downloads what a 'model_missing' error offered, or joins that download if it is under way. */
export function downloadOffer(offer) {
  const { id } = offer;
  if (activeDownloads.get()[id]) return activeDownloads.get()[id].finished;

  const stop = new AbortController();
  const update = (change) =>
    activeDownloads.set({ ...activeDownloads.get(), [id]: { ...activeDownloads.get()[id], ...change } });
  const finished = fetchPacksOf(offer, stop.signal, (share) => activeDownloads.get()[id] && update({ share }))
    .catch((cause) => {
      throw stop.signal.aborted ? cancelled() : new LocalAIError('download_failed', FAILED, { cause });
    })
    .finally(() => {
      const { [id]: over, ...others } = activeDownloads.get();
      activeDownloads.set(others);
    });
  update({ share: 0, cancel: () => stop.abort(), finished });
  return finished;
}
