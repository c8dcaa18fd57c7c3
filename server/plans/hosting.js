import { spacePoint } from '@tonight/rules/grid';

import { announcePlan } from './announce.js';
import { checkedStart } from './placeTime.js';
import { readPlan } from './planView.js';
import { closedPlan, takeSeat, withPlan } from './seats.js';
import { asMember } from '../accounts/asMember.js';
import { loadGazetteer } from '../cities/gazetteer.js';
import { Refusal } from '../platform/refusal.js';

async function planColumns(app, { startsAt, localStart, ...details }, before) {
  const timezone = (await loadGazetteer()).zoneAt(details);
  const start = checkedStart({ startsAt, localStart }, { timezone, now: app.clock.now(), before });
  return { ...details, ...spacePoint(details), timezone, startsAt: start };
}

function withHostedPlan(app, userId, planId, work) {
  return withPlan(app, userId, planId, async (tx, plan, row) => {
    if (plan.role !== 'host') throw new Refusal(403, 'not_host', 'Only the host can change this plan.');
    if (plan.state === 'past') throw closedPlan('past');
    await work(tx, row);
    return readPlan(app, tx, userId, planId);
  });
}

export async function postPlan(app, hostId, details) {
  const columns = await planColumns(app, details);
  return asMember(app, hostId, async (tx) => {
    const { id } = await tx
      .insertInto('plans')
      .values({ ...columns, hostId, createdAt: app.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await takeSeat(app, tx, id, hostId);
    return readPlan(app, tx, hostId, id);
  });
}

export function editPlan(app, hostId, id, details) {
  return withHostedPlan(app, hostId, id, async (tx, before) => {
    if (before.cancelled) throw closedPlan('cancelled');
    const taken = before.seats.length;
    if (details.capacity < taken) {
      const message = `${taken} people are already going, so the capacity can't be lower.`;
      throw new Refusal(409, 'seats_taken', message, { field: 'capacity' });
    }
    const columns = await planColumns(app, details, before);
    await tx.updateTable('plans').set(columns).where('id', '=', id).execute();
    await announcePlan(app, tx, { id, title: details.title }, { by: hostId, change: 'edited' });
  });
}

/** Cancels those of `planIds`, a list or a subquery, that still stand. */
export async function callOff(app, tx, planIds) {
  const cancelled = await tx
    .updateTable('plans')
    .set({ cancelled: true })
    .where('id', 'in', planIds)
    .where('cancelled', '=', false)
    .returningAll()
    .execute();
  for (const plan of cancelled) await announcePlan(app, tx, plan, { by: plan.hostId, change: 'cancelled' });
}

export const cancelPlan = (app, hostId, id) => withHostedPlan(app, hostId, id, (tx) => callOff(app, tx, [id]));
