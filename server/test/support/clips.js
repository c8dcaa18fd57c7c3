import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

async function withScratchFile(extension, work) {
  const path = join(tmpdir(), `tonight-clip-${randomUUID()}.${extension}`);
  return work(path).finally(() => rm(path, { force: true }));
}

/** The bytes of a small clip made by ffmpeg. `options` are more of its output options. */
export function makeClip(seconds, { extension = 'mp4', picture = true, options = [] } = {}) {
  const sources = ['sine=r=16000', ...(picture ? ['testsrc=s=64x48:r=25'] : [])];
  const codec = extension === 'webm' ? ['-c:v', 'libvpx'] : ['-pix_fmt', 'yuv420p'];
  return withScratchFile(extension, async (path) => {
    const inputs = sources.flatMap((source) => ['-f', 'lavfi', '-i', source]);
    await run('ffmpeg', [...inputs, '-t', String(seconds), ...codec, ...options, path]);
    return readFile(path);
  });
}

/** What ffprobe makes of a clip, with `seconds` as the time of its last decoded picture. */
export function probeClip(bytes) {
  return withScratchFile('bin', async (path) => {
    await writeFile(path, bytes);
    const entries = 'format:stream:stream_side_data:frame=media_type,best_effort_timestamp_time';
    const { stdout } = await run('ffprobe', ['-of', 'json', '-show_entries', entries, path], { maxBuffer: 2 ** 26 });
    const { frames, ...rest } = JSON.parse(stdout);
    const last = frames.findLast((frame) => frame.media_type === 'video');
    return { ...rest, seconds: Number(last.best_effort_timestamp_time) };
  });
}
