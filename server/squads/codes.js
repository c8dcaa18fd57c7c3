import { randomInt } from 'node:crypto';

import { SQUAD_LIMITS } from '@tonight/rules/squads';

import { openTo } from './visibility.js';
import { Refusal } from '../platform/refusal.js';

// Without 0, 1, I, L and O, which are misread in a dark bar.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const withCode = (db, code) => db.selectFrom('squads as squad').selectAll().where('inviteCode', '=', code);

export async function unusedCode(db) {
  const code = Array.from({ length: SQUAD_LIMITS.codeLength }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return (await withCode(db, code).executeTakeFirst()) ? unusedCode(db) : code;
}

export async function replaceCode(tx, squadId) {
  await tx
    .updateTable('squads')
    .set({ inviteCode: await unusedCode(tx) })
    .where('id', '=', squadId)
    .execute();
}

/** Locks and gives the squad. One that is closed to the viewer gets the answer for a wrong code. */
export async function squadOfCode(tx, viewerId, code) {
  await withCode(tx, code).forNoKeyUpdate().execute();
  const squad = await withCode(tx, code).where(openTo(tx, viewerId)).executeTakeFirst();
  if (!squad) throw new Refusal(404, 'not_found', 'No squad has that code. Check it, or ask for a new one.');
  return squad;
}
