import { hash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@tonight/rules/durations';

import { afterCommit } from '../platform/database/transaction.js';

const SESSION_MS = 180 * DAY_MS;
// 132 bits.
const HASH_LENGTH = 22;
export const SESSIONS_A_MEMBER = 20;

/** Only this hash is stored, so a copy of the database signs nobody in. */
export const hashOfToken = (token) => hash('sha256', token, 'base64url').slice(0, HASH_LENGTH);

export function bearerToken(request) {
  const { authorization = '' } = request.headers;
  return authorization.slice(0, 7).toLowerCase() === 'bearer ' ? authorization.slice(7) : '';
}

/** Ends the oldest sign-ins, their sockets too, until the member has room for one more. */
export async function makeRoomForSession(app, tx, userId) {
  const own = tx.selectFrom('sessions').select('tokenHash').where('userId', '=', userId);
  const ended = await tx
    .deleteFrom('sessions')
    .where('tokenHash', 'in', own.orderBy('expiresAt', 'desc').offset(SESSIONS_A_MEMBER - 1))
    .returning('tokenHash')
    .execute();
  for (const { tokenHash } of ended) afterCommit(tx, () => app.sockets.disconnectSession(tokenHash));
}

export async function issueToken(tx, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ tokenHash: hashOfToken(token), userId, expiresAt: new Date(now.getTime() + SESSION_MS) })
    .execute();
  return token;
}
