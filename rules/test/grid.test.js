import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { cellOf, centreOf, destination, kmBetween, roughPosition, shownKm } from '../grid.js';
import { anyPoint, haversineKm, holds } from './seeded.js';

it('moves a point less than 0.36 km away from the poles, and a centre not at all', () => {
  holds([anyPoint], (point) => {
    assert.ok(haversineKm(point, roughPosition(point)) < (Math.abs(point.lat) < 89.9 ? 0.36 : 0.5));
    assert.equal(cellOf(centreOf(cellOf(point))), cellOf(point));
  });
});

it('has no seam at the date line', () => {
  assert.equal(cellOf({ lat: -16.8, lon: 180 }), cellOf({ lat: -16.8, lon: -180 }));
  assert.ok(kmBetween({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }) < 0.25);
});

it('measures the haversine distance', () => {
  holds([anyPoint, fc.integer({ min: 0, max: 5000 }), fc.integer({ min: 0, max: 359 })], (start, km, bearing) => {
    const end = destination(start, km, bearing);
    assert.ok(Math.abs(haversineKm(start, end) - km) < 1e-6);
    assert.ok(Math.abs(kmBetween(start, end) - km) < 1e-6);
  });
});

it('shows distances in half kilometres, from 0.5', () => {
  assert.deepEqual([0, 0.2, 0.74, 0.76, 3.24, 49.9].map(shownKm), [0.5, 0.5, 0.5, 1, 3, 50]);
});
