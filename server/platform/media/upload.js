import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { Refusal, invalid, tooFast } from '../refusal.js';

export const UPLOADS_A_MEMBER = 8;
const UPLOADS_A_PROCESS = 200;

const underWay = new Set();
let turn = Promise.resolve();

async function holdingAPlace({ member }, work) {
  if ([...underWay].filter(({ id }) => id === member.id).length >= UPLOADS_A_MEMBER) {
    throw tooFast('Wait for your other uploads to finish, then try again.');
  }
  if (underWay.size >= UPLOADS_A_PROCESS) throw tooFast('Many uploads are arriving just now. Try again in a moment.');
  const place = { id: member.id };
  underWay.add(place);
  return work().finally(() => underWay.delete(place));
}

/**
 * Gives `consume` the stream of a multipart request's `file`, and returns its result.
 * `what` names the file in refusals.
 */
export async function takeUpload(request, { what, maxBytes }, consume) {
  const missing = () => invalid(`Send the ${what} as a multipart field named "file".`, 'file');
  const tooLarge = () => new Refusal(413, 'too_large', `A ${what} can be up to ${maxBytes / 1_000_000} MB.`);
  // Room for the multipart envelope; past it, the length alone settles the matter.
  if (request.headers['content-length'] > maxBytes + 100_000) throw tooLarge();

  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1000 };
  const part = request.isMultipart() && (await request.file({ limits, throwFileSizeLimit: false }).catch(() => null));
  if (part?.fieldname !== 'file') throw missing();

  async function* chunks() {
    let size = 0;
    try {
      for await (const chunk of part.file) {
        if ((size += chunk.length) > maxBytes) break;
        yield chunk;
      }
    } catch {
      throw invalid(`The ${what} didn't arrive whole. Try again.`, 'file');
    }
    if (size > maxBytes) throw tooLarge();
    if (size === 0) throw invalid(`The ${what} file is empty.`, 'file');
  }
  return holdingAPlace(request, async () => consume(chunks()));
}

/**
 * Gives `work` the bytes of an upload. Uploads wait on disk and are worked on one at a time, because one decoded
 * photo can take hundreds of megabytes.
 */
export function takeWholeUpload(request, limits, work) {
  return takeUpload(request, limits, async (chunks) => {
    const path = join(tmpdir(), `tonight-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    try {
      // It can hold a position, and without a name it can't outlive a crash.
      await rm(path);
      await file.writeFile(chunks);
      const working = turn.then(async () => work(await buffer(file.createReadStream({ start: 0 }))));
      turn = working.catch(() => {});
      return await working;
    } finally {
      await file.close();
    }
  });
}
