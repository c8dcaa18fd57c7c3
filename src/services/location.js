import { MINUTE_MS, SECOND_MS } from '@tonight/rules/durations';
import { roughPosition } from '@tonight/rules/grid';
import * as Location from 'expo-location';

import { createStore } from '../utils/store';

const CHECK_MS = 3 * SECOND_MS;
const FIX_MS = 10 * SECOND_MS;
const RECENT_MS = 5 * MINUTE_MS;
const APPROXIMATE_FROM_METRES = 1000;

/** In the demo, a city's centre can stand in for the device's position. */
export const standInPosition = createStore(null);

/** Native location calls can hang for ever. This gives null when one fails or is late. */
function within(ms, promise) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms, null)));
  return Promise.race([promise.catch(() => null), late]).finally(() => clearTimeout(timer));
}

/** 'granted', 'unasked', 'denied' or 'servicesOff'. It never prompts. */
export async function checkAccess() {
  const [enabled, permission] = await Promise.all([
    within(CHECK_MS, Location.hasServicesEnabledAsync()),
    within(CHECK_MS, Location.getForegroundPermissionsAsync()),
  ]);
  // Checked first, because iOS also reports "denied" while location is off for the whole phone.
  if (enabled === false) return 'servicesOff';
  if (permission?.granted) return 'granted';
  return permission?.status === 'denied' ? 'denied' : 'unasked';
}

/** Shows the system's prompt if it will, and gives the access that results. `canAskAgain` can be wrong, so it is ignored. */
export async function askForAccess() {
  // The member may take their time, but a browser's prompt that is ignored never settles.
  const answer = await within(MINUTE_MS, Location.requestForegroundPermissionsAsync());
  const access = await checkAccess();
  if (access === 'servicesOff' || !answer) return access;
  // Safari reports "not asked" even just after an answer, so the answer itself counts.
  return answer.status === 'granted' ? 'granted' : 'denied';
}

/**
 * `{ lat, lon, approximate }`, or null if no fresh or recent position comes in time.
 * The point is already the centre of its grid cell, so the exact one never leaves the device.
 */
export async function readPosition() {
  const fresh = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    // Browsers would otherwise be allowed to answer with a position of any age.
    maximumAge: 0,
  });
  const fix =
    (await within(FIX_MS, fresh)) ??
    (await within(CHECK_MS, Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })));
  if (!fix) return null;
  const { latitude, longitude, accuracy } = fix.coords;
  return { ...roughPosition({ lat: latitude, lon: longitude }), approximate: accuracy >= APPROXIMATE_FROM_METRES };
}
