import { randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';

import { fromOneNetwork } from './networkLimit.js';
import { Refusal, invalid } from '../platform/refusal.js';
import { sameSecret } from '../platform/secrets.js';

// With five tries a code, these cap guessing at 100 in a million a day for one address.
const CODES_TO_ONE_EMAIL = [
  {
    name: 'codes in a quarter hour',
    max: 5,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many codes were sent to this address. Use the last one, or try again in 15 minutes.',
  },
  {
    name: 'codes in a day',
    max: 20,
    windowMs: DAY_MS,
    message: 'Too many codes were sent to this address. Use the last one, or try again tomorrow.',
  },
];
const CODES_FROM_ONE_NETWORK = fromOneNetwork('codes from a network');

const emailHashOf = (app, email) => app.secrets.hash('code email', email);
const codeHashOf = (app, email, code) => app.secrets.hash('code', `${email} ${code}`);

async function deliver(app, email, code) {
  try {
    await app.mail.send({
      to: email,
      subject: `${code} is your Tonight code`,
      text: `Enter ${code} in the app to sign in. It works once, for ${LIMITS.codeMinutes} minutes.\n\nIf you didn't ask for it, you can ignore this mail.`,
    });
  } catch (error) {
    // The mail server's own words can hold the address.
    app.log.error({ code: error.code, responseCode: error.responseCode }, "A sign-in code couldn't be mailed");
    // Or retrying through an outage would lock the address out well past its end.
    for (const limit of CODES_TO_ONE_EMAIL) await app.refund(limit, email);
    if (error.command === 'RCPT TO' && error.responseCode >= 500) {
      throw invalid("Mail to this address can't be delivered. Check the spelling.", 'email');
    }
    throw new Refusal(503, 'mail_failed', "We couldn't send the email just now. Try again in a moment.");
  }
}

export async function mailCode(app, email, ip) {
  await app.limit(CODES_FROM_ONE_NETWORK, ip);
  for (const limit of CODES_TO_ONE_EMAIL) await app.limit(limit, email);

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  // Stored only once it is sent, so a failed mail neither replaces the last code nor earns five more guesses.
  await deliver(app, email, code);
  const fresh = {
    codeHash: codeHashOf(app, email, code),
    tries: 0,
    expiresAt: new Date(app.clock.now().getTime() + LIMITS.codeMinutes * MINUTE_MS),
  };
  await app.db
    .insertInto('signInCodes')
    .values({ emailHash: emailHashOf(app, email), ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up, or throws. The try is counted first, so that parallel guesses can't exceed the five. */
export async function redeemCode(app, { email, code }) {
  const emailHash = emailHashOf(app, email);
  const stored = await app.db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('tries', '<', LIMITS.codeTries)
    .where('expiresAt', '>', app.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  const spent = () => invalid('That code has expired or been tried too often. Ask for a new one.', 'code');
  if (!stored) throw spent();
  if (!sameSecret(codeHashOf(app, email, code), stored.codeHash)) {
    throw invalid("That code isn't right. Check the latest email and try again.", 'code');
  }

  const { numDeletedRows } = await app.db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', stored.codeHash)
    .executeTakeFirst();
  if (!numDeletedRows) throw spent();
}
