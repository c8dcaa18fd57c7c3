import { between } from './pairs.js';
import { createChat } from '../chat/createChat.js';
import { afterCommit } from '../platform/database/transaction.js';
import { personView } from '../profiles/people.js';

const openMatchQuery = (db, memberIds) => {
  const [userA, userB] = memberIds.toSorted();
  return db.selectFrom('matches').where('userA', '=', userA).where('userB', '=', userB).where('endedAt', 'is', null);
};

/** `{ id, chatId }`, or nothing unless the two are matched now. */
export function openMatch(db, a, b) {
  return openMatchQuery(db, [a, b]).select(['id', 'chatId']).executeTakeFirst();
}

export async function createMatch(app, tx, memberIds) {
  const now = app.clock.now();
  const [userA, userB] = memberIds.toSorted();
  const chatId = await createChat(tx, { kind: 'match', memberIds, now });
  const people = await tx.selectFrom('listedMembers').selectAll().where('id', 'in', memberIds).execute();
  const [nameA, nameB] = [userA, userB].map((id) => people.find((person) => person.id === id)?.name);
  const match = await tx
    .insertInto('matches')
    .values({ userA, userB, nameA, nameB, chatId, createdAt: now })
    .returning(['id', 'chatId'])
    .executeTakeFirst();

  for (const person of people) {
    const others = memberIds.filter((id) => id !== person.id);
    afterCommit(tx, () => app.sockets.tell(others, 'match:new', { ...match, person: personView(app, person) }));
  }
  return match;
}

/** Voids the pings between two locked members and closes their match. Gives that match, if there was one. */
export async function partWays(app, tx, a, b) {
  await tx.deleteFrom('pings').where(between(a, b)).execute();
  const match = await openMatch(tx, a, b);
  if (!match) return undefined;
  await tx.updateTable('matches').set({ endedAt: app.clock.now() }).where('id', '=', match.id).execute();
  await app.lifecycle.announce('matchEnded', tx, { matchId: match.id, chatId: match.chatId, memberIds: [a, b] });
  return match;
}

/** Ends a match without a block. The other person can't ping again unless pinged first. */
export async function unmatch(app, tx, memberId, otherId) {
  if (!(await partWays(app, tx, memberId, otherId))) return;
  await tx
    .insertInto('pingBars')
    .values({ fromId: otherId, toId: memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
