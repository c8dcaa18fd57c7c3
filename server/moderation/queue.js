import { sql } from 'kysely';
import { z } from 'zod';

import { dossierReply, dossiersOf } from './dossiers.js';
import { photoLink } from '../photos/links.js';
import { readPage } from '../safety/paging.js';
import { videoLink } from '../videos/links.js';

export const reportReply = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  reason: z.string(),
  note: z.string().nullable(),
  createdAt: z.string(),
  evidence: z.object({
    text: z.record(z.string(), z.string()),
    photoUrls: z.array(z.string()),
    videoUrl: z.string().nullable(),
    durationS: z.int().nullable(),
  }),
  accused: dossierReply.nullable(),
});

// Oldest first, with every ordinary report pushed past any real date.
const QUEUE_PLACE = sql`epoch_ms(reports.created_at)
  + case when reason = 'underage' or suspended_at is not null then 0 else 1e14 end`;

function evidenceView(app, { photoKeys = [], videoKey, durationS = null, ...fields }) {
  return {
    text: Object.fromEntries(Object.entries(fields).filter(([, value]) => value && typeof value === 'string')),
    photoUrls: photoKeys.map((key) => photoLink(app, key)),
    videoUrl: videoKey ? videoLink(app, videoKey) : null,
    durationS,
  };
}

/** Reports about the moderator who asks are left for another moderator. */
export async function openReports(app, moderatorId, cursor) {
  const query = app.db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.accusedId')
    .select(['reports.id', 'accusedId', 'targetType', 'targetId', 'reason', 'note', 'evidence', 'reports.createdAt'])
    .where('state', '=', 'open')
    .where('accusedId', 'is distinct from', moderatorId);
  const order = { place: QUEUE_PLACE, idColumn: 'reports.id', direction: 'asc' };
  const { rows, nextCursor } = await readPage(query, { ...order, cursor });
  const dossiers = await dossiersOf(
    app,
    rows.flatMap(({ accusedId }) => accusedId ?? []),
  );

  const reports = rows.map(({ cursor, accusedId, evidence, createdAt, ...report }) => ({
    ...report,
    createdAt: createdAt.toISOString(),
    evidence: evidenceView(app, evidence),
    accused: dossiers.get(accusedId) ?? null,
  }));
  return { reports, nextCursor };
}

export async function suspendedMembers(app, cursor) {
  const query = app.db.selectFrom('users').select('id').where('suspendedAt', 'is not', null);
  const order = { place: sql`epoch_ms(suspended_at)`, idColumn: 'id', direction: 'desc' };
  const { rows, nextCursor } = await readPage(query, { ...order, cursor });
  const dossiers = await dossiersOf(
    app,
    rows.map(({ id }) => id),
  );
  return { people: rows.flatMap(({ id }) => dossiers.get(id) ?? []), nextCursor };
}
