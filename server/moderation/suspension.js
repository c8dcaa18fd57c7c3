// Each of these runs with the member's row locked.
import { recordDecision } from './decisions.js';
import { withdraw } from '../safety/withdraw.js';

export const REPORTERS_TO_SUSPEND = 3;

/** Nothing once the member has deleted the account. */
export function standingOf(tx, userId) {
  const users = tx.selectFrom('users').select('suspendedBy');
  return users.where('id', '=', userId).where('deletedAt', 'is', null).executeTakeFirst();
}

/** Deleted reporters don't count, or one person could report, delete the account and report again. */
async function openReporters(tx, userId) {
  const { count } = await tx
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select(({ fn }) => fn.count('reporterId').distinct().as('count'))
    .where('accusedId', '=', userId)
    .where('state', '=', 'open')
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return count;
}

/** `by` is 'reports' or 'moderator'. A moderator's suspension takes over from an automatic one. */
export async function suspendMember(app, tx, userId, by) {
  const standing = await standingOf(tx, userId);
  if (!standing) return;
  await tx
    .updateTable('users')
    .set({ suspendedBy: by, ...(!standing.suspendedBy && { suspendedAt: app.clock.now() }) })
    .where('id', '=', userId)
    .execute();
  if (standing.suspendedBy) return;
  await withdraw(app, tx, userId);
  await app.lifecycle.announce('suspended', tx, { userId });
}

export async function liftSuspension(app, tx, userId, decision) {
  await tx.updateTable('users').set({ suspendedAt: null, suspendedBy: null }).where('id', '=', userId).execute();
  await recordDecision(app, tx, { memberId: userId, ...decision });
  await app.lifecycle.announce('reinstated', tx, { userId });
}

export async function suspendIfOftenReported(app, tx, userId) {
  const standing = await standingOf(tx, userId);
  if (!standing || standing.suspendedBy || (await openReporters(tx, userId)) < REPORTERS_TO_SUSPEND) return;
  await suspendMember(app, tx, userId, 'reports');
  await recordDecision(app, tx, { memberId: userId, action: 'auto_suspend' });
}

/** Lifts an automatic suspension, never a moderator's, once fewer members than this have a report open. */
export async function liftIfReportersBelow(app, tx, userId, reporters) {
  if ((await standingOf(tx, userId))?.suspendedBy !== 'reports') return;
  if ((await openReporters(tx, userId)) < reporters) await liftSuspension(app, tx, userId, { action: 'auto_lift' });
}
