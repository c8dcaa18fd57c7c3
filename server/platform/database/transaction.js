const followUps = new WeakMap();
const DEADLOCK = '40P01';
const TRIES = 3;

/** Runs `work(tx)` in a transaction, again if PostgreSQL picked it to break a deadlock. */
export async function inTransaction(app, work, triesLeft = TRIES) {
  const tasks = [];
  let result;
  try {
    result = await app.db.transaction().execute((tx) => {
      followUps.set(tx, tasks);
      return work(tx);
    });
  } catch (error) {
    if (error.code !== DEADLOCK || triesLeft === 1) throw error;
    return inTransaction(app, work, triesLeft - 1);
  }
  for (const task of tasks) {
    // The write stands whatever happens now, so its caller must not hear that it failed.
    await Promise.resolve()
      .then(task)
      .catch((err) => app.log.error({ err }, 'A follow-up to a write failed'));
  }
  return result;
}

/** For what can't be rolled back, such as telling a socket. */
export function afterCommit(tx, task) {
  followUps.get(tx).push(task);
}

/** Serialises writes about these members. Locking in id order keeps two such writes from deadlocking. */
export function lockMembers(tx, ids) {
  return tx.selectFrom('users').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
}
