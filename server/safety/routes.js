import { DAY_MS } from '@tonight/rules/durations';
import { idField } from '@tonight/rules/schemas/fields';
import { reportSchema } from '@tonight/rules/schemas/safety';
import { z } from 'zod';

import { blockMember, blockedBy, liftBlock } from './blocks.js';
import { pageQuery, pageReply } from './paging.js';
import { pastMatchReply, pastMatchesOf } from './pastMatches.js';
import { fileReport } from './reports.js';
import { personReply } from '../profiles/people.js';

const BLOCKS = { name: 'blocks', max: 500, windowMs: DAY_MS, message: 'You can block up to 500 people a day.' };
const REPORTS = { name: 'reports', max: 100, windowMs: DAY_MS, message: 'You can send up to 100 reports a day.' };

export default async function safetyRoutes(app) {
  app.post(
    '/blocks',
    { schema: { body: z.object({ userId: idField }), response: { 200: z.object({ notices: z.array(z.string()) }) } } },
    async ({ member, body }) => {
      await app.limit(BLOCKS, member.id);
      return { notices: await blockMember(app, member.id, body.userId) };
    },
  );

  app.get(
    '/blocks',
    { schema: { querystring: pageQuery, response: { 200: pageReply('people', personReply) } } },
    ({ member, query }) => blockedBy(app, member.id, query.cursor),
  );

  app.delete('/blocks/:userId', { schema: { params: z.object({ userId: idField }) } }, async ({ member, params }) => {
    await liftBlock(app, member.id, params.userId);
    return {};
  });

  app.get(
    '/matches/past',
    { schema: { querystring: pageQuery, response: { 200: pageReply('people', pastMatchReply) } } },
    ({ member, query }) => pastMatchesOf(app, member.id, query.cursor),
  );

  app.post('/reports', { schema: { body: reportSchema } }, async ({ member, body }) => {
    await app.limit(REPORTS, member.id);
    await fileReport(app, member.id, body);
    return {};
  });
}
