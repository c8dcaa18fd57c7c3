import { ageOn } from '@tonight/rules/age';
import { localDate } from '@tonight/rules/night';
import { z } from 'zod';

import { decisionsAbout } from './decisions.js';
import { thumbnailLink } from '../photos/links.js';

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
    .where('state', '=', 'open')
    .as('openReports');

/** What a moderator is told about each of these members, by id. Deleted members are left out. */
export async function dossiersOf(app, ids) {
  if (!ids.length) return new Map();
  const decisions = await decisionsAbout(app.db, ids);
  const members = await app.db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'name', 'photoKeys', 'birthDate', 'timezone', 'suspendedBy', openReportCount])
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();

  const dossierOf = ({ photoKeys, birthDate, timezone, ...member }) => ({
    ...member,
    age: ageOn(birthDate, localDate(app.clock.now(), timezone)),
    photoUrl: photoKeys && thumbnailLink(app, photoKeys[0]),
    history: decisions
      .filter(({ memberId }) => memberId === member.id)
      .map(({ memberId, decidedAt, ...decision }) => ({ ...decision, decidedAt: decidedAt.toISOString() })),
  });
  return new Map(members.map((member) => [member.id, dossierOf(member)]));
}
