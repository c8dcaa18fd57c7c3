import { nightKey } from '@tonight/rules/night';
import { PHRASES } from '@tonight/rules/phrases';
import { pingAllowance, pingsLeftOf } from '@tonight/rules/pings';
import { tierAt } from '@tonight/rules/tiers';

import { createMatch, openMatch } from './matches.js';
import { between, storedPingState } from './pairs.js';
import { asMember } from '../accounts/asMember.js';
import { afterCommit } from '../platform/database/transaction.js';
import { Refusal, notFound } from '../platform/refusal.js';
import { listedMemberFor, notHidden, personView } from '../profiles/people.js';

async function isBarred(tx, fromId, toId) {
  const bars = tx.selectFrom('pingBars').selectAll().where('fromId', '=', fromId).where('toId', '=', toId);
  return Boolean(await bars.executeTakeFirst());
}

async function announcePing(app, tx, fromId, toId) {
  const shown = tx.selectFrom('listedMembers').selectAll().where('id', '=', fromId).where(notHidden(toId, fromId));
  const sender = await shown.executeTakeFirst();
  if (sender) afterCommit(tx, () => app.sockets.tell([toId], 'ping:new', { person: personView(app, sender) }));
}

export async function sendPing(app, fromId, toId) {
  const inReach = await app.feed.canPing(fromId, toId);

  async function ping(tx) {
    if (!(await listedMemberFor(tx, fromId, toId))) throw notFound('person');

    const now = app.clock.now();
    const account = await tx.selectFrom('accounts').selectAll().where('id', '=', fromId).executeTakeFirst();
    const tier = tierAt(account, now);
    const allowance = pingAllowance(account, now);
    const state = await storedPingState(tx, fromId, toId);
    if (state === 'sent' || state === 'matched') {
      return { pingsLeft: pingsLeftOf(allowance, tier), match: (await openMatch(tx, fromId, toId)) ?? null };
    }

    if (!inReach || (await isBarred(tx, fromId, toId))) throw notFound('person');
    if (pingsLeftOf(allowance, tier) === 0) throw new Refusal(429, 'no_pings_left', PHRASES.noPingsLeft);

    const spent = { ...allowance, pingsUsed: allowance.pingsUsed + 1 };
    await tx.updateTable('users').set(spent).where('id', '=', fromId).execute();
    await tx
      .insertInto('pings')
      .values({ fromId, toId, createdAt: now, night: nightKey(now, account.timezone) })
      .execute();
    await tx.deleteFrom('pingBars').where(between(fromId, toId)).execute();

    if (state === 'none') await announcePing(app, tx, fromId, toId);
    const match = state === 'received' ? await createMatch(app, tx, [fromId, toId]) : null;
    return { pingsLeft: pingsLeftOf(spent, tier), match };
  }
  // With both locked, crossing pings see each other, and a block can't slip in between.
  return asMember(app, fromId, ping, toId);
}
