import { pingStateOf } from '@tonight/rules/visibility';
import { sql } from 'kysely';

/** A condition on `from_id` and `to_id` that holds for either direction between two members. */
export const between = (a, b) => sql`(from_id, to_id) in ((${a}::uuid, ${b}::uuid), (${b}::uuid, ${a}::uuid))`;

export async function storedPingState(db, viewerId, otherId) {
  const pings = await db.selectFrom('pings').select('fromId').where(between(viewerId, otherId)).execute();
  const sentBy = (id) => pings.some(({ fromId }) => fromId === id);
  return pingStateOf(sentBy(viewerId), sentBy(otherId));
}
