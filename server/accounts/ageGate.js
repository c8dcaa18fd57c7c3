import { ADULT_AGE, OLDEST_AGE, ageOn } from '@tonight/rules/age';
import { localDate } from '@tonight/rules/night';

import { signedOut } from './access.js';
import { barIdentities, underage } from './identities.js';
import { inTransaction } from '../platform/database/transaction.js';
import { Refusal, invalid } from '../platform/refusal.js';

export async function passAgeGate(app, userId, { birthDate, timezone }) {
  const now = app.clock.now();
  const today = localDate(now, timezone);
  const age = ageOn(birthDate, today);
  // A slip of the year must not bar someone for good.
  if (birthDate >= today) throw invalid('Your date of birth must be in the past.', 'birthDate');
  if (age > OLDEST_AGE) throw invalid('Check the year of your date of birth.', 'birthDate');

  await inTransaction(app, async (tx) => {
    const user = await tx.selectFrom('users').selectAll().where('id', '=', userId).forUpdate().executeTakeFirst();
    if (!user) throw signedOut();
    if (user.birthDate === birthDate) return;
    if (user.birthDate)
      throw new Refusal(409, 'age_confirmed', "Your date of birth is confirmed and can't be changed.");

    if (age < ADULT_AGE) {
      await barIdentities(app, tx, userId, 'underage');
      await tx.deleteFrom('users').where('id', '=', userId).execute();
    } else {
      await tx
        .updateTable('users')
        .set({ birthDate, timezone, termsAcceptedAt: now })
        .where('id', '=', userId)
        .execute();
    }
  });
  if (age < ADULT_AGE) throw underage();
}
