import { SECOND_MS } from '@tonight/rules/durations';
import { statusChangeSchema } from '@tonight/rules/schemas/status';

import { changeStatus } from './change.js';
import { statusReply } from './statusView.js';
import { switchOff } from './switchOff.js';
import { inTransaction } from '../platform/database/transaction.js';
import { endLapsedTrips } from '../travel/lapse.js';

// Small, because every row logged is work for the next catch-up of every process.
const EXPIRY_BATCH = 200;

/** Reads never depend on this, since they compare the clock. It erases the cells of statuses that have ended. */
function expireStatuses(app) {
  return inTransaction(app, async (tx) => {
    // The member's row is what a change of status locks, so one that is being extended is passed over.
    const ended = await tx
      .selectFrom('statuses')
      .innerJoin('users', 'users.id', 'statuses.userId')
      .select('userId')
      .where('active', '=', true)
      .where('endsAt', '<=', app.clock.now())
      .limit(EXPIRY_BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const userIds = ended.map(({ userId }) => userId);
    if (userIds.length) await switchOff(tx, userIds);
    return userIds.length === EXPIRY_BATCH;
  });
}

export default async function statusRoutes(app) {
  app.put('/status', { schema: { body: statusChangeSchema, response: { 200: statusReply } } }, ({ member, body }) =>
    changeStatus(app, member.id, body),
  );

  app.jobs.every(5 * SECOND_MS, 'expire statuses', () => expireStatuses(app));
  app.jobs.every(30 * SECOND_MS, 'end lapsed trips', () => endLapsedTrips(app));
}
