import { idField } from '@tonight/rules/schemas/fields';
import { z } from 'zod';

import { openMatch, partWays, unmatch } from './matches.js';
import { sendPing } from './send.js';
import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { notFound } from '../platform/refusal.js';

const pingReply = z.object({
  pingsLeft: z.int().nullable(),
  match: z.object({ id: z.string(), chatId: z.string() }).nullable(),
});

export default async function pingRoutes(app) {
  app.post(
    '/pings',
    { schema: { body: z.object({ toId: idField }), response: { 200: pingReply } } },
    ({ member, body }) => sendPing(app, member.id, body.toId),
  );

  app.delete('/matches/:id', { schema: { params: z.object({ id: idField }) } }, ({ member, params }) =>
    inTransaction(app, async (tx) => {
      const match = await tx.selectFrom('matches').selectAll().where('id', '=', params.id).executeTakeFirst();
      const pair = [match?.userA, match?.userB];
      if (!pair.includes(member.id)) throw notFound('match');
      await lockMembers(tx, pair);
      if ((await openMatch(tx, ...pair))?.id !== match.id) throw notFound('match');
      await unmatch(
        app,
        tx,
        member.id,
        pair.find((id) => id !== member.id),
      );
      return {};
    }),
  );

  app.lifecycle.on('blocked', (tx, { blockerId, blockedId }) => partWays(app, tx, blockerId, blockedId));

  // Otherwise an answer to that ping would match the reporter with someone hidden from them.
  app.lifecycle.on('reported', async (tx, { reporterId, accusedId, targetType }) => {
    if (targetType !== 'profile' || (await openMatch(tx, reporterId, accusedId))) return;
    await tx.deleteFrom('pings').where('fromId', '=', reporterId).where('toId', '=', accusedId).execute();
  });
}
