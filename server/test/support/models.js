import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { fillFolder } from '../../models/fill.js';
import { modelsFolder } from '../../models/folder.js';

export const toyFile = (name) => readFileSync(new URL(`../fixtures/toy-models/${name}`, import.meta.url));
export const TOY_SENTENCES = JSON.parse(toyFile('sentences.json'));
export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** An entry of Mozilla's registry for the toy model. */
export function toyRelease(files, releaseStatus = 'Release') {
  const model = { path: 'model.bin.gz', uncompressedHash: sha256Of(toyFile('model.bin')) };
  return {
    releaseStatus,
    files: { model, lexicalShortlist: { path: 'lex.bin.gz' }, vocab: { path: 'vocab.spm.gz' }, ...files },
  };
}

/**
 * A stand-in on loopback for both publishers, serving the toy models. Tests may change `models` and `files`.
 * There is one toy translator, so every direction is really Spanish to English.
 */
export async function startPublisher() {
  const packed = ['model.bin', 'lex.bin', 'vocab.spm'].map((name) => [`/${name}.gz`, gzipSync(toyFile(name))]);
  const publisher = {
    models: { 'es-en': [toyRelease()], 'en-es': [toyRelease()] },
    files: { ...Object.fromEntries(packed), '/draft.gguf': toyFile('draft.gguf') },
    requests: [],
  };
  const server = createServer(({ url }, response) => {
    publisher.requests.push(url);
    const registry = JSON.stringify({ baseUrl: publisher.url, models: publisher.models });
    const body = url === '/models.json' ? registry : publisher.files[url];
    response.statusCode = body ? 200 : 404;
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(publisher, {
    url,
    registryUrl: `${url}/models.json`,
    draft: { url: `${url}/draft.gguf`, sha256: sha256Of(toyFile('draft.gguf')) },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

/** Puts the toy models where a test server with this data folder offers them. */
export async function offerToyModels(dataDir) {
  const { registryUrl, draft, close } = await startPublisher();
  const problems = [];
  const quietly = { say() {}, progress: () => () => {}, complain: (line) => problems.push(line) };
  await fillFolder(modelsFolder(dataDir), { languages: ['es'], registryUrl, draft }, quietly).finally(close);
  if (problems.length) throw new Error(problems.join('\n'));
}
