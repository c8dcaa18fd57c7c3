import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { statusRows, statusView } from '../status/statusView.js';
import { switchOff } from '../status/switchOff.js';

const LAPSE_BATCH = 100;

/**
 * Removes a trip that has run out of dates or tier, and the status that it took with it: nobody appears where
 * they didn't choose to. Call it, with the member locked, before any write that could bring the trip back.
 */
export async function settleLapsedTrip(tx, userId, now) {
  const rows = await statusRows(tx, userId);
  if (!(now >= rows.trip?.lapsesAt)) return;
  await switchOff(tx, [userId], statusView(rows, now).endedBecause);
  await tx.deleteFrom('trips').where('userId', '=', userId).execute();
}

export async function endLapsedTrips(app) {
  const now = app.clock.now();
  const lapsed = app.db.selectFrom('tripSpans').select('userId').where('lapsesAt', '<=', now).limit(LAPSE_BATCH);
  const trips = await lapsed.execute();
  for (const { userId } of trips) {
    await inTransaction(app, async (tx) => {
      await lockMembers(tx, [userId]);
      await settleLapsedTrip(tx, userId, now);
    });
    app.sockets.tell([userId], 'me:changed');
  }
  return trips.length === LAPSE_BATCH;
}
