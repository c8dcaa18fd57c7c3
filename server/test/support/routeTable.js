import { randomUUID } from 'node:crypto';

import { textMessage } from './chat.js';

/**
 * Every route and socket event, by whose business it is:
 *   open       anyone's
 *   own        the caller's own
 *   leaving    the caller's own, and ends their sign-in
 *   theirs     about someone else's `things`: person, chat, message, match, plan, squad or night
 *   safety     about someone else, yet always allowed
 *   moderator, operator
 * `:id` is the thing named by `id`, and `body` is made from the things.
 */
export const ROUTES = {
  ...Object.fromEntries(
    [
      ...['/', '/app', '/app/*', '/health', '/config', '/openapi.json', '/media/:name', '/auth/provider/return'].map(
        (path) => `GET ${path}`,
      ),
      ...['terms', 'privacy', 'child-safety', 'delete-account', 'credits'].map((page) => `GET /legal/${page}`),
      ...['code', 'signin', 'provider'].map((step) => `POST /auth/${step}`),
    ].map((route) => [route, { kind: 'open' }]),
  ),
  ...Object.fromEntries(
    [
      ...[
        '/me',
        '/media/photos',
        '/cities?q=lis',
        '/feed',
        '/feed/counts',
        '/pings',
        '/chats',
        '/blocks',
        '/matches/past',
        '/plans',
      ].map((path) => `GET ${path}`),
      ...['/plans/mine', '/squads', '/billing/entitlement', '/models', '/models/files/:sha256'].map(
        (path) => `GET ${path}`,
      ),
      ...[
        '/age',
        '/profile',
        '/media/photo',
        '/media/video',
        '/cities/locate',
        '/billing/purchase',
        '/plans',
        '/squads',
      ].map((path) => `POST ${path}`),
      ...['PATCH /profile', 'PUT /status', 'PUT /travel', 'DELETE /travel'],
    ].map((route) => [route, { kind: 'own' }]),
  ),
  'POST /auth/signout': { kind: 'leaving' },
  'DELETE /me': { kind: 'leaving' },

  'GET /people/:id': { kind: 'theirs', id: 'person' },
  'POST /pings': { kind: 'theirs', body: ({ person }) => ({ toId: person }) },
  'DELETE /matches/:id': { kind: 'theirs', id: 'match' },
  'GET /chats/:id': { kind: 'theirs', id: 'chat' },
  'GET /chats/:id/messages': { kind: 'theirs', id: 'chat' },
  'POST /chats/:id/read': { kind: 'theirs', id: 'chat', body: () => ({ until: '2027-01-06T21:00:00Z' }) },
  'GET /plans/:id': { kind: 'theirs', id: 'plan' },
  'PUT /plans/:id': { kind: 'theirs', id: 'plan', body: ({ planDetails }) => planDetails },
  'POST /plans/:id/join': { kind: 'theirs', id: 'plan' },
  'POST /plans/:id/leave': { kind: 'theirs', id: 'plan' },
  'POST /plans/:id/cancel': { kind: 'theirs', id: 'plan' },
  'POST /squads/join': { kind: 'theirs', body: ({ inviteCode }) => ({ inviteCode }) },
  'GET /squads/:id': { kind: 'theirs', id: 'squad' },
  'PUT /squads/:id/state': { kind: 'theirs', id: 'squad', body: () => ({ state: 'late' }) },
  'POST /squads/:id/invite': { kind: 'theirs', id: 'squad', body: ({ person }) => ({ userId: person }) },
  'POST /squads/:id/code': { kind: 'theirs', id: 'squad' },
  'DELETE /squads/:id/members/:userId': { kind: 'theirs', id: 'squad' },
  'POST /squads/:id/leave': { kind: 'theirs', id: 'squad' },
  'POST /squads/:id/nights': { kind: 'theirs', id: 'squad', body: ({ inviteCode }) => ({ inviteCode }) },
  'POST /nights/:id/accept': { kind: 'theirs', id: 'night' },
  'POST /nights/:id/leave': { kind: 'theirs', id: 'night' },

  'POST /reports': {
    kind: 'safety',
    body: ({ person }) => ({ targetType: 'profile', targetId: person, reason: 'spam' }),
  },
  'POST /blocks': { kind: 'safety', body: ({ person }) => ({ userId: person }) },
  'DELETE /blocks/:userId': { kind: 'safety' },

  'GET /moderation/reports': { kind: 'moderator' },
  'POST /moderation/reports/:id': { kind: 'moderator', id: 'person', body: () => ({ action: 'dismiss' }) },
  'GET /moderation/suspensions': { kind: 'moderator' },
  'DELETE /moderation/suspensions/:id': { kind: 'moderator', id: 'person' },
  'GET /operator/metrics': { kind: 'operator' },
  'POST /operator/entitlements': { kind: 'operator' },
};

export const EVENTS = {
  'message:send': { kind: 'theirs', body: ({ chat }) => textMessage(chat, 'Hello') },
  'message:state': { kind: 'theirs', body: ({ message }) => ({ id: message, state: 'delivered' }) },
  'feed:watch': { kind: 'own', body: () => ({ withinKm: 50 }) },
  'feed:unwatch': { kind: 'own' },
};

/** Things of the right form that belong to nobody. */
export function nobodysThings(things) {
  const ids = ['person', 'chat', 'message', 'match', 'plan', 'squad', 'night'].map((name) => [name, randomUUID()]);
  return { ...things, ...Object.fromEntries(ids), inviteCode: 'ZZZZZZ' };
}

export function callRoute(client, route, things) {
  const { id, body } = ROUTES[route];
  const [method, path] = route.split(' ');
  return client.request(method, path.replace(':id', things[id]).replace(':userId', things.person), body?.(things));
}
