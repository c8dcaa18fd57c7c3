import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { oneAtATime } from '../oneAtATime.js';
import { Refusal, invalid, tooFast } from '../refusal.js';

export const UPLOADS_A_MEMBER = 8;
const UPLOADS_A_PROCESS = 200;

const underWay = new Set();

async function holdingAPlace({ member }, work) {
  if ([...underWay].filter(({ id }) => id === member.id).length >= UPLOADS_A_MEMBER) {
    throw tooFast('Wait for your other uploads to finish, then try again.');
  }
  if (underWay.size >= UPLOADS_A_PROCESS) throw tooFast('Many uploads are arriving just now. Try again in a moment.');
  const place = { id: member.id };
  underWay.add(place);
  return work().finally(() => underWay.delete(place));
}

/** The chunks of a multipart request's `file`. */
async function chunksOfUpload(request, { what, maxBytes }) {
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
  return chunks();
}

async function withNamelessFile(work) {
  const path = join(tmpdir(), `tonight-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // An upload can hold a position, and without a name it can't outlive a crash.
    await rm(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

/**
 * Gives a function that takes a request's upload and hands its bytes to `work`. `what` names the file in refusals.
 * Uploads of one kind wait on disk and are worked on one at a time, because one can take hundreds of megabytes.
 */
export function uploadsOf({ what, maxBytes }) {
  const inTurn = oneAtATime();
  return async (request, work) => {
    const chunks = await chunksOfUpload(request, { what, maxBytes });
    return holdingAPlace(request, () =>
      withNamelessFile(async (file) => {
        await file.writeFile(chunks);
        return inTurn(async () => work(await buffer(file.createReadStream({ start: 0 }))));
      }),
    );
  };
}
