import { resolve } from 'node:path';

import { z } from 'zod';

import { isProxyList } from './network.js';
import { StartupProblem } from './startupProblem.js';

const secret = z.string().min(32, 'must have 32 characters or more');
const oneOf = (...values) => z.enum(values, { error: `must be ${values.join(' or ')}` });
const address = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = address(/^https?$/, 'https://example.com');
const commaList = (list) => list.split(',').flatMap((item) => item.trim().toLowerCase() || []);
const PORT_HELP = 'must be a whole number from 0 to 65535';

export const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number({ error: PORT_HELP }).int(PORT_HELP).min(0, PORT_HELP).max(65535, PORT_HELP).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.optional(),
  WEB_ORIGINS: z.string().transform(commaList).pipe(z.array(webAddress)).optional(),
  TRUST_PROXY: z
    .string()
    .transform(commaList)
    .refine(isProxyList, "must be the proxy's addresses or ranges, like 127.0.0.1 or 10.0.0.0/8")
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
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

function bucketProblems(env) {
  const needed = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
  if (![...needed, 'S3_ENDPOINT'].some((name) => env[name])) return [];
  return needed.filter((name) => !env[name]).map((name) => `${name} must be set to keep media in S3`);
}

function productionProblems(env) {
  const unencrypted = (url) => /^http:/i.test(url);
  return [
    !env.SMTP_URL && 'SMTP_URL must be set in production, or sign-in codes would go to the terminal',
    env.BILLING === 'local' && 'BILLING=local gives tiers away, so it must be off in production',
    env.RATE_LIMITS === 'off' && 'RATE_LIMITS must be on in production',
    unencrypted(env.PUBLIC_URL) && 'PUBLIC_URL must start with https:// in production',
    env.WEB_ORIGINS?.some(unencrypted) && 'WEB_ORIGINS must all start with https:// in production',
    env.DATABASE_URL &&
      env.S3_BUCKET &&
      !env.SECRET_KEY &&
      'SECRET_KEY must be set in production with PostgreSQL and S3, or each machine would make its own',
    env.SECRET_KEY && env.SECRET_KEY === env.OPERATOR_TOKEN && 'OPERATOR_TOKEN must differ from SECRET_KEY',
  ].filter(Boolean);
}

/** What a public server can start without, but shouldn't go on without. */
export function productionWarnings({ nodeEnv, trustProxy, moderatorEmails, contactEmail, mailFrom }) {
  if (nodeEnv !== 'production') return [];
  return [
    !trustProxy && "TRUST_PROXY isn't set, so everyone behind a proxy shares one network's limits",
    !moderatorEmails.length && "MODERATOR_EMAILS isn't set, so nobody can review reports",
    !contactEmail && "CONTACT_EMAIL isn't set, and the app stores require one on the legal pages",
    mailFrom.includes('@localhost') && "MAIL_FROM isn't set, and most mail servers refuse its default",
  ].filter(Boolean);
}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** The checked settings, named in camel case: DATA_DIR is `dataDir`. An empty value counts as unset. */
export function readSettings(environment) {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  const problems = error?.issues.map(({ path, message }) => `${path[0]} ${message}`) ?? [];
  if (env) problems.push(...bucketProblems(env));
  if (env?.NODE_ENV === 'production') problems.push(...productionProblems(env));
  if (problems.length) throw new StartupProblem(`Check the settings:\n${problems.map((p) => `  ${p}.`).join('\n')}`);

  const settings = Object.fromEntries(Object.entries(env).map(([name, value]) => [camelCase(name), value]));
  return { ...settings, dataDir: resolve(env.DATA_DIR) };
}
