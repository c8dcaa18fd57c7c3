import { sql } from 'kysely';
import { z } from 'zod';

import { dossierReply, dossiersOf } from './dossiers.js';
import { photoLink } from '../photos/links.js';
import { pagedQuery } from '../safety/paging.js';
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

const MOST_URGENT_FIRST = { place: sql.ref('queuePlace'), idColumn: 'id', direction: 'asc' };
const LATEST_FIRST = { place: sql`epoch_ms(suspended_at)`, idColumn: 'id', direction: 'desc' };

const queuePage = pagedQuery(MOST_URGENT_FIRST, (db, { moderatorId }) =>
  db
    .selectFrom('reports')
    .select(['id', 'accusedId', 'targetType', 'targetId', 'reason', 'note', 'evidence', 'createdAt'])
    .where('state', '=', sql.lit('open'))
    .where('accusedId', 'is distinct from', moderatorId),
);

const suspendedPage = pagedQuery(LATEST_FIRST, (db) =>
  db.selectFrom('users').select('id').where('suspendedAt', 'is not', null),
);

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
  const { rows, nextCursor } = await queuePage(app.db, { moderatorId, cursor });
  const dossiers = await dossiersOf(
    app,
    rows.flatMap(({ accusedId }) => accusedId ?? []),
  );

  const reports = rows.map(({ id, targetType, targetId, reason, note, accusedId, evidence, createdAt }) => ({
    id,
    targetType,
    targetId,
    reason,
    note,
    createdAt: createdAt.toISOString(),
    evidence: evidenceView(app, evidence),
    accused: dossiers.get(accusedId) ?? null,
  }));
  return { reports, nextCursor };
}

export async function suspendedMembers(app, cursor) {
  const { rows, nextCursor } = await suspendedPage(app.db, { cursor });
  const dossiers = await dossiersOf(
    app,
    rows.map(({ id }) => id),
  );
  return { people: rows.flatMap(({ id }) => dossiers.get(id) ?? []), nextCursor };
}
