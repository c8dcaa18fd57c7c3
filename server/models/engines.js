import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const packaged = (path) => readFile(createRequire(import.meta.url).resolve(path));
const BERGAMOT = '@browsermt/bergamot-translator/worker/bergamot-translator-worker';
const NOTICE = '// Includes Bergamot, under MPL-2.0. Its source: https://github.com/browsermt/bergamot-translator';

/** The files that run a translation model: one script, and the WebAssembly that it is handed. */
export async function translatorFiles() {
  const [glue, wasm, driver] = await Promise.all([
    packaged(`${BERGAMOT}.js`),
    packaged(`${BERGAMOT}.wasm`),
    readFile(new URL('translator/driver.js', import.meta.url)),
  ]);
  return { script: Buffer.from(`${NOTICE}\nfunction startBergamot(Module) {\n${glue}\n}\n${driver}`), wasm };
}

/** Phones have their draft engine built in; browsers need this. */
export async function drafterFiles() {
  return { browserWasm: await packaged('@wllama/wllama/esm/wasm/wllama.wasm') };
}
