/** Only the first of a pair to block may be told what the two share. Blocking back must not find anyone. */
export async function isFirstToBlock(tx, { blockerId, blockedId }) {
  const earlier = tx.selectFrom('blocks').where('blockerId', '=', blockedId).where('blockedId', '=', blockerId);
  return !(await earlier.select('blockerId').executeTakeFirst());
}
