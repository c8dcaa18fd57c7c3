import { sql } from 'kysely';
import { z } from 'zod';

const PAGE_LENGTH = 100;
const CURSOR_HELP = "That cursor isn't valid. Start again from the first page.";

export const pageQuery = z.object({
  cursor: z
    .string({ error: CURSOR_HELP })
    .regex(/^\d{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, CURSOR_HELP)
    .optional(),
});

export const pageReply = (name, item) => z.object({ [name]: z.array(item), nextCursor: z.string().nullable() });

/** One page of `query`, ordered by `place`, an SQL whole number, and then by the uuid in `idColumn`. */
export async function readPage(query, { place, idColumn, direction, cursor }) {
  const id = sql.ref(idColumn);
  const [lastPlace, lastId] = cursor?.split('_') ?? [];
  const found = await query
    .select(sql`(${place})::bigint || '_' || ${id}`.as('cursor'))
    .$if(Boolean(cursor), (rest) =>
      rest.where(
        sql`((${place})::bigint, ${id})`,
        direction === 'asc' ? '>' : '<',
        sql`(${lastPlace}::bigint, ${lastId}::uuid)`,
      ),
    )
    .orderBy(place, direction)
    .orderBy(id, direction)
    .limit(PAGE_LENGTH + 1)
    .execute();
  const rows = found.slice(0, PAGE_LENGTH);
  return { rows, nextCursor: found.length > PAGE_LENGTH ? rows.at(-1).cursor : null };
}
