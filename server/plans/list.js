import { centreOf, chordSquaredOfKm, roughPosition, spacePoint } from '@tonight/rules/grid';
import { PLAN_LASTS_MS } from '@tonight/rules/plans';
import { DEFAULT_RADIUS_KM, clampRadius } from '@tonight/rules/tiers';
import { sql } from 'kysely';

import { cubesAround } from './cubes.js';
import { planRows, planView } from './planView.js';
import { planIdsOf } from './visibility.js';
import { loadGazetteer } from '../cities/gazetteer.js';
import { knownCity } from '../cities/knownCity.js';
import { PREPARED } from '../platform/database/prepared.js';

const PAGE = 30;
const MOST_OWN = 200;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const overBefore = (now) => new Date(now - PLAN_LASTS_MS);

function browsingRow(db, userId, now) {
  return db
    .selectFrom('profiles')
    .leftJoin('statuses', 'statuses.userId', 'profiles.userId')
    .leftJoin('tripSpans as trip', (join) => join.onRef('trip.userId', '=', 'profiles.userId').on('lapsesAt', '>', now))
    .select(['profiles.cityId as homeCityId', 'radiusKm', 'trip.cell as tripCell', 'trip.name as tripName'])
    .select(sql`case when statuses.ends_at > ${now} and trip.cell is null then statuses.cell end`.as('ownCell'))
    .where('profiles.userId', '=', userId)
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
}

/** The trip, else what the request names, else where the member is on, else their profile's city, else nothing. */
async function centreFor({ tripCell, tripName, ownCell, homeCityId }, { near, cityId }) {
  if (tripCell) return { kind: 'trip', name: tripName, point: centreOf(tripCell) };
  if (near) return { kind: 'position', name: null, point: roughPosition(near) };
  if (!cityId && ownCell) return { kind: 'position', name: null, point: centreOf(ownCell) };
  const city = cityId ? await knownCity(cityId) : (await loadGazetteer()).byId(homeCityId);
  return city && { kind: 'city', name: city.name, point: city };
}

/** Up to one more row than a page. With no `point`, only the viewer's own plans. */
async function pageRows(db, viewerId, { point, radiusKm, category = null, after }) {
  const { x, y, z } = point ? spacePoint(point) : { x: 0, y: 0, z: 0 };
  const cubes = point ? cubesAround({ x, y, z }, radiusKm) : [];
  const { rows } = await sql`
    select (listed).*, seats from plan_page(
      ${viewerId}, ${cubes}, ${x}, ${y}, ${z}, ${radiusKm}, ${chordSquaredOfKm(radiusKm)},
      ${category}, ${after.startsAt}, ${after.id}, ${PAGE + 1}
    )`.execute(db);
  return rows;
}

/** Plans within the radius, and the member's own wherever they are, soonest first. */
export async function listPlans(app, member, { category, cursor, ...query }) {
  const now = app.clock.now();
  const browsing = await browsingRow(app.db, member.id, now);
  const centre = await centreFor(browsing, query);
  const radiusKm = clampRadius(query.radiusKm ?? browsing.radiusKm ?? DEFAULT_RADIUS_KM, member.tier);

  const after = cursor?.startsAt > overBefore(now) ? cursor : { startsAt: overBefore(now), id: LAST_ID };
  const rows = await pageRows(app.db, member.id, { point: centre?.point, radiusKm, category, after });

  const last = rows[PAGE - 1];
  return {
    radiusKm,
    centre: centre ? { kind: centre.kind, name: centre.name } : null,
    plans: rows.slice(0, PAGE).map((row) => planView(app, member.id, row)),
    nextCursor: rows.length > PAGE ? `${last.startsAt.getTime()}_${last.id}` : null,
  };
}

/** What the member hosts or has joined. A cancelled plan stays until its time, since a closed app hears nothing. */
export async function listOwnPlans(app, memberId) {
  const rows = await planRows(app.db, memberId)
    .where('id', 'in', planIdsOf(app.db, memberId))
    .where('startsAt', '>', overBefore(app.clock.now()))
    .orderBy('startsAt')
    .limit(MOST_OWN)
    .execute();
  return { plans: rows.map((row) => planView(app, memberId, row)) };
}
