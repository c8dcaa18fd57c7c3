import { Refusal, invalid } from '../refusal.js';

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
  return consume(chunks());
}
