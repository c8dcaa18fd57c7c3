// An outline is a list of rings, each the longitudes and latitudes of its corners in turn.

/** By the even-odd rule. */
export function encloses(rings, { lat, lon }) {
  let inside = false;
  for (const ring of rings) {
    for (let at = 2; at < ring.length; at += 2) {
      if (ring[at + 1] > lat === ring[at - 1] > lat) continue;
      const along = (lat - ring[at + 1]) / (ring[at - 1] - ring[at + 1]);
      if (lon < ring[at] + along * (ring[at - 2] - ring[at])) inside = !inside;
    }
  }
  return inside;
}

export const ringsOf = ({ type, coordinates }) => (type === 'Polygon' ? coordinates : coordinates.flat());

/** Which of geo-tz's tiles holds a point. It halves the world `depth` times each way, stopping just short of the edges. */
export function tileOf({ lat, lon }, depth) {
  const across = 2 ** depth;
  const step = (degrees, edge) =>
    Math.min(across - 1, Math.max(0, Math.floor(((degrees + edge) / (2 * edge)) * across)));
  return step(lat, 89.9999) * across + step(lon, 179.9999);
}
