import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDemo } from '../demo/build.js';
import { eventually } from './support/client.js';
import { allPages } from './support/feed.js';
import { LISBON, freshPlace } from './support/places.js';
import { serverForFile } from './support/server.js';

describe('the demo', () => {
  const server = serverForFile({ build: buildDemo });

  it('gives the sign-in code in the reply', async () => {
    const email = 'visitor@example.com';
    const { code } = await server.stranger.ok.post('/auth/code', { email });
    assert.equal((await server.stranger.post('/auth/signin', { email, code })).status, 200);
  });

  it('surrounds a member with labelled samples, out to the widest radius', async () => {
    const member = await server.member({ at: LISBON });
    const near = await allPages(member, 5);
    await member.ok.post('/billing/purchase', { tier: 'platinum' });
    const far = await allPages(member, 50);

    assert.ok(near.length >= 20 && far.length > 3 * near.length);
    assert.ok(far.at(-1).distanceKm >= 48);
    assert.match((await member.ok.get(`/people/${far[0].id}`)).bio, /^Sample member/);
    assert.equal((await member.get(far[0].photoUrl)).status, 200);
    assert.equal((await member.ok.get('/pings')).people.length, 3);
  });

  it('has samples come, go and ping back', async () => {
    const member = await server.member({ at: freshPlace(), tier: 'platinum', intents: ['both', 'networking'] });
    const before = await allPages(member, 50);
    await member.ok.post('/pings', { toId: before[0].id });
    await eventually(async () => (await member.ok.get(`/people/${before[0].id}`)).ping === 'matched');

    await eventually(async () => {
      await server.app().jobs.run('samples come and go');
      return (await allPages(member, 50)).length !== before.length;
    });
  });
});
