import { DAY_MS } from '@tonight/rules/durations';
import { tripSchema } from '@tonight/rules/schemas/travel';

import { endTrip, startTrip } from './trips.js';
import { meReply, readMe } from '../accounts/me.js';

const TRIPS = { name: 'trips', max: 50, windowMs: DAY_MS, message: 'You can change your trip up to 50 times a day.' };

export default async function travelRoutes(app) {
  const response = { 200: meReply };

  app.put('/travel', { schema: { body: tripSchema, response } }, async ({ member, body }) => {
    await app.limit(TRIPS, member.id);
    await startTrip(app, member.id, body);
    return readMe(app, member.id);
  });

  app.delete('/travel', { schema: { response } }, async ({ member }) => {
    await endTrip(app, member.id);
    return readMe(app, member.id);
  });
}
