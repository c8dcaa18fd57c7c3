import { DAY_MS } from '@tonight/rules/durations';
import { cellOf } from '@tonight/rules/grid';
import { endOfNight } from '@tonight/rules/night';
import { TIERS, tierAt } from '@tonight/rules/tiers';

import { settleLapsedTrip } from './lapse.js';
import { asMember } from '../accounts/asMember.js';
import { knownCity } from '../cities/knownCity.js';
import { Refusal, invalid } from '../platform/refusal.js';

const FURTHEST_AHEAD_MS = 366 * DAY_MS;

async function changeTrip(app, userId, write) {
  await asMember(app, userId, async (tx) => {
    const now = app.clock.now();
    await settleLapsedTrip(tx, userId, now);
    await write(tx, now);
  });
  app.sockets.tell([userId], 'me:changed');
}

export function startTrip(app, userId, { cityId, from, to }) {
  return changeTrip(app, userId, async (tx, now) => {
    const account = await tx.selectFrom('accounts').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    if (!TIERS[tierAt(account, now)].travel) {
      throw new Refusal(403, 'tier_too_low', 'Travel Mode comes with Gold and Platinum Black.');
    }
    const city = await knownCity(cityId);
    if (Date.parse(from) - now > FURTHEST_AHEAD_MS) throw invalid('A trip can start up to a year from now.', 'from');
    const endsAt = endOfNight(to, city.timezone);
    if (!(endsAt > now)) throw invalid(`That day is already over in ${city.name}.`, 'to');

    const trip = { cityId, name: city.name, cell: cellOf(city), fromDate: from, toDate: to, endsAt };
    await tx
      .insertInto('trips')
      .values({ userId, ...trip })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(trip))
      .execute();
  });
}

export function endTrip(app, userId) {
  return changeTrip(app, userId, (tx) => tx.deleteFrom('trips').where('userId', '=', userId).execute());
}
