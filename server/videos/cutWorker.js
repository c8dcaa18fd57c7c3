import { parentPort, workerData } from 'node:worker_threads';

import { LIMITS } from '@tonight/rules/limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

// Only formats that are one whole file: a playlist could name other files.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA];
const WEBM_CODECS = ['vp8', 'vp9'];

async function reading(path, work) {
  const input = new Input({ source: new FilePathSource(path), formats: FORMATS });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

async function copyOpening(input, path) {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw Object.assign(new Error('No video track'), { code: 'NO_PICTURE' });
  const start = Math.max(0, await input.getFirstTimestamp());
  const isWebm = (await input.getFormat()) === WEBM && WEBM_CODECS.includes(await picture.getCodec());
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new FilePathTarget(path) });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      trim: { start, end: start + LIMITS.videoSeconds },
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    if (conversion.discardedTracks.length) throw new Error("A track can't be copied");
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  return format.fileExtension;
}

const { from, to } = workerData;
const extension = await reading(from, (input) => copyOpening(input, to));
const seconds = await reading(to, async (input) => (await input.getPrimaryVideoTrack()).computeDuration());
parentPort.postMessage({ extension, durationS: Math.min(LIMITS.videoSeconds, Math.max(1, Math.round(seconds))) });
