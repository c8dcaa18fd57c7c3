import { Refusal, invalid } from './refusal.js';

const FRAMEWORK_SENTENCES = {
  404: 'There is nothing at this address.',
  413: 'That is too large to send.',
  415: 'Send the request as JSON.',
};

/** The first of zod's issues, as a sentence. A schema's own messages end in a full stop; zod's don't. */
export function refusalOfIssue(message, path) {
  const field = path[0] || undefined;
  if (message.endsWith('.')) return invalid(message, field);
  return invalid(field ? `The value of "${field}" is missing or isn't valid.` : 'Send a JSON object.', field);
}

/** Turns any error into a refusal, and logs those that are our fault. */
export function toRefusal(error, log, context) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ message, instancePath }] = error.validation;
    return refusalOfIssue(message, instancePath.split('/').slice(1));
  }
  // The framework's own messages can quote the request, which may hold a position.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = error.statusCode === 404 ? 'not_found' : 'invalid';
    return new Refusal(error.statusCode, code, FRAMEWORK_SENTENCES[error.statusCode] ?? "That request can't be read.");
  }
  log.error({ err: error, ...context }, 'A request failed');
  return new Refusal(503, 'unavailable', 'Something went wrong on our side. Try again in a moment.');
}

export function sendRefusal(error, request, reply) {
  const { status, body } = toRefusal(error, request.log, { req: request });
  reply.code(status).type('application/json').send(body);
}

export function registerErrors(app) {
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal({ statusCode: 404 }, request, reply));
}
