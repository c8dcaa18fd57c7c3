import { firstNameOf } from '@tonight/rules/text';
import { sql } from 'kysely';
import { z } from 'zod';

import { pagedQuery } from './paging.js';
import { CLOSED_KEPT_MS } from '../chat/membership.js';

export const pastMatchReply = z.strictObject({ id: z.string(), firstName: z.string(), matchedAt: z.iso.datetime() });

const LATEST_FIRST = { place: sql`epoch_ms(mine.created_at)`, idColumn: 'mine.otherId', direction: 'desc' };

const latestMatchWithEach = (memberId) => sql`(
  select distinct on (other_id) * from (
    select user_b as other_id, name_b as name, created_at, ended_at from matches where user_a = ${memberId}
    union all
    select user_a, name_a, created_at, ended_at from matches where user_b = ${memberId}
  ) sides
  order by other_id, created_at desc, ended_at desc
)`;

// `hidden_pairs` won't do: it would also leave out those who blocked the member.
const notDealtWith = (memberId) => sql`
  not exists (select from blocks where blocker_id = ${memberId} and blocked_id = other_id offset 0)
  and not exists (
    select from reports where reporter_id = ${memberId} and target_type = 'profile' and target_id = other_id offset 0
  )`;

const pastPage = pagedQuery(LATEST_FIRST, (db, { memberId, since }) =>
  db
    .selectFrom(latestMatchWithEach(memberId).as('mine'))
    .innerJoin('users', 'users.id', 'otherId')
    .innerJoin('profiles', 'profiles.userId', 'otherId')
    .select(['otherId', 'mine.name', 'mine.createdAt'])
    .where(sql`least(ended_at, suspended_at, deleted_at)`, '>', since)
    .where(notDealtWith(memberId)),
);

/**
 * Those whose chat has gone, so that unmatching or blocking is no way out of being reported. An entry holds only what
 * the member already knew, and doesn't say why the chat went.
 */
export async function pastMatchesOf(app, memberId, cursor) {
  const since = new Date(app.clock.now() - CLOSED_KEPT_MS);
  const { rows, nextCursor } = await pastPage(app.db, { memberId, since, cursor });
  const people = rows.map(({ otherId, name, createdAt }) => ({
    id: otherId,
    firstName: firstNameOf(name) || 'Someone',
    matchedAt: createdAt.toISOString(),
  }));
  return { people, nextCursor };
}
