import { parentPort, workerData } from 'node:worker_threads';

import { LIMITS } from '@tonight/rules/limits';
import {
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  LogLevel,
  Logging,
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

// Its warnings quote the file, and would land among the server's JSON log lines.
Logging.level = LogLevel.Silent;

async function reading(bytes, work) {
  const input = new Input({ source: new BufferSource(bytes), formats: FORMATS });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

/** A file's index can name the same bytes again and again, which would make the copy any size at all. */
async function assertFramesFit(input) {
  let room = workerData.length;
  for (const track of await input.getTracks()) {
    for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, { metadataOnly: true })) {
      if ((room -= packet.byteLength) < 0) throw new Error('The frames are larger than the file');
    }
  }
}

async function copyOpening(input) {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw Object.assign(new Error('No video track'), { code: 'NO_PICTURE' });
  await assertFramesFit(input);
  const start = Math.max(0, await input.getFirstTimestamp());
  const isWebm = (await input.getFormat()) === WEBM && WEBM_CODECS.includes(await picture.getCodec());
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    trim: { start, end: start + LIMITS.videoSeconds },
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  if (conversion.discardedTracks.length) throw new Error("A track can't be copied");
  await conversion.execute();
  return { bytes: output.target.buffer, extension: format.fileExtension };
}

const { bytes, extension } = await reading(workerData, copyOpening);
const seconds = await reading(bytes, async (input) => (await input.getPrimaryVideoTrack()).computeDuration());
const durationS = Math.min(LIMITS.videoSeconds, Math.max(1, Math.round(seconds)));
parentPort.postMessage({ bytes, extension, durationS }, [bytes]);
