import { createAsker } from './replies';

const WORKER_BRIDGE = `
let translate;
onmessage = async ({ data: { files, text } }) => {
  try {
    if (files) translate = await createTranslator(files);
    postMessage({ result: files ? null : translate(text) });
  } catch {
    postMessage({ failed: true });
  }
};`;

export const canTranslate = () => typeof WebAssembly === 'object';

export async function openTranslator({ script, ...blobs }, life) {
  const address = URL.createObjectURL(new Blob([script, WORKER_BRIDGE], { type: 'text/javascript' }));
  const worker = new Worker(address);
  life.signal.addEventListener('abort', () => {
    worker.terminate();
    URL.revokeObjectURL(address);
  });
  const buffersOf = ({ files = {} }) => Object.values(files).map(({ buffer }) => buffer);
  const { ask, hear } = createAsker((request) => worker.postMessage(request, buffersOf(request)));
  worker.onmessage = ({ data }) => hear(data);
  worker.onerror = () => life.abort();

  const files = {};
  for (const [role, blob] of Object.entries(blobs)) files[role] = new Uint8Array(await blob.arrayBuffer());
  await ask({ files });
  return (text) => ask({ text });
}
