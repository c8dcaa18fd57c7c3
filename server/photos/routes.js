import { DAY_MS, MINUTE_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { z } from 'zod';

import { eraseUnusedPhotos, storePhoto } from './library.js';
import { photoLink } from './links.js';
import { uploadsOf } from '../platform/media/upload.js';

const UPLOADS = { name: 'photos', max: 100, windowMs: DAY_MS, message: 'You can add up to 100 photos a day.' };
const withUploadedPhoto = uploadsOf({ what: 'photo', maxBytes: LIMITS.photoBytes });
const photoReply = z.object({ photoKey: z.string(), url: z.string() });

export default async function photoRoutes(app) {
  const config = { access: 'adult' };
  const photoView = (key) => ({ photoKey: key, url: photoLink(app, key) });

  app.post('/media/photo', { config, schema: { response: { 200: photoReply } } }, async (request) => {
    await app.limit(UPLOADS, request.member.id);
    return photoView(await withUploadedPhoto(request, (bytes) => storePhoto(app, request.member.id, bytes)));
  });

  app.get(
    '/media/photos',
    { config, schema: { response: { 200: z.object({ photos: z.array(photoReply) }) } } },
    async ({ member }) => {
      const photos = await app.db
        .selectFrom('photos')
        .select('key')
        .where('userId', '=', member.id)
        .orderBy('unusedSince', (order) => order.desc().nullsFirst())
        .limit(UPLOADS.max)
        .execute();
      return { photos: photos.map(({ key }) => photoView(key)) };
    },
  );

  app.lifecycle.on('erasing', async (tx, { userId }) => {
    await tx
      .updateTable('photos')
      .set({ unusedSince: new Date(0) })
      .where('userId', '=', userId)
      .execute();
  });
  app.jobs.every(10 * MINUTE_MS, 'erase unused photos', () => eraseUnusedPhotos(app));
}
