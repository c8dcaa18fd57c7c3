import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { online } from './support/chat.js';
import { eventually } from './support/client.js';
import { matchUp } from './support/members.js';
import { freshPlace } from './support/places.js';
import { membersNamed, namesOf } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { formSquad } from './support/squads.js';
import { EVENING } from './support/start.js';

const server = serverForFile({ env: { RATE_LIMITS: 'on' } });

const people = (names) => membersNamed(server, names, { at: freshPlace() });
const statusOf = async (reply) => (await reply).status;
const joinBy = (member, { inviteCode }) => member.post('/squads/join', { inviteCode });
const block = async (member, other) => (await member.ok.post('/blocks', { userId: other.id })).notices;
const nightsOf = async (member) => (await member.ok.get('/squads')).nights;
async function roll(member, { path }) {
  return (await member.ok.get(path)).members.map(({ firstName, state }) => `${firstName} ${state}`);
}

describe('a squad', () => {
  test('is joined by its code in any case, and its states are live until 05:00', async (t) => {
    t.after(() => server.clock.set(EVENING));
    const [ana, bea] = await people('Ana Bea');
    const squad = await formSquad('Owls', ana);
    assert.match(squad.inviteCode, /^[A-Z2-9]{6}$/);
    assert.equal(await statusOf(bea.get(squad.path)), 404);
    await Promise.all([ana, bea].map(online));
    await ana.say(squad.chatId, 'Before');
    await bea.ok.post('/squads/join', { inviteCode: ` ${squad.inviteCode.toLowerCase()} ` });
    await ana.say(squad.chatId, 'After');
    assert.deepEqual(await bea.reads(squad.chatId), ['After']);

    await bea.ok.put(`${squad.path}/state`, { state: 'late' });
    await eventually(() => ana.socket.heard('squad:state').length);
    assert.deepEqual(ana.socket.heard('squad:state'), [{ squadId: squad.id, userId: bea.id, state: 'late' }]);
    assert.equal(await statusOf(joinBy(bea, squad)), 200);
    assert.equal(await statusOf(bea.put(`${squad.path}/state`, { state: 'invited' })), 400);
    server.clock.set('2027-01-07T04:59:00Z');
    assert.deepEqual(await roll(ana, squad), ['Ana in', 'Bea late']);
    server.clock.set('2027-01-07T05:00:00Z');
    assert.deepEqual(await roll(ana, squad), ['Ana in', 'Bea in']);
  });

  test('invites only matches, who get neither code nor chat until they accept', async () => {
    const [ana, bea, cat] = await people('Ana Bea Cat');
    const squad = await formSquad('Owls', ana);
    const invite = (other) => ana.post(`${squad.path}/invite`, { userId: other.id });
    assert.equal(await statusOf(invite(bea)), 404);
    for (const other of [bea, cat]) await matchUp(ana, other).then(() => invite(other));
    const seen = await bea.ok.get(squad.path);
    assert.deepEqual([seen.role, seen.inviteCode, seen.chatId], ['invited', null, null]);
    assert.equal(await statusOf(bea.get(`/chats/${squad.chatId}/messages`)), 404);
    assert.equal(await statusOf(bea.post(`${squad.path}/invite`, { userId: ana.id })), 403);

    assert.equal((await bea.ok.put(`${squad.path}/state`, { state: 'in' })).chatId, squad.chatId);
    assert.deepEqual(await roll(ana, squad), ['Ana in', 'Bea in', 'Cat invited']);
    await cat.ok.post(`${squad.path}/leave`);
    assert.deepEqual(await roll(ana, squad), ['Ana in', 'Bea in']);
  });

  test('only its owner removes people and replaces the code, and a removal replaces it too', async () => {
    const [ana, bea, cat] = await people('Ana Bea Cat');
    const squad = await formSquad('Owls', ana, bea);
    assert.equal(await statusOf(bea.post(`${squad.path}/code`)), 403);
    assert.equal(await statusOf(bea.delete(`${squad.path}/members/${ana.id}`)), 403);
    const renewed = await ana.ok.post(`${squad.path}/code`);
    assert.equal(await statusOf(joinBy(cat, squad)), 404);

    await ana.ok.delete(`${squad.path}/members/${bea.id}`);
    for (const reply of [bea.get(squad.path), bea.get(`/chats/${squad.chatId}/messages`), joinBy(bea, renewed)]) {
      assert.equal(await statusOf(reply), 404);
    }
  });

  test('passes on when its owner leaves or deletes the account, and ends with its last member', async () => {
    const [ana, bea, cat] = await people('Ana Bea Cat');
    const squad = await formSquad('Owls', ana, bea, cat);
    await ana.ok.post(`${squad.path}/leave`);
    assert.equal((await bea.ok.get(squad.path)).role, 'owner');
    await bea.ok.delete('/me');
    await server.app().db.deleteFrom('users').where('id', '=', bea.id).execute();
    const left = await cat.ok.get(squad.path);
    assert.deepEqual([left.role, namesOf(left.members)], ['owner', ['Cat']]);
    await cat.ok.post(`${squad.path}/leave`);
    assert.equal(await statusOf(joinBy(ana, squad)), 404);
  });

  test('holds 20 under racing joins', async () => {
    const [owner, ...others] = await Promise.all(Array.from({ length: 23 }, () => server.member()));
    const squad = await formSquad('Crowd', owner);
    const statuses = await Promise.all(others.map((other) => statusOf(joinBy(other, squad))));
    assert.deepEqual([statuses.filter((status) => status === 409).length, (await roll(owner, squad)).length], [3, 20]);
  });

  test("can't be found by guessing: the eleventh code in an hour is refused, even the right one", async () => {
    const [ana, bea] = await people('Ana Bea');
    const [squad, own] = [await formSquad('Owls', ana), await formSquad('Larks', bea)];
    for (let guess = 0; guess < 10; guess++)
      assert.equal(await statusOf(joinBy(bea, { inviteCode: `00000${guess}` })), 404);
    assert.equal(await statusOf(joinBy(bea, squad)), 429);
    assert.equal(await statusOf(bea.post(`${own.path}/nights`, { inviteCode: squad.inviteCode })), 429);
  });
});

describe('blocks and suspension', () => {
  test("two in a third member's squad, with sockets open, get none of each other's events", async () => {
    const [cat, ana, bea] = await people('Cat Ana Bea');
    const squad = await formSquad('Owls', cat, ana, bea);
    await Promise.all([ana, bea, cat].map(online));
    assert.match((await block(ana, bea)).join(), /the squad "Owls"/);
    assert.deepEqual(await block(bea, ana), []);

    for (const member of [ana, bea]) {
      await member.ok.put(`${squad.path}/state`, { state: 'ready' });
      await member.say(squad.chatId, 'On my way');
    }
    await eventually(
      () => cat.socket.heard('squad:state').length === 2 && cat.socket.heard('message:new').length === 2,
    );
    for (const member of [ana, bea]) {
      await member.caughtUp();
      assert.deepEqual(
        member.socket.heard('squad:state').map(({ userId }) => userId),
        [member.id],
      );
      assert.deepEqual(
        member.socket.heard('message:new').map(({ senderId }) => senderId),
        [member.id],
      );
    }
    assert.deepEqual(
      [await roll(ana, squad), await roll(bea, squad)],
      [
        ['Cat in', 'Ana ready'],
        ['Cat in', 'Bea ready'],
      ],
    );
  });

  test('a block with the owner, from either side, removes the other, and the code then looks wrong', async () => {
    const [ana, bea, cat] = await people('Ana Bea Cat');
    const squad = await formSquad('Owls', ana, bea, cat);
    assert.deepEqual([await block(ana, bea), await block(cat, ana)], [[], []]);
    assert.deepEqual(await roll(ana, squad), ['Ana in']);
    const wrong = await joinBy(bea, { inviteCode: '000000' });
    for (const member of [bea, cat]) {
      assert.deepEqual((await joinBy(member, squad)).body, wrong.body);
      assert.equal(await statusOf(member.get(`/chats/${squad.chatId}/messages`)), 404);
    }
  });

  test('an invitation never reaches someone in a block with a member, and its sender is not told', async () => {
    const [ana, bea, cat] = await people('Ana Bea Cat');
    const squad = await formSquad('Owls', ana, bea);
    await Promise.all([matchUp(ana, cat), block(cat, bea)]);
    await ana.ok.post(`${squad.path}/invite`, { userId: cat.id });
    const night = await ana.ok.post(`${squad.path}/nights`, { userId: cat.id });
    assert.deepEqual(await cat.ok.get('/squads'), { squads: [], nights: [] });
    for (const reply of [cat.put(`${squad.path}/state`, { state: 'in' }), cat.post(`/nights/${night.id}/accept`)]) {
      assert.equal(await statusOf(reply), 404);
    }
    assert.deepEqual(await roll(bea, squad), ['Ana in', 'Bea in']);
  });

  test('of a blocked pair who race to join, one gets in', async () => {
    const [cat, ana, bea] = await people('Cat Ana Bea');
    await block(ana, bea);
    for (let round = 0; round < 8; round++) {
      const squad = await formSquad('Owls', cat);
      assert.deepEqual(
        (await Promise.all([ana, bea].map((member) => statusOf(joinBy(member, squad))))).sort(),
        [200, 404],
      );
    }
  });

  test('a suspended owner is hidden, and nobody new can join', async () => {
    const [ana, bea, ...reporters] = await people('Ana Bea C D E');
    const squad = await formSquad('Owls', ana, bea);
    for (const reporter of reporters)
      await reporter.ok.post('/reports', { targetType: 'profile', targetId: ana.id, reason: 'spam' });
    assert.deepEqual(await roll(bea, squad), ['Bea in']);
    assert.equal(await statusOf(joinBy(await server.member(), squad)), 404);
  });
});

describe('a Squad night', () => {
  async function twoPairs() {
    const [ana, bea, cat, dee] = await people('Ana Bea Cat Dee');
    const [owls, larks] = [await formSquad('Owls', ana, bea), await formSquad('Larks', cat, dee)];
    return { ana, bea, cat, dee, owls, larks };
  }

  test("with another squad is accepted by that squad's owner, once, and opens a new chat for all four", async () => {
    const { ana, bea, cat, dee, owls, larks } = await twoPairs();
    await Promise.all([ana, bea, cat, dee].map(online));
    await ana.say(owls.chatId, 'Just between us');
    const propose = () => bea.ok.post(`${owls.path}/nights`, { inviteCode: larks.inviteCode });
    const { id, title } = await propose();
    assert.deepEqual([title, (await propose()).id], ['Owls + Larks', id]);
    assert.deepEqual(
      (await nightsOf(cat)).map(({ state, person }) => [state, person.id]),
      [['received', bea.id]],
    );
    for (const member of [ana, bea, dee]) assert.equal(await statusOf(member.post(`/nights/${id}/accept`)), 404);

    const answers = await Promise.all([cat, cat].map((member) => member.post(`/nights/${id}/accept`)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 404]);
    const [{ chatId }] = await nightsOf(dee);
    await ana.say(chatId, 'Hello all');
    for (const member of [bea, cat, dee]) assert.deepEqual(await member.reads(chatId), ['Hello all']);

    await cat.ok.delete(`${larks.path}/members/${dee.id}`);
    await bea.ok.post(`/nights/${id}/leave`);
    for (const member of [bea, dee]) assert.equal(await statusOf(member.get(`/chats/${chatId}/messages`)), 404);
    assert.equal((await nightsOf(ana)).length, 1);
  });

  test('with a match may bring a squad of their own, unless that would join a blocked pair', async () => {
    const { ana, bea, cat, dee, owls, larks } = await twoPairs();
    const propose = () => ana.post(`${owls.path}/nights`, { userId: cat.id });
    assert.equal(await statusOf(propose()), 404);
    await matchUp(ana, cat);
    const accept = async (body) => cat.post(`/nights/${(await propose()).body.id}/accept`, body);
    assert.equal(await statusOf(accept({ squadId: randomUUID() })), 404);
    assert.deepEqual(await nightsOf(bea), [], 'an open invitation names a match, so only its sender sees it');
    assert.equal((await accept({ squadId: larks.id })).body.title, 'Owls + Larks');

    assert.match((await block(dee, bea)).join(), /the Squad night "Owls \+ Larks"/);
    assert.equal(await statusOf(accept({ squadId: larks.id })), 404);
    assert.equal((await accept()).body.title, 'Owls + 1');
    assert.deepEqual([(await nightsOf(bea)).length, (await nightsOf(dee)).length], [2, 1]);
  });

  test('can be declined, and invitations end with the match', async () => {
    const { ana, cat, owls } = await twoPairs();
    await matchUp(ana, cat);
    const propose = () => ana.ok.post(`${owls.path}/nights`, { userId: cat.id });
    await cat.ok.post(`/nights/${(await propose()).id}/leave`);
    assert.deepEqual(await nightsOf(ana), []);

    await Promise.all([propose(), ana.ok.post(`${owls.path}/invite`, { userId: cat.id })]);
    await block(cat, ana);
    await cat.ok.delete(`/blocks/${ana.id}`);
    assert.deepEqual([await nightsOf(cat), await roll(ana, owls)], [[], ['Ana in', 'Bea in']]);
  });
});
