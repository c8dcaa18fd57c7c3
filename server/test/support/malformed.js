import * as fc from 'fast-check';

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const asCursor = (value) =>
  Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';

/** Values that clients get wrong, and that databases and parsers choke on. */
const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }, nested(500)],
  ...[0, -1, 0.5, 1e-300, 2 ** 31, 2 ** 53, 1e308, -1e308, 90, -180],
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀'.repeat(41), 'x'.repeat(5000), '%', '\\', "'", '__proto__', 'constructor'],
  ...['NaN', 'Infinity', '1e999', '9'.repeat(30), '.,.', '90,180', '1.2.3,4', NO_ID, `${'9'.repeat(20)}_${NO_ID}`],
  ...['0000-00-00', '0000-01-01', '2027-02-30', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['2027-01-06T23:00:00+23:59', '+01:00', asCursor([1e308, NO_ID]), asCursor('\0')],
];

/** For each field that a JSON Schema names, at any depth, its path. */
export function pathsIn(schema = {}) {
  const own = Object.entries(schema.properties ?? {}).flatMap(([name, inner]) => [
    [name],
    ...pathsIn(inner).map((path) => [name, ...path]),
  ]);
  const all = [...own, ...(schema.items ? [[0]] : []), ...(schema.anyOf ?? schema.oneOf ?? []).flatMap(pathsIn)];
  return [...new Map(all.map((path) => [path.join(), path])).values()];
}

function withValue(holder, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValue(holder?.[key], rest, value);
  return key === 0 ? [inner] : { ...holder, [key]: inner };
}

/** `good` with each path in turn set to each odd value, and to `more` seeded random ones. */
export function* spoil(good, paths, { seed, more }) {
  for (const [index, path] of paths.entries()) {
    const random = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double()), {
      seed: seed + index,
      numRuns: more,
    });
    for (const value of [...ODD_VALUES, ...random]) yield { input: withValue(good, path, value), path, value };
  }
}
