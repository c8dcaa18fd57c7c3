/** @neighbour provider */
import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { freshPlace, matchUp, openApp, press, server } from './support';
import { keychain } from './support/phone';

const { neighbour: provider, browseProvider } = globalThis.backend;

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const welcome = () => screen.findByRole('button', { name: 'Send me a code' });

test('a provider signs a newcomer in, who then deletes the account with no password', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  openAuthSessionAsync.mockImplementationOnce(async (url) => ({ type: 'success', url: await browseProvider(url) }));
  await openApp();
  await press('Continue with Sample ID');
  await press('Continue with Sample ID');
  await screen.findByText('When were you born?');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(provider.env.OIDC_ISSUER),
    'tonight://welcome',
  );

  await press('Delete account');
  await press('Delete for good');
  await welcome();
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('a provider sign-in finishes even if the system ended the app meanwhile', async () => {
  let link;
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    link = await browseProvider(url);
    return new Promise(() => {});
  });
  await openApp();
  await press('Continue with Sample ID');
  await waitFor(() => expect(link).toBeDefined());

  await openApp(null, { path: link.replace('tonight:/', '') });
  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});

test('the You tab unblocks, opens the legal pages and signs out', async () => {
  const [ana, ben] = [await server.member({ name: 'Ana Sample' }), await server.member({ name: 'Ben' })];
  await ana.ok.post('/blocks', { userId: ben.id });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp(ana, { path: '/you' });
  await screen.findByLabelText('Ana, 30');
  expect(screen.queryByText('Reports queue')).toBeNull();
  await press('Privacy notice', 'link');
  expect(openURL).toHaveBeenCalledWith(`${server.url}/legal/privacy`);

  await press('Blocked people');
  await press('Unblock Ben');
  await press('Yes, unblock');
  await screen.findByText('Nobody is blocked');
  expect((await ana.ok.get('/blocks')).people).toEqual([]);

  await press('Back');
  await press('Sign out');
  await welcome();
  expect((await ana.get('/me')).status).toBe(401);
});

test('a moderator with no profile suspends and reinstates', async () => {
  const [ana, ben] = [await server.member(), await server.member({ name: 'Ben', bio: 'Send me money' })];
  await ana.ok.post('/reports', { targetType: 'profile', targetId: ben.id, reason: 'fake_or_scam' });
  await openApp(await server.member({ email: 'moderator@example.com', step: 'age' }));
  await press('Reports queue');
  await screen.findByText('Send me money');
  await press('Suspend');
  await press('Yes, suspend');
  await screen.findByText('No open reports');
  expect((await ben.get('/me')).status).toBe(403);

  await press('Suspended', 'radio');
  await press('Reinstate');
  await press('Yes, reinstate');
  await screen.findByText('Nobody is suspended');
  expect((await ben.get('/me')).status).toBe(200);
});

test('someone who has blocked the member can be reported from Past matches', async () => {
  const at = freshPlace();
  const [ana, ben] = [await server.member({ name: 'Ana', at }), await server.member({ name: 'Ben', at })];
  await matchUp(ana, ben);
  await ben.ok.post('/blocks', { userId: ana.id });
  await openApp(ana, { path: '/past-matches' });
  await press('Report Ben');
  await press('Spam', 'radio');
  await press('Send report');
  await screen.findByText('No past matches');
  expect((await ana.ok.get('/matches/past')).people).toEqual([]);
});
