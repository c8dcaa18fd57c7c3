import { extname } from 'node:path';

import parseRange from 'range-parser';
import { z } from 'zod';

import { Refusal, notFound } from '../refusal.js';

const CONTENT_TYPES = { '.jpg': 'image/jpeg', '.webp': 'image/webp', '.mp4': 'video/mp4', '.webm': 'video/webm' };

const schema = {
  params: z.object({ name: z.string() }),
  // The expiry and the signature.
  querystring: z.object({ e: z.string().default(''), s: z.string().default('') }),
};

export async function serveMedia(app) {
  // The signature is the permission: an <img> can't send a token.
  app.get('/media/:name', { config: { access: 'open', rateLimit: false }, schema }, async (request, reply) => {
    const { name } = request.params;
    const secondsLeft = app.media.secondsLeft(name, request.query);
    const size = secondsLeft ? await app.media.sizeOf(name) : null;
    if (size === null) throw notFound('file');

    const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
    if (ranges === -1) {
      reply.header('content-range', `bytes */${size}`);
      throw new Refusal(416, 'invalid', 'That range is outside the file.');
    }
    const range = ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
    const content = await app.media.read(name, range);
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    return reply
      .type(CONTENT_TYPES[extname(name)])
      .header('accept-ranges', 'bytes')
      .header('content-length', range ? range.end - range.start + 1 : size)
      .header('cache-control', `private, max-age=${secondsLeft}, immutable`)
      .send(content);
  });
}
