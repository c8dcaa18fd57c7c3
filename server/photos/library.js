import { DAY_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

import { fullName, thumbnailName } from './links.js';
import { preparePhoto } from './prepare.js';
import { newMediaKey } from '../platform/media/links.js';
import { invalid } from '../platform/refusal.js';

// Long enough for a half-finished setup to resume.
const UNUSED_KEPT_MS = 7 * DAY_MS;
const ERASE_BATCH = 100;

export async function storePhoto(app, userId, bytes) {
  const { full, thumbnail } = await preparePhoto(bytes);
  const key = newMediaKey();
  // The row comes first and has no owner yet, so files left by a failure are found and erased.
  await app.db.insertInto('photos').values({ key, unusedSince: app.clock.now() }).execute();
  await Promise.all([app.media.put(fullName(key), full), app.media.put(thumbnailName(key), thumbnail)]);
  await app.db.updateTable('photos').set({ userId }).where('key', '=', key).execute();
  return key;
}

/** Marks these photos as the ones on the member's profile, and the rest of theirs as unused. */
export async function keepOnlyPhotos(tx, userId, keys, now) {
  const { rows } = await sql`
    update photos set unused_since = case when key = any (${keys}) then null else coalesce(unused_since, ${now}) end
    where user_id = ${userId}
    returning key`.execute(tx);
  if (!keys.every((key) => rows.some((row) => row.key === key))) {
    throw invalid('One of the photos is no longer here. Remove it and add it again.', 'photoKeys');
  }
}

/** Erases photos that have been off every profile for a week, unless an open report holds them as evidence. */
export async function eraseUnusedPhotos(app) {
  // Taking the owner away first means that no profile can pick a photo up while its files go.
  const { rows } = await sql`
    update photos set user_id = null
    where key in (
      select key from photos
      where unused_since < ${new Date(app.clock.now() - UNUSED_KEPT_MS)}
        and key not in (
          select jsonb_array_elements_text(evidence -> 'photoKeys') from reports where state = 'open'
        )
      limit ${ERASE_BATCH} for update skip locked
    )
    returning key`.execute(app.db);
  for (const { key } of rows) {
    await Promise.all([fullName(key), thumbnailName(key)].map((name) => app.media.remove(name)));
    await app.db.deleteFrom('photos').where('key', '=', key).execute();
  }
  return rows.length === ERASE_BATCH;
}
