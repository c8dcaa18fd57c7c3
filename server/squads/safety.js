import { announceSquad, tellSquadsChanged } from './announce.js';
import { dismiss, dropNight, lockSquads } from './seats.js';
import { currentSeats } from '../chat/membership.js';
import { isFirstToBlock } from '../safety/firstToBlock.js';

const squadIdsOf = (db, userId) => db.selectFrom('squadMembers').select('squadId').where('userId', '=', userId);
const pairIn =
  (first, second, [a, b]) =>
  (row) =>
    row.or([row.and({ [first]: a, [second]: b }), row.and({ [first]: b, [second]: a })]);

/** A squad's chat holds exactly its members, so this covers squads and Squad nights alike. */
function sharedGroups(tx, userId, otherId) {
  const others = currentSeats(tx).select('chatId').where('userId', '=', otherId);
  return currentSeats(tx)
    .select(['kind', 'title'])
    .where('kind', '<>', 'match')
    .where('userId', '=', userId)
    .where('chatId', 'in', others)
    .execute();
}

/** What blocks, moderation and the end of a match or an account do to squads. */
export function guardSquads(app) {
  const { lifecycle } = app;

  lifecycle.on('blocked', async (tx, block) => {
    const { blockerId, blockedId, notices } = block;
    for (const squad of await lockSquads(tx, squadIdsOf(tx, blockerId).intersect(squadIdsOf(tx, blockedId)))) {
      if (squad.ownerId === blockerId) await dismiss(app, tx, squad, blockedId);
      if (squad.ownerId === blockedId) await dismiss(app, tx, squad, blockerId);
    }
    const shared = await sharedGroups(tx, blockerId, blockedId);
    if (shared.length) tellSquadsChanged(app, tx, [blockerId, blockedId]);
    if (!(await isFirstToBlock(tx, block))) return;
    for (const { kind, title } of shared) {
      const group = `${kind === 'squad' ? 'squad' : 'Squad night'} "${title}"`;
      notices.push(
        `You are both in the ${group}. You won't see each other there, so leave it if you'd rather not meet.`,
      );
    }
  });

  // An invitation rests on the match that it was sent through.
  lifecycle.on('matchEnded', async (tx, { memberIds }) => {
    const invitations = tx.deleteFrom('squadMembers').where(pairIn('userId', 'invitedBy', memberIds));
    for (const { squadId, userId } of await invitations.returningAll().execute()) {
      await announceSquad(app, tx, squadId, userId);
    }
    const nights = tx.selectFrom('squadNights').selectAll().where('chatId', 'is', null);
    for (const night of await nights.where(pairIn('fromId', 'toUserId', memberIds)).execute()) {
      await dropNight(app, tx, night);
    }
  });

  async function refreshSquadsOf(tx, { userId }) {
    for (const { squadId } of await squadIdsOf(tx, userId).execute()) await announceSquad(app, tx, squadId, userId);
  }
  lifecycle.on('suspended', refreshSquadsOf);
  lifecycle.on('reinstated', refreshSquadsOf);

  lifecycle.on('deleted', async (tx, { userId }) => {
    for (const squad of await lockSquads(tx, squadIdsOf(tx, userId))) await dismiss(app, tx, squad, userId);
  });
}
