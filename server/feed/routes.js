import { LIMITS } from '@tonight/rules/limits';
import { blankAsMissing, radiusQueryField } from '@tonight/rules/schemas/fields';
import { clampRadius, tierAt } from '@tonight/rules/tiers';
import { z } from 'zod';

import { cardReply, cardsJson } from './cards.js';
import { countsPerKm } from './counts.js';
import { createCursors } from './cursors.js';
import { nearestFirst } from './nearestFirst.js';
import { maxRadiusOf, pingedYou } from './reach.js';
import { sendAsciiJson } from '../platform/asciiJson.js';

const config = { access: 'on' };

export const feedSchema = {
  querystring: z.object({ radiusKm: blankAsMissing(radiusQueryField), cursor: z.string().max(100).optional() }),
  response: {
    200: z.strictObject({ radiusKm: z.int(), people: z.array(cardReply), nextCursor: z.string().nullable() }),
  },
};
const countsSchema = { response: { 200: z.object({ perKm: z.array(z.int()) }) } };
const pingedYouSchema = { response: { 200: z.object({ people: z.array(cardReply) }) } };
const watchSchema = z.object({ withinKm: z.number({ error: 'Give withinKm as a number of kilometres.' }).min(0) });

export default async function feedRoutes(app) {
  const { feed, sockets } = app;
  const cursors = createCursors(app.secrets.key('cursor'));
  const clockMs = () => app.clock.now().getTime();

  app.get('/feed', { config, schema: feedSchema }, ({ viewer, query }, reply) => {
    const now = clockMs();
    const radiusKm = clampRadius(query.radiusKm ?? viewer.radiusKm, tierAt(viewer, now));
    const after = query.cursor ? cursors.open(query.cursor, viewer) : null;
    const { found, next } = nearestFirst(feed.people.atlas, viewer, { radiusKm, after, count: LIMITS.feedPage, now });
    const nextCursor = next && `"${cursors.seal(next, viewer)}"`;
    const cards = cardsJson(app, viewer, found, now);
    sendAsciiJson(reply, `{"radiusKm":${radiusKm},"people":${cards},"nextCursor":${nextCursor}}`);
  });

  app.get('/feed/counts', { config, schema: countsSchema }, ({ viewer }) => {
    const now = clockMs();
    return { perKm: countsPerKm(feed.people.census, viewer, { radiusKm: maxRadiusOf(viewer, now), now }) };
  });

  app.get('/pings', { config, schema: pingedYouSchema }, ({ viewer }, reply) => {
    const now = clockMs();
    const found = pingedYou(feed.people, viewer, now).slice(0, LIMITS.pingedYou);
    sendAsciiJson(reply, `{"people":${cardsJson(app, viewer, found, now)}}`);
  });

  sockets.on('feed:watch', watchSchema, async ({ withinKm }, socket) => {
    // Whatever happened before the watch began isn't news.
    await feed.catchUp();
    if (socket.connected) feed.watchers.watch(socket, withinKm);
  });
  sockets.on('feed:unwatch', z.unknown(), (payload, socket) => feed.watchers.unwatch(socket));
  sockets.io.on('connection', (socket) => socket.on('disconnect', () => feed.watchers.unwatch(socket)));
}
