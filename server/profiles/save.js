import { nextNightEnd } from '@tonight/rules/night';

import { asMember } from '../accounts/asMember.js';
import { loadGazetteer } from '../cities/gazetteer.js';
import { keepOnlyPhotos } from '../photos/library.js';
import { invalid } from '../platform/refusal.js';

/** A new zone can bring 05:00 forward for a status that is on, but never extends it. */
async function changeZone(tx, userId, timezone, now) {
  await tx.updateTable('users').set({ timezone }).where('id', '=', userId).where('timezone', '<>', timezone).execute();
  const endsAt = nextNightEnd(now, timezone);
  await tx.updateTable('statuses').set({ endsAt }).where('userId', '=', userId).where('endsAt', '>', endsAt).execute();
}

/** Saves the fields given. With `whole`, they are a complete profile, which may be the member's first. */
export async function saveProfile(app, userId, { timezone, seeAges, ...fields }, { whole }) {
  if (fields.cityId && !(await loadGazetteer()).byId(fields.cityId)) {
    throw invalid('Choose a city from the suggestions, or type its name.', 'city');
  }
  const columns = {
    // A city typed anew is no longer the known city that was stored.
    ...(fields.city && { cityId: null }),
    ...fields,
    ...(seeAges !== undefined && { seeMinAge: seeAges?.min ?? null, seeMaxAge: seeAges?.max ?? null }),
  };

  await asMember(app, userId, async (tx) => {
    const now = app.clock.now();
    if (fields.photoKeys) await keepOnlyPhotos(tx, userId, fields.photoKeys, now);
    if (timezone) await changeZone(tx, userId, timezone, now);
    if (whole) {
      await tx
        .insertInto('profiles')
        .values({ userId, ...columns })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
        .execute();
    } else if (Object.keys(columns).length) {
      await tx.updateTable('profiles').set(columns).where('userId', '=', userId).execute();
    }
  });
  app.sockets.tell([userId], 'me:changed');
}
