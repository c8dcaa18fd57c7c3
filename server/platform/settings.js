import { resolve } from 'node:path';

import { z } from 'zod';

import { StartupProblem } from './startupProblem.js';

const secret = z.string().min(32, 'must have 32 characters or more');
const oneOf = (...values) => z.enum(values, { error: `must be ${values.join(' or ')}` });
const address = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = address(/^https?$/, 'https://example.com');
const commaList = (list) => list.split(',').flatMap((item) => item.trim().toLowerCase() || []);
const PORT_HELP = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number({ error: PORT_HELP }).int(PORT_HELP).min(0, PORT_HELP).max(65535, PORT_HELP).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.optional(),
  WEB_ORIGINS: z.string().transform(commaList).pipe(z.array(webAddress)).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  SECRET_KEY: secret.optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().default('Tonight <no-reply@localhost>'),
  CONTACT_EMAIL: z.email({ error: 'must be an email address' }).optional(),
  OPERATOR_TOKEN: secret.optional(),
  MODERATOR_EMAILS: z
    .string()
    .default('')
    .transform(commaList)
    .pipe(z.array(z.string().includes('@', { error: 'must be email addresses, separated by commas' }))),
  BILLING: oneOf('off', 'local').default('off'),
  RATE_LIMITS: oneOf('on', 'off').default('on'),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info', 'debug').default('info'),
  OIDC_ISSUER: webAddress.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token, starting with "pk."').optional(),
  MAPBOX_URL: webAddress.default('https://api.mapbox.com'),
  SENTRY_DSN: webAddress.optional(),
});

function productionProblems(env) {
  return [
    !env.SMTP_URL && 'SMTP_URL must be set in production, or sign-in codes would go to the terminal',
    env.BILLING === 'local' && 'BILLING=local gives tiers away, so it must be off in production',
    env.RATE_LIMITS === 'off' && 'RATE_LIMITS must be on in production',
  ].filter(Boolean);
}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** The checked settings, named in camel case: DATA_DIR is `dataDir`. An empty value counts as unset. */
export function readSettings(environment) {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  const problems = error?.issues.map(({ path, message }) => `${path[0]} ${message}`) ?? [];
  if (env?.NODE_ENV === 'production') problems.push(...productionProblems(env));
  if (problems.length) throw new StartupProblem(`Check the settings:\n${problems.map((p) => `  ${p}.`).join('\n')}`);

  const settings = Object.fromEntries(Object.entries(env).map(([name, value]) => [camelCase(name), value]));
  return { ...settings, dataDir: resolve(env.DATA_DIR) };
}
