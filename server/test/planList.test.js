import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { destination, roughPosition, spacePoint } from '@tonight/rules/grid';

import { pagesOf } from './support/pages.js';
import { freshPlace, kmNorthOf } from './support/places.js';
import { hostPlan, membersNamed, planDetails, plansNear, titlesNear } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { EVENING } from './support/start.js';
import { addSamplePlans } from '../demo/samplePlans.js';

const server = serverForFile();

const people = (names, options) => membersNamed(server, names, options);

test("is soonest first, by category, and within the tier's radius; members always see their own", async () => {
  const [at, [host, ana]] = [freshPlace(), await people('Host Ana')];
  await hostPlan(server, host, kmNorthOf(at, 3), { title: 'Later', hours: 5 });
  await hostPlan(server, host, at, { title: 'Sooner', category: 'walk' });
  await hostPlan(server, host, kmNorthOf(at, 8), { title: 'Far', hours: 3 });
  assert.equal((await plansNear(ana, at, 'radiusKm=15')).radiusKm, 5);
  assert.deepEqual(await titlesNear(ana, at, 'radiusKm=15'), ['Sooner', 'Later']);
  assert.deepEqual(await titlesNear(ana, at, 'category=walk'), ['Sooner']);
  await ana.ok.put('/status', { radiusKm: 1 });
  assert.deepEqual(await titlesNear(ana, at), ['Sooner']);
  await ana.grant('gold');
  assert.deepEqual(await titlesNear(ana, at, 'radiusKm=15'), ['Sooner', 'Far', 'Later']);
  assert.deepEqual(await titlesNear(host, freshPlace()), ['Sooner', 'Far', 'Later']);
});

test('reaches exactly the radius in every direction, at the date line and the pole too, and pages', async () => {
  const [host, ana] = await people('Host Ana', { tier: 'platinum' });
  for (const [lat, lon, km, category = ''] of [
    [-17, 179.99, 50],
    [89.9, 20, 50],
    [17, -179.99, 5],
    [-89.98, 20, 5],
    [0, 0, 1],
    [5, 5, 6],
    [-5, -5, 5, '&category=drinks'],
  ]) {
    const [centre, query] = [roughPosition({ lat, lon }), `radiusKm=${km}${category}`];
    const startsAt = planDetails(server).startsAt;
    for (let bearing = 0; bearing < 360; bearing += 10) {
      await hostPlan(server, host, destination(centre, km - 0.01, bearing), { title: 'In', startsAt });
      if (bearing % 60 === 0) await hostPlan(server, host, destination(centre, km + 0.01, bearing), { title: 'Out' });
    }
    const first = await plansNear(ana, centre, query);
    const second = await plansNear(ana, centre, `${query}&cursor=${first.nextCursor}`);
    const plans = [...first.plans, ...second.plans];
    assert.deepEqual([first.plans.length, second.plans.length, second.nextCursor], [30, 6, null]);
    assert.equal(new Set(plans.filter(({ title }) => title === 'In').map(({ id }) => id)).size, 36);
  }
});

test("centres on a trip, else the request, else the profile's city, else nowhere", async () => {
  const [host, ana] = await people('Host Ana', { tier: 'gold' });
  const [oslo] = (await ana.ok.get('/cities?q=Oslo')).cities;
  const { id } = await hostPlan(server, host, { lat: oslo.lat, lon: oslo.lon });
  const found = async (query) => {
    const { centre, plans } = await ana.ok.get(`/plans?${query}`);
    return [centre?.kind, plans.some((plan) => plan.id === id)];
  };
  await ana.ok.patch('/profile', { city: 'Nowhereville', cityId: null });
  assert.deepEqual(await found(''), [undefined, false]);
  assert.deepEqual(await found(`cityId=${oslo.id}`), ['city', true]);
  await ana.ok.patch('/profile', { city: 'Oslo', cityId: oslo.id });
  assert.deepEqual(await found(''), ['city', true]);
  assert.deepEqual(await found('radiusKm=&category=&near=&cityId=&cursor='), ['city', true]);
  assert.deepEqual(await found('near=1,1'), ['position', false]);
  await ana.ok.put('/travel', { cityId: oslo.id, from: '2027-01-08', to: '2027-01-09' });
  assert.deepEqual(await found('near=1,1'), ['trip', true]);
});

test("the demo's plans are labelled as samples, and are added once", async () => {
  const [centre, [ana, ...hosts]] = [freshPlace(), await people('Ana A B C D E F G')];
  for (let time = 0; time < 2; time++)
    await addSamplePlans(server.app(), { centre, hostIds: hosts.map(({ id }) => id) });
  const { plans } = await plansNear(ana, centre);
  assert.deepEqual(
    plans.map(({ state }) => state),
    ['open', 'open', 'full', 'open', 'open'],
  );
  assert.ok(plans.every(({ title }) => title.endsWith('(sample)')));
});

test('a page fills past any number of hidden plans, and skips none', async () => {
  const [at, [host, foe, ana]] = [freshPlace(), await people('Host Foe Ana')];
  await ana.ok.post('/blocks', { userId: foe.id });
  // Many share a start. The foe hosts the first hundred and joins every third of the rest.
  const plans = Array.from({ length: 200 }, (_, n) => ({
    ...planDetails(server, at, { hours: 1 + Math.floor(n / 50) }),
    ...{ ...spacePoint(at), id: randomUUID(), hostId: n < 100 ? foe.id : host.id, timezone: 'UTC', createdAt: EVENING },
  }));
  const seatsIn = ({ id, hostId }, n) =>
    [...new Set([hostId, n % 3 ? hostId : foe.id])].map((userId) => ({ planId: id, userId, joinedAt: EVENING }));
  await server.app().db.insertInto('plans').values(plans).execute();
  await server.app().db.insertInto('planMembers').values(plans.flatMap(seatsIn)).execute();

  const expected = plans
    .filter((_, n) => n >= 100 && n % 3)
    .map(({ startsAt, id }) => `${startsAt} ${id}`)
    .sort();
  for (const query of ['radiusKm=5', 'category=drinks']) {
    const pages = await pagesOf(ana, `/plans?near=${at.lat},${at.lon}&${query}`, 'plans');
    assert.deepEqual(
      pages.map((page) => page.length),
      [30, 30, 7],
    );
    assert.deepEqual(
      pages.flat().map(({ startsAt, id }) => `${startsAt} ${id}`),
      expected,
    );
  }
});
