import { ageOn } from '@tonight/rules/age';
import { localDate } from '@tonight/rules/night';
import { pingAllowance, pingsLeftOf } from '@tonight/rules/pings';
import { TIERS, tierAt } from '@tonight/rules/tiers';
import { z } from 'zod';

import { isModerator, signedOut } from './access.js';
import { photoLink } from '../photos/links.js';
import { statusRows, statusReply, statusView } from '../status/statusView.js';

const profileReply = z.object({
  name: z.string(),
  bio: z.string(),
  photoKeys: z.array(z.string()),
  photoUrls: z.array(z.string()),
  intents: z.array(z.string()),
  gender: z.string(),
  seeGenders: z.array(z.string()),
  seeAges: z.object({ min: z.int(), max: z.int() }).nullable(),
  city: z.string(),
  cityId: z.string().nullable(),
  timezone: z.string(),
});

export const meReply = z.object({
  id: z.string(),
  email: z.string().nullable(),
  step: z.enum(['age', 'profile', 'ready']),
  age: z.int().nullable(),
  timezone: z.string().nullable(),
  moderator: z.boolean(),
  tier: z.enum(Object.keys(TIERS)),
  tierEndsAt: z.string().nullable(),
  maxRadiusKm: z.int(),
  pingsLeft: z.int().nullable(),
  profile: profileReply.nullable(),
  status: statusReply,
  trip: z
    .object({ cityId: z.string(), name: z.string(), from: z.string(), to: z.string(), endsAt: z.string() })
    .nullable(),
});

function profileView(app, { userId, seeMinAge, seeMaxAge, ...profile }, timezone) {
  return {
    ...profile,
    photoUrls: profile.photoKeys.map((key) => photoLink(app, key)),
    seeAges: seeMinAge === null ? null : { min: seeMinAge, max: seeMaxAge },
    timezone,
  };
}

function tripView({ cityId, name, fromDate, toDate, lapsesAt }) {
  return { cityId, name, from: fromDate, to: toDate, endsAt: lapsesAt.toISOString() };
}

export async function readMe(app, userId) {
  const now = app.clock.now();
  const [{ account, status, trip }, profile] = await Promise.all([
    statusRows(app.db, userId),
    app.db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst(),
  ]);
  if (!account) throw signedOut();
  const tier = tierAt(account, now);
  const passedGate = account.step !== 'age';

  return {
    id: userId,
    email: account.email,
    step: account.step,
    age: passedGate ? ageOn(account.birthDate, localDate(now, account.timezone)) : null,
    timezone: account.timezone,
    moderator: isModerator(app, account),
    tier,
    tierEndsAt: account[`${tier}Until`]?.toISOString() ?? null,
    maxRadiusKm: TIERS[tier].maxRadiusKm,
    pingsLeft: pingsLeftOf(passedGate ? pingAllowance(account, now) : account, tier),
    profile: profile ? profileView(app, profile, account.timezone) : null,
    status: statusView({ account, status, trip }, now),
    trip: now < trip?.lapsesAt ? tripView(trip) : null,
  };
}
