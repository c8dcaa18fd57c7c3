import { DAY_MS } from '@tonight/rules/durations';
import { idField } from '@tonight/rules/schemas/fields';
import { reportSchema } from '@tonight/rules/schemas/safety';
import { z } from 'zod';

import { blockMember } from './blocks.js';
import { fileReport } from './reports.js';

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

  app.post('/reports', { schema: { body: reportSchema } }, async ({ member, body }) => {
    await app.limit(REPORTS, member.id);
    await fileReport(app, member.id, body);
    return {};
  });
}
