// Who may see whom. The grid, the counts, live signals, "Pinged you", profiles and pings all ask `canSee`.
//
// A person here is someone who is on:
//   key                 an integer that is theirs alone
//   offers, seeks       from `matchMasks`
//   age, olderAt        their age, and the instant at which it goes up by one
//   minAge, maxAge      the ages that they want to see
//   visibleUntil        the instant at which they stop being on
//   hidden              the sorted keys of those whom a block or a report hides from them
//   pinged, pingedBy    sorted keys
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

function listed(sortedKeys, key) {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedKeys[middle] === key) return true;
    if (sortedKeys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return false;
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
    !listed(viewer.hidden, other.key)
  );
}

export function pingStateOf(sent, received) {
  if (sent) return received ? 'matched' : 'sent';
  return received ? 'received' : 'none';
}

export function pingState(viewer, other) {
  return pingStateOf(listed(viewer.pinged, other.key), listed(viewer.pingedBy, other.key));
}
