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

test('far from any city there is none', async () => {
  const found = await (await newcomer()).ok.post('/cities/locate', { lat: -45, lon: -130 });
  assert.deepEqual(found, { city: null, alternatives: [] });
});

test('search takes a rough position, and gives districts only when asked', async () => {
  const member = await newcomer();
  const first = async (query) => (await member.ok.get(`/cities?${new URLSearchParams(query)}`)).cities[0];
  assert.equal((await first({ q: 'portland', near: '43.7,-70.3' })).region, 'Maine');
  assert.equal((await first({ q: 'portland', near: '', districts: '' })).region, 'Oregon');
  assert.equal((await first({ q: 'brooklyn' })).name, 'New York City');
  assert.equal((await first({ q: 'brooklyn', districts: 'false' })).name, 'New York City');
  assert.equal((await first({ q: 'brooklyn', districts: 'true' })).name, 'Brooklyn');
  assert.equal(await first({ q: '  ' }), undefined);
});

test('bad input is refused with a sentence', async () => {
  const member = await newcomer();
  const refusals = [
    [member.post('/cities/locate', { lat: 91, lon: 0 }), /Latitude must be/],
    [member.post('/cities/locate', { lat: 10 }), /Longitude must be/],
    [member.get('/cities?q=paris&near=here'), /latitude,longitude/],
    [member.get('/cities?q=paris&districts=maybe'), /true or false/],
    [member.get(`/cities?q=${'a'.repeat(81)}`), /up to 80 characters/],
  ];
  for (const [reply, sentence] of refusals) {
    const { status, body } = await reply;
    assert.equal(status, 400);
    assert.match(JSON.stringify(body), sentence);
  }
});

test('both routes need a member who has passed the age gate', async () => {
  const statuses = async (client) => [
    (await client.post('/cities/locate', BAIRRO_ALTO)).status,
    (await client.get('/cities?q=lis')).status,
  ];
  assert.deepEqual(await statuses(server.stranger), [401, 401]);
  assert.deepEqual(await statuses(await server.member({ step: 'age' })), [403, 403]);
});

test('a position is never logged, accepted or refused', async () => {
  const member = await newcomer();
  await member.ok.post('/cities/locate', BAIRRO_ALTO);
  await member.post('/cities/locate', { ...BAIRRO_ALTO, lon: 'west' });
  await member.ok.get(`/cities?q=lis&near=${BAIRRO_ALTO.lat},${BAIRRO_ALTO.lon}`);
  assert.notEqual(server.logs.length, 0);
  assert.doesNotMatch(server.logs.join(''), /38\.7128|9\.1447/);
});
