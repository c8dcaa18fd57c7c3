import { ageOn } from '@tonight/rules/age';
import { localDate } from '@tonight/rules/night';
import { sql } from 'kysely';
import { z } from 'zod';

import { decisionsAbout } from './decisions.js';
import { thumbnailLink } from '../photos/links.js';
import { preparedQuery } from '../platform/database/prepared.js';

const optionalText = z.string().nullable();

export const dossierReply = z.object({
  id: z.string(),
  name: optionalText,
  age: z.int(),
  photoUrl: optionalText,
  suspendedBy: z.enum(['reports', 'moderator']).nullable(),
  openReports: z.int(),
  history: z.array(
    z.object({
      action: z.string(),
      targetType: optionalText,
      reason: optionalText,
      moderator: optionalText,
      decidedAt: z.string(),
    }),
  ),
});

const openReportCount = ({ selectFrom, fn }) =>
  selectFrom('reports')
    .select(fn.countAll().as('count'))
    .whereRef('accusedId', '=', 'users.id')
    .where('state', '=', sql.lit('open'))
    .as('openReports');

const dossierRows = preparedQuery((db, { ids }) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'name', sql`photo_keys[1]`.as('photoKey'), 'birthDate', 'timezone', 'suspendedBy', openReportCount])
    .select(decisionsAbout(sql.ref('users.id')).as('history'))
    .where('id', '=', sql`any (${ids})`)
    .where('deletedAt', 'is', null),
);

/** What a moderator is told about each of these members, by id. Deleted members are left out. */
export async function dossiersOf(app, ids) {
  const now = app.clock.now();
  const dossierOf = ({ id, name, photoKey, birthDate, timezone, suspendedBy, openReports, history }) => ({
    id,
    name,
    suspendedBy,
    openReports,
    age: ageOn(birthDate, localDate(now, timezone)),
    photoUrl: photoKey && thumbnailLink(app, photoKey, now),
    history: history.map((decision) => ({ ...decision, decidedAt: new Date(decision.decidedAt).toISOString() })),
  });
  return new Map((await dossierRows(app.db, { ids })).map((member) => [member.id, dossierOf(member)]));
}
