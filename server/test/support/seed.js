import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';
import { cellOf } from '@tonight/rules/grid';

import { createClient } from './client.js';
import { hashOfToken } from '../../accounts/sessions.js';

/**
 * Many members at once, written straight to the database. Each spec has `at`, or is off, and may have `tier`,
 * `endsAt`, `birthDate`, `tripTo` and the profile's columns. Gives clients with an `id`.
 */
export async function seedMembers(server, specs) {
  const now = server.clock.now();
  const inHours = (hours) => new Date(now.getTime() + hours * HOUR_MS);
  const farOff = new Date(now.getTime() + 30 * DAY_MS);
  const members = specs.map((spec) => ({ ...spec, userId: randomUUID(), token: randomUUID() }));

  async function insert(table, rowOf) {
    const rows = members.map(rowOf).filter(Boolean);
    if (rows.length) await server.app().db.insertInto(table).values(rows).execute();
  }
  await insert('users', ({ userId, birthDate = '1996-05-17' }) => ({
    id: userId,
    birthDate,
    timezone: 'UTC',
    createdAt: now,
  }));
  await insert('sessions', ({ userId, token }) => ({ userId, tokenHash: hashOfToken(token), expiresAt: farOff }));
  await insert('profiles', ({ userId, gender = 'woman', intents = ['friends'], seeGenders = [], seeAges }) => ({
    ...{ userId, name: 'Sample', bio: '', photoKeys: ['none'], city: 'Lisbon', gender, intents, seeGenders },
    ...{ seeMinAge: seeAges?.min ?? null, seeMaxAge: seeAges?.max ?? null },
  }));
  await insert(
    'entitlements',
    ({ userId, tier = 'silver' }) => tier !== 'silver' && { userId, tier, source: 'test', expiresAt: farOff },
  );
  await insert(
    'trips',
    ({ userId, tripTo }) =>
      tripTo && {
        ...{ userId, cityId: 'none', name: 'Elsewhere', cell: cellOf(tripTo) },
        ...{ fromDate: '2027-01-06', toDate: '2027-01-09', endsAt: farOff },
      },
  );
  await insert(
    'statuses',
    ({ userId, at, endsAt = inHours(4) }) =>
      at && {
        ...{ userId, active: true, startedAt: now, endsAt, night: '2027-01-06', cell: cellOf(at), radiusKm: 5 },
      },
  );
  return members.map(({ userId, token }) => Object.assign(createClient(server.url, token), { id: userId }));
}
