import { distance } from 'geokdbush';

import { foldName } from './fold.js';
import { openKeys } from './sortedKeys.js';

const MOST_RESULTS = 8;
const SHORTEST_WITH_TYPO = 4;
const MOST_QUALIFIER_WORDS = 6;

// Scores count powers of ten of population: one point makes up for being ten times smaller.
// By the kind of key, in the order of source/searchKeys.js: the name, a later word of it, another name, a short form.
const WHOLE_KEY = [1, -0.5, 0.3, 3];
const START_OF_KEY = [0, -1.2, -1.6, -3];
const TYPO = -3;
const DISTRICT_FOR_ITS_CITY = -0.5;
// One or two letters match tens of thousands of keys, of which only the weighty are worth ranking.
const leastScore = (letters) => (letters < 3 ? 4 : -Infinity);
const NEXT_DOOR = 2.4;
const nearness = (km) => NEXT_DOOR * Math.max(0, 1 - Math.log10(1 + km / 30) / 2.2);

/** Keeps the best score of the best few places. */
function createShortlist() {
  const entries = [];
  const shortlist = {
    entries,
    toBeat: -Infinity,
    offer(place, score) {
      if (score <= shortlist.toBeat) return;
      const entry = entries.find((listed) => listed.place === place);
      if (entry) entry.score = Math.max(entry.score, score);
      else entries.push({ place, score });
      entries.sort((a, b) => b.score - a.score).splice(MOST_RESULTS);
      if (entries.length === MOST_RESULTS) shortlist.toBeat = entries.at(-1).score;
    },
  };
  return shortlist;
}

/** Each way to read "paris texas usa" as a name and where it is. */
function qualifiedReadings(text) {
  const words = text.split(' ');
  return words
    .map((_, cut) => ({ name: words.slice(0, cut).join(' '), qualifier: words.slice(cut).join(' ') }))
    .slice(1)
    .slice(-MOST_QUALIFIER_WORDS);
}

export function createSearch({ places, areas, keys }) {
  const index = openKeys(keys.text);

  function isIn(place, qualifier) {
    const { regionKeys, countryKeys } = areas[places.area[place]];
    const namesCountry = (text) => countryKeys.some((key) => key.startsWith(text));
    const namesRegion = (key) =>
      key.startsWith(qualifier) || (qualifier.startsWith(`${key} `) && namesCountry(qualifier.slice(key.length + 1)));
    return namesCountry(qualifier) || regionKeys.some(namesRegion);
  }

  return function placesNamed(typed, { near, districts }) {
    const text = foldName(typed);
    if (!text) return [];
    const shortlist = createShortlist();

    function consider({ from, to, depth }, { qualifier, handicap = 0 }) {
      for (let key = from; key < to; key++) {
        const whole = index.endsAt(key, depth);
        // Whole matches sort first, and only a whole name takes a qualifier.
        if (qualifier && !whole) return;
        let score = keys.size[key] + (whole ? WHOLE_KEY : START_OF_KEY)[keys.kind[key]] + handicap;
        if (!whole && score < leastScore(depth)) continue;
        if (score + (near ? NEXT_DOOR : 0) <= shortlist.toBeat) continue;

        const place = keys.place[key];
        if (qualifier && !isIn(place, qualifier)) continue;
        if (near) score += nearness(distance(near.lon, near.lat, places.lon[place], places.lat[place]));
        const shown = districts ? place : places.town[place];
        shortlist.offer(shown, shown === place ? score : score + DISTRICT_FOR_ITS_CITY);
      }
    }

    const readings = [{ name: text }, ...qualifiedReadings(text)];
    for (const { name, qualifier } of readings) {
      consider(index.startingWith(name), { qualifier, handicap: qualifier?.length < 3 ? -1.5 : 0 });
    }

    // A guess at a typo is listed only if it beats everything that matches as typed.
    shortlist.toBeat = shortlist.entries[0]?.score ?? -Infinity;
    for (const { name, qualifier } of readings.filter((reading) => reading.name.length >= SHORTEST_WITH_TYPO)) {
      for (const span of index.oneTypoFrom(name)) consider(span, { qualifier, handicap: TYPO });
    }
    return shortlist.entries.map(({ place }) => place);
  };
}
