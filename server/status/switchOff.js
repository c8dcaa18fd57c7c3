/** Turns statuses off and erases their cells and notes. `userIds` is a list or a subquery. Gives the ids that were on. */
export async function switchOff(db, userIds, endedBecause = null) {
  const rows = await db
    .updateTable('statuses')
    .set({ active: false, startedAt: null, endsAt: null, night: null, cell: null, note: null, endedBecause })
    .where('userId', 'in', userIds)
    .where('active', '=', true)
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}
