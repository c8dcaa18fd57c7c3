import { LIMITS } from '@tonight/rules/limits';
import { blankAsMissing, latitudeField, longitudeField, nearField, typedText } from '@tonight/rules/schemas/fields';
import { z } from 'zod';

import { loadGazetteer } from './gazetteer.js';

const cityReply = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string(),
  countryName: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
});

// Outside the plugin, which Fastify gives ten seconds: the first start after an install takes longer.
const gazetteer = await loadGazetteer();

export default async function cityRoutes(app) {
  const config = { access: 'adult' };

  // A POST, so that the position is in no address for a proxy to log.
  app.post(
    '/cities/locate',
    {
      config,
      schema: {
        body: z.object({ lat: latitudeField, lon: longitudeField }),
        response: { 200: z.object({ city: cityReply.nullable(), alternatives: z.array(cityReply) }) },
      },
    },
    async ({ body }) => gazetteer.locate(body),
  );

  app.get(
    '/cities',
    {
      config,
      schema: {
        querystring: z.object({
          q: typedText({ label: 'A city', max: LIMITS.cityLength }).default(''),
          near: blankAsMissing(nearField),
          districts: blankAsMissing(z.stringbool({ error: 'Give districts as true or false.' })),
        }),
        response: { 200: z.object({ cities: z.array(cityReply) }) },
      },
    },
    async ({ query: { q, ...options } }) => ({ cities: gazetteer.search(q, options) }),
  );
}
