import { sql } from 'kysely';
import { z } from 'zod';

import { serveMedia } from './media/serve.js';
import { serveMetrics } from './serveMetrics.js';
import { serveWebApp } from './webApp.js';

const OPEN = { access: 'open', rateLimit: false };

const configReply = z.object({
  demo: z.boolean(),
  billing: z.enum(['off', 'local']),
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
  mapboxToken: z.string().nullable(),
  mapboxUrl: z.string(),
  sentryDsn: z.string().nullable(),
  contactEmail: z.string().nullable(),
});

export default async function platformRoutes(app) {
  const { demo, billing, oidcIssuer, oidcName, mapboxToken, mapboxUrl, sentryDsn, contactEmail } = app.settings;

  app.get('/health', { config: OPEN, schema: { response: { 200: z.object({ ok: z.boolean() }) } } }, async () => {
    await Promise.all([sql`select 1`.execute(app.db), app.feed.catchUp()]);
    return { ok: true };
  });

  app.get('/config', { config: OPEN, schema: { response: { 200: configReply } } }, async () => ({
    demo: Boolean(demo),
    billing,
    providers: oidcIssuer ? [{ id: 'oidc', name: oidcName ?? new URL(oidcIssuer).hostname }] : [],
    mapboxToken: mapboxToken ?? null,
    mapboxUrl,
    sentryDsn: sentryDsn ?? null,
    contactEmail: contactEmail ?? null,
  }));

  await app.register(serveMetrics);
  await app.register(serveMedia);
  await app.register(serveWebApp);
}
