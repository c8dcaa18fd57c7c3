import { announcePlan } from './announce.js';
import { callOff } from './hosting.js';
import { overBefore } from './list.js';
import { freeSeats } from './seats.js';
import { planIdsOf, plansShownTo } from './visibility.js';
import { afterCommit } from '../platform/database/transaction.js';
import { isFirstToBlock } from '../safety/firstToBlock.js';

const hostedBy = (db, hostId) => db.selectFrom('plans').select('id').where('hostId', '=', hostId);

/** Anyone who holds the id may report a plan, since a report must still work after a block. */
async function planEvidence(tx, reporterId, planId) {
  const plan = await tx
    .selectFrom('plans')
    .select(['hostId', 'title', 'category', 'placeName', 'startsAt'])
    .where('id', '=', planId)
    .executeTakeFirst();
  if (!plan) return undefined;
  const { hostId, ...evidence } = plan;
  return { accusedId: hostId, evidence };
}

/** What blocks, reports, moderation and the end of an account do to plans. */
export function guardPlans(app) {
  const { lifecycle } = app;
  const notOver = (plans) => plans.where('startsAt', '>', overBefore(app.clock.now()));

  function sharedPlans(db, viewerId, otherId) {
    const shared = planIdsOf(db, viewerId).intersect(planIdsOf(db, otherId));
    return notOver(plansShownTo(db, viewerId, shared))
      .where('cancelled', '=', false)
      .execute();
  }
  async function unseat(tx, guestId, planIds) {
    for (const id of await freeSeats(app, tx, guestId, planIds)) {
      afterCommit(tx, () => app.sockets.tell([guestId], 'plan:changed', { id }));
    }
  }
  function unseatEverywhere(tx, userId) {
    const asGuest = tx.selectFrom('plans').select('id').whereRef('id', '=', 'planId').where('hostId', '<>', userId);
    return unseat(tx, userId, asGuest);
  }

  app.reportTargets.plan = planEvidence;
  app.acquaintances.push(async (db, viewerId, otherId) => (await sharedPlans(db, viewerId, otherId)).length > 0);

  lifecycle.on('blocked', async (tx, block) => {
    const { blockerId, blockedId, notices } = block;
    await unseat(tx, blockedId, hostedBy(tx, blockerId));
    await unseat(tx, blockerId, hostedBy(tx, blockedId));
    if (!(await isFirstToBlock(tx, block))) return;
    for (const { title } of await sharedPlans(tx, blockerId, blockedId)) {
      notices.push(`You had both joined the plan "${title}". They may still go, so leave it if you'd rather not meet.`);
    }
  });

  // The report hides the plan from its reporter, who could then never give up the seat.
  lifecycle.on('reported', async (tx, { reporterId, accusedId, targetType, targetId }) => {
    if (targetType === 'plan') await unseat(tx, reporterId, [targetId]);
    if (targetType === 'profile') await unseat(tx, reporterId, hostedBy(tx, accusedId));
  });

  lifecycle.on('contentRemoved', async (tx, { targetType, targetId }) => {
    if (targetType !== 'plan') return;
    await callOff(app, tx, [targetId]);
    await tx.deleteFrom('plans').where('id', '=', targetId).execute();
  });

  // A suspension can be lifted, so the plans that they host are only hidden.
  lifecycle.on('suspended', async (tx, { userId }) => {
    await unseatEverywhere(tx, userId);
    for (const plan of await notOver(hostedBy(tx, userId)).execute()) await announcePlan(app, tx, plan, { by: userId });
  });

  lifecycle.on('deleted', async (tx, { userId }) => {
    await unseatEverywhere(tx, userId);
    await callOff(app, tx, notOver(hostedBy(tx, userId)));
  });
}
