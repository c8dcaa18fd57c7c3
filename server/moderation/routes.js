import { idField } from '@tonight/rules/schemas/fields';
import { z } from 'zod';

import { dossierReply } from './dossiers.js';
import { judgeReport, reinstateMember } from './judge.js';
import { openReports, reportReply, suspendedMembers } from './queue.js';
import { removeProfile } from './removeProfile.js';
import { suspendIfOftenReported } from './suspension.js';
import { pageQuery, pageReply } from '../safety/paging.js';

const config = { access: 'moderator' };
const params = z.object({ id: idField });
const verdictSchema = z.object({
  action: z.enum(['dismiss', 'remove', 'suspend'], { error: 'The action must be dismiss, remove or suspend.' }),
});

export default async function moderationRoutes(app) {
  app.get(
    '/moderation/reports',
    { config, schema: { querystring: pageQuery, response: { 200: pageReply('reports', reportReply) } } },
    ({ member, query }) => openReports(app, member.id, query.cursor),
  );

  app.post('/moderation/reports/:id', { config, schema: { params, body: verdictSchema } }, async (request) => {
    await judgeReport(app, request.member.id, request.params.id, request.body.action);
    return {};
  });

  app.get(
    '/moderation/suspensions',
    { config, schema: { querystring: pageQuery, response: { 200: pageReply('people', dossierReply) } } },
    ({ query }) => suspendedMembers(app, query.cursor),
  );

  app.delete('/moderation/suspensions/:id', { config, schema: { params } }, async (request) => {
    await reinstateMember(app, request.member.id, request.params.id);
    return {};
  });

  app.lifecycle.on('reported', (tx, { accusedId }) => suspendIfOftenReported(app, tx, accusedId));

  app.lifecycle.on('contentRemoved', async (tx, removal) => {
    if (removal.targetType === 'profile') await removeProfile(app, tx, removal);
  });

  app.lifecycle.on('erasing', async (tx, { userId }) => {
    await tx.deleteFrom('reports').where('accusedId', '=', userId).where('state', '<>', 'open').execute();
    await tx
      .updateTable('reports')
      .set({ note: null })
      .where('reporterId', '=', userId)
      .where('state', '<>', 'open')
      .execute();
  });
}
