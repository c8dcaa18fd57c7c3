import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serverForFile } from './support/server.js';

const server = serverForFile();
const BAIRRO_ALTO = { lat: 38.7128, lon: -9.1447 };
const newcomer = () => server.member({ step: 'profile' });

test('a member who has no profile yet gets their city, its zone and two alternatives', async () => {
  const { city, alternatives } = await (await newcomer()).ok.post('/cities/locate', BAIRRO_ALTO);
  const { lat, lon, ...named } = city;
  assert.deepEqual(named, {
    id: '2267057',
    name: 'Lisbon',
    region: 'Lisbon',
    country: 'PT',
    countryName: 'Portugal',
    timezone: 'Europe/Lisbon',
  });
  assert.deepEqual([lat, lon], [38.7167, -9.1333]);
  assert.equal(alternatives.length, 2);
});
