import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { buildServer } from '../build.js';
import { online } from './support/chat.js';
import { createClient } from './support/client.js';
import { LISBON } from './support/places.js';
import { namesOf, titlesNear } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { startEmbedded } from '../platform/database/embedded.js';
import { migratorFor } from '../platform/database/migrate.js';

async function buildOverFirstRelease(settings, options) {
  const embedded = settings.databaseUrl ? null : await startEmbedded(settings.dataDir);
  const pool = new pg.Pool(embedded?.poolOptions ?? { connectionString: settings.databaseUrl });
  try {
    const { error, results } = await migratorFor(new Kysely({ dialect: new PostgresDialect({ pool }) })).migrateTo(
      '008_video.sql',
    );
    assert.deepEqual([error, results.length], [undefined, 8]);
    await pool.query(await readFile(new URL('support/firstRelease.sql', import.meta.url), 'utf8'));
  } finally {
    await pool.end();
    await embedded?.stop();
  }
  return buildServer(settings, options);
}

const server = serverForFile({ build: buildOverFirstRelease });

const signIn = async (name) => createClient(server.url, await server.tokenFor(`${name}@example.com`));

test('what version 1.0.0 stored is whole, in order and in use after an upgrade', async () => {
  const [ana, bea, cat, moderator] = await Promise.all(['ana', 'bea', 'cat', 'moderator'].map(signIn));
  assert.equal((await ana.ok.get('/me')).profile.bio, 'A sample');
  assert.deepEqual(namesOf((await ana.ok.get('/blocks')).people), ['Dee']);

  const inbox = async (member) =>
    (await member.ok.get('/chats')).chats.map(({ title, lastMessage, unread }) => [title, lastMessage?.body, unread]);
  assert.deepEqual(await inbox(ana), [
    ['Bea', 'Ten?', 1],
    ['Owls + 1', undefined, 0],
    ['Owls', 'Who is out?', 1],
  ]);
  assert.deepEqual(await inbox(cat), [
    ['Owls', 'Me', 1],
    ['Owls + 1', undefined, 0],
  ]);
  const [matchChat, nightChat] = await (await online(ana)).chatIds();
  assert.deepEqual(await ana.reads(matchChat), ['Olá!', 'Ten?']);
  await ana.say(nightChat, 'Here');
  assert.deepEqual((await inbox(cat))[0], ['Owls + 1', 'Here', 1]);

  const {
    squads: [squad],
  } = await ana.ok.get('/squads');
  assert.deepEqual([squad.name, squad.inviteCode, namesOf(squad.members)], ['Owls', 'ABC234', ['Cat', 'Ana']]);
  for (const member of [ana, bea]) {
    assert.deepEqual(
      (await member.ok.get('/squads')).nights.map(({ chatId }) => chatId),
      [nightChat],
    );
  }

  assert.deepEqual(await titlesNear(cat, LISBON), ['Stroll', 'Drinks']);
  assert.deepEqual(await titlesNear(cat, LISBON, 'category=walk'), ['Stroll']);
  assert.deepEqual(await titlesNear(ana, LISBON), ['Drinks']);
  const {
    plans: [joined],
  } = await ana.ok.get('/plans/mine');
  assert.deepEqual(namesOf((await cat.ok.post(`/plans/${joined.id}/join`)).attendees), ['Bea', 'Ana', 'Cat']);

  const { reports } = await moderator.ok.get('/moderation/reports');
  assert.deepEqual(
    reports.map(({ note, evidence }) => [note, evidence.text.name]),
    [
      ['Suspended', 'Eve'],
      ['Minor', 'Bea'],
      ['Ordinary', 'Dee'],
    ],
  );
  const {
    people: [eve],
  } = await moderator.ok.get('/moderation/suspensions');
  assert.deepEqual(
    [eve.name, eve.openReports, eve.history],
    [
      'Eve',
      1,
      [
        {
          action: 'suspend',
          targetType: 'profile',
          reason: 'spam',
          moderator: 'moderator@example.com',
          decidedAt: '2027-01-06T15:00:00.000Z',
        },
      ],
    ],
  );

  await bea.ok.post('/blocks', { userId: (await ana.ok.get('/me')).id });
  assert.deepEqual(namesOf((await ana.ok.get('/matches/past')).people), ['Bea']);
});
