import { Atlas } from './atlas.js';
import { DOUBLE } from './records.js';
import { Region } from './region.js';

export const CENSUS_POINT = DOUBLE.firstFree;
export const CENSUS_DOUBLES = CENSUS_POINT + 3;
const MOST_IN_A_CENSUS_REGION = 1024;

/** A region as the counts read it: people by age, each with their position. */
class CensusRegion extends Region {
  constructor(place) {
    super(CENSUS_DOUBLES, place);
  }

  get most() {
    return MOST_IN_A_CENSUS_REGION;
  }

  groupOf({ age }) {
    return age;
  }

  insert(person, index) {
    super.insert(person, index);
    const { x, y, z } = person.spot;
    this.doubles.set([x, y, z], index * CENSUS_DOUBLES + CENSUS_POINT);
  }
}

/**
 * Everyone again, in an atlas for each mix of gender, wanted genders and intents. The counts cover a whole city, and
 * this lets them read only the people who might suit, however rare those are.
 */
export class Census {
  #byOffers = new Map();

  regionsAround({ spot, seeks }, km) {
    const regions = [];
    for (const [offers, atlas] of this.#byOffers) if (offers & seeks) regions.push(...atlas.regionsAround(spot, km));
    return regions;
  }

  add(person) {
    if (!this.#byOffers.has(person.offers)) this.#byOffers.set(person.offers, new Atlas(CensusRegion));
    this.#byOffers.get(person.offers).add(person);
  }

  remove(person) {
    this.#byOffers.get(person.offers).remove(person);
  }
}
