import { setCache } from 'geo-tz/all';
import simplify from 'simplify-js';

import { groupBy } from './helpers.js';
import { outlineOf, ringsOf, tileOf } from '../outlines.js';

// Below this share of both a zone's places and a country's, places are strays with a wrong zone.
const LEAST_SHARE = 0.1;
// About 30 m.
const TOLERANCE_DEGREES = 0.0003;
const NO_COUNTRY = [];

/** The countries of each time zone: nearly always one, so the zones' outlines serve as borders. */
function countriesByZone(places) {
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

function simplified(ring) {
  const corners = simplify(
    ring.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEGREES,
  );
  return corners.map(({ x, y }) => [x, y]);
}

/**
 * For each of geo-tz's tiles that an edge crosses, the countries in it with their outlines there. geo-tz's own
 * take milliseconds to read and hundreds of megabytes to keep. A tile of one country needs no outline: its sea
 * can count as its own.
 */
export function readBorders(places) {
  const zoneCountries = countriesByZone(places);
  const borders = { zoneCountries, depth: 0, tiles: new Map() };
  // Shared, since most tiles lie in one country.
  const wholeTiles = new Map(Object.entries(zoneCountries).map(([zone, countries]) => [zone, [{ countries }]]));

  function addTile(path, { features }) {
    if (!features.length) return;
    borders.depth ||= path.length;
    if (path.length !== borders.depth) throw new Error("geo-tz's tiles are no longer all of one size");
    const parts = features.map(({ properties, geometry }) => ({
      countries: zoneCountries[properties.tzid] ?? [],
      zone: properties.tzid,
      rings: ringsOf(geometry),
    }));
    const [ring] = parts[0].rings;
    const mean = (axis) => ring.reduce((sum, corner) => sum + corner[axis], 0) / ring.length;
    const isOneCountry = parts.every(({ countries }) => `${countries}` === `${parts[0].countries}`);
    borders.tiles.set(
      tileOf({ lon: mean(0), lat: mean(1) }, borders.depth),
      isOneCountry
        ? (wholeTiles.get(parts[0].zone) ?? NO_COUNTRY)
        : parts.map(({ countries, rings }) => ({ countries, outline: outlineOf(rings.map(simplified)) })),
    );
  }

  setCache({ preload: true, store: { get() {}, set: addTile } });
  setCache();
  return borders;
}
