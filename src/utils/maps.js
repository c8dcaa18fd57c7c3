import { EARTH_RADIUS_KM, destination } from '@tonight/rules/grid';

const RADIANS = Math.PI / 180;

/** The address of Mapbox's raster tiles, with {z}, {x} and {y} left for the map to fill. */
export function tileTemplate({ mapboxUrl, mapboxToken }, dark) {
  const style = `${mapboxUrl.replace(/\/+$/, '')}/styles/v1/mapbox/${dark ? 'dark-v11' : 'streets-v12'}`;
  return `${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(mapboxToken)}`;
}

/** Where "Open in Maps" leads on each platform. */
export function mapsLink({ lat, lon }, name, platform) {
  const at = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Android reads the label from between brackets.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  if (platform === 'ios') return `https://maps.apple.com/?ll=${at}&q=${label}`;
  if (platform === 'android') return `geo:${at}?q=${at}(${label})`;
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lon.toFixed(6)}&zoom=17`;
}

export function movedBy(point, { eastKm, northKm }) {
  return destination(point, Math.hypot(eastKm, northKm), Math.atan2(eastKm, northKm) / RADIANS);
}

/** The inverse of `movedBy`, over the few kilometres that a locator shows. */
export function offsetFrom(centre, point) {
  const degreesEast = ((point.lon - centre.lon + 540) % 360) - 180;
  return {
    eastKm: degreesEast * RADIANS * EARTH_RADIUS_KM * Math.cos(centre.lat * RADIANS),
    northKm: (point.lat - centre.lat) * RADIANS * EARTH_RADIUS_KM,
  };
}
