// Positions are only ever kept as cells of this fixed worldwide grid, each about 500 m square.
// Rows are bands of latitude; a row has as many columns as keep its cells square.

export const EARTH_RADIUS_KM = 6371.0088;

const ROWS = 40_000;
const ROW_DEGREES = 180 / ROWS;
const CELL_IDS_PER_ROW = 100_000;
const RADIANS = Math.PI / 180;

const latitudeOfRow = (row) => (row + 0.5) * ROW_DEGREES - 90;
const columnsInRow = (row) => Math.round(2 * ROWS * Math.cos(latitudeOfRow(row) * RADIANS));

/** The id of the cell that holds a point. */
export function cellOf({ lat, lon }) {
  const row = Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES));
  const columns = columnsInRow(row);
  return row * CELL_IDS_PER_ROW + (Math.floor(((lon + 180) / 360) * columns) % columns);
}

export function rowOf(cell) {
  return Math.floor(cell / CELL_IDS_PER_ROW);
}

export function centreOf(cell) {
  const row = rowOf(cell);
  return { lat: latitudeOfRow(row), lon: (((cell % CELL_IDS_PER_ROW) + 0.5) / columnsInRow(row)) * 360 - 180 };
}

/** The centre of the cell that holds a point. */
export function roughPosition(point) {
  return centreOf(cellOf(point));
}

/** A point in space, in km from the Earth's centre, where there are no poles and no date line. */
export function spacePoint({ lat, lon }) {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
  return {
    x: fromAxis * Math.cos(lon * RADIANS),
    y: fromAxis * Math.sin(lon * RADIANS),
    z: EARTH_RADIUS_KM * Math.sin(lat * RADIANS),
  };
}

/** The squared straight line between two space points. It sorts as the distance over the ground does. */
export function chordSquared(a, b) {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  const dz = a.z - b.z;
  return dx * dx + dy * dy + dz * dz;
}

/** The haversine distance: the haversine of an angle is its squared chord over the squared diameter. */
export function kmOfChordSquared(squared) {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(squared) / (2 * EARTH_RADIUS_KM)));
}

export function chordSquaredOfKm(km) {
  return (2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM))) ** 2;
}

export function kmBetween(a, b) {
  return kmOfChordSquared(chordSquared(spacePoint(a), spacePoint(b)));
}

/** Distances are shown in steps of 0.5 km, and never as less than that. */
export function shownKm(km) {
  return Math.max(1, Math.round(km * 2)) / 2;
}

/** The point `km` away from `start`, setting out on a compass bearing in degrees. */
export function destination(start, km, bearing) {
  const angle = km / EARTH_RADIUS_KM;
  const lat = start.lat * RADIANS;
  const up = Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(bearing * RADIANS);
  const out = Math.cos(lat) * Math.cos(angle) - Math.sin(lat) * Math.sin(angle) * Math.cos(bearing * RADIANS);
  const east = Math.sin(angle) * Math.sin(bearing * RADIANS);
  return {
    lat: Math.atan2(up, Math.hypot(out, east)) / RADIANS,
    lon: ((start.lon + Math.atan2(east, out) / RADIANS + 540) % 360) - 180,
  };
}
