import cors from '@fastify/cors';
import { MINUTE_MS } from '@tonight/rules/durations';
import Fastify, { errorCodes } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { drainOnClose } from './drain.js';
import { registerErrors, sendRefusal } from './errors.js';
import { protectReplies } from './headers.js';
import { loggingOptions } from './logging.js';
import { observeRequests } from './metrics.js';
import { createThrottle, throttleRequests } from './throttle.js';

const JSON_BODY_BYTES = 64_000;
// Enough for a 25 MB video at 0.7 Mbit/s.
const WHOLE_REQUEST_MS = 5 * MINUTE_MS;
const SILENCE_MS = MINUTE_MS;

// Clients often name a content type for an action that has no body.
function allowEmptyBodies(app) {
  const unlessEmpty = (parse) => (request, body, done) => (body ? parse(request, body, done) : done(null, undefined));
  const refuse = (request, body, done) => done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  const asText = { parseAs: 'string' };
  app.addContentTypeParser('application/json', asText, unlessEmpty(app.getDefaultJsonParser('error', 'error')));
  app.addContentTypeParser('*', asText, unlessEmpty(refuse));
}

/** Fastify with our limits, errors and schemas, and no routes yet. All that every request pays for is here. */
export function createHttp(settings) {
  const { checkReplies, webOrigins, trustProxy, rateLimits } = settings;
  const app = Fastify({
    ...loggingOptions(settings),
    trustProxy,
    bodyLimit: JSON_BODY_BYTES,
    requestTimeout: WHOLE_REQUEST_MS,
    connectionTimeout: SILENCE_MS,
    frameworkErrors: sendRefusal,
    forceCloseConnections: false,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Checking a reply costs about as much as making it, so only tests do.
  app.setSerializerCompiler(checkReplies ? serializerCompiler : () => JSON.stringify);
  allowEmptyBodies(app);

  if (webOrigins) app.register(cors, { origin: webOrigins, methods: '*', exposedHeaders: 'server-time' });
  registerErrors(app);
  protectReplies(app);
  observeRequests(app);
  drainOnClose(app);
  app.decorate('throttle', rateLimits === 'on' ? createThrottle() : null);
  if (app.throttle) throttleRequests(app, app.throttle);
  return app;
}
