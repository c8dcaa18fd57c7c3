import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';
import { idField } from '@tonight/rules/schemas/fields';
import { arrivalSchema, inviteCodeSchema, nightSchema, squadSchema } from '@tonight/rules/schemas/squads';
import { z } from 'zod';

import { createSquad, inviteMatch, joinByCode, leaveSquad, removeFromSquad, renewCode, setArrival } from './actions.js';
import { listNights, nightReply } from './nightView.js';
import { acceptNight, proposeNight, quitNight } from './nights.js';
import { guardSquads } from './safety.js';
import { listSquads, readSquad, squadReply } from './squadView.js';

const SQUADS = { name: 'squads', max: 10, windowMs: DAY_MS, message: 'You can start up to 10 squads a day.' };
const INVITES = { name: 'invites', max: 100, windowMs: DAY_MS, message: 'You can send up to 100 invitations a day.' };
const CODES = {
  name: 'squad codes',
  max: 10,
  windowMs: HOUR_MS,
  message: 'You can try 10 codes an hour. Try again later.',
};

const params = z.object({ id: idField });
const listReply = z.object({ squads: z.array(squadReply), nights: z.array(nightReply) });
const gives = (reply, inputs) => ({ schema: { ...inputs, response: { 200: reply } } });
const givesSquad = (body) => gives(squadReply, { params, ...(body && { body }) });
const givesNothing = gives(z.object({}), { params });

export default async function squadRoutes(app) {
  app.get('/squads', gives(listReply), async ({ member }) => {
    const [squads, nights] = await Promise.all([listSquads(app, member.id), listNights(app, member.id)]);
    return { squads, nights };
  });
  app.post('/squads', gives(squadReply, { body: squadSchema }), async ({ member, body }) => {
    await app.limit(SQUADS, member.id);
    return createSquad(app, member.id, body.name);
  });
  app.post('/squads/join', gives(squadReply, { body: inviteCodeSchema }), async ({ member, body }) => {
    await app.limit(CODES, member.id);
    return joinByCode(app, member.id, body.inviteCode);
  });

  app.get('/squads/:id', givesSquad(), ({ member, params: { id } }) => readSquad(app, app.db, member.id, id));
  app.put('/squads/:id/state', givesSquad(arrivalSchema), ({ member, params: { id }, body }) =>
    setArrival(app, member, id, body.state),
  );
  app.post(
    '/squads/:id/invite',
    givesSquad(z.object({ userId: idField })),
    async ({ member, params: { id }, body }) => {
      await app.limit(INVITES, member.id);
      return inviteMatch(app, member.id, id, body.userId);
    },
  );
  app.post('/squads/:id/code', givesSquad(), ({ member, params: { id } }) => renewCode(app, member.id, id));
  app.delete(
    '/squads/:id/members/:userId',
    gives(squadReply, { params: params.extend({ userId: idField }) }),
    ({ member, params: { id, userId } }) => removeFromSquad(app, member.id, id, userId),
  );
  app.post('/squads/:id/leave', givesNothing, async ({ member, params: { id } }) => {
    await leaveSquad(app, member.id, id);
    return {};
  });

  app.post(
    '/squads/:id/nights',
    gives(nightReply, { params, body: nightSchema }),
    async ({ member, params: { id }, body }) => {
      await app.limit(body.inviteCode ? CODES : INVITES, member.id);
      return proposeNight(app, member.id, id, body);
    },
  );
  app.post(
    '/nights/:id/accept',
    gives(nightReply, { params, body: z.object({ squadId: idField.optional() }).nullish() }),
    ({ member, params: { id }, body }) => acceptNight(app, member.id, id, body?.squadId),
  );
  app.post('/nights/:id/leave', givesNothing, async ({ member, params: { id } }) => {
    await quitNight(app, member.id, id);
    return {};
  });

  guardSquads(app);
}
