// Who may see a plan. Every read and write goes through `shownTo`.
import { sql } from 'kysely';

/**
 * A condition on a row named `plan`. A plan is hidden with its host, from whoever reported it, and from anyone
 * outside it who is in a block with someone inside. The viewer's own lists are read once, not once a plan.
 */
export function shownTo(viewerId) {
  const hidden = sql`select other_id from hidden_pairs where viewer_id = ${viewerId}`;
  return sql`(
    plan.host_id <> all (array(${hidden}))
    and plan.id <> all (array(
      select target_id from reports where reporter_id = ${viewerId} and target_type = 'plan'
      union all (
        select plan_id from plan_members where user_id = any (array(${hidden} and blocked))
        except select plan_id from plan_members where user_id = ${viewerId}
      )
    ))
    and (select suspended_at is null and deleted_at is null from users where id = plan.host_id)
  )`;
}

export const planIdsOf = (db, userId) => db.selectFrom('planMembers').select('planId').where('userId', '=', userId);
