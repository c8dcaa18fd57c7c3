import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHRASES } from '@tonight/rules/phrases';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';

import { freshPlace, kmNorthOf, openApp, phone, pick, press, returnToApp, server, type } from './support';
// Compiled now, since Reanimated can take longer than a test waits.
import '@/components/people/MatchSheet';
import { clockTime, deviceZone } from '@/src/utils/time';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const cardOf = (name) => new RegExp(`^${name}, \\d\\d,`);
const findCard = (name) => screen.findByRole('button', { name: cardOf(name) });
// Counted, because printing an element for each failed try would take seconds.
const cardLeaves = (name) => waitFor(() => expect(screen.queryAllByLabelText(cardOf(name)).length).toBe(0));
const flip = () => press('Out tonight', 'switch');
const statusOf = async (member) => (await member.ok.get('/me')).status;
const dragTo = async (km) => {
  const slider = await screen.findByLabelText('Radius');
  await act(async () => fireEvent(slider, 'valueChange', km));
};

/** Ana, on, with a way to put others on at a distance from her. */
async function night(options) {
  const at = freshPlace();
  const ana = await server.member({ name: 'Ana', at, ...options });
  return { ana, at, outAt: (name, km, more) => server.member({ name, at: kmNorthOf(at, km), ...more }) };
}

test('going on with a capped end and a note, a live arrival and departure, and going off', async () => {
  const at = freshPlace();
  const ana = await server.member({ name: 'Ana', timezone: deviceZone() });
  await openApp(ana, { at });
  await screen.findByText(PHRASES.statusOff);

  const { latestEndsAt } = await statusOf(ana);
  await press('Change end time or note');
  await pick('End time', new Date(Date.parse(latestEndsAt) + 60_000));
  await screen.findByText('Capped: every night ends at 5:00 AM.');
  await type('Note (optional)', 'Jazz at ten');
  await press('Save');
  await flip();
  await screen.findByText(`Visible until ${clockTime(latestEndsAt)}`);
  await screen.findByText(PHRASES.emptyFeed);
  expect(await statusOf(ana)).toMatchObject({ endsAt: latestEndsAt, note: 'Jazz at ten' });

  const bea = await server.member({ name: 'Bea', at: kmNorthOf(at, 3) });
  await findCard('Bea');
  await bea.goOff();
  await cardLeaves('Bea');
  await flip();
  await screen.findByText(PHRASES.statusOff);
  expect((await statusOf(ana)).active).toBe(false);
});

test('the status and a card each end by themselves', async () => {
  const { ana, outAt } = await night();
  const bea = await outAt('Bea', 1);
  const soon = () => ({ endsAt: new Date(server.clock.now().getTime() + 1500) });
  await openApp(ana);
  await findCard('Bea');
  await bea.ok.put('/status', soon());
  await screen.findByText(PHRASES.emptyFeed);
  await ana.ok.put('/status', soon());
  expect(await screen.findByText(PHRASES.statusOff)).toBeOnTheScreen();
});

test('the slider counts, reaches 49 km and not 51, and steps for a screen reader', async () => {
  const { ana, outAt } = await night({ tier: 'platinum' });
  await outAt('Bea', 49);
  await outAt('Cleo', 51);
  await openApp(ana);
  await screen.findByText(/^Widen to/);
  await dragTo(50);
  await screen.findByText('1 person out');
  await findCard('Bea');
  await cardLeaves('Cleo');

  await dragTo(2);
  await act(async () =>
    fireEvent(screen.getByLabelText('Radius'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );
  await waitFor(async () => expect((await statusOf(ana)).radiusKm).toBe(1));
});

test('a ping from past the radius is answered, with a haptic and the match sheet', async () => {
  const { ana, outAt } = await night();
  const bea = await outAt('Bea', 10, { tier: 'gold' });
  await openApp(ana);
  await screen.findByText(PHRASES.emptyFeed);
  await bea.ok.post('/pings', { toId: ana.id });
  await press(/^Bea pinged you, /);
  await screen.findByText('15 pings left tonight. Ping back to match.');
  await press('Ping back');
  await screen.findByText('You and Bea.');
  expect(Haptics.impactAsync).toHaveBeenCalled();
  await press('Keep looking');
  expect(await screen.findByText('Open chat')).toBeOnTheScreen();
});

test('the 16th ping is refused in the exact words', async () => {
  const { ana, outAt } = await night();
  for (let used = 0; used < 15; used++) await ana.ok.post('/pings', { toId: (await outAt('Guest', 4)).id });
  const bea = await outAt('Bea', 1);
  await openApp(ana);
  await press(cardOf('Bea'));
  await press('Ping');
  await screen.findByRole('alert', { name: PHRASES.noPingsLeft });
  expect((await bea.ok.get('/pings')).people).toEqual([]);
});

test('preferences narrow the feed, and a report can block too', async () => {
  const { ana, outAt } = await night();
  const bea = await outAt('Bea', 1);
  await outAt('Nuno', 1, { gender: 'man' });
  await openApp(ana);
  await findCard('Nuno');
  await press('Preferences');
  await press('Women', 'checkbox');
  await press('Save');
  await cardLeaves('Nuno');

  await press(cardOf('Bea'));
  await press('Report Bea');
  await press('Spam', 'radio');
  await press('Also block Bea', 'checkbox');
  await press('Send report');
  await screen.findByText(PHRASES.emptyFeed);
  expect(await bea.sees()).not.toContain(ana.id);
});

test.each([
  ['denied', { locationPermission: 'denied', locationAnswer: 'denied' }, 'Location is off for Tonight'],
  ['switched off', { locationServices: false }, 'Location is off on this device'],
])('with location %s nobody goes on, and Settings mends it', async (_, state, title) => {
  const ana = await server.member();
  Object.assign(phone, { position: freshPlace() }, state);
  await openApp(ana);
  await screen.findByText(title);
  await flip();
  await press('Open Settings');
  expect(Linking.openSettings.mock.calls.length + Linking.sendIntent.mock.calls.length).toBeGreaterThan(0);
  expect((await statusOf(ana)).active).toBe(false);

  Object.assign(phone, { locationPermission: 'granted', locationServices: true });
  await returnToApp();
  await waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
  await flip();
  await screen.findByText(PHRASES.emptyFeed);
});

test('a position that never comes leaves the switch off, and an approximate one is enough', async () => {
  phone.locationPermission = 'granted';
  await openApp(await server.member());
  await flip();
  await screen.findByText("We couldn't find your position");
  expect(screen.getByRole('switch')).not.toBeChecked();

  phone.position = { ...freshPlace(), accuracy: 3000 };
  await press('Try again');
  await screen.findByText('Your location is approximate');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a move is offered, not made, and a withdrawn permission is explained', async () => {
  const at = freshPlace();
  await server.member({ name: 'Bea', at: kmNorthOf(at, 8) });
  await openApp(await server.member(), { at });
  await flip();
  await screen.findByText(PHRASES.emptyFeed);

  phone.position = kmNorthOf(at, 6);
  await returnToApp();
  await press('Update my area');
  await findCard('Bea');

  phone.locationPermission = 'denied';
  await returnToApp();
  expect(await screen.findByText(/^You stay visible in the area you last shared/)).toBeOnTheScreen();
});
