import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';
import { sql } from 'kysely';

import { groupOfThree } from './support/chat.js';
import { pagesOf } from './support/pages.js';
import { membersNamed } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { EVENING } from './support/start.js';
import { createChat } from '../chat/createChat.js';
import { addChatMember, removeChatMember } from '../chat/membership.js';
import { inTransaction } from '../platform/database/transaction.js';

const server = serverForFile();

const insert = (table, rows) => server.app().db.insertInto(table).values(rows).execute();
const secondsIn = (seconds) => new Date(Date.parse(EVENING) + seconds * 1000);
const idsIn = async (...list) => (await pagesOf(...list)).flat().map(({ id }) => id);
const latestFirst = (rows) => rows.toSorted((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1)).map(({ id }) => id);
const moderator = () => server.member({ email: 'moderator@example.com', step: 'age' });

test('the inbox goes by the last message that the member may see, on every page', async () => {
  const [bea, foe] = await membersNamed(server, 'Bea Foe');
  // Few different times, so that ties fall across the ends of pages.
  const second = fc.noBias(fc.integer({ min: 1, max: 40 }));
  const chat = fc.record({
    joined: second,
    fromBea: fc.option(second),
    fromFoe: fc.option(second, { freq: 2 }),
    closed: fc.constantFrom(null, null, null, EVENING),
  });

  for (const [seed, count] of [100, 101, 140, 420].entries()) {
    const ana = await server.member();
    await ana.ok.post('/blocks', { userId: foe.id });
    const chats = fc
      .sample(chat, { seed, numRuns: count })
      .map((one) => ({ ...one, id: randomUUID(), closed: count > 101 ? one.closed : null }));
    const message = (chatId, { id }, at) => ({
      chatId,
      senderId: id,
      clientId: randomUUID(),
      type: 'text',
      body: 'Hi',
      sentAt: secondsIn(at),
    });
    await insert(
      'chats',
      chats.map(({ id, closed }) => ({ id, kind: 'night', createdAt: EVENING, closedAt: closed })),
    );
    await insert(
      'chatMembers',
      chats.flatMap(({ id, joined }) =>
        [ana, bea, foe].map((member) => ({ chatId: id, userId: member.id, joinedAt: secondsIn(joined) })),
      ),
    );
    await insert(
      'messages',
      chats
        .flatMap(({ id, fromBea, fromFoe }) => [
          fromBea && message(id, bea, fromBea),
          fromFoe && message(id, foe, fromFoe + 20.5),
        ])
        .filter(Boolean),
    );

    const open = chats.filter(({ closed }) => !closed);
    const pages = await pagesOf(ana, '/chats', 'chats');
    assert.equal(pages.length, Math.ceil(open.length / 100));
    assert.deepEqual(
      pages.flat().map(({ id, unread }) => [id, unread]),
      latestFirst(open.map(({ id, joined, fromBea }) => ({ id, at: fromBea ?? joined }))).map((id) => [
        id,
        open.find((one) => one.id === id).fromBea ? 1 : 0,
      ]),
    );
  }
});

test('a new message, or coming back to a group, brings its chat from past the first page to the top', async () => {
  const { ana, bea, chatId } = await groupOfThree(server);
  const app = server.app();
  async function bury() {
    server.clock.advance(1000);
    for (let n = 0; n < 102; n++)
      await createChat(app.db, { kind: 'night', memberIds: [ana.id], now: server.clock.now() });
    server.clock.advance(1000);
    assert.ok(!(await ana.chatIds()).includes(chatId));
  }
  await bury();
  await bea.say(chatId, 'Still on?');
  assert.equal((await ana.chatIds())[0], chatId);

  await inTransaction(app, (tx) => removeChatMember(app, tx, chatId, ana.id));
  await bury();
  await inTransaction(app, (tx) => addChatMember(app, tx, chatId, ana.id));
  assert.equal((await ana.chatIds())[0], chatId);
});

test('the blocked and the suspended are listed latest first, without gaps or repeats', async () => {
  const ana = await server.member();
  const people = Array.from({ length: 230 }, (_, n) => ({ id: randomUUID(), at: secondsIn(n % 7) }));
  const ids = people.map(({ id }) => id);
  const profile = {
    name: 'Sample',
    bio: '',
    photoKeys: ['sample'],
    intents: [],
    gender: 'man',
    seeGenders: [],
    city: '',
  };
  await insert(
    'users',
    ids.map((id) => ({ id, birthDate: '1990-01-01', timezone: 'UTC', createdAt: EVENING })),
  );
  await insert(
    'profiles',
    ids.map((userId) => ({ userId, ...profile })),
  );
  await insert(
    'blocks',
    people.map(({ id, at }) => ({ blockerId: ana.id, blockedId: id, createdAt: at })),
  );
  assert.deepEqual(await idsIn(ana, '/blocks', 'people'), latestFirst(people));

  await sql`
    update users set suspended_at = blocks.created_at, suspended_by = 'moderator'
    from blocks where blocker_id = ${ana.id} and id = blocked_id`.execute(server.app().db);
  assert.deepEqual(await idsIn(await moderator(), '/moderation/suspensions', 'people'), latestFirst(people));
});

test("a long queue pages without gaps or repeats, and a report's place follows its accused", async () => {
  const [[reporter, often, once], mod] = [await membersNamed(server, 'Reporter Often Once'), await moderator()];
  const about = ({ id }, createdAt) => ({
    ...{ id: randomUUID(), reporterId: reporter.id, accusedId: id, targetType: 'plan', targetId: randomUUID() },
    ...{ reason: 'spam', evidence: '{}', createdAt },
  });
  const older = Array.from({ length: 230 }, () => about(often, secondsIn(0)));
  const [newer, decisive, last] = [1, 2, 3].map((seconds) => about(once, secondsIn(seconds)));
  const olderIds = older.map(({ id }) => id).sort();
  const queue = () => idsIn(mod, '/moderation/reports', 'reports');
  const suspendOver = async (report) => {
    await insert('reports', report);
    await mod.ok.post(`/moderation/reports/${report.id}`, { action: 'suspend' });
  };
  await insert('reports', [...older, newer]);
  assert.deepEqual(await queue(), [...olderIds, newer.id]);

  await suspendOver(decisive);
  assert.deepEqual(await queue(), [newer.id, ...olderIds]);
  await mod.ok.delete(`/moderation/suspensions/${once.id}`);
  assert.deepEqual(await queue(), [...olderIds, newer.id]);

  await suspendOver(last);
  await once.ok.delete('/me');
  await server.app().jobs.run('erase deleted accounts');
  assert.deepEqual(await queue(), [...olderIds, newer.id], 'an erased member is no longer suspended');
  assert.equal((await mod.ok.get('/moderation/reports?cursor=')).reports[0].id, olderIds[0]);
  assert.equal((await mod.get('/moderation/reports?cursor=next')).status, 400);
});
