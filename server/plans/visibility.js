import { sql } from 'kysely';

const COLUMNS = [
  'id',
  'hostId',
  'title',
  'category',
  'placeName',
  'lat',
  'lon',
  'timezone',
  'startsAt',
  'capacity',
  'cancelled',
  'seats',
];

/** What one of the database's plan functions returns, as plain rows. */
export const rowsOf = (db, call) =>
  db.selectFrom(sql`(select (plan).*, seats from ${call})`.as('plan')).select(COLUMNS);

/** Those of a subquery's plan ids that a viewer may see, in its order. The rule itself is the database's `shown_plans`. */
export const plansShownTo = (db, viewerId, ids, most = null) =>
  rowsOf(db, sql`shown_plans(${viewerId}, array${ids}, ${most})`);

export const planIdsOf = (db, userId) => db.selectFrom('planMembers').select('planId').where('userId', '=', userId);
