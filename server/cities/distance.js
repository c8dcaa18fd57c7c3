import { distance } from 'geokdbush';

export const distanceKm = (latA, lonA, latB, lonB) => distance(lonA, latA, lonB, latB);
