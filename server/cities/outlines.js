// An outline is the longitudes and latitudes of its corners in turn, with a corner of NaNs after each ring. Many small
// arrays would take several times the memory.

export const outlineOf = (rings) => new Float32Array(rings.flatMap((ring) => [...ring.flat(), NaN, NaN]));

/** By the even-odd rule. An edge to a NaN crosses nothing. */
export function encloses(outline, { lat, lon }) {
  let inside = false;
  for (let at = 2; at < outline.length; at += 2) {
    if (outline[at + 1] > lat === outline[at - 1] > lat) continue;
    const along = (lat - outline[at + 1]) / (outline[at - 1] - outline[at + 1]);
    if (lon < outline[at] + along * (outline[at - 2] - outline[at])) inside = !inside;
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
