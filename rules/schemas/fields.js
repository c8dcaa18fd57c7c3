// Building blocks for the schemas that the forms and the server share. Every message is a sentence for a person.
import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { textLength, tidyText } from '../text.js';

const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;

/** Typed text, tidied. `required` is the sentence for leaving it empty; without one it may be empty. */
export function typedText({ label, max, required, multiline = false }) {
  return z
    .string({ error: required ?? `${label} must be text.` })
    .overwrite((text) => tidyText(text, { multiline }))
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`)
    .refine((text) => !required || VISIBLE.test(text), required)
    .refine((text) => textLength(text, { multiline }) <= max, `${label} can be up to ${max} characters.`);
}

export const idField = z.guid({ error: "That id isn't valid." }).toLowerCase();

const EMAIL_HELP = 'Enter an email address, like name@example.com.';
export const emailField = z
  .string({ error: EMAIL_HELP })
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { error: EMAIL_HELP, abort: true })
  .regex(z.regexes.html5Email, EMAIL_HELP)
  .regex(/@.+\./, EMAIL_HELP);

function isKnownZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const ZONE_HELP = 'The time zone must be an IANA name, like Europe/Lisbon.';
export const zoneField = z.string({ error: ZONE_HELP }).max(64, ZONE_HELP).refine(isKnownZone, ZONE_HELP);

export const dateField = (label) => z.iso.date({ error: `${label} must be a real date, as YYYY-MM-DD.` });

export function instantField(label) {
  const options = { offset: true, error: `${label} must be a date and time, like 2027-01-06T23:30:00Z.` };
  // ISO 8601 lets the seconds be left out.
  return z.union([z.iso.datetime(options), z.iso.datetime({ ...options, precision: -1 })], { error: options.error });
}

const degrees = (label, most) => {
  const help = `${label} must be a number from -${most} to ${most}.`;
  return z.number({ error: help }).min(-most, help).max(most, help);
};
export const latitudeField = degrees('Latitude', 90);
export const longitudeField = degrees('Longitude', 180);

/** An optional part of a query string, where `?near=` means the same as leaving it out. */
export const blankAsMissing = (field) => z.preprocess((value) => value || undefined, field.optional());

const NEAR_HELP = 'Give near as "latitude,longitude".';
/** A `lat,lon` in a query string. */
export const nearField = z
  .string({ error: NEAR_HELP })
  .regex(/^\s*-?[\d.]+(e-\d+)?\s*,\s*-?[\d.]+(e-\d+)?\s*$/, NEAR_HELP)
  .transform((text) => {
    const [lat, lon] = text.split(',').map(Number);
    return { lat, lon };
  })
  .pipe(z.object({ lat: latitudeField, lon: longitudeField }));

const RADIUS_HELP = 'The radius must be a number of kilometres above zero.';
export const radiusField = z.number({ error: RADIUS_HELP }).positive(RADIUS_HELP);
export const radiusQueryField = z.coerce.number({ error: RADIUS_HELP }).positive(RADIUS_HELP);

const CITY_HELP = 'Choose a city from the suggestions.';
export const cityIdField = z.string({ error: CITY_HELP }).regex(/^\w{1,32}$/, CITY_HELP);
