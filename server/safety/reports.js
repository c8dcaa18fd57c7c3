import { assertInGoodStanding } from '../accounts/access.js';
import { afterCommit, inTransaction, lockMembers } from '../platform/database/transaction.js';
import { invalid, notFound } from '../platform/refusal.js';

export function fileReport(app, reporterId, { targetType, targetId, reason, note }) {
  return inTransaction(app, async (tx) => {
    const target = await app.reportTargets[targetType]?.(tx, reporterId, targetId);
    if (!target) throw notFound(targetType);
    const { accusedId, evidence } = target;
    if (accusedId === reporterId) throw invalid(`You can't report your own ${targetType}.`, 'targetId');

    const locked = await lockMembers(tx, [reporterId, accusedId]);
    await assertInGoodStanding(tx, reporterId);
    if (locked.length < 2) throw notFound(targetType);
    const report = await tx
      .insertInto('reports')
      .values({
        reporterId,
        accusedId,
        targetType,
        targetId,
        reason,
        note: note || null,
        evidence: JSON.stringify(evidence),
        createdAt: app.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!report) return;
    await app.lifecycle.announce('reported', tx, { reportId: report.id, reporterId, accusedId, targetType, targetId });
    if (targetType === 'profile')
      afterCommit(tx, () => app.sockets.tell([reporterId], 'person:hidden', { id: targetId }));
  });
}
