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

import { Refusal, invalid } from '../platform/refusal.js';

// Only formats that are one whole file: a playlist could name other files.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA];
const WEBM_CODECS = ['vp8', 'vp9'];
const UNREADABLE = "This video can't be read. Record it again, or send an MP4, MOV or WebM file.";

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
  if (!picture) throw invalid('This video has no picture. Record it again.', 'file');
  const start = Math.max(0, await input.getFirstTimestamp());
  const isWebm = WEBM_CODECS.includes(await picture.getCodec());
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
    if (conversion.discardedTracks.length) throw invalid(UNREADABLE, 'file');
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  return format.fileExtension;
}

/**
 * Writes the first 30 seconds of the video at `from` to `to`, without re-encoding and without its metadata, which can
 * hold a position. Gives `{ extension, durationS }`, measured from the frames and not from what the file claims.
 */
export async function cutVideo(from, to) {
  try {
    const extension = await reading(from, (input) => copyOpening(input, to));
    const seconds = await reading(to, async (input) => (await input.getPrimaryVideoTrack()).computeDuration());
    return { extension, durationS: Math.min(LIMITS.videoSeconds, Math.max(1, Math.round(seconds))) };
  } catch (error) {
    // An error with a system call is our disk's fault, not the file's.
    throw error instanceof Refusal || error.syscall ? error : invalid(UNREADABLE, 'file');
  }
}
