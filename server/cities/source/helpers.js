import { readFileSync } from 'node:fs';

import KDBush from 'kdbush';

import { packageFile } from '../tableFile.js';

export const readPackageJson = (name, file) => JSON.parse(readFileSync(packageFile(name, file), 'utf8'));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexOfPoints(points) {
  const index = new KDBush(points.length, 6, Float32Array);
  for (const { lon, lat } of points) index.add(lon, lat);
  return index.finish();
}
