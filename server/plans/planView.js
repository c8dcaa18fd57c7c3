import { PLAN_CATEGORIES, planStateAt } from '@tonight/rules/plans';
import { wallClockAt } from '@tonight/rules/wallClock';
import { sql } from 'kysely';
import { z } from 'zod';

import { plansShownTo } from './visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { notFound } from '../platform/refusal.js';
import { personReply, personView } from '../profiles/people.js';

export const planReply = z.strictObject({
  id: z.string(),
  title: z.string(),
  category: z.enum(PLAN_CATEGORIES),
  placeName: z.string(),
  lat: z.number(),
  lon: z.number(),
  startsAt: z.string(),
  timezone: z.string(),
  localStart: z.object({ date: z.string(), time: z.string(), offsetMinutes: z.number() }),
  capacity: z.int(),
  spotsLeft: z.int(),
  state: z.enum(['open', 'full', 'cancelled', 'past']),
  role: z.enum(['host', 'guest']).nullable(),
  host: personReply,
  attendees: z.array(personReply),
});

export function planView(app, viewerId, row) {
  const { id, title, category, placeName, lat, lon, timezone, capacity, hostId, startsAt, cancelled, seats } = row;
  const attendees = seats.filter(Boolean).map((person) => personView(app, person));
  const spotsLeft = capacity - seats.length;
  const seated = attendees.some((person) => person.id === viewerId);
  return {
    id,
    title,
    category,
    placeName,
    lat,
    lon,
    timezone,
    capacity,
    spotsLeft,
    attendees,
    startsAt: startsAt.toISOString(),
    localStart: wallClockAt(startsAt, timezone),
    state: planStateAt({ cancelled, startsAt, spotsLeft }, app.clock.now()),
    role: hostId === viewerId ? 'host' : seated ? 'guest' : null,
    host: attendees.find((person) => person.id === hostId),
  };
}

const planById = preparedQuery((db, { viewerId, id }) => plansShownTo(db, viewerId, sql`(select ${id}::uuid)`));

/** Throws the same 404 for a plan that is hidden as for none. */
export async function requirePlan(db, viewerId, id) {
  const [row] = await planById(db, { viewerId, id });
  if (!row) throw notFound('plan');
  return row;
}

export const readPlan = async (app, db, viewerId, id) => planView(app, viewerId, await requirePlan(db, viewerId, id));
