/** Makes a chat of any number of members, and gives its id. A match's chat has no title of its own. */
export async function createChat(tx, { kind, title = null, memberIds, now }) {
  const chat = { kind, title, createdAt: now };
  const { id } = await tx.insertInto('chats').values(chat).returning('id').executeTakeFirst();
  await tx
    .insertInto('chatMembers')
    .values(memberIds.map((userId) => ({ chatId: id, userId, joinedAt: now })))
    .execute();
  return id;
}
