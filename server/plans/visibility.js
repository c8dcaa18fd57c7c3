import { sql } from 'kysely';

/** The plans that a viewer may see, named `plan`. The rule itself is the database's `shown_plans`. */
export function plansShownTo(db, viewerId) {
  const hidden = sql`hidden_in_plans(${viewerId})`.as('hidden');
  return db.selectFrom([hidden, sql`shown_plans(hidden.people, hidden.plan_ids)`.as('plan')]);
}

export const planIdsOf = (db, userId) => db.selectFrom('planMembers').select('planId').where('userId', '=', userId);
