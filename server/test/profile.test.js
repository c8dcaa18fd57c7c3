import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY_MS, HOUR_MS } from '@tonight/rules/durations';
import sharp from 'sharp';

import { plainPhoto } from './support/members.js';
import { serverForFile } from './support/server.js';

describe('profiles and photos', () => {
  const server = serverForFile();
  const save = async (member, change) =>
    member.post('/profile', { ...(await member.ok.get('/me')).profile, ...change });

  it('counts length in code points, emoji included', async () => {
    const member = await server.member();
    assert.equal((await save(member, { name: '🎉'.repeat(40), bio: '🎉'.repeat(300) })).status, 200);
    assert.equal((await save(member, { name: '🎉'.repeat(41) })).body.message, 'Your name can be up to 40 characters.');
    assert.equal((await save(member, { bio: 'a'.repeat(301) })).body.field, 'bio');
  });

  it('tidies what was typed, and stores "both" as two intents', async () => {
    const change = { name: '  Ine\u0302s   Silva ', intents: ['both'], bio: "<b>'; drop table users; --\r\nHi" };
    const { profile } = (await save(await server.member(), change)).body;
    assert.deepEqual([profile.name, profile.intents], ['Inês Silva', ['dating', 'friends']]);
    assert.equal(profile.bio, "<b>'; drop table users; --\nHi");
  });

  it('refuses bad fields with a sentence, and keeps the stored profile', async () => {
    const [member, other] = [await server.member(), await server.member()];
    const { profile } = await member.ok.get('/me');
    const changes = [
      { name: ' \u200b ' },
      { name: 'a\u0000b' },
      { bio: '\ud83c' },
      { intents: [] },
      { gender: 'other' },
      { photoKeys: [] },
      { photoKeys: (await other.ok.get('/me')).profile.photoKeys },
      { seeAges: { min: 40, max: 30 } },
      { seeAges: { min: 16, max: 30 } },
      { timezone: 'Mars/Olympus' },
      { cityId: 'nowhere' },
    ];
    for (const change of changes) {
      const { status, body } = await save(member, change);
      assert.equal(status, 400, JSON.stringify(change));
      assert.match(body.message, /^[A-Z].*\.$/);
    }
    assert.deepEqual((await member.ok.get('/me')).profile, profile);
  });

  it('changes only the fields that a patch names', async () => {
    const member = await server.member({ bio: 'Hello', seeGenders: ['man'] });
    const { profile } = await member.ok.patch('/profile', { seeAges: { min: 25, max: 35 } });
    assert.deepEqual([profile.bio, profile.seeGenders, profile.seeAges], ['Hello', ['man'], { min: 25, max: 35 }]);
  });

  it('turns a photo upright and drops its metadata', async () => {
    const member = await server.member({ step: 'profile' });
    const sideways = await sharp(await plainPhoto(3000, 2000))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 50/1' } })
      .toBuffer();
    const { url } = (await member.upload('/media/photo', sideways)).body;
    const { width, height, exif, orientation } = await sharp(await server.stranger.ok.get(url)).metadata();
    assert.deepEqual([width, height, exif, orientation], [960, 1440, undefined, undefined]);
  });

  it('names what is wrong with a file that is no usable photo', async () => {
    const member = await server.member({ step: 'profile' });
    const noisy = await sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } })
      .jpeg()
      .toBuffer();
    const vast = await sharp({ create: { width: 8000, height: 8000, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const files = [
      [Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), randomBytes(500)]), 400, /HEIC/],
      [Buffer.alloc(0), 400, /empty/],
      [noisy.subarray(0, noisy.length / 2), 400, /cut off/],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /isn't a JPEG/],
      [vast, 400, /megapixels/],
      [Buffer.alloc(15_000_001), 413, /15 MB/],
    ];
    for (const [bytes, status, sentence] of files) {
      const reply = await member.upload('/media/photo', bytes, 'photo.jpg');
      assert.equal(reply.status, status);
      assert.match(reply.body.message, sentence);
    }
    assert.equal((await member.post('/media/photo', { file: 'text' })).status, 400);
  });

  it('serves a photo only by a signed link, in ranges, for at most two hours', async () => {
    const [url] = (await (await server.member()).ok.get('/me')).profile.photoUrls;
    const part = await fetch(new URL(url, server.url), { headers: { range: 'bytes=0-9' } });
    assert.deepEqual([part.status, (await part.arrayBuffer()).byteLength], [206, 10]);
    for (const forged of [url.split('?')[0], url.replace('e=1', 'e=2'), url.replace('.jpg', '.webp')]) {
      assert.equal((await server.stranger.get(forged)).status, 404);
    }
    server.clock.advance(2 * HOUR_MS);
    assert.equal((await server.stranger.get(url)).status, 404);
  });

  it('erases a photo a week after it left the profile, and keeps the rest', async () => {
    const member = await server.member();
    const [oldKey] = (await member.ok.get('/me')).profile.photoKeys;
    const { photoKey } = (await member.upload('/media/photo', await plainPhoto())).body;
    await save(member, { photoKeys: [photoKey] });
    server.clock.advance(8 * DAY_MS);
    await server.app().jobs.run('erase unused photos');

    assert.deepEqual(
      (await member.ok.get('/media/photos')).photos.map((photo) => photo.photoKey),
      [photoKey],
    );
    assert.equal(await server.app().media.sizeOf(`${oldKey}.jpg`), null);
  });
});
