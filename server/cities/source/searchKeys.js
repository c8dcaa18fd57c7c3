import { foldName } from '../fold.js';
import { packTexts } from '../packedTexts.js';

const KIND = { name: 0, laterWord: 1, otherName: 2, shortForm: 3 };
const OTHER_NAMES_FROM = 15_000;
const LONGEST_KEY = 40;

// What people type that GeoNames lacks or gives to several places, by country and name.
const SHORT_FORMS = {
  'AR Buenos Aires': ['ba', 'bsas', 'caba'],
  'BR Belo Horizonte': ['bh'],
  'BR São Paulo': ['sp', 'sampa'],
  'GB London': ['ldn'],
  'HK Hong Kong': ['hk'],
  'MX Mexico City': ['cdmx', 'df'],
  'MY Kuala Lumpur': ['kl'],
  'RU Saint Petersburg': ['spb'],
  'US Las Vegas': ['vegas'],
  'US Los Angeles': ['la', 'l a'],
  'US New Orleans': ['nola'],
  'US New York City': ['ny', 'nyc', 'n y c', 'new york'],
  'US Philadelphia': ['philly'],
  'US San Francisco': ['sf'],
  'US Washington': ['dc', 'd c'],
  'VN Ho Chi Minh City': ['hcmc', 'saigon'],
  'ZA Johannesburg': ['joburg', 'jozi'],
};

const SPELLINGS = [
  [/\b(saint|sankt|sint)\b/g, 'st'],
  [/\bsainte\b/g, 'ste'],
  [/\bst\b/g, 'saint'],
  [/\bst\b/g, 'sankt'],
  [/\bfort\b/g, 'ft'],
  [/\bmount\b/g, 'mt'],
];

function keysOf(place, shortForms) {
  const kinds = new Map();
  const add = (key, kind) => key && !kinds.has(key) && kinds.set(key, kind);
  const name = foldName(place.name);

  for (const form of shortForms) add(form, KIND.shortForm);
  for (const key of [name, ...place.spellings.map(foldName)]) add(key, KIND.name);
  for (const [written, typed] of SPELLINGS) add(name.replace(written, typed), KIND.name);
  // A smaller place keeps only its names in other scripts, which are mostly the local ones.
  for (const other of place.otherNames) {
    const wanted = place.population >= OTHER_NAMES_FROM || !/\p{Script=Latin}/u.test(other);
    if (wanted && other.length <= LONGEST_KEY) add(foldName(other), KIND.otherName);
  }
  for (const space of name.matchAll(/ (?=\S{3})/g)) add(name.slice(space.index + 1), KIND.laterWord);
  return kinds;
}

/** Every text that finds a place, sorted. `places` come largest first, so a short form goes to the largest namesake. */
export function buildSearchKeys(places) {
  const unclaimed = new Map(Object.entries(SHORT_FORMS));
  const keys = places.flatMap((place, position) => {
    const label = `${place.country} ${place.name}`;
    const kinds = keysOf(place, unclaimed.get(label) ?? []);
    unclaimed.delete(label);
    const size = Math.log10(Math.max(place.population, 300));
    return Array.from(kinds, ([text, kind]) => ({ text, kind, position, size }));
  });
  keys.sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
  return {
    text: packTexts(keys.map(({ text }) => text)),
    kind: new Uint8Array(keys.map(({ kind }) => kind)),
    place: new Uint32Array(keys.map(({ position }) => position)),
    size: new Float32Array(keys.map(({ size }) => size)),
  };
}
