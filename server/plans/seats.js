import { PHRASES } from '@tonight/rules/phrases';
import { joinObstacle } from '@tonight/rules/plans';

import { announcePlan } from './announce.js';
import { planView, readPlan, requirePlan } from './planView.js';
import { asMember } from '../accounts/asMember.js';
import { Refusal } from '../platform/refusal.js';

const OBSTACLES = {
  full: PHRASES.planFull,
  started: 'This plan has already started.',
  past: 'This plan is over.',
  cancelled: 'This plan was cancelled.',
};

export const closedPlan = (obstacle) => new Refusal(409, `plan_${obstacle}`, OBSTACLES[obstacle]);

/**
 * Runs `work(tx, plan, row)` on a plan that the member may see. The member's lock orders it against blocks,
 * and the plan's against other changes of seats; both are held before the plan is read.
 */
export function withPlan(app, userId, planId, work) {
  return asMember(app, userId, async (tx) => {
    await tx.selectFrom('plans').select('id').where('id', '=', planId).forNoKeyUpdate().execute();
    const row = await requirePlan(tx, userId, planId);
    return work(tx, planView(app, userId, row), row);
  });
}

export function takeSeat(app, tx, planId, userId) {
  return tx.insertInto('planMembers').values({ planId, userId, joinedAt: app.clock.now() }).execute();
}

/** Frees a guest's seats in `planIds`, a list or a subquery. Gives the ids of the plans that they were in. */
export async function freeSeats(app, tx, userId, planIds) {
  const freed = await tx
    .deleteFrom('planMembers')
    .where('userId', '=', userId)
    .where('planId', 'in', planIds)
    .returning('planId')
    .execute();
  for (const { planId } of freed) await announcePlan(app, tx, { id: planId }, { by: userId });
  return freed.map(({ planId }) => planId);
}

export function joinPlan(app, userId, planId) {
  return withPlan(app, userId, planId, async (tx, plan) => {
    const obstacle = joinObstacle(plan, app.clock.now());
    if (plan.role && obstacle !== 'cancelled') return plan;
    if (obstacle) throw closedPlan(obstacle);
    await takeSeat(app, tx, planId, userId);
    await announcePlan(app, tx, { id: planId }, { by: userId });
    return readPlan(app, tx, userId, planId);
  });
}

export function leavePlan(app, userId, planId) {
  return withPlan(app, userId, planId, async (tx, plan, row) => {
    if (plan.role === 'host') throw new Refusal(409, 'hosting', "You're the host, so cancel the plan instead.");
    await freeSeats(app, tx, userId, [planId]);
    // Not read again, since leaving hides the plan if someone in it is in a block with the member.
    return planView(app, userId, { ...row, seats: row.seats.filter((person) => person?.id !== userId) });
  });
}
