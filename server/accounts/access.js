// Every route is for members who have finished setting up, unless its `config.access` says otherwise:
//   open        anyone
//   anyAccount  a good token, even a suspended member's
//   signedIn    a good token
//   adult       past the age gate, perhaps without a profile
//   member      the default
//   on          a member who is on; sets `request.viewer` from the feed's read model, with no SQL of its own
//   moderator   an address in MODERATOR_EMAILS, proved by emailed code
//   operator    OPERATOR_TOKEN
import { PHRASES } from '@tonight/rules/phrases';
import { tierAt } from '@tonight/rules/tiers';

import { bearerToken, hashOfToken } from './sessions.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { Refusal, notFound } from '../platform/refusal.js';
import { sameSecret } from '../platform/secrets.js';

const STEPS_ALLOWED = { adult: ['profile', 'ready'], member: ['ready'] };
const STEP_SENTENCES = { age: 'Confirm your age first.', profile: 'Finish your profile first.' };
const SUSPENSION_SENTENCES = {
  reports: 'Your account is suspended while a moderator reviews reports about it.',
  moderator: 'A moderator suspended your account for breaking the terms.',
};

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const suspended = (by) => new Refusal(403, 'suspended', SUSPENSION_SENTENCES[by ?? 'moderator']);

export const isModerator = (app, { email }) => app.settings.moderatorEmails.includes(email);

const accountOfToken = preparedQuery((db, { tokenHash, now }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.userId')
    .select(['id', 'email', 'step', 'timezone', 'suspendedAt', 'suspendedBy', 'goldUntil', 'platinumUntil'])
    .select(['tokenHash', 'expiresAt as sessionEndsAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('deletedAt', 'is', null),
);

/** The account behind a token, with its tier as of now. Throws unless it has the access asked for. */
export async function memberOfToken(app, token, access = 'member') {
  if (!token || typeof token !== 'string') throw signedOut();
  const now = app.clock.now();
  const [member] = await accountOfToken(app.db, { tokenHash: hashOfToken(token), now });
  if (!member) throw signedOut();
  if (member.suspendedAt && access !== 'anyAccount') throw suspended(member.suspendedBy);
  if (access === 'moderator' && !isModerator(app, member)) {
    throw new Refusal(403, 'not_moderator', 'Only moderators can open this.');
  }
  if (STEPS_ALLOWED[access]?.includes(member.step) === false) {
    throw new Refusal(403, 'step_required', STEP_SENTENCES[member.step], { step: member.step });
  }
  return { ...member, tier: tierAt(member, now) };
}

/** Locks nothing; call it after `lockMembers`, since the member may have been suspended or deleted meanwhile. */
export async function assertInGoodStanding(tx, userId) {
  const user = await tx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user || user.deletedAt) throw signedOut();
  if (user.suspendedAt) throw suspended(user.suspendedBy);
}

export function guardRoutes(app) {
  const byToken = (access) => async (request) => {
    request.member = await memberOfToken(app, bearerToken(request), access);
  };
  const guards = {
    ...Object.fromEntries(['anyAccount', 'signedIn', 'adult', 'member', 'moderator'].map((a) => [a, byToken(a)])),
    open: [],
    async on(request) {
      await app.feed.catchUp();
      const token = bearerToken(request);
      const ifOn = (person) => (app.clock.now().getTime() < person?.visibleUntil ? person : null);
      request.viewer = ifOn(app.feed.people.withToken(hashOfToken(token)));
      if (request.viewer) return;
      const { id } = await memberOfToken(app, token);
      request.viewer = ifOn(app.feed.people.withId(id));
      if (!request.viewer) throw new Refusal(409, 'status_off', PHRASES.statusOff);
    },
    async operator(request) {
      const { operatorToken } = app.settings;
      if (!operatorToken) throw notFound('route');
      if (!sameSecret(hashOfToken(bearerToken(request)), hashOfToken(operatorToken))) {
        throw new Refusal(401, 'signed_out', "That isn't the operator's token.");
      }
    },
  };

  app.decorateRequest('member', null);
  app.decorateRequest('viewer', null);
  app.addHook('onRoute', (route) => {
    const guard = guards[route.config?.access ?? 'member'];
    if (!guard) throw new Error(`${route.url} asks for an unknown access`);
    route.onRequest = [route.onRequest ?? [], guard].flat();
  });
}
