import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';
import { blankAsMissing, cityIdField, idField, nearField, radiusQueryField } from '@tonight/rules/schemas/fields';
import { categoryField, planSchema } from '@tonight/rules/schemas/plans';
import { z } from 'zod';

import { cancelPlan, editPlan, postPlan } from './hosting.js';
import { listOwnPlans, listPlans } from './list.js';
import { planReply, readPlan } from './planView.js';
import { guardPlans } from './safety.js';
import { joinPlan, leavePlan } from './seats.js';

const daily = (name, max, doing) => ({ name, max, windowMs: DAY_MS, message: `You can ${doing} ${max} times a day.` });
const POSTS = daily('plan posts', 20, 'post a plan');
const EDITS = daily('plan edits', 100, 'edit your plans');
const JOINS = daily('plan joins', 100, 'join a plan');

const KEPT_MS = 30 * DAY_MS;
const ERASE_BATCH = 200;

const cursorField = z.templateLiteral([z.string().regex(/\d{1,14}/), '_', z.guid()]).transform((cursor) => {
  const [ms, id] = cursor.split('_');
  return { startsAt: new Date(Number(ms)), id };
});
const listQuery = z.object({
  radiusKm: blankAsMissing(radiusQueryField),
  category: blankAsMissing(categoryField),
  near: blankAsMissing(nearField),
  cityId: blankAsMissing(cityIdField),
  cursor: blankAsMissing(cursorField),
});
const plansReply = z.object({ plans: z.array(planReply) });
const listReply = plansReply.extend({
  radiusKm: z.int(),
  centre: z.object({ kind: z.enum(['trip', 'position', 'city']), name: z.string().nullable() }).nullable(),
  nextCursor: z.string().nullable(),
});

async function eraseOldPlans(app) {
  const cutOff = new Date(app.clock.now() - KEPT_MS);
  const old = app.db.selectFrom('plans').select('id').where('startsAt', '<', cutOff).limit(ERASE_BATCH);
  const erased = await app.db.deleteFrom('plans').where('id', 'in', old).returning('id').execute();
  return erased.length === ERASE_BATCH;
}

export default async function planRoutes(app) {
  const response = { 200: planReply };
  const schema = { params: z.object({ id: idField }), response };

  app.get('/plans', { schema: { querystring: listQuery, response: { 200: listReply } } }, ({ member, query }) =>
    listPlans(app, member, query),
  );
  app.get('/plans/mine', { schema: { response: { 200: plansReply } } }, ({ member }) => listOwnPlans(app, member.id));
  app.get('/plans/:id', { schema }, ({ member, params }) => readPlan(app, app.db, member.id, params.id));

  app.post('/plans', { schema: { body: planSchema, response } }, async ({ member, body }) => {
    await app.limit(POSTS, member.id);
    return postPlan(app, member.id, body);
  });
  app.put('/plans/:id', { schema: { ...schema, body: planSchema } }, async ({ member, params, body }) => {
    await app.limit(EDITS, member.id);
    return editPlan(app, member.id, params.id, body);
  });
  app.post('/plans/:id/join', { schema }, async ({ member, params }) => {
    await app.limit(JOINS, member.id);
    return joinPlan(app, member.id, params.id);
  });
  app.post('/plans/:id/leave', { schema }, ({ member, params }) => leavePlan(app, member.id, params.id));
  app.post('/plans/:id/cancel', { schema }, ({ member, params }) => cancelPlan(app, member.id, params.id));

  guardPlans(app);
  app.jobs.every(HOUR_MS, 'erase old plans', () => eraseOldPlans(app));
}
