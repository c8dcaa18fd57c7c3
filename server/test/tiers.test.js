import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';

import { runScript } from './support/commands.js';
import { OPERATOR_TOKEN } from './support/members.js';
import { freshPlace, kmNorthOf } from './support/places.js';
import { serverForFile } from './support/server.js';
import { EVENING } from './support/start.js';

const server = serverForFile();
afterEach(() => server.clock.set(EVENING));

const fromNow = (ms) => new Date(server.clock.now().getTime() + ms);
const cityNamed = async (member, name) => (await member.ok.get(`/cities?q=${name}`)).cities[0];
const tripTo = (city, dates) => ({ cityId: city.id, from: '2027-01-08', to: '2027-01-10', ...dates });

test('under default settings nobody can grant themselves a tier', async () => {
  const ana = await server.member();
  const grant = { email: ana.email, tier: 'platinum', expiresAt: fromNow(DAY_MS) };
  assert.equal((await ana.post('/billing/purchase', { tier: 'platinum' })).status, 403);
  assert.equal((await ana.post('/operator/entitlements', grant)).status, 401);
  assert.deepEqual(await ana.ok.get('/billing/entitlement'), { tier: 'silver', expiresAt: null, expired: null });
});

test('npm run grant gives and ends a tier, and names what stops it', async () => {
  server.clock.set(new Date());
  const ana = await server.member();
  const env = { OPERATOR_TOKEN, PUBLIC_URL: '', PORT: new URL(server.url).port };
  const grant = async (settings, ...args) => (await runScript('grant', { ...env, ...settings }, ...args)).output;
  assert.match(await grant({}, ana.email.toUpperCase(), 'Gold', '30'), /is on gold until/);
  assert.equal((await ana.ok.get('/me')).maxRadiusKm, 15);
  assert.match(await grant({}, ana.email, 'silver', '0'), /is on silver\./);

  assert.match(await grant({}, ana.email, 'gold'), /^Usage/);
  assert.match(await grant({}, 'nobody@example.com', 'gold', '1'), /^Nobody has signed in/);
  assert.match(await grant({ OPERATOR_TOKEN: 'wrong' }, ana.email, 'gold', '1'), /^That isn't the operator's token/);
  assert.match(await grant({ PUBLIC_URL: 'no address' }, ana.email, 'gold', '1'), /^Tonight doesn't answer/);
});

test('the entitlement is the highest that has not expired, and names what ran out', async () => {
  const ana = await server.member();
  await ana.grant('platinum', fromNow(HOUR_MS));
  await ana.grant('gold', fromNow(2 * HOUR_MS));
  const held = [];
  for (let hour = 0; hour < 3; hour++) {
    const { tier, expired } = await ana.ok.get('/billing/entitlement');
    held.push([tier, expired]);
    server.clock.advance(HOUR_MS);
  }
  assert.deepEqual(held, [
    ['platinum', null],
    ['gold', null],
    ['silver', 'gold'],
  ]);
});

test('Acceptance check 12: a Gold member sees a city 400 km away, until the tier expires', async () => {
  const ana = await server.member();
  const madrid = await cityNamed(ana, 'Madrid');
  const home = kmNorthOf({ lat: madrid.lat, lon: madrid.lon }, 400);
  const [local, neighbour] = await Promise.all(
    [madrid, home].map(({ lat, lon }) => server.member({ at: { lat, lon } })),
  );
  assert.equal((await ana.put('/travel', tripTo(madrid))).status, 403);

  await ana.grant('gold', fromNow(HOUR_MS));
  await ana.goOn(home, { radiusKm: 15 });
  assert.equal((await ana.ok.put('/travel', tripTo(madrid))).trip.name, 'Madrid');
  assert.deepEqual([await ana.sees(), await neighbour.sees()], [[local.id], []]);
  const [card] = (await local.ok.get('/feed')).people;
  assert.deepEqual([card.visiting, card.distanceKm], [{ from: '2027-01-08', to: '2027-01-10' }, null]);

  server.clock.advance(HOUR_MS);
  assert.deepEqual([await local.sees(), await neighbour.sees()], [[], []]);
  await ana.grant('gold');
  const { trip, status } = await ana.ok.get('/me');
  assert.deepEqual([trip, status.active, status.endedBecause, status.radiusKm], [null, false, 'trip', 5]);
});

test('ending a trip returns the feed home, and one that has lapsed never does', async () => {
  const home = freshPlace();
  const [ana, neighbour] = [await server.member({ tier: 'gold', at: home }), await server.member({ at: home })];
  const tokyo = await cityNamed(ana, 'Tokyo');
  await ana.ok.put('/travel', tripTo(tokyo));
  assert.equal((await ana.ok.delete('/travel')).trip, null);
  assert.deepEqual(await ana.sees(), [neighbour.id]);

  const { trip } = await ana.ok.put('/travel', tripTo(tokyo, { from: '2027-01-07', to: '2027-01-07' }));
  assert.equal(trip.endsAt, '2027-01-07T20:00:00.000Z', '05:00 in Tokyo');
  server.clock.set('2027-01-07T19:00:00Z');
  await ana.goOn(home);
  server.clock.set(trip.endsAt);
  assert.equal((await ana.ok.delete('/travel')).status.active, false);
});

test('a trip needs a known city and sensible dates', async () => {
  const ana = await server.member({ tier: 'platinum' });
  const tokyo = await cityNamed(ana, 'Tokyo');
  const faults = [
    { cityId: '1' },
    { to: '2027-01-07' },
    { to: '2027-02-30' },
    { to: '2029-01-01' },
    { to: '2027-01-06', from: '2027-01-06' },
    { from: '2030-01-01', to: '2030-01-02' },
  ];
  for (const fault of faults) {
    const { status, body } = await ana.put('/travel', tripTo(tokyo, fault));
    assert.deepEqual([status, body.field], [400, Object.keys(fault)[0]], JSON.stringify(fault));
  }
});
