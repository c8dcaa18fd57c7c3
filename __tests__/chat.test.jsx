import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { openApp, press, server, type } from './support';
import { api } from '@/src/api/client';
import { socket } from '@/src/api/socket';
import { beginSession, forgetSession, session } from '@/src/services/session';

const { matchedPair } = globalThis.backend;

const onDevice = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function write(text) {
  await type('Message', text);
  await press('Send');
}

test('a chat opens from Matches, and a message goes from sent to delivered', async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  await bea.say(chatId, 'Jazz at ten?');
  await openApp(ana, { path: '/matches' });
  await press(/^Bea, 1 unread, Jazz at ten\?/);
  await write('Yes');
  await screen.findByText(/· Sent$/);
  await waitFor(async () => expect((await ana.ok.get(`/chats/${chatId}`)).unread).toBe(0));

  const { lastMessage } = await bea.ok.get(`/chats/${chatId}`);
  bea.socket.emit('message:state', { id: lastMessage.id, state: 'delivered' });
  await screen.findByText(/· Delivered$/);
  await bea.say(chatId, 'See you there');
  await screen.findByText('See you there');
});

test('block, go offline, restart: the chat and its messages are gone from the device', async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  await bea.say(chatId, 'Something unkind');
  await openApp(ana, { path: `/chat/${chatId}` });
  await waitFor(async () => expect(await onDevice()).toContain('Something unkind'));
  await press("Options for Bea's message");
  await press('Block Bea');
  await press('Yes, block');
  await screen.findByText('This chat has ended');
  await waitFor(async () => expect(await onDevice()).not.toMatch(new RegExp(`Something unkind|${bea.id}`)));

  await server.stop();
  try {
    await openApp(undefined, { path: '/matches' });
    await screen.findByText('No matches yet');
    await screen.findByText('This is a saved copy and may be out of date.');
  } finally {
    await server.resume();
  }
});

test.each([
  ['signs out', () => api.post('/auth/signout', {}).then(forgetSession)],
  ['gets a 401', (ana) => ana.post('/auth/signout').then(() => api.get('/me').catch(() => {}))],
])("A queues a message and %s; B signs in, and nothing of A's is shown or sent", async (name, leave) => {
  const { ana, bea, chatId } = await matchedPair(server);
  await openApp(ana, { path: `/chat/${chatId}` });
  await screen.findByText('Say hello');
  await waitFor(() => expect(socket.connected).toBe(true));
  const stalled = jest.spyOn(socket, 'packet').mockImplementation(() => {});
  await write('Only from Ana');
  await screen.findByText('Sending…');
  await type('Message', 'Half typed by Ana');
  await act(() => leave(ana));
  await waitFor(() => expect(session.get()).toBeNull());
  stalled.mockRestore();

  // The same running app, and a member who could have sent to that very chat.
  await act(() => beginSession({ token: bea.token, accountId: bea.id }));
  await press('Matches', 'tab');
  await press(/^Ana/);
  await write('From Bea');
  await screen.findByText(/· Sent$/);
  expect(await bea.reads(chatId)).toEqual(['From Bea']);
  expect(await onDevice()).not.toMatch(/Only from Ana|Half typed/);
  expect(screen.queryByText('Only from Ana')).toBeNull();
});
