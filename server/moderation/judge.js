import { recordDecision } from './decisions.js';
import { REPORTERS_TO_SUSPEND, liftIfReportersBelow, liftSuspension, standingOf, suspendMember } from './suspension.js';
import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { Refusal, notFound } from '../platform/refusal.js';

const CONSEQUENCES = {
  dismiss: (app, tx, { accusedId }) => liftIfReportersBelow(app, tx, accusedId, REPORTERS_TO_SUSPEND),
  // An upheld report clears nobody, so the suspension holds until the last open one is decided.
  remove: (app, tx, { accusedId }) => liftIfReportersBelow(app, tx, accusedId, 1),
  suspend: (app, tx, { accusedId }) => suspendMember(app, tx, accusedId, 'moderator'),
};

/** What an erased member wrote, or had written about them, was kept only while the report was open. */
async function forgetErased(tx, { id, accusedId, reporterId }) {
  if (!accusedId) await tx.deleteFrom('reports').where('id', '=', id).execute();
  else if (!reporterId) await tx.updateTable('reports').set({ note: null }).where('id', '=', id).execute();
}

export function judgeReport(app, moderatorId, reportId, action) {
  return inTransaction(app, async (tx) => {
    const found = await tx.selectFrom('reports').select('accusedId').where('id', '=', reportId).executeTakeFirst();
    if (!found || found.accusedId === moderatorId) throw notFound('report');
    await lockMembers(tx, [found.accusedId]);
    const report = await tx
      .updateTable('reports')
      .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
      .where((where) => where.and({ id: reportId, state: 'open' }))
      .returningAll()
      .executeTakeFirst();
    if (!report) throw new Refusal(409, 'decided', 'This report has already been decided.');

    const { accusedId, targetType, targetId, evidence, reason, createdAt } = report;
    if (action === 'remove') {
      await app.lifecycle.announce('contentRemoved', tx, { targetType, targetId, evidence, reportedAt: createdAt });
    }
    await recordDecision(app, tx, { memberId: accusedId, moderatorId, action, targetType, reason });
    if (accusedId) await CONSEQUENCES[action](app, tx, report);
    await forgetErased(tx, report);
  });
}

export function reinstateMember(app, moderatorId, userId) {
  return inTransaction(app, async (tx) => {
    await lockMembers(tx, [userId]);
    const standing = await standingOf(tx, userId);
    if (!standing) throw notFound('person');
    if (!standing.suspendedBy) throw new Refusal(409, 'not_suspended', "This member isn't suspended.");
    await liftSuspension(app, tx, userId, { moderatorId, action: 'reinstate' });
  });
}
