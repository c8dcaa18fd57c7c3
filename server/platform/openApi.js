import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const REFUSAL = {
  description: 'A refusal. `message` is a sentence for a person.',
  type: 'object',
  properties: { code: { type: 'string' }, message: { type: 'string' }, field: { type: 'string' } },
  required: ['code', 'message'],
};
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', properties: { file: { type: 'string', format: 'binary' } }, required: ['file'] },
};
const SECURITY = { open: [], operator: [{ operator: [] }] };
const BEARER = { type: 'http', scheme: 'bearer' };

function transform(input) {
  const { schema = {}, url } = jsonSchemaTransform(input);
  const { method, config } = input.route;
  return {
    url,
    schema: {
      ...schema,
      ...(method === 'POST' && url.startsWith('/media/') && UPLOAD),
      tags: [url.split('/')[1]],
      security: SECURITY[config?.access] ?? [{ session: [] }],
      response: { ...(schema?.response ?? { 200: { description: 'Done' } }), default: REFUSAL },
    },
  };
}

/** Describes every route added from here on, from the schemas that check it, at /openapi.json. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tonight', version: '1.1.0' },
      components: { securitySchemes: { session: BEARER, operator: BEARER } },
    },
    transform,
  });
  app.get('/openapi.json', { config: { access: 'open' }, schema: { hide: true } }, async () => app.swagger());
}
