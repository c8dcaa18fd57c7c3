import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { TOY_SENTENCES, sha256Of, startPublisher, toyFile, toyRelease } from './support/models.js';
import { temporaryFolder } from './support/storage.js';
import { modelsFolder } from '../models/folder.js';
import { tryTranslation } from '../models/trials.js';

const COMMAND = fileURLToPath(new URL('../models/command.js', import.meta.url));

/** `run` always names the stand-in for both publishers, so that no test reaches a real one. */
async function setUp(t) {
  const [publisher, DATA_DIR] = await Promise.all([startPublisher(), temporaryFolder()]);
  t.after(() => Promise.all([publisher.close(), rm(DATA_DIR, { recursive: true })]));
  const folder = modelsFolder(DATA_DIR);
  function run(...args) {
    const { registryUrl, draft } = publisher;
    const sources = ['--registry', registryUrl, '--draft-url', draft.url, '--draft-sha256', draft.sha256];
    return new Promise((resolve) => {
      execFile(process.execPath, [COMMAND, ...sources, ...args], { env: { DATA_DIR } }, (error, out, problems) =>
        resolve({ failed: Boolean(error), out, problems }),
      );
    });
  }
  return { publisher, folder, run, listed: async () => Object.keys(await folder.read()) };
}

test('it downloads with progress, tries each translator, and later fetches only what is damaged', async (t) => {
  const { publisher, folder, run, listed } = await setUp(t);
  const first = await run('ES,', 'en');
  assert.deepEqual([first.failed, first.problems], [false, '']);
  assert.match(first.out, /es-en model: 100% of 1 MB/);
  assert.match(first.out, /en-es is ready: "Where shall we meet tonight\?" → "\w/);
  assert.deepEqual(await listed(), ['en-es', 'es-en', 'draft']);

  const packs = await folder.read();
  const [spanish, english] = [0, 1].map((side) => TOY_SENTENCES.pairs.map((pair) => pair[side]).join('\n'));
  assert.equal(await tryTranslation(folder, packs['es-en'].files, spanish), english);

  const draftPath = folder.pathOf(packs.draft.files.model);
  await writeFile(draftPath, toyFile('draft.gguf').fill(0, 500, 600));
  publisher.requests.length = 0;
  assert.equal((await run('es')).failed, false);
  assert.deepEqual(publisher.requests, ['/models.json', '/draft.gguf']);
  assert.deepEqual(await readFile(draftPath), toyFile('draft.gguf'));
});

test('it takes the release for phones, with split vocabularies, and skips entries that it cannot use', async (t) => {
  const { publisher, folder, run } = await setUp(t);
  const elsewhere = { lexicalShortlist: { path: 'absent.gz' } };
  const split = { vocab: undefined, srcVocab: { path: 'vocab.spm.gz' }, trgVocab: { path: 'vocab.spm.gz' } };
  publisher.models = {
    'en-es': [toyRelease(elsewhere, 'Release Desktop'), toyRelease(elsewhere, null)],
    'es-en': [{ files: {} }, toyRelease(elsewhere), toyRelease(split, 'Release Android')],
  };
  const { failed, problems } = await run('es', '--no-drafts');
  assert.equal(failed, true);
  assert.match(problems, /en-es failed: the registry has no released model for phones/);
  const packs = await folder.read();
  assert.deepEqual(Object.keys(packs), ['es-en']);
  assert.deepEqual(Object.keys(packs['es-en'].files), ['model', 'shortlist', 'vocab', 'targetVocab']);
});

test('a wrong hash, a cut download and a missing file leave nothing behind', async (t) => {
  const { publisher, folder, run } = await setUp(t);
  publisher.files['/cut.gz'] = publisher.files['/lex.bin.gz'].subarray(0, 40);
  publisher.files['/draft.gguf'] = Buffer.from('GGUF, but not the one that was published');
  publisher.models = {
    'en-es': [toyRelease({ lexicalShortlist: { path: 'cut.gz' } })],
    'es-en': [toyRelease({ vocab: { path: 'absent.gz' } })],
  };
  const { failed, problems } = await run('es');
  assert.equal(failed, true);
  assert.match(problems, /en-es failed: .*cut.gz wasn't saved whole/);
  assert.match(problems, /es-en failed: .*absent.gz answered 404/);
  assert.match(problems, /draft failed: .* has the SHA-256 \w+, not \w+/);
  assert.deepEqual(await readdir(folder.path), []);
});

test('a new model that the engine cannot run leaves the earlier one in place', async (t) => {
  const { publisher, folder, run } = await setUp(t);
  await run('es');
  const before = await folder.read();

  const broken = toyFile('model.bin').subarray(0, 400_000);
  publisher.files['/broken.gz'] = gzipSync(broken);
  publisher.models['es-en'] = [toyRelease({ model: { path: 'broken.gz', uncompressedHash: sha256Of(broken) } })];
  publisher.draft = { url: `${publisher.url}/broken.gz`, sha256: sha256Of(broken) };
  const { problems } = await run('es');
  assert.match(problems, /es-en failed: the translation engine can't run this model/);
  assert.match(problems, /draft failed: this isn't a GGUF model/);
  assert.deepEqual(await folder.read(), before);
  assert.ok(!(await readdir(folder.path)).includes(sha256Of(broken)));
});

test('a mistyped argument or registry is named, and nothing is downloaded for it', async (t) => {
  const { publisher, run, listed } = await setUp(t);
  assert.match((await run('spanish')).problems, /"spanish" isn't one of: .* es /);
  assert.match((await run('--draft-sha256', 'abc')).problems, /64 hexadecimal digits/);
  assert.deepEqual(publisher.requests, []);

  publisher.models = 'none';
  assert.match((await run('es')).problems, /registry failed: it isn't in the format/);
  assert.deepEqual(await listed(), ['draft']);
});
