import * as fc from 'fast-check';

/** Checks a property on the same inputs every run. */
export const holds = (arbitraries, check, numRuns = 500) =>
  fc.assert(fc.property(...arbitraries, check), { seed: 2027, numRuns });

// Whole millionths of a degree spread evenly, where doubles would crowd around zero.
const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((value) => value / 1e6);
export const anyPoint = fc.record({ lat: degrees(90), lon: degrees(180) });

/** The textbook formula, to hold the rules' own distance to. */
export function haversineKm(a, b) {
  const radians = (value) => (value * Math.PI) / 180;
  const half = (value) => Math.sin(radians(value) / 2) ** 2;
  const h = half(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * half(b.lon - a.lon);
  return 2 * 6371.0088 * Math.asin(Math.min(1, Math.sqrt(h)));
}
