import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@tonight/rules/durations';

import { groupOfThree, matchedPair, online, textMessage } from './support/chat.js';
import { eventually } from './support/client.js';
import { matchUp } from './support/members.js';
import { serverForFile } from './support/server.js';
import { addChatMember, removeChatMember } from '../chat/membership.js';
import { inTransaction } from '../platform/database/transaction.js';

const server = serverForFile();
const change = (work) => inTransaction(server.app(), (tx) => work(server.app(), tx));
const report = (member, targetType, targetId) => member.post('/reports', { targetType, targetId, reason: 'spam' });
const setUser = (id, fields) => server.app().db.updateTable('users').set(fields).where('id', '=', id).execute();
const bodiesHeard = ({ socket }) => socket.heard('message:new').map(({ body }) => body);

async function assertShutOut(member, chatId, messageId) {
  assert.ok(!(await member.chatIds()).includes(chatId));
  assert.equal((await member.get(`/chats/${chatId}`)).status, 404);
  assert.equal((await member.get(`/chats/${chatId}/messages`)).status, 404);
  assert.equal((await member.post(`/chats/${chatId}/read`, { until: server.clock.now() })).status, 404);
  assert.equal((await member.say(chatId, 'Hello?')).error.code, 'not_found');
  const receipt = await member.socket.emitWithAck('message:state', { id: messageId, state: 'delivered' });
  assert.equal(receipt.error.code, 'not_found');
}

describe('Messages', () => {
  test('a message reaches both, and is delivered once the other side says so', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    const first = (await ana.say(chatId, '  Olá\r\n<b>Bea</b> ')).message;
    const { message } = await ana.say(chatId, 'Drinks?');
    assert.deepEqual([first.body, first.senderName, first.state], ['Olá\n<b>Bea</b>', 'Ana', 'sent']);
    await ana.socket.emitWithAck('message:state', { id: message.id, state: 'delivered' });
    await bea.caughtUp();
    for (const { socket } of [ana, bea]) assert.deepEqual(socket.heard('message:new'), [first, message]);
    assert.deepEqual(ana.socket.heard('message:state'), []);

    await bea.socket.emitWithAck('message:state', { id: message.id, state: 'delivered' });
    await eventually(() => ana.socket.heard('message:state').length === 2);
    const { messages } = await ana.ok.get(`/chats/${chatId}/messages`);
    assert.deepEqual(
      messages,
      [first, message].map((sent) => ({ ...sent, state: 'delivered' })),
    );
  });

  test('a resend never doubles, even from two sockets at once; equal texts stay apart', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    const outgoing = textMessage(chatId, 'On my way');
    const sockets = [ana.socket, await ana.connect()];
    const [one, other] = await Promise.all(sockets.map((socket) => socket.emitWithAck('message:send', outgoing)));
    assert.deepEqual(one, other);
    await ana.say(chatId, 'On my way');
    await bea.caughtUp();
    assert.deepEqual(await bea.reads(chatId), ['On my way', 'On my way']);
    assert.equal(bodiesHeard(bea).length, 2);
  });

  test('bad input is refused with a sentence', async () => {
    const { ana, chatId } = await matchedPair(server);
    const refusal = async (payload) => (await ana.socket.emitWithAck('message:send', payload)).error?.message;
    assert.equal(await refusal(textMessage(chatId, ' \n ')), 'Write a message first.');
    assert.equal(await refusal(textMessage(chatId, '🎉'.repeat(2001))), 'A message can be up to 2000 characters.');
    assert.match(await refusal(textMessage(chatId, 'a\0b')), /can't be saved/);
    assert.match(await refusal({ ...textMessage(chatId, 'Hi'), type: 'photo' }), /text or video/);
    assert.match(await refusal({ ...textMessage(chatId, 'Hi'), clientId: '1' }), /isn't valid/);
    assert.equal(await refusal(textMessage(chatId, '🎉'.repeat(2000))), undefined);
    for (const path of ['/chats', `/chats/${chatId}/messages`]) {
      assert.equal((await ana.get(`${path}?cursor=nonsense`)).status, 400);
    }
  });

  test('history pages from the newest, with nothing lost when both write at once', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    const numbers = Array.from({ length: 55 }, (_, index) => String(index));
    await Promise.all([ana, bea].flatMap((member) => numbers.map((body) => member.say(chatId, body))));
    const all = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.ok.get(`/chats/${chatId}/messages?cursor=${cursor}`);
      all.unshift(...page.messages);
      cursor = page.nextCursor;
    }
    for (const { id } of [ana, bea]) {
      assert.deepEqual(
        all.filter(({ senderId }) => senderId === id).map(({ body }) => body),
        numbers,
      );
    }
  });

  test('the list is by last message, with unread counts', async () => {
    const { ana, bea, chatId, matchId, at } = await matchedPair(server);
    const newer = await matchUp(ana, await server.member({ at }));
    assert.deepEqual(await ana.chatIds(), [newer.chatId, chatId]);
    const first = (await bea.say(chatId, 'One')).message;
    const { message } = await bea.say(chatId, 'Two');
    const [top] = (await ana.ok.get('/chats')).chats;
    assert.deepEqual(
      [top.title, top.person.id, top.matchId, top.lastMessage, top.unread],
      ['Bea', bea.id, matchId, message, 2],
    );
    assert.equal((await bea.ok.get(`/chats/${chatId}`)).unread, 0);

    const unreadAfter = async (until) => {
      await ana.ok.post(`/chats/${chatId}/read`, { until });
      return (await ana.ok.get(`/chats/${chatId}`)).unread;
    };
    assert.equal(await unreadAfter(first.sentAt), 1);
    assert.equal(await unreadAfter('2099-01-01T00:00:00Z'), 0);
    await bea.say(chatId, 'Three');
    assert.equal(await unreadAfter(first.sentAt), 1);
  });
});

describe('Who is kept out', () => {
  test('Acceptance check 7: after a block, messages are refused and the two are hidden, both ways', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    const { message } = await bea.say(chatId, 'Before');
    await ana.ok.post('/blocks', { userId: bea.id });
    for (const member of [ana, bea]) {
      await assertShutOut(member, chatId, message.id);
      assert.deepEqual(await member.sees(), []);
      assert.deepEqual(bodiesHeard(member), ['Before']);
      assert.deepEqual(member.socket.heard('chat:changed')[0], { id: chatId });
    }
    assert.equal((await report(ana, 'message', message.id)).status, 200);
  });

  test('a stranger can neither open a chat nor report from it', async () => {
    const { ana, chatId } = await matchedPair(server);
    const { message } = await ana.say(chatId, 'Private');
    const stranger = await online(await server.member());
    await assertShutOut(stranger, chatId, message.id);
    assert.equal((await report(stranger, 'message', message.id)).status, 404);
  });

  test('an unmatch closes the chat; its messages can be reported, and are erased after 30 days', async () => {
    const { ana, bea, chatId, matchId } = await matchedPair(server);
    const { message } = await bea.say(chatId, 'Something nasty');
    await bea.ok.delete(`/matches/${matchId}`);
    for (const member of [ana, bea]) await assertShutOut(member, chatId, message.id);
    await report(ana, 'message', message.id);

    server.clock.advance(31 * DAY_MS);
    await server.app().jobs.run('erase closed chats');
    const { db } = server.app();
    assert.deepEqual(await db.selectFrom('messages').selectAll().where('chatId', '=', chatId).execute(), []);
    const filed = await db.selectFrom('reports').selectAll().where('targetId', '=', message.id).executeTakeFirst();
    assert.equal(filed.accusedId, bea.id);
    assert.deepEqual(filed.evidence, {
      type: 'text',
      body: message.body,
      videoKey: null,
      durationS: null,
      sentAt: message.sentAt,
    });
  });

  for (const [column, code] of Object.entries({ suspendedAt: 'suspended', deletedAt: 'signed_out' })) {
    test(`with ${column} set, a member vanishes, and a socket that is still open gets nowhere`, async () => {
      const { ana, bea, chatId } = await matchedPair(server);
      const { message } = await bea.say(chatId, 'Hi');
      await setUser(bea.id, { [column]: server.clock.now() });
      await assertShutOut(ana, chatId, message.id);
      assert.equal((await bea.say(chatId, 'Still here')).error.code, code);
      await setUser(bea.id, { [column]: null });
      assert.deepEqual(await ana.reads(chatId), ['Hi']);
    });
  }

  test('a reported message is hidden from its reporter alone; a removed one from everybody', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    await bea.say(chatId, 'Fine');
    const { id } = (await bea.say(chatId, 'Rude')).message;
    await report(ana, 'message', id);
    const chat = await ana.ok.get(`/chats/${chatId}`);
    assert.deepEqual([await ana.reads(chatId), chat.lastMessage.body, chat.unread], [['Fine'], 'Fine', 1]);
    assert.deepEqual(await bea.reads(chatId), ['Fine', 'Rude']);

    await change((app, tx) => app.lifecycle.announce('contentRemoved', tx, { targetType: 'message', targetId: id }));
    assert.deepEqual(await bea.reads(chatId), ['Fine']);
    await bea.caughtUp();
    assert.deepEqual(bea.socket.heard('message:removed'), [{ id }]);
  });

  test('reporting a profile hides the chat from the reporter, and tells the other nothing', async () => {
    const { ana, bea, chatId } = await matchedPair(server);
    await report(ana, 'profile', bea.id);
    const { message } = await bea.say(chatId, 'Hello?');
    await assertShutOut(ana, chatId, message.id);
    assert.deepEqual([bodiesHeard(ana), bea.socket.heard('chat:changed')], [[], []]);
  });
});

describe('Group chats', () => {
  test("a blocked pair in someone else's group get none of each other's messages or receipts", async () => {
    const { ana, bea, cat, chatId } = await groupOfThree(server);
    await ana.ok.post('/blocks', { userId: bea.id });
    const { message } = await ana.say(chatId, 'From Ana');
    await bea.say(chatId, 'From Bea');
    await bea.socket.emitWithAck('message:state', { id: message.id, state: 'delivered' });
    for (const [member, expected] of [
      [ana, ['From Ana']],
      [bea, ['From Bea']],
      [cat, ['From Ana', 'From Bea']],
    ]) {
      await member.caughtUp();
      assert.deepEqual([await member.reads(chatId), bodiesHeard(member)], [expected, expected]);
    }
    assert.deepEqual(ana.socket.heard('message:state'), []);
    const chat = await ana.ok.get(`/chats/${chatId}`);
    assert.deepEqual([chat.title, chat.lastMessage.body, chat.unread], ['Friday', 'From Ana', 0]);
  });

  test('a newcomer sees no earlier history; someone who left is out, but can still report', async () => {
    const { ana, chatId } = await groupOfThree(server);
    const early = (await ana.say(chatId, 'Early')).message;
    const dee = await online(await server.member());
    assert.equal((await dee.get(`/people/${ana.id}`)).status, 404);
    await change((app, tx) => addChatMember(app, tx, chatId, dee.id));
    const late = (await ana.say(chatId, 'Late')).message;
    await change((app, tx) => addChatMember(app, tx, chatId, dee.id));
    assert.deepEqual(await dee.reads(chatId), ['Late']);
    assert.equal((await dee.get(`/people/${ana.id}`)).status, 200);
    assert.equal((await report(dee, 'message', early.id)).status, 404);

    await change((app, tx) => removeChatMember(app, tx, chatId, dee.id));
    await ana.say(chatId, 'After');
    await assertShutOut(dee, chatId, late.id);
    assert.deepEqual(bodiesHeard(dee), ['Late']);
    assert.equal((await dee.get(`/people/${ana.id}`)).status, 404);
    assert.equal((await report(dee, 'message', late.id)).status, 200);
  });
});
