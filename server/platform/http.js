import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerErrors, sendRefusal } from './errors.js';
import { protectReplies } from './headers.js';

const JSON_BODY_BYTES = 64_000;

// A database error's detail can quote a row, so only these fields of an error are logged.
const errorForLog = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

/** Fastify with our limits, errors and schemas, and no routes yet. */
export function createHttp({ logLevel, logStream, checkReplies, webOrigins }) {
  const app = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: { err: errorForLog } },
    // A request's address can hold a rough position or a signed link.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_BYTES,
    frameworkErrors: sendRefusal,
    forceCloseConnections: 'idle',
  });
  app.setValidatorCompiler(validatorCompiler);
  // Checking a reply costs about as much as making it, so only tests do.
  app.setSerializerCompiler(checkReplies ? serializerCompiler : () => JSON.stringify);

  // Clients often send a JSON content type with an action that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );

  if (webOrigins) app.register(cors, { origin: webOrigins, methods: '*', exposedHeaders: 'server-time' });
  registerErrors(app);
  protectReplies(app);
  return app;
}
