import { ADULT_AGE, ageOn, dateOfTurning } from '@tonight/rules/age';
import { DAY_MS } from '@tonight/rules/durations';
import { centreOf, rowOf, spacePoint } from '@tonight/rules/grid';
import { instantAt } from '@tonight/rules/night';
import { firstNameOf } from '@tonight/rules/text';
import { matchMasks, tiesOf } from '@tonight/rules/visibility';

const NO_UPPER_AGE = 255;
const intentLists = new Map();

const utcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

function sharedIntents(intents) {
  const name = intents.join();
  if (!intentLists.has(name)) intentLists.set(name, intents);
  return intentLists.get(name);
}

/** MurmurHash3's finaliser: it scatters 32-bit integers and never maps two to one. */
export function scatter(value) {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/** The locals of a cell, or its visitors. */
class Spot {
  constructor(cell, visitors) {
    const { x, y, z } = spacePoint(centreOf(cell));
    this.x = x;
    this.y = y;
    this.z = z;
    this.id = cell * 2 + (visitors ? 1 : 0);
  }

  get cell() {
    return Math.floor(this.id / 2);
  }

  /** Orders spots at one distance; the lowest bit is left for the side of the viewer that a spot is on. */
  get tieBreak() {
    return (this.id % 2) * 512 + (rowOf(this.cell) % 256) * 2;
  }
}

/** A member's age, and the instant at which it goes up if that comes while they are on. */
function ageOf({ birthDate, timezone, visibleUntil }, now) {
  // Every zone is within a day of UTC, so zone arithmetic is needed only around a birthday.
  const age = ageOn(birthDate, utcDate(now - DAY_MS));
  if (ageOn(birthDate, utcDate(visibleUntil + DAY_MS)) === age) return { age, olderAt: null };
  const olderAt = instantAt(dateOfTurning(birthDate, age + 1), 0, timezone);
  if (olderAt <= now) return { age: age + 1, olderAt: null };
  return { age, olderAt: olderAt < visibleUntil ? olderAt : null };
}

/** A member who is on, from their row of `feed_people`, in the shape that the visibility rule reads. */
export function personOfRow(row, now) {
  const { age, olderAt } = ageOf(row, now);
  const { offers, seeks } = matchMasks(row);
  return {
    key: row.key,
    age,
    olderAt,
    spot: new Spot(row.cell, row.visiting),
    visiting: row.visiting,
    minAge: row.minAge ?? ADULT_AGE,
    maxAge: row.maxAge ?? NO_UPPER_AGE,
    visibleUntil: row.visibleUntil,
    offers,
    seeks,
    // Where this viewer starts among those who share a cell. It is new each night.
    turn: scatter(scatter(row.key) + Date.parse(row.night) / DAY_MS),
    ties: tiesOf(row),
    radiusKm: row.radiusKm,
    goldUntil: row.goldUntil,
    platinumUntil: row.platinumUntil,
    id: row.id,
    firstName: firstNameOf(row.name),
    photoKey: row.photoKey,
    intents: sharedIntents(row.intents),
    note: row.note,
    // Separated by spaces; most members have one, and a list would cost more than it holds.
    tokenHashes: row.tokenHashes,
  };
}
