import { cellOf } from '@tonight/rules/grid';
import { nightKey } from '@tonight/rules/night';
import { cappedEnd } from '@tonight/rules/status';
import { clampRadius, tierAt } from '@tonight/rules/tiers';

import { statusRows, statusView } from './statusView.js';
import { switchOff } from './switchOff.js';
import { asMember } from '../accounts/asMember.js';
import { invalid } from '../platform/refusal.js';
import { settleLapsedTrip } from '../travel/lapse.js';

/** The columns that a request changes. Only `active: true` turns a status on, and only an end time extends it. */
function changedColumns({ active, lat, lon, endsAt, radiusKm, note }, { account, current, now }) {
  const columns = { radiusKm: clampRadius(radiusKm ?? current.radiusKm, tierAt(account, now)) };
  if (active !== undefined) columns.endedBecause = null;
  if (!(active ?? current.active)) return columns;

  if (active) Object.assign(columns, { active, startedAt: now, night: nightKey(now, account.timezone) });
  if (active || endsAt) columns.endsAt = cappedEnd({ wanted: endsAt, now, latestEndsAt: current.latestEndsAt });
  if (active || note !== undefined) columns.note = note || null;
  if (lat !== undefined) columns.cell = cellOf({ lat, lon });
  return columns;
}

export async function changeStatus(app, userId, change) {
  const status = await asMember(app, userId, async (tx) => {
    const now = app.clock.now();
    if (change.active !== false && change.endsAt && new Date(change.endsAt) <= now) {
      throw invalid('Pick an end time that is still to come.', 'endsAt');
    }
    let rows = await statusRows(tx, userId);
    if (now >= rows.trip?.lapsesAt) {
      await settleLapsedTrip(tx, userId, now);
      rows = await statusRows(tx, userId);
    }

    const current = statusView(rows, now);
    const columns = changedColumns(change, { account: rows.account, current, now });
    if (change.active === false) await switchOff(tx, [userId]);
    const write = rows.status
      ? tx.updateTable('statuses').set(columns).where('userId', '=', userId)
      : tx.insertInto('statuses').values({ userId, ...columns });
    return statusView({ ...rows, status: await write.returningAll().executeTakeFirst() }, now);
  });
  app.sockets.tell([userId], 'me:changed');
  return status;
}
