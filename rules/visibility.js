// Who may see whom. The grid, the counts, live signals, "Pinged you", profiles and pings all ask `canSee`.
//
// A person here is someone who is on:
//   key                 an integer that is theirs alone
//   offers, seeks       from `matchMasks`
//   age, olderAt        their age, and the instant at which it goes up by one, or null
//   minAge, maxAge      the ages that they want to see
//   visibleUntil        the instant at which they stop being on
//   ties                from `tiesOf`: whom they must not be shown, and their pings
import { GENDERS, INTENTS } from './choices.js';

const bit = (gender, seenGender, intent) =>
  1 << (GENDERS.indexOf(gender) * 9 + GENDERS.indexOf(seenGender) * 3 + INTENTS.indexOf(intent));

/**
 * One bit for each "a G who wants to see an S, for intent I". Two people suit each other in
 * gender and intent, both ways, exactly when what one seeks meets what the other offers.
 */
export function matchMasks({ gender, seeGenders, intents }) {
  let offers = 0;
  let seeks = 0;
  for (const seen of seeGenders.length ? seeGenders : GENDERS) {
    for (const intent of intents) {
      offers |= bit(gender, seen, intent);
      seeks |= bit(seen, gender, intent);
    }
  }
  return { offers, seeks };
}

const HIDDEN = 4;
const SENT = 1;
const RECEIVED = 2;
const TIE_KINDS = 8;
export const PING_STATES = ['none', 'sent', 'received', 'matched'];

/** One sorted list of numbers, each another member's key and what ties the two. It is small and quick to search. */
export function tiesOf({ hidden, pinged, pingedBy }) {
  const kinds = new Map();
  const mark = (keys, kind) => keys.forEach((key) => kinds.set(key, kinds.get(key) | kind));
  mark(hidden, HIDDEN);
  mark(pinged, SENT);
  mark(pingedBy, RECEIVED);
  return [...kinds].map(([key, kind]) => key * TIE_KINDS + kind).sort((a, b) => a - b);
}

function tieBetween({ ties }, { key }) {
  let low = 0;
  let high = ties.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const kind = ties[middle] - key * TIE_KINDS;
    if (kind < 0) low = middle + 1;
    else if (kind >= TIE_KINDS) high = middle;
    else return kind;
  }
  return 0;
}

export function ageAt(person, now) {
  return person.olderAt !== null && now >= person.olderAt ? person.age + 1 : person.age;
}

function wantsAge(person, age) {
  return age >= person.minAge && age <= person.maxAge;
}

/** Every rule but distance, which depends on what is asked for. */
export function canSee(viewer, other, now) {
  return (
    (viewer.seeks & other.offers) !== 0 &&
    wantsAge(viewer, ageAt(other, now)) &&
    wantsAge(other, ageAt(viewer, now)) &&
    now < other.visibleUntil &&
    now < viewer.visibleUntil &&
    viewer.key !== other.key &&
    (tieBetween(viewer, other) & HIDDEN) === 0
  );
}

export function pingStateOf(sent, received) {
  return PING_STATES[(sent ? SENT : 0) | (received ? RECEIVED : 0)];
}

export function pingStateIndex(viewer, other) {
  return tieBetween(viewer, other) & (SENT | RECEIVED);
}

export function pingState(viewer, other) {
  return PING_STATES[pingStateIndex(viewer, other)];
}

/** The keys of those whose ping the viewer hasn't answered. */
export function unansweredKeys({ ties }) {
  return ties.filter((tie) => tie % TIE_KINDS === RECEIVED).map((tie) => (tie - RECEIVED) / TIE_KINDS);
}
