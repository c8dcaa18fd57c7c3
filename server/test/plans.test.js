import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';
import { destination, roughPosition } from '@tonight/rules/grid';

import { online } from './support/chat.js';
import { eventually } from './support/client.js';
import { LISBON, freshPlace, kmNorthOf } from './support/places.js';
import { hostPlan, membersNamed, namesOf, planDetails } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { EVENING } from './support/start.js';
import { addSamplePlans } from '../demo/samplePlans.js';
import { inTransaction } from '../platform/database/transaction.js';

const server = serverForFile();
const NEW_YORK = { lat: 40.7128, lon: -74.006 };

const people = (names, options) => membersNamed(server, names, options);
const list = (member, { lat, lon }, query = '') => member.ok.get(`/plans?near=${lat},${lon}&${query}`);
const titles = async (...request) => (await list(...request)).plans.map(({ title }) => title);
const statusOf = async (reply) => (await reply).status;
const announce = (event, facts) =>
  inTransaction(server.app(), (tx) => server.app().lifecycle.announce(event, tx, facts));

describe('seats', () => {
  test('Acceptance check 8: with capacity 2, A joins and B is told "Full"; leaving reopens it', async () => {
    const [host, ana, bea] = await people('Host Ana Bea');
    const { path, spotsLeft } = await hostPlan(server, host, freshPlace(), { capacity: 2 });
    assert.equal(spotsLeft, 1);
    assert.equal((await ana.ok.post(`${path}/join`)).state, 'full');
    const refused = await bea.post(`${path}/join`);
    assert.deepEqual([refused.status, refused.body.message], [409, 'Full']);
    assert.equal((await ana.ok.post(`${path}/join`)).role, 'guest', 'a repeat succeeds');

    assert.equal((await ana.ok.post(`${path}/leave`)).state, 'open');
    assert.deepEqual(namesOf((await bea.ok.post(`${path}/join`)).attendees), ['Host', 'Bea']);
    assert.equal(await statusOf(host.post(`${path}/leave`)), 409);
  });

  test('racing joins fill exactly the free seats', async () => {
    const [host, ...guests] = await people('Host A B C D E F G H');
    for (let round = 0; round < 5; round++) {
      const { path } = await hostPlan(server, host, freshPlace());
      const statuses = await Promise.all(guests.map((guest) => statusOf(guest.post(`${path}/join`))));
      assert.deepEqual(statuses.sort(), [200, 200, 200, 409, 409, 409, 409, 409]);
      assert.equal((await host.ok.get(path)).attendees.length, 4);
    }
  });

  test('a join that races a lower capacity, a block or a blocked person never breaks a rule', async () => {
    const [host, ana, bea] = await people('Host Ana Bea');
    await ana.ok.post('/blocks', { userId: bea.id });
    for (let round = 0; round < 6; round++) {
      const [at, cat] = [freshPlace(), await server.member()];
      const shrunk = await hostPlan(server, host, at, { capacity: 3, guests: [ana] });
      await Promise.all([
        cat.post(`${shrunk.path}/join`),
        host.put(shrunk.path, planDetails(server, at, { capacity: 2 })),
      ]);
      assert.equal((await host.ok.get(shrunk.path)).spotsLeft, 0);

      const { path } = await hostPlan(server, host, at);
      const joins = [ana, bea, cat].map((guest) => guest.post(`${path}/join`));
      await Promise.all([...joins, host.ok.post('/blocks', { userId: cat.id })]);
      assert.equal((await host.ok.get(path)).spotsLeft, 2, 'only one of Ana and Bea has a seat');
    }
  });

  test('a plan closes to joins at its start, is past three hours on, and is erased after 30 days', async (t) => {
    t.after(() => server.clock.set(EVENING));
    const [at, [host, ana]] = [freshPlace(), await people('Host Ana')];
    const { path, startsAt } = await hostPlan(server, host, at);
    server.clock.set(startsAt);
    assert.equal((await ana.post(`${path}/join`)).body.code, 'plan_started');
    await host.ok.put(path, planDetails(server, at, { title: 'Upstairs', startsAt }));
    assert.deepEqual(await titles(ana, at), ['Upstairs']);

    server.clock.advance(3 * HOUR_MS);
    assert.equal((await ana.ok.get(path)).state, 'past');
    assert.deepEqual([await titles(ana, at), await titles(host, at)], [[], []]);
    server.clock.advance(30 * DAY_MS);
    await server.app().jobs.run('erase old plans');
    assert.deepEqual(
      await server.app().db.selectFrom('plans').select('id').where('hostId', '=', host.id).execute(),
      [],
    );
  });
});

describe('hosting', () => {
  test('only the host edits and cancels, never below the seats taken, and the guests hear of it', async () => {
    const [at, [host, ana, bea, cat]] = [freshPlace(), await people('Host Ana Bea Cat')];
    const { id, path } = await hostPlan(server, host, at, { guests: [ana, bea] });
    await online(ana);
    assert.equal(await statusOf(ana.put(path, planDetails(server, at))), 403);
    assert.equal(await statusOf(ana.post(`${path}/cancel`)), 403);
    assert.equal((await host.put(path, planDetails(server, at, { capacity: 2 }))).body.field, 'capacity');
    assert.equal((await host.ok.put(path, planDetails(server, at, { capacity: 3, title: 'Moved' }))).state, 'full');

    assert.equal((await host.ok.post(`${path}/cancel`)).state, 'cancelled');
    await eventually(() => ana.socket.heard('plan:changed').length === 2);
    assert.deepEqual(ana.socket.heard('plan:changed'), [
      { id, change: 'edited', title: 'Moved' },
      { id, change: 'cancelled', title: 'Moved' },
    ]);
    assert.deepEqual(await titles(cat, at), []);
    assert.equal((await ana.ok.get('/plans/mine')).plans[0].state, 'cancelled');
    assert.equal((await cat.post(`${path}/join`)).body.code, 'plan_cancelled');
    assert.equal(await statusOf(host.put(path, planDetails(server, at))), 409);
  });

  test('bad input is refused with a sentence about its field', async () => {
    const host = await server.member();
    const faults = [
      { title: '  ' },
      { title: '🎉'.repeat(61) },
      { category: 'rave' },
      { placeName: 'a\0' },
      { capacity: 1 },
      { capacity: 21 },
      { capacity: 2.5 },
      { lat: 91 },
      { startsAt: '2027-01-06T20:00:00Z' },
      { startsAt: '2030-01-06T20:00:00Z' },
      { startsAt: undefined },
      { localStart: { date: '2027-02-30', time: '20:00' }, startsAt: undefined },
      { localStart: { date: '0000-01-01', time: '20:00' }, startsAt: undefined },
    ];
    for (const fault of faults) {
      const { status, body } = await host.post('/plans', planDetails(server, LISBON, fault));
      assert.deepEqual([status, body.field], [400, Object.keys(fault)[0]], JSON.stringify(fault));
    }
    for (const query of ['cursor=x', 'near=1', 'cityId=0', 'radiusKm=0', 'category=x']) {
      assert.equal(await statusOf(host.get(`/plans?${query}`)), 400, query);
    }
    assert.equal((await hostPlan(server, host, freshPlace(), { title: '🎉'.repeat(60) })).state, 'open');
  });

  test("a start is picked and shown on the place's clocks, also where they change", async () => {
    const host = await server.member();
    const pickedAs = (date, time) => ({ startsAt: undefined, localStart: { date, time } });
    const plan = await hostPlan(server, host, NEW_YORK, pickedAs('2027-01-06', '20:10'));
    assert.equal(plan.startsAt, '2027-01-07T01:10:00.000Z');
    assert.deepEqual(plan.localStart, { date: '2027-01-06', time: '20:10', offsetMinutes: -300 });
    assert.equal((await hostPlan(server, host, NEW_YORK, pickedAs('2027-03-14', '02:30'))).localStart.time, '03:30');

    const second = await hostPlan(server, host, NEW_YORK, { startsAt: '2027-11-07T06:30:00.000Z' });
    const edited = await host.ok.put(second.path, planDetails(server, NEW_YORK, pickedAs('2027-11-07', '01:30')));
    assert.equal(edited.startsAt, second.startsAt);
  });
});

describe('the list', () => {
  test("is soonest first, by category, and within the tier's radius; members always see their own", async () => {
    const [at, [host, ana]] = [freshPlace(), await people('Host Ana')];
    await hostPlan(server, host, kmNorthOf(at, 3), { title: 'Later', hours: 5 });
    await hostPlan(server, host, at, { title: 'Sooner', category: 'walk' });
    await hostPlan(server, host, kmNorthOf(at, 8), { title: 'Far', hours: 3 });
    assert.equal((await list(ana, at, 'radiusKm=15')).radiusKm, 5);
    assert.deepEqual(await titles(ana, at, 'radiusKm=15'), ['Sooner', 'Later']);
    assert.deepEqual(await titles(ana, at, 'category=walk'), ['Sooner']);
    await ana.ok.put('/status', { radiusKm: 1 });
    assert.deepEqual(await titles(ana, at), ['Sooner']);
    await ana.grant('gold');
    assert.deepEqual(await titles(ana, at, 'radiusKm=15'), ['Sooner', 'Far', 'Later']);
    assert.deepEqual(await titles(host, freshPlace()), ['Sooner', 'Far', 'Later']);
  });

  test('reaches exactly the radius in every direction, at the date line and the pole too, and pages', async () => {
    const [host, ana] = await people('Host Ana', { tier: 'platinum' });
    for (const centre of [
      { lat: -17, lon: 179.99 },
      { lat: 89.9, lon: 20 },
    ].map(roughPosition)) {
      const startsAt = planDetails(server).startsAt;
      for (let bearing = 0; bearing < 360; bearing += 10) {
        await hostPlan(server, host, destination(centre, 49.99, bearing), { title: 'In', startsAt });
        if (bearing % 60 === 0) await hostPlan(server, host, destination(centre, 50.01, bearing), { title: 'Out' });
      }
      const first = await list(ana, centre, 'radiusKm=50');
      const second = await list(ana, centre, `radiusKm=50&cursor=${first.nextCursor}`);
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
    assert.deepEqual(await found('near=1,1'), ['position', false]);
    await ana.ok.put('/travel', { cityId: oslo.id, from: '2027-01-08', to: '2027-01-09' });
    assert.deepEqual(await found('near=1,1'), ['trip', true]);
  });

  test("the demo's plans are labelled as samples, and are added once", async () => {
    const [centre, [ana, ...hosts]] = [freshPlace(), await people('Ana A B C D E F G')];
    for (let time = 0; time < 2; time++)
      await addSamplePlans(server.app(), { centre, hostIds: hosts.map(({ id }) => id) });
    const { plans } = await list(ana, centre);
    assert.deepEqual(
      plans.map(({ state }) => state),
      ['open', 'open', 'full', 'open', 'open'],
    );
    assert.ok(plans.every(({ title }) => title.endsWith('(sample)')));
  });
});

describe('safety', () => {
  async function assertHidden(member, { path, lat, lon }) {
    const missing = await member.get(`/plans/${randomUUID()}`);
    for (const reply of [
      member.get(path),
      ...['join', 'leave', 'cancel'].map((action) => member.post(`${path}/${action}`)),
    ]) {
      assert.deepEqual([(await reply).status, (await reply).body], [404, missing.body]);
    }
    assert.deepEqual([await titles(member, { lat, lon }), (await member.ok.get('/plans/mine')).plans], [[], []]);
  }

  test('a block between host and guest, from either side, frees the seat and hides the plan', async () => {
    const [host, ana, bea] = await people('Host Ana Bea');
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea] });
    assert.deepEqual((await host.ok.post('/blocks', { userId: ana.id })).notices, []);
    await bea.ok.post('/blocks', { userId: host.id });
    assert.equal((await host.ok.get(plan.path)).spotsLeft, 3);
    for (const guest of [ana, bea]) await assertHidden(guest, plan);
  });

  test('neither of a blocked pair sees a plan that the other has joined', async () => {
    const [host, ana, bea, cat] = await people('Host Ana Bea Cat');
    await ana.ok.post('/blocks', { userId: bea.id });
    await cat.ok.post('/blocks', { userId: ana.id });
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana] });
    for (const outsider of [bea, cat]) await assertHidden(outsider, plan);
  });

  test('two guests stay, hidden from each other, and only the first to block is told', async () => {
    const [host, ana, bea] = await people('Host Ana Bea');
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea] });
    assert.match((await ana.ok.post('/blocks', { userId: bea.id })).notices.join(), /Rooftop drinks/);
    assert.deepEqual((await ana.ok.post('/blocks', { userId: bea.id })).notices, []);
    assert.deepEqual((await bea.ok.post('/blocks', { userId: ana.id })).notices, []);
    const seen = await bea.ok.get(plan.path);
    assert.deepEqual([namesOf(seen.attendees), seen.spotsLeft], [['Host', 'Bea'], 1]);

    await online(bea);
    await ana.ok.post(`${plan.path}/leave`);
    await bea.caughtUp();
    assert.deepEqual(bea.socket.heard('plan:changed'), []);
    await assertHidden(ana, plan);
  });

  test('sharing a plan opens a profile; looking at one does not', async () => {
    const [host, ana, bea] = await people('Host Ana Bea');
    await hostPlan(server, host, freshPlace(), { guests: [ana] });
    assert.deepEqual(
      await Promise.all([ana, bea].map((viewer) => statusOf(viewer.get(`/people/${host.id}`)))),
      [200, 404],
    );
  });

  test('a report hides the plan and frees the seat; three suspend the host, which hides it from all', async () => {
    const [host, ana, bea, cat, dee] = await people('Host Ana Bea Cat Dee');
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, dee] });
    const report = (member) => member.ok.post('/reports', { targetType: 'plan', targetId: plan.id, reason: 'spam' });
    await report(ana);
    await assertHidden(ana, plan);
    assert.deepEqual(namesOf((await host.ok.get(plan.path)).attendees), ['Host', 'Dee']);

    await bea.ok.post('/blocks', { userId: host.id });
    for (const member of [bea, cat]) await report(member);
    await assertHidden(dee, plan);
  });

  test("a deleted member's plans are cancelled and their seats freed, as are a suspended member's", async () => {
    const [host, ana, bea, cat] = await people('Host Ana Bea Cat');
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea, cat] });
    await ana.ok.delete('/me');
    await announce('suspended', { userId: cat.id });
    assert.equal((await host.ok.get(plan.path)).spotsLeft, 2);

    await online(bea);
    await host.ok.delete('/me');
    await eventually(() => bea.socket.heard('plan:changed').some(({ change }) => change === 'cancelled'));
    await assertHidden(bea, plan);
  });

  test('a plan that a moderator removes is gone for everyone', async () => {
    const [host, ana] = await people('Host Ana');
    const plan = await hostPlan(server, host, freshPlace(), { guests: [ana] });
    await announce('contentRemoved', { targetType: 'plan', targetId: plan.id });
    for (const member of [host, ana]) await assertHidden(member, plan);
  });
});
