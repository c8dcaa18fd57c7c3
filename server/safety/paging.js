import { blankAsMissing } from '@tonight/rules/schemas/fields';
import { sql } from 'kysely';
import { z } from 'zod';

import { preparedQuery } from '../platform/database/prepared.js';

export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const PAGE_LENGTH = 100;
const CURSOR_HELP = "That cursor isn't valid. Start again from the first page.";

export const pageQuery = z.object({
  cursor: blankAsMissing(
    z.string({ error: CURSOR_HELP }).regex(/^\d{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, CURSOR_HELP),
  ),
});

export const pageReply = (name, item) => z.object({ [name]: z.array(item), nextCursor: z.string().nullable() });

const FROM_THE_TOP = { asc: [-Number.MAX_SAFE_INTEGER, LAST_ID], desc: [Number.MAX_SAFE_INTEGER, LAST_ID] };

/**
 * A `preparedQuery` that gives one page and takes a `cursor` among its values. The order is `place`, an SQL whole
 * number, and then the uuid in `idColumn`; an index on the two lets a page stop as soon as it is full.
 */
export function pagedQuery({ place, idColumn, direction }, build) {
  const [position, id] = [sql`(${place})::bigint`, sql.ref(idColumn)];
  const read = preparedQuery((db, slots) =>
    build(db, slots)
      .select(position.as('place'))
      .where(
        sql`(${position}, ${id})`,
        direction === 'asc' ? '>' : '<',
        sql`(${slots.lastPlace}::bigint, ${slots.lastId}::uuid)`,
      )
      .orderBy(position, direction)
      .orderBy(id, direction)
      .limit(sql.lit(PAGE_LENGTH + 1)),
  );
  return async (db, { cursor, ...values }) => {
    const [lastPlace, lastId] = cursor?.split('_') ?? FROM_THE_TOP[direction];
    const found = await read(db, { ...values, lastPlace, lastId });
    const last = found[PAGE_LENGTH - 1];
    return {
      rows: found.slice(0, PAGE_LENGTH),
      nextCursor: found.length > PAGE_LENGTH ? `${last.place}_${last.id}` : null,
    };
  };
}
