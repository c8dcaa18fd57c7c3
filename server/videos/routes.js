import { DAY_MS, MINUTE_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { z } from 'zod';

import { eraseUnusedVideos, storeVideo } from './library.js';
import { uploadsOf } from '../platform/media/upload.js';

const UPLOADS = { name: 'videos', max: 100, windowMs: DAY_MS, message: 'You can send up to 100 videos a day.' };
const withUploadedVideo = uploadsOf({ what: 'video', maxBytes: LIMITS.videoBytes });
const videoReply = z.object({ videoKey: z.string(), durationS: z.int() });

export default async function videoRoutes(app) {
  app.post('/media/video', { schema: { response: { 200: videoReply } } }, async (request) => {
    const { id } = request.member;
    await app.limit(UPLOADS, id);
    return withUploadedVideo(request, (bytes) => storeVideo(app, id, bytes));
  });

  app.jobs.every(10 * MINUTE_MS, 'erase unused videos', () => eraseUnusedVideos(app));
}
