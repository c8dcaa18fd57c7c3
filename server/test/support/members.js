import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@tonight/rules/durations';
import sharp from 'sharp';

import { createClient } from './client.js';

export const OPERATOR_TOKEN = 'operator-token-for-tests-only-0123456789';

const PHOTO_COLOURS = ['#a78bfa', '#f9a8d4', '#67e8f9', '#fcd34d', '#86efac'];
let photosMade = 0;

export function plainPhoto(width = 60, height = 80) {
  const background = PHOTO_COLOURS[photosMade++ % PHOTO_COLOURS.length];
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Makes members through the API. `tokenFor(email)` signs an address in. */
export function memberMaker({ url, clock, tokenFor }) {
  /**
   * A client for a new member, with `id` and `email`. Options are the profile's fields, and:
   * `step` to stop at 'age' or 'profile', `tier`, and `at`, a position to go on at, with `status` for the rest of that request.
   */
  return async function member({ email = `${randomUUID()}@example.com`, step = 'ready', ...options } = {}) {
    const { birthDate = '1996-05-17', timezone = 'Europe/Lisbon', tier, at, status, ...profile } = options;
    const client = createClient(url, await tokenFor(email));
    Object.assign(client, {
      email,
      id: (await client.ok.get('/me')).id,
      goOn: (position, rest) => client.ok.put('/status', { active: true, ...position, ...rest }),
      goOff: () => client.ok.put('/status', { active: false }),
      /** The ids on the first page of the feed. */
      sees: async (radiusKm = 50) => (await client.ok.get(`/feed?radiusKm=${radiusKm}`)).people.map(({ id }) => id),
      grant: (granted, expiresAt = new Date(clock.now().getTime() + 30 * DAY_MS)) =>
        createClient(url, OPERATOR_TOKEN).ok.post('/operator/entitlements', { email, tier: granted, expiresAt }),
    });
    if (step === 'age') return client;

    await client.ok.post('/age', { birthDate, timezone, acceptsTerms: true });
    if (step === 'profile') return client;

    const { photoKey } = (await client.upload('/media/photo', await plainPhoto())).body;
    const defaults = {
      name: 'Sample Member',
      bio: '',
      intents: ['dating', 'friends'],
      gender: 'woman',
      city: 'Lisbon',
    };
    await client.ok.post('/profile', { ...defaults, photoKeys: [photoKey], timezone, ...profile });
    if (tier) await client.grant(tier);
    if (at) await client.goOn(at, status);
    return client;
  };
}

/** Has two members who can see each other ping each other, and gives the match. */
export async function matchUp(a, b) {
  await a.ok.post('/pings', { toId: b.id });
  return (await b.ok.post('/pings', { toId: a.id })).match;
}
