import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';

import { matchedPair } from './support/chat.js';
import { matchUp } from './support/members.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const moderator = () => server.member({ email: 'moderator@example.com', step: 'age' });
const pastOf = async (member) => (await member.ok.get('/matches/past')).people;
const report = (reporter, { id }) =>
  reporter.ok.post('/reports', { targetType: 'profile', targetId: id, reason: 'threats' });
const reportOn = async ({ id }) =>
  (await (await moderator()).ok.get('/moderation/reports')).reports.find(({ targetId }) => targetId === id);

const ENDINGS = {
  'an unmatch': ({ bea, matchId }) => bea.ok.delete(`/matches/${matchId}`),
  'a block': ({ ana, bea }) => bea.ok.post('/blocks', { userId: ana.id }),
  'a suspension': async ({ bea }) => {
    for (let reporters = 0; reporters < 3; reporters++) await report(await server.member(), bea);
  },
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`${ending} leaves the same entry among past matches, for 30 days`, async () => {
    const pair = await matchedPair(server);
    const { ana, bea } = pair;
    const now = server.clock.now();
    assert.deepEqual(await pastOf(ana), []);

    await end(pair);
    server.clock.advance(29 * DAY_MS);
    const [{ matchedAt, ...person }] = await pastOf(ana);
    assert.deepEqual(person, { id: bea.id, firstName: 'Bea' });
    assert.ok(new Date(matchedAt) <= now, 'the time is that of the match, not of its end');
    server.clock.advance(DAY_MS);
    assert.deepEqual(await pastOf(ana), []);
  });
}

test('someone who blocks and then renames themselves keeps the old name, and has no entry for the blocked', async () => {
  const pair = await matchedPair(server);
  await ENDINGS['a block'](pair);
  await pair.bea.ok.patch('/profile', { name: 'Zoe' });
  assert.equal((await pastOf(pair.ana))[0].firstName, 'Bea');
  assert.deepEqual(await pastOf(pair.bea), []);
});

test('matching again takes the entry away, and a second ending leaves only one', async () => {
  const pair = await matchedPair(server);
  const { ana, bea } = pair;
  await ENDINGS['an unmatch'](pair);
  const again = await matchUp(bea, ana);
  assert.deepEqual(await pastOf(ana), []);
  await ana.ok.delete(`/matches/${again.id}`);
  assert.equal((await pastOf(ana)).length, 1);
});

test("a report of a past match carries their latest messages, and none of the reporter's or of another chat", async () => {
  const pair = await matchedPair(server);
  const { ana, bea, chatId } = pair;
  const texts = Array.from({ length: LIMITS.reportedMessages + 1 }, (_, index) => `Line ${index}`);
  for (const text of texts) await bea.say(chatId, text);
  await ana.say(chatId, 'Stop');
  await bea.say((await matchUp(bea, await server.member({ at: pair.at }))).chatId, 'Private');
  await ENDINGS['a block'](pair);

  await report(ana, bea);
  assert.equal((await reportOn(bea)).evidence.text.messages, texts.slice(1).join('\n\n'));
  assert.deepEqual(await pastOf(ana), []);
});
