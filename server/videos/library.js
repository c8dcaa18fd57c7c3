import { DAY_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

import { cutVideo } from './cut.js';
import { newMediaKey } from '../platform/media/links.js';
import { Refusal } from '../platform/refusal.js';

// A key stops working a day before its file may go, so a send can't race the erasing.
const SENDABLE_MS = DAY_MS;
const UNUSED_KEPT_MS = 2 * DAY_MS;
const ERASE_BATCH = 100;

/** Cuts an upload and stores it. Gives `{ videoKey, durationS }`. */
export async function storeVideo(app, userId, uploaded) {
  const { bytes, extension, durationS } = await cutVideo(uploaded);
  const key = newMediaKey() + extension;
  // The row comes first, so that a file left by a failure is found and erased.
  await app.db.insertInto('videos').values({ key, userId, durationS, createdAt: app.clock.now() }).execute();
  await app.media.put(key, bytes);
  return { videoKey: key, durationS };
}

/** `{ videoKey, durationS }`, if this member uploaded it lately. */
export async function sendableVideo(app, tx, userId, key) {
  const video = await tx
    .selectFrom('videos')
    .select(['key as videoKey', 'durationS'])
    .where('key', '=', key)
    .where('userId', '=', userId)
    .where('createdAt', '>', new Date(app.clock.now() - SENDABLE_MS))
    .executeTakeFirst();
  if (!video) throw new Refusal(404, 'video_gone', "This video isn't available. Upload it again.");
  return video;
}

/** Erases videos that no message and no open report holds. */
export async function eraseUnusedVideos(app) {
  const { rows } = await sql`
    select key from videos
    where (user_id is null or created_at < ${new Date(app.clock.now() - UNUSED_KEPT_MS)})
      and not exists (select from messages where video_key = key)
      and not exists (select from reports where state = 'open' and evidence ->> 'videoKey' = key)
    limit ${ERASE_BATCH}`.execute(app.db);
  for (const { key } of rows) {
    await app.media.remove(key);
    await app.db.deleteFrom('videos').where('key', '=', key).execute();
  }
  return rows.length === ERASE_BATCH;
}
