import { LogController } from 'fastify';

// PostgreSQL's class 22 is bad data, and its messages quote the value.
const withoutValues = (text, code) => (/^22...$/.test(code) ? text?.replace(/".*"/s, '"…"') : text);

const serializers = {
  // A database error's detail can quote a row, so only these fields are logged.
  err: ({ name, code, message, stack }) => ({
    type: name,
    code,
    message: withoutValues(message, code),
    stack: withoutValues(stack, code),
  }),
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
};

/** Fastify's options for JSON logs without personal data. */
export const loggingOptions = ({ logLevel, logStream }) => ({
  logger: { level: logLevel, stream: logStream, serializers },
  // A request's address can hold a rough position or a signed link.
  logController: new LogController({ disableRequestLogging: true }),
});
