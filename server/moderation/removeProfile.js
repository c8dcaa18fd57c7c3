import { keepOnlyPhotos } from '../photos/library.js';
import { afterCommit } from '../platform/database/transaction.js';
import { withdraw } from '../safety/withdraw.js';

const LETTER = {
  subject: 'Your Tonight profile was removed',
  text: 'A moderator removed your profile because it broke the terms. Nobody can see you until you open the app and set up a new one.',
};

// Several people can report one profile. Upholding the second report must not take down its replacement.
function removedSince(tx, userId, instant) {
  return tx
    .selectFrom('decisions')
    .select('id')
    .where((where) => where.and({ memberId: userId, action: 'remove', targetType: 'profile' }))
    .where('decidedAt', '>=', instant)
    .executeTakeFirst();
}

/** Sends the member back to profile setup, without the photos that were reported or the plans that they host. */
export async function removeProfile(app, tx, { targetId: userId, evidence, reportedAt }) {
  await tx
    .updateTable('photos')
    .set({ userId: null, unusedSince: new Date(0) })
    .where('key', 'in', evidence.photoKeys)
    .execute();
  if (await removedSince(tx, userId, reportedAt)) return;

  // A plan can't be shown without its host.
  for (const { id } of await tx.selectFrom('plans').select('id').where('hostId', '=', userId).execute()) {
    await app.lifecycle.announce('contentRemoved', tx, { targetType: 'plan', targetId: id });
  }
  await tx.deleteFrom('profiles').where('userId', '=', userId).execute();
  await keepOnlyPhotos(tx, userId, [], app.clock.now());
  await withdraw(app, tx, userId);
  const account = await tx.selectFrom('accounts').select('email').where('id', '=', userId).executeTakeFirst();
  if (!account?.email) return;
  // The mail server's own words can hold the address.
  const logFailure = ({ code }) => app.log.error({ code }, "A notice of removal couldn't be mailed");
  afterCommit(tx, () => app.mail.send({ to: account.email, ...LETTER }).catch(logFailure));
}
