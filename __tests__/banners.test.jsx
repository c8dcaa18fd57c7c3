import { act, screen, waitFor } from '@testing-library/react-native';

import { freshPlace, openApp, press, server } from './support';
import { socket } from '@/src/api/socket';
import { PushService } from '@/src/services/PushService';
import { currentToast } from '@/src/services/toasts';

const { matchedPair } = globalThis.backend;

async function openConnected(member) {
  await openApp(member, { path: '/you' });
  await waitFor(() => expect(socket.connected).toBe(true));
}

test("a ping's banner opens the sender's profile", async () => {
  const at = freshPlace();
  const [ana, bea] = [await server.member({ at }), await server.member({ at, name: 'Bea', bio: 'Jazz and tapas' })];
  await openConnected(ana);
  await bea.ok.post('/pings', { toId: ana.id });
  await press('Bea pinged you.');
  expect(await screen.findByText('Jazz and tapas')).toBeOnTheScreen();
});

test("a message's banner opens its chat, where further messages show none", async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  await openConnected(ana);
  await ana.say(chatId, 'From my other phone');
  const banners = [];
  const stop = currentToast.subscribe((shown) => shown && banners.push(shown.message));
  await bea.say(chatId, 'Are you out?');
  await press(/Are you out\?/);
  await screen.findByLabelText('Message');
  await bea.say(chatId, 'I am at the door');
  await screen.findByText('I am at the door');
  stop();
  expect(banners).toEqual(['Are you out?']);
});

test('a test notification of a match opens the chat', async () => {
  const { ana, bea, chatId } = await matchedPair(server);
  await openConnected(ana);
  await act(async () => PushService.deliver({ kind: 'match', chatId, person: { id: bea.id, firstName: 'Bea' } }));
  await press('You matched with Bea.');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
