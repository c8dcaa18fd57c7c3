import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';

import { online } from './support/chat.js';
import { eventually } from './support/client.js';
import { LISBON, freshPlace } from './support/places.js';
import { hostPlan, membersNamed, namesOf, planDetails, statusOf, titlesNear } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { EVENING } from './support/start.js';

const server = serverForFile();
const NEW_YORK = { lat: 40.7128, lon: -74.006 };

const people = (names, options) => membersNamed(server, names, options);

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
    assert.deepEqual(await titlesNear(ana, at), ['Upstairs']);

    server.clock.advance(3 * HOUR_MS);
    assert.equal((await ana.ok.get(path)).state, 'past');
    assert.deepEqual([await titlesNear(ana, at), await titlesNear(host, at)], [[], []]);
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
    assert.deepEqual(await titlesNear(cat, at), []);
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
