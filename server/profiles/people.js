import { firstNameOf } from '@tonight/rules/text';
import { sql } from 'kysely';
import { z } from 'zod';

import { thumbnailLink } from '../photos/links.js';

export const personReply = z.object({ id: z.string(), firstName: z.string(), photoUrl: z.string() });

/** How someone appears in a list, from their row of `listed_members`. */
export function personView(app, { id, name, photoKeys }) {
  return { id, firstName: firstNameOf(name), photoUrl: thumbnailLink(app, photoKeys[0]) };
}

/** A condition that holds unless `other` is hidden from `viewer`. Each is an id, or `sql.ref` to a column. */
export function notHidden(viewer, other) {
  // `offset 0` keeps this a look-up of one pair. As a join, it reads all of the viewer's blocks again for each row.
  return sql`not exists (select from hidden_pairs where viewer_id = ${viewer} and other_id = ${other} offset 0)`;
}

/** Nothing when the member is blocked, reported by the viewer, suspended, deleted or unknown. */
export function listedMemberFor(db, viewerId, id) {
  return db
    .selectFrom('listedMembers')
    .selectAll()
    .where('id', '=', id)
    .where(notHidden(viewerId, id))
    .executeTakeFirst();
}
