import { nextNightEnd } from '@tonight/rules/night';
import { DEFAULT_RADIUS_KM, clampRadius, tierAt } from '@tonight/rules/tiers';
import { z } from 'zod';

export const statusReply = z.object({
  active: z.boolean(),
  endsAt: z.string().nullable(),
  latestEndsAt: z.string(),
  radiusKm: z.int(),
  note: z.string().nullable(),
  endedBecause: z.literal('trip').nullable(),
});

/** The rows that decide a member's status. `status` and `trip` may be missing. */
export async function statusRows(db, userId) {
  const rowOf = (table, column) => db.selectFrom(table).selectAll().where(column, '=', userId).executeTakeFirst();
  const [account, status, trip] = await Promise.all([
    rowOf('accounts', 'id'),
    rowOf('statuses', 'userId'),
    rowOf('tripSpans', 'userId'),
  ]);
  return { account, status, trip };
}

/** The clock decides, whether or not a job has tidied the rows yet. */
export function statusView({ account, status, trip }, now) {
  const cutShortByTrip = Boolean(status?.active) && now >= trip?.lapsesAt && trip.lapsesAt < status.endsAt;
  const active = Boolean(status?.active) && now < status.endsAt && !cutShortByTrip;
  return {
    active,
    endsAt: active ? status.endsAt.toISOString() : null,
    latestEndsAt: nextNightEnd(now, account.timezone ?? 'UTC').toISOString(),
    radiusKm: clampRadius(status?.radiusKm ?? DEFAULT_RADIUS_KM, tierAt(account, now)),
    note: active ? status.note : null,
    endedBecause: cutShortByTrip ? 'trip' : (status?.endedBecause ?? null),
  };
}
