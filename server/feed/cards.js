import { kmOfChordSquared, shownKm } from '@tonight/rules/grid';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { PING_STATES, ageAt, pingStateIndex } from '@tonight/rules/visibility';
import { z } from 'zod';

import { thumbnailLink } from '../photos/links.js';
import { asciiJson } from '../platform/asciiJson.js';
import { linkHour } from '../platform/media/links.js';

export const cardReply = z.strictObject({
  id: z.string(),
  firstName: z.string(),
  age: z.int(),
  photoUrl: z.string(),
  intents: z.array(z.string()),
  note: z.string().nullable(),
  visiting: z.strictObject({ from: z.string(), to: z.string() }).nullable(),
  distanceKm: z.number().min(0.5).multipleOf(0.5).nullable(),
  ping: z.enum(PING_STATES),
});

/** Through bytes, to get one flat string in place of a chain of slices. */
const flat = (ascii) => Buffer.from(ascii, 'latin1').toString('latin1');

// A card is a part that every viewer shares, kept as JSON text, and one of these endings. Index 0 is a visitor's.
const ENDINGS = Array.from({ length: WIDEST_RADIUS_KM * 2 + 1 }, (_, halfKms) =>
  PING_STATES.map((ping) => {
    const ending = halfKms ? { visiting: null, distanceKm: halfKms / 2, ping } : { distanceKm: null, ping };
    return flat(`,${JSON.stringify(ending).slice(1)}`);
  }),
);

function sharedPart(app, { region, index }, now) {
  if (region.cardsHour !== linkHour(now)) {
    region.cards.fill('');
    region.cardsHour = linkHour(now);
  }
  if (region.cards[index].length > 0) return region.cards[index];

  const person = region.people[index];
  const { id, firstName, intents, note, visiting } = person;
  const photoUrl = thumbnailLink(app, person.photoKey, now);
  const json = asciiJson({
    id,
    firstName,
    age: ageAt(person, now),
    photoUrl,
    intents,
    note,
    ...(visiting && { visiting }),
  });
  const card = flat(`,${json.slice(0, -1)}`);
  // One whose age is about to change isn't kept.
  if (!(now < person.olderAt)) region.cards[index] = card;
  return card;
}

/** The JSON array of the cards of those `found`, each `{ region, index, squaredKm }`, as the viewer sees them. */
export function cardsJson(app, viewer, found, now) {
  // A pass of its own lets the processor fetch all of these cards from memory at once.
  const shared = found.map((one) => sharedPart(app, one, now));
  let json = '';
  for (let at = 0; at < found.length; at++) {
    const { region, index, squaredKm } = found[at];
    const endings = ENDINGS[region.isVisitor(index) ? 0 : shownKm(kmOfChordSquared(squaredKm)) * 2];
    json += at ? shared[at] : shared[at].slice(1);
    json += endings[pingStateIndex(viewer, region.glimpse(index))];
  }
  return `[${json}]`;
}
