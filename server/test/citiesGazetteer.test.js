import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { kmBetween } from '@tonight/rules/grid';
import { zoneField } from '@tonight/rules/schemas/fields';
import * as fc from 'fast-check';

import { loadGazetteer } from '../cities/gazetteer.js';

const gazetteer = await loadGazetteer();
const SEEDED = { seed: 3, numRuns: 500 };

const offeredAt = (lat, lon) => {
  const { city, alternatives } = gazetteer.locate({ lat, lon });
  return city ? [city, ...alternatives] : [];
};
const namesAt = (lat, lon) => offeredAt(lat, lon).map(({ name }) => name);
const label = ({ name, region, country }) => `${name}, ${region}, ${country}`;

describe('look-up', () => {
  test('names the city that a local would, in nightlife districts around the world', () => {
    const points = JSON.parse(readFileSync(new URL('cities.points.json', import.meta.url), 'utf8'));
    const misses = points.filter(({ lat, lon, accept }) => !accept.includes(namesAt(lat, lon)[0]));
    assert.deepEqual(misses, []);
  });

  test('offers Kiel at the edge of Kiel', () => {
    assert.ok(namesAt(54.31589, 10.06926).includes('Kiel'));
  });

  test('never offers a town across a border', () => {
    const banks = [
      ['DE', 48.574, 7.806],
      ['FR', 48.574, 7.797],
      ['US', 32.546, -117.04],
      ['MX', 32.538, -117.04],
      ['CA', 42.317, -83.04],
      ['CG', -4.28, 15.28],
      ['MY', 1.459, 103.763],
    ];
    for (const [country, lat, lon] of banks) {
      assert.deepEqual([...new Set(offeredAt(lat, lon).map((city) => city.country))], [country]);
    }
  });

  test('names nothing in the desert, on the ice or far out at sea, but a shore from a ferry', () => {
    assert.deepEqual([namesAt(21.5, -7), namesAt(90, 0), namesAt(-90, 180), namesAt(0, -30)], [[], [], [], []]);
    assert.equal(namesAt(43.0, 5.2)[0], 'Marseille');
  });

  test('reaches across the date line', () => {
    assert.equal(offeredAt(-16.8, -179.99)[0].country, 'FJ');
  });

  test('anywhere gives up to three different towns, all near, and a real zone', () => {
    const degrees = (most) => fc.integer({ min: -most * 1000, max: most * 1000 }).map((value) => value / 1000);
    const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
      const offered = offeredAt(lat, lon);
      assert.ok(offered.length <= 3);
      assert.equal(new Set(offered.map(({ id }) => id)).size, offered.length);
      for (const city of offered) assert.ok(kmBetween(city, { lat, lon }) < 200, label(city));
      assert.ok(zoneField.safeParse(gazetteer.zoneAt({ lat, lon })).success);
    });
    fc.assert(property, SEEDED);
  });

  test("gives the point's own zone on each side of a zone's edge", () => {
    assert.equal(gazetteer.zoneAt({ lat: -28.16, lon: 153.52 }), 'Australia/Brisbane');
    assert.equal(gazetteer.zoneAt({ lat: -28.19, lon: 153.53 }), 'Australia/Sydney');
  });
});

describe('search', () => {
  const MEANT = {
    'São Paulo, São Paulo, BR': ['Sao Paulo', 'São Paulo Brazil', 'sao paulo, brasil', 'SAO  PAULO ', 'sampa'],
    'Zürich, Zurich, CH': ['zurich', 'Zuerich', 'Zu\u0308rich', 'ＺＵＲＩＣＨ'],
    'Munich, Bavaria, DE': ['München', 'muenchen', 'München, Deutschland', 'munich bav'],
    'Łódź, Łódź Voivodeship, PL': ['lodz'],
    'Tromsø, Troms, NO': ['tromso'],
    'Moscow, Moscow, RU': ['москва', 'МОСК'],
    'Cairo, Cairo, EG': ['القاهرة'],
    'Beijing, Beijing, CN': ['北京', 'peking'],
    'Paris, Texas, US': ['paris, texas', 'paris tx', 'Paris, Texas, USA', 'pariss texas'],
    'London, Ontario, CA': ['london ontario', 'London, ON', 'london canada'],
    'London, England, GB': ['lon', 'london uk', 'lodnon', 'londn', 'kondon', 'londoon', 'islington'],
    'Los Angeles, California, US': ['LA', 'L.A.', 'los ang'],
    'New York City, New York, US': ['nyc', 'new york', 'New York, NY', 'newyork'],
    'Washington, District of Columbia, US': ['dc', 'Washington, D.C.'],
    'St. Louis, Missouri, US': ['saint louis', 'st louis'],
    'Fort Worth, Texas, US': ['ft worth'],
    'Rio de Janeiro, Rio de Janeiro, BR': ['rio', 'janeiro'],
  };
  for (const [city, texts] of Object.entries(MEANT)) {
    test(`finds ${city} first`, () => {
      for (const text of texts) assert.equal(label(gazetteer.search(text)[0]), city, text);
    });
  }

  test('prefers a namesake that is near, but not a village over a capital', () => {
    const first = (text, lat, lon) => gazetteer.search(text, { near: { lat, lon } })[0];
    assert.equal(first('birmingham', 33.7, -84.4).country, 'US');
    assert.equal(first('birmingham', 51.5, -0.1).country, 'GB');
    assert.equal(first('berlin', 42.4, -71.1).country, 'DE');
  });

  test('a district is shown with its city, and has its own position', () => {
    const [district] = gazetteer.search('kreuzberg', { districts: true });
    assert.equal(label(district), 'Kreuzberg, Berlin, DE');
    assert.ok(kmBetween(district, { lat: 52.499, lon: 13.403 }) < 1);
  });

  test('finds nothing for nonsense', () => {
    for (const text of ['', ', .', '🌙', 'qqxxzzjj']) assert.deepEqual(gazetteer.search(text), []);
  });

  test('any text gives up to eight different cities, each of which its id finds again', () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,]{1,6}$/));
    const property = fc.property(anyText, fc.boolean(), (text, districts) => {
      const cities = gazetteer.search(text, { districts });
      assert.ok(cities.length <= 8);
      assert.equal(new Set(cities.map(({ id }) => id)).size, cities.length);
      for (const city of cities) assert.deepEqual(gazetteer.byId(city.id), city);
    });
    fc.assert(property, SEEDED);
  });
});

test('an unknown id finds nothing', () => {
  for (const id of ['1', 'lisbon', '02267057', '', undefined]) assert.equal(gazetteer.byId(id), undefined);
});
