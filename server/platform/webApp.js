import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';

import { protectPages } from './headers.js';
import { Refusal } from './refusal.js';

const WEB_BUILD = fileURLToPath(new URL('../../dist', import.meta.url));
const OPEN = { config: { access: 'open', rateLimit: false }, schema: { hide: true } };
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app under /app/. Any path that isn't a file is one of its screens. */
export async function serveWebApp(app) {
  await protectPages(app);
  await app.register(fastifyStatic, { root: WEB_BUILD, serve: false, preCompressed: true, suppressWarning: true });

  for (const path of ['/', '/app']) app.get(path, OPEN, (request, reply) => reply.redirect('/app/'));

  app.get('/app/*', OPEN, (request, reply) => {
    const file = request.params['*'];
    if (extname(file)) return reply.sendFile(file, HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : {});
    if (!existsSync(join(WEB_BUILD, 'index.html'))) {
      throw new Refusal(404, 'not_found', "The web app isn't built. Start the server with npm start.");
    }
    return reply.sendFile('index.html');
  });
}
