// The loaded feed is `{ pages, front, freshFrom }`. A page is the server's reply plus the `cursor` that asked for it.
// Pages before `freshFrom` were not read again last time, and `front` is then the first page as it is now.

// A label is rounded to 0.5 km, so someone who sorts before the last card can be this far past its label.
const ROUNDING_KM = 0.25;

/**
 * Reads again only the pages in sight, and one more, however many are loaded. Earlier pages are kept as they were and
 * later ones dropped; both are read when scrolled to. `inSight()` gives `{ from, to }`, and may move meanwhile.
 */
export async function rereadPages(known, inSight, readPage) {
  const freshFrom = Math.max(0, Math.min(inSight().from, known.length - 1));
  const pages = known.slice(0, freshFrom);
  const front = freshFrom > 0 ? (await readPage()).people : [];
  let cursor = known[freshFrom]?.cursor;
  do {
    pages.push({ ...(await readPage(cursor)), cursor });
    cursor = pages.at(-1).nextCursor;
  } while (cursor && pages.length < Math.min(known.length, inSight().to + 2));
  return { pages, front, freshFrom };
}

/** Everyone loaded, once each and in order, as `{ id, person, page }`. */
export function placesOf(pages) {
  const places = new Map();
  pages.forEach(({ people }, page) =>
    people.forEach((person) => places.set(person.id, { id: person.id, person, page })),
  );
  return [...places.values()];
}

/** How far out a change can still alter the loaded cards. A visitor's card has no distance to go by. */
export function loadedReachKm(pages) {
  const { people, nextCursor, radiusKm } = pages.at(-1);
  const lastKm = people.at(-1)?.distanceKm;
  return nextCursor && lastKm ? Math.min(radiusKm, lastKm + ROUNDING_KM) : radiusKm;
}

/**
 * The next grid in which no card of `shown` has moved. Whoever left leaves a place without a person, whoever sorts
 * after every shown card is added at the end, and the other newcomers are left out.
 */
export function holdStill(shown, latest) {
  const latestById = new Map(latest.map((place) => [place.id, place]));
  const shownIds = new Set(shown.map(({ id }) => id));
  const kept = shown
    .slice(0, shown.findLastIndex(({ id }) => latestById.has(id)) + 1)
    .map(({ id, page }) => latestById.get(id) ?? { id, person: null, page });
  return [...kept, ...latest.slice(latest.findLastIndex(({ id }) => shownIds.has(id)) + 1)];
}
