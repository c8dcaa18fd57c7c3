import { once } from 'node:events';
import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import { translatorFiles } from './engines.js';

const TRANSLATE_ONCE = `
const { parentPort, workerData } = require('node:worker_threads');
createTranslator(workerData.files).then((translate) => parentPort.postMessage(translate(workerData.text)));`;

/** Runs the script that devices run, in a thread of its own so that its memory is given back. */
export async function tryTranslation(folder, modelFiles, text) {
  const { script, wasm } = await translatorFiles();
  const files = { wasm };
  for (const [role, file] of Object.entries(modelFiles)) files[role] = await readFile(folder.pathOf(file));
  const worker = new Worker(script + TRANSLATE_ONCE, { eval: true, execArgv: [], workerData: { files, text } });
  try {
    return (await once(worker, 'message'))[0];
  } catch {
    throw new Error("the translation engine can't run this model");
  } finally {
    await worker.terminate();
  }
}

/** The draft engines don't run in Node, so this is as far as the server can look. */
export async function assertGguf(folder, { model }) {
  const start = await (await openAsBlob(folder.pathOf(model))).slice(0, 4).text();
  if (start !== 'GGUF') throw new Error("this isn't a GGUF model");
}
