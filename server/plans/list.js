import { centreOf, chordSquaredOfKm, roughPosition, spacePoint } from '@tonight/rules/grid';
import { PLAN_LASTS_MS } from '@tonight/rules/plans';
import { DEFAULT_RADIUS_KM, clampRadius } from '@tonight/rules/tiers';
import { sql } from 'kysely';

import { cubesAround } from './cubes.js';
import { planRows, planView } from './planView.js';
import { planIdsOf, shownTo } from './visibility.js';
import { loadGazetteer } from '../cities/gazetteer.js';
import { knownCity } from '../travel/trips.js';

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

/** The ids of the next page's worth of plans in each cube around a point. */
function nearbyIds(point, radiusKm, wanted) {
  const { x, y, z } = spacePoint(point);
  const within = (axis, km) => sql`${sql.ref(axis)} between ${km - radiusKm} and ${km + radiusKm}`;
  return sql`(
    select soonest.id from unnest(${cubesAround({ x, y, z }, radiusKm)}::integer[]) around, lateral (
      select id, starts_at from plans plan
      where cube = around and ${within('x', x)} and ${within('y', y)} and ${within('z', z)}
        and (x - ${x}) ^ 2 + (y - ${y}) ^ 2 + (z - ${z}) ^ 2 <= ${chordSquaredOfKm(radiusKm)} and ${wanted}
      order by starts_at, id limit ${PAGE + 1}
    ) soonest
    order by soonest.starts_at, soonest.id limit ${PAGE + 1}
  )`;
}

/** Plans within the radius, and the member's own wherever they are, soonest first. */
export async function listPlans(app, member, { category, cursor, ...query }) {
  const now = app.clock.now();
  const browsing = await browsingRow(app.db, member.id, now);
  const centre = await centreFor(browsing, query);
  const radiusKm = clampRadius(query.radiusKm ?? browsing.radiusKm ?? DEFAULT_RADIUS_KM, member.tier);

  const after = cursor?.startsAt > overBefore(now) ? cursor : { startsAt: overBefore(now), id: LAST_ID };
  const wanted = sql`not cancelled and (starts_at, id) > (${after.startsAt}, ${after.id})
    and ${category ? sql`category = ${category}` : sql`true`} and ${shownTo(member.id)}`;
  const ownIds = sql`(select id from plans plan where id = any (array${planIdsOf(app.db, member.id)}) and ${wanted})`;
  const ids = centre ? sql`${nearbyIds(centre.point, radiusKm, wanted)} union all ${ownIds}` : ownIds;
  const rows = await planRows(app.db, member.id)
    .where(sql`id = any (array(${ids}))`)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(PAGE + 1)
    .execute();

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
    .where(shownTo(memberId))
    .orderBy('startsAt')
    .limit(MOST_OWN)
    .execute();
  return { plans: rows.map((row) => planView(app, memberId, row)) };
}
