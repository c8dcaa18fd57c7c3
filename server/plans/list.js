import { centreOf, chordSquaredOfKm, roughPosition, spacePoint } from '@tonight/rules/grid';
import { PLAN_LASTS_MS } from '@tonight/rules/plans';
import { DEFAULT_RADIUS_KM, clampRadius } from '@tonight/rules/tiers';
import { sql } from 'kysely';

import { planView } from './planView.js';
import { planIdsOf, plansShownTo, rowsOf } from './visibility.js';
import { loadGazetteer } from '../cities/gazetteer.js';
import { knownCity } from '../cities/knownCity.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { LAST_ID } from '../safety/paging.js';

const PAGE = 30;
const MOST_OWN = 200;

export const overBefore = (now) => new Date(now - PLAN_LASTS_MS);

const browsingRow = preparedQuery((db, { userId, now }) =>
  db
    .selectFrom('profiles')
    .leftJoin('statuses', 'statuses.userId', 'profiles.userId')
    .leftJoin('tripSpans as trip', (join) => join.onRef('trip.userId', '=', 'profiles.userId').on('lapsesAt', '>', now))
    .select(['profiles.cityId as homeCityId', 'radiusKm', 'trip.cell as tripCell', 'trip.name as tripName'])
    .select(sql`case when statuses.ends_at > ${now} and trip.cell is null then statuses.cell end`.as('ownCell'))
    .where('profiles.userId', '=', userId),
);

/** The trip, else what the request names, else where the member is on, else their profile's city, else nothing. */
async function centreFor({ tripCell, tripName, ownCell, homeCityId }, { near, cityId }) {
  if (tripCell) return { kind: 'trip', name: tripName, point: centreOf(tripCell) };
  if (near) return { kind: 'position', name: null, point: roughPosition(near) };
  if (!cityId && ownCell) return { kind: 'position', name: null, point: centreOf(ownCell) };
  const city = cityId ? await knownCity(cityId) : (await loadGazetteer()).byId(homeCityId);
  return city && { kind: 'city', name: city.name, point: city };
}

/** Up to one more row than a page. With no centre, only the viewer's own plans. */
const pageRows = preparedQuery((db, { viewerId, x, y, z, radiusKm, chordSquared, category, startsAt, id }) => {
  const page = sql`plan_page(
    ${viewerId}, ${x}, ${y}, ${z}, ${radiusKm}, ${chordSquared}, ${category}, ${startsAt}, ${id}, ${PAGE + 1}
  )`;
  return rowsOf(db, page);
});

/** Plans within the radius, and the member's own wherever they are, soonest first. */
export async function listPlans(app, member, { category, cursor, ...query }) {
  const now = app.clock.now();
  const [browsing = {}] = await browsingRow(app.db, { userId: member.id, now });
  const centre = await centreFor(browsing, query);
  const radiusKm = clampRadius(query.radiusKm ?? browsing.radiusKm ?? DEFAULT_RADIUS_KM, member.tier);

  const after = cursor?.startsAt > overBefore(now) ? cursor : { startsAt: overBefore(now), id: LAST_ID };
  const rows = await pageRows(app.db, {
    viewerId: member.id,
    radiusKm,
    chordSquared: chordSquaredOfKm(radiusKm),
    category,
    ...after,
    ...(centre && spacePoint(centre.point)),
  });

  const last = rows[PAGE - 1];
  return {
    radiusKm,
    centre: centre ? { kind: centre.kind, name: centre.name } : null,
    plans: rows.slice(0, PAGE).map((row) => planView(app, member.id, row)),
    nextCursor: rows.length > PAGE ? `${last.startsAt.getTime()}_${last.id}` : null,
  };
}

const ownRows = preparedQuery((db, { memberId, after }) => {
  const ids = planIdsOf(db, memberId)
    .innerJoin('plans', 'plans.id', 'planId')
    .where('startsAt', '>', after)
    .orderBy('startsAt')
    .orderBy('planId');
  return plansShownTo(db, memberId, ids, MOST_OWN);
});

/** What the member hosts or has joined. A cancelled plan stays until its time, since a closed app hears nothing. */
export async function listOwnPlans(app, memberId) {
  const rows = await ownRows(app.db, { memberId, after: overBefore(app.clock.now()) });
  return { plans: rows.map((row) => planView(app, memberId, row)) };
}
