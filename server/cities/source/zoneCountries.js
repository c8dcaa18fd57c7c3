import { groupBy } from './helpers.js';

// Below this share of both a zone's places and a country's, places are strays with a wrong zone.
const LEAST_SHARE = 0.1;

/** The countries of each time zone: nearly always one, so the zones' outlines serve as borders. */
export function countriesByZone(places) {
  const byCountry = groupBy(places, ({ country }) => country);
  const entries = Array.from(
    groupBy(places, ({ zone }) => zone),
    ([zone, inZone]) => [
      zone,
      [...groupBy(inZone, ({ country }) => country)]
        .filter(
          ([country, { length }]) => length >= LEAST_SHARE * Math.min(inZone.length, byCountry.get(country).length),
        )
        .map(([country]) => country),
    ],
  );
  return Object.fromEntries(entries);
}
