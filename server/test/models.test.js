import assert from 'node:assert/strict';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { PART_BYTES } from '@tonight/rules/models';

import { offerToyModels, sha256Of, toyFile } from './support/models.js';
import { serverForFile } from './support/server.js';
import { modelsFolder } from '../models/folder.js';

describe('serving models', () => {
  const server = serverForFile({ env: { RATE_LIMITS: 'on' } });
  const folder = () => modelsFolder(server.app().settings.dataDir);

  test('an empty folder offers nothing, and a filled one is offered without a restart', async () => {
    const ana = await server.member();
    assert.deepEqual(await ana.ok.get('/models'), { packs: {} });

    await offerToyModels(server.app().settings.dataDir);
    const { packs } = await ana.ok.get('/models');
    assert.deepEqual(Object.keys(packs), ['en-es', 'es-en', 'draft']);
    assert.deepEqual(Object.keys(packs['es-en']), ['script', 'wasm', 'model', 'shortlist', 'vocab']);
    assert.equal(packs.draft.model.sha256, sha256Of(toyFile('draft.gguf')));
  });

  test("every listed file, the engines' too, has its listed size and hashes", async () => {
    const ana = await server.member();
    const { packs } = await ana.ok.get('/models');
    assert.equal(packs.draft.browserWasm.partHashes.length, 2);
    for (const file of Object.values({ ...packs['es-en'], ...packs.draft })) {
      const { body, headers } = await ana.get(`/models/files/${file.sha256}`);
      assert.equal(Number(headers.get('content-length')), file.bytes);
      assert.equal(sha256Of(body), file.sha256);
      file.partHashes.forEach((hash, part) => {
        assert.equal(sha256Of(body.subarray(part * PART_BYTES, (part + 1) * PART_BYTES)), hash);
      });
    }
  });

  test('only members get models, and only by hash', async () => {
    const ana = await server.member();
    const vocab = `/models/files/${sha256Of(toyFile('vocab.spm'))}`;
    await writeFile(join(folder().path, 'notes.txt'), 'for the operator');
    assert.equal((await server.stranger.get('/models')).status, 401);
    assert.equal((await server.stranger.get(vocab)).status, 401);
    assert.equal((await ana.get('/models/files/notes.txt')).status, 400);
    assert.equal((await ana.get(`/models/files/${'0'.repeat(64)}`)).status, 404);
  });

  test("a member's 101st file in an hour is refused", async () => {
    const ana = await server.member();
    const vocab = `/models/files/${sha256Of(toyFile('vocab.spm'))}`;
    for (let count = 0; count < 100; count++) await ana.ok.get(vocab);
    assert.equal((await ana.get(vocab)).status, 429);
  });

  test('a model whose file was cut short is no longer offered', async () => {
    const ana = await server.member();
    await truncate(folder().pathOf((await folder().read()).draft.files.model), 100);
    assert.deepEqual(Object.keys((await ana.ok.get('/models')).packs), ['en-es', 'es-en']);
  });
});
