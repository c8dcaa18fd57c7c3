const HISTORY_LENGTH = 20;

export async function recordDecision(app, tx, decision) {
  await tx
    .insertInto('decisions')
    .values({ ...decision, decidedAt: app.clock.now() })
    .execute();
}

/** The latest decisions about each of these members, newest first. */
export function decisionsAbout(db, memberIds) {
  const latest = (outer) =>
    outer
      .selectFrom('decisions')
      .selectAll()
      .whereRef('memberId', '=', 'users.id')
      .orderBy('id', 'desc')
      .limit(HISTORY_LENGTH)
      .as('latest');
  return db
    .selectFrom('users')
    .crossJoinLateral(latest)
    .leftJoin('accounts as moderator', 'moderator.id', 'latest.moderatorId')
    .select(['memberId', 'action', 'targetType', 'reason', 'decidedAt', 'moderator.email as moderator'])
    .where('users.id', 'in', memberIds)
    .orderBy('latest.id', 'desc')
    .execute();
}
