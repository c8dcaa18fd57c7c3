// Space is cut into cubes, which need no care at the poles or the date line. A radius touches 27 at most.
import { spacePoint } from '@tonight/rules/grid';

const SIDE_KM = 50;
const PER_AXIS = 512;

const stepOf = (km) => Math.floor(km / SIDE_KM) + PER_AXIS / 2;
const cubeAt = (i, j, k) => (i * PER_AXIS + j) * PER_AXIS + k;

/** The columns by which a list finds a pin. */
export function spaceColumns(pin) {
  const { x, y, z } = spacePoint(pin);
  return { x, y, z, cube: cubeAt(stepOf(x), stepOf(y), stepOf(z)) };
}

export function cubesAround({ x, y, z }, radiusKm) {
  const steps = (km) => {
    const first = stepOf(km - radiusKm);
    return Array.from({ length: stepOf(km + radiusKm) - first + 1 }, (_, index) => first + index);
  };
  return steps(x).flatMap((i) => steps(y).flatMap((j) => steps(z).map((k) => cubeAt(i, j, k))));
}
