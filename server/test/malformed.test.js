import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { escape } from 'node:querystring';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';

import { z } from 'zod';

import { matchedPair } from './support/chat.js';
import { makeClip } from './support/clips.js';
import { pathsIn, spoil } from './support/malformed.js';
import { OPERATOR_TOKEN, plainPhoto } from './support/members.js';
import { LISBON } from './support/places.js';
import { hostPlan, planDetails } from './support/plans.js';
import { EVENTS, ROUTES } from './support/routeTable.js';
import { serverForFile } from './support/server.js';
import { POSTGRES_URL } from './support/storage.js';

const RUN = { seed: Number(process.env.MALFORMED_SEED ?? 1), more: Number(process.env.MALFORMED_MORE ?? 3) };

const routes = [];
subscribe('fastify.initialization', ({ fastify }) => fastify.addHook('onRoute', (route) => void routes.push(route)));

const shapeOf = (schema) => (schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {});
const inUrl = (value) => escape((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());
const shown = (value) => String(JSON.stringify(value)).slice(0, 60);

// It is the longest of the server's tests, so the second run, on PostgreSQL, takes it only when given a seed.
const skip = Boolean(POSTGRES_URL) && !process.env.MALFORMED_SEED && 'set MALFORMED_SEED to run it on PostgreSQL';

describe('malformed input gets no 5xx', { skip }, () => {
  const server = serverForFile({ env: { BILLING: 'local' } });
  let moderator;

  /** Real things and a good value for each field name, so that one odd field gets as far into a handler as it can. */
  async function scene() {
    const { ana, bea, chatId, matchId } = await matchedPair(server, LISBON);
    await ana.grant('platinum');
    const { message } = await bea.say(chatId, 'Hi');
    const plan = await hostPlan(server, ana, LISBON);
    const { id: squad, inviteCode } = await ana.ok.post('/squads', { name: 'Friday' });
    const night = await ana.ok.post(`/squads/${squad}/nights`, { userId: bea.id });
    const { photoKey } = (await ana.upload('/media/photo', await plainPhoto())).body;
    const { city } = await ana.ok.post('/cities/locate', LISBON);
    const details = planDetails(server, LISBON);
    const things = {
      person: bea.id,
      chat: chatId,
      message: message.id,
      match: matchId,
      plan: plan.id,
      squad,
      inviteCode,
      night: night.id,
      planDetails: details,
    };
    const fields = {
      ...{
        ...details,
        email: ana.email,
        code: '123456',
        birthDate: '1996-05-17',
        timezone: 'Europe/Lisbon',
        acceptsTerms: true,
      },
      ...{
        name: 'Ana',
        bio: '',
        photoKeys: [photoKey],
        intents: ['dating'],
        gender: 'woman',
        city: 'Lisbon',
        seeAges: { min: 18, max: 60 },
      },
      ...{
        active: true,
        q: 'lis',
        cityId: city.id,
        from: '2027-01-07',
        to: '2027-01-09',
        tier: 'gold',
        expiresAt: '2027-02-01T00:00:00Z',
      },
    };
    const goodFor = (shape) =>
      Object.fromEntries(pathsIn(shape).flatMap(([name]) => (name in fields ? [[name, fields[name]]] : [])));
    return { ana, things, goodFor };
  }

  async function send({ method, url }, token, { params = {}, query = {}, body }, type = 'application/json') {
    const path = url.replace(/:(\w+)|\*/g, (star, name) => inUrl(params[name ?? star]));
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map((one) => `${name}=${inUrl(one)}`),
    );
    const reply = await fetch(`${server.url}${path}?${pairs.join('&')}`, {
      method,
      redirect: 'manual',
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
      body: method === 'GET' ? undefined : Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    await reply.arrayBuffer();
    return reply.status;
  }

  function assertNoFaults(faults) {
    const errors = new Set(server.logs.map((line) => JSON.parse(line).err?.message).filter(Boolean));
    server.logs.length = 0;
    assert.deepEqual([...faults, ...errors], []);
  }

  it('on any route', async (test) => {
    moderator = await server.member({ email: 'moderator@example.com', step: 'age' });
    const faults = [];
    let [current, sent] = [null, 0];
    for (const route of routes.filter(({ method }) => method !== 'HEAD')) {
      const { ana, things, goodFor } = (current ??= await scene());
      const name = `${route.method} ${route.url}`;
      const known = ROUTES[name] ?? {};
      const token = { operator: OPERATOR_TOKEN, moderator: moderator.token }[route.config?.access] ?? ana.token;
      const [query, body] = [shapeOf(route.schema?.querystring), shapeOf(route.schema?.body)];
      const names = [...route.url.matchAll(/:(\w+)|\*/g)].map(([star, param]) => param ?? star);
      const params = Object.fromEntries(
        names.map((param) => [param, (param === 'id' && things[known.id]) || things.person]),
      );
      const good = { params, query: goodFor(query), body: known.body?.(things) ?? goodFor(body) };
      const paths = [...names.map((param) => ['params', param]), ...pathsIn(query).map((path) => ['query', ...path])];
      if (route.schema?.body) paths.push(['body'], ...pathsIn(body).map((path) => ['body', ...path]));

      const tries = [...spoil(good, paths, RUN)];
      for (const type of [
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        ';',
      ]) {
        for (const value of [
          '{"',
          '{"__proto__":{}}',
          '--b\r\n\r\n',
          '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nx',
        ]) {
          if (route.method !== 'GET')
            tries.push({ input: { ...good, body: Buffer.from(value) }, path: [type], value, type });
        }
      }
      async function attempt({ input, path, value, type }) {
        if ((await send(route, token, input, type)) >= 500) faults.push(`${name} ${path.join('.')} = ${shown(value)}`);
      }
      await Readable.from(tries).forEach(attempt, { concurrency: 8 });
      sent += tries.length;
      // These use the scene up.
      if (route.method === 'DELETE' || /blocks|reports|signout|leave|cancel/.test(route.url)) current = null;
    }
    test.diagnostic(`${sent} requests`);
    assert.ok(sent > 3000);
    assertNoFaults(faults);
  });

  it('on any socket event', async (test) => {
    const { ana, things } = await scene();
    const faults = [];
    let sent = 0;
    for (const [name, { schema }] of server.app().sockets.events) {
      for (const { input, path, value } of spoil(
        EVENTS[name]?.body?.(things),
        [[], ...pathsIn(shapeOf(schema))],
        RUN,
      )) {
        // A new id each time, or the message would pass as a resend.
        if (path.length && path[0] !== 'clientId' && input.clientId) input.clientId = crypto.randomUUID();
        const { error } = await ana.socket.emitWithAck(name, input);
        if (error?.code === 'unavailable') faults.push(`${name} ${path.join('.')} = ${shown(value)}`);
        sent += 1;
      }
      ana.socket.emit(name, Buffer.alloc(3), 2);
    }
    test.diagnostic(`${sent} events`);
    assert.deepEqual(await ana.socket.emitWithAck('feed:unwatch'), {});
    assertNoFaults(faults);
  });

  it('in a damaged photo or video', async () => {
    const member = await server.member();
    const faults = [];
    for (const [path, whole] of [
      ['/media/photo', await plainPhoto()],
      ['/media/video', await makeClip(1)],
    ]) {
      for (const share of [0.02, 0.5, 0.9]) {
        const at = Math.floor(whole.length * share);
        for (const bytes of [whole.subarray(0, at), Buffer.from(whole).fill(0xff, at, at + 16)]) {
          if ((await member.upload(path, bytes)).status >= 500) faults.push(`${path} at byte ${at}`);
        }
      }
    }
    assertNoFaults(faults);
  });
});
