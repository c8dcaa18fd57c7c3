import { chordSquared, kmOfChordSquared, shownKm } from '@tonight/rules/grid';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { PING_STATES, ageAt, pingState } from '@tonight/rules/visibility';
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

// A card is a part that every viewer shares, kept as JSON text, and one of these endings. Index 0 is a visitor's.
const ENDINGS = Array.from({ length: WIDEST_RADIUS_KM * 2 + 1 }, (_, halfKms) =>
  Object.fromEntries(
    PING_STATES.map((ping) => [ping, JSON.stringify({ distanceKm: halfKms / 2 || null, ping }).slice(1)]),
  ),
);

function sharedPart(app, person, age, now) {
  const { id, firstName, intents, note, visiting } = person;
  const photoUrl = thumbnailLink(app, person.photoKey, now);
  const json = asciiJson({ id, firstName, age, photoUrl, intents, note, visiting });
  // Through bytes, to get one flat string in place of a chain of slices.
  return Buffer.from(`,${json.slice(0, -1)},`, 'latin1').toString('latin1');
}

/** The JSON array of these people's cards, as the viewer sees them. */
export function cardsJson(app, viewer, people, now) {
  const hourStamp = linkHour(now) * 256;
  // A pass of its own lets the processor fetch all of these people from memory at once.
  for (const person of people) {
    const stamp = hourStamp + ageAt(person, now);
    if (person.cardStamp === stamp && person.card.length > 0) continue;
    person.card = sharedPart(app, person, ageAt(person, now), now);
    person.cardStamp = stamp;
  }

  let json = '';
  let spot = null;
  let endings;
  for (const person of people) {
    if (person.spot !== spot) {
      spot = person.spot;
      endings = ENDINGS[person.visiting ? 0 : shownKm(kmOfChordSquared(chordSquared(viewer.spot, spot))) * 2];
    }
    json += json ? person.card : person.card.slice(1);
    json += endings[pingState(viewer, person)];
  }
  return `[${json}]`;
}
