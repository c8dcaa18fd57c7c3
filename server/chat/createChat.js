/** Makes a chat of any number of members, and gives its id. */
export async function createChat(tx, { kind, memberIds, now }) {
  const { id } = await tx.insertInto('chats').values({ kind, createdAt: now }).returning('id').executeTakeFirst();
  await tx
    .insertInto('chatMembers')
    .values(memberIds.map((userId) => ({ chatId: id, userId, joinedAt: now })))
    .execute();
  return id;
}
