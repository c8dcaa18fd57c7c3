import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

import multipart from '@fastify/multipart';

import { guardRoutes, memberOfToken } from './accounts/access.js';
import { createFeed } from './feed/createFeed.js';
import { systemClock } from './platform/clock.js';
import { makeDataDir } from './platform/dataDir.js';
import { openDatabase } from './platform/database/open.js';
import { scheduleUpkeep } from './platform/database/upkeep.js';
import { createHttp } from './platform/http.js';
import { createJobs } from './platform/jobs.js';
import { createLifecycle } from './platform/lifecycle.js';
import { createMail } from './platform/mail.js';
import { createMediaLinks } from './platform/media/links.js';
import { openMediaStore } from './platform/media/openStore.js';
import { describeRoutes } from './platform/openApi.js';
import { registerRateLimits } from './platform/rateLimits.js';
import { openSecrets } from './platform/secrets.js';
import { productionWarnings } from './platform/settings.js';
import { createSockets } from './platform/sockets.js';

/** The whole server, not yet listening. Each feature's `routes.js` is a plugin that finds these parts on `app`. */
export async function buildServer(settings, { clock = systemClock, checkReplies = false, logStream } = {}) {
  await makeDataDir(settings);
  const app = createHttp({ ...settings, logStream, checkReplies });
  for (const warning of productionWarnings(settings)) app.log.warn(warning);
  const database = await openDatabase(settings, app.log, { timed: true });
  app.addHook('onClose', database.close);

  app.decorate('settings', { ...settings, checkReplies });
  app.decorate('clock', clock);
  app.decorate('database', database);
  app.decorate('db', database.db);
  app.decorate('secrets', await openSecrets(settings));
  app.decorate('mail', createMail(settings));
  app.decorate('media', { ...(await openMediaStore(settings)), ...createMediaLinks(app) });
  app.decorate('jobs', createJobs(app));
  app.decorate('lifecycle', createLifecycle());
  app.decorate(
    'sockets',
    createSockets(app, (token) => memberOfToken(app, token)),
  );
  app.decorate('feed', await createFeed(app));
  // By target type, `async (tx, reporterId, targetId)` gives `{ accusedId, evidence }`, or nothing if not theirs to report.
  app.decorate('reportTargets', {});
  // Each `async (db, viewerId, otherId)` says whether the two share something that opens a profile.
  app.decorate('acquaintances', []);

  scheduleUpkeep(app);
  registerRateLimits(app);
  guardRoutes(app);
  await describeRoutes(app);
  await app.register(multipart);
  for (const folder of await readdir(import.meta.dirname)) {
    const routes = new URL(`${folder}/routes.js`, import.meta.url);
    if (existsSync(routes)) await app.register(import(routes));
  }
  return app;
}
