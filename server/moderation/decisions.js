import { sql } from 'kysely';

const HISTORY_LENGTH = 20;

export async function recordDecision(app, tx, decision) {
  await tx
    .insertInto('decisions')
    .values({ ...decision, decidedAt: app.clock.now() })
    .execute();
}

/** The latest decisions about a member, newest first, as a JSON array. `memberId` is `sql.ref` to a column. */
export const decisionsAbout = (memberId) => sql`(
  select coalesce(json_agg(json_build_object(
    'action', action, 'targetType', target_type, 'reason', reason, 'decidedAt', epoch_ms(decided_at),
    'moderator', (select email from accounts where accounts.id = moderator_id)
  ) order by id desc), '[]')
  from (select * from decisions where member_id = ${memberId} order by id desc limit ${sql.lit(HISTORY_LENGTH)}) latest
)`;
