import { CONTEXT_TOKENS, MOST_TOKENS, TEMPERATURE } from './draftText';

// An empty module with one 64-bit memory, which the engine needs and some browsers lack.
const WIDE_MEMORY = new Uint8Array([0, 97, 115, 109, 1, 0, 0, 0, 5, 3, 1, 4, 0]);
// The engine's log quotes the prompt.
const NO_LOG = { debug() {}, log() {}, warn() {}, error() {} };

export const canDraft = () => typeof WebAssembly === 'object' && WebAssembly.validate(WIDE_MEMORY);

export const filesForDrafts = ({ model, browserWasm }) => ({ model, browserWasm });

export const loadDrafter = () => import('@wllama/wllama');

export async function openDrafter({ model, browserWasm }, life) {
  const { Wllama } = await loadDrafter();
  const address = URL.createObjectURL(new Blob([browserWasm], { type: 'application/wasm' }));
  const engine = new Wllama({ default: address }, { logger: NO_LOG, suppressNativeLog: true });
  // Or it would fetch another build of itself from a CDN.
  engine.setCompat(null);
  life.signal.addEventListener('abort', () => engine.exit());
  try {
    await engine.loadModel([model], { n_ctx: CONTEXT_TOKENS, n_gpu_layers: 0, n_parallel: 1 });
  } finally {
    URL.revokeObjectURL(address);
    // It may have been stopped before it had a worker to end.
    if (life.signal.aborted) await engine.exit();
  }

  return async (messages, onProgress) => {
    const pieces = [];
    await engine.createChatCompletion({
      messages,
      max_tokens: MOST_TOKENS,
      temperature: TEMPERATURE,
      stream: true,
      onData({ choices }) {
        pieces.push(choices[0]?.delta.content ?? '');
        onProgress?.(pieces.length / MOST_TOKENS);
      },
    });
    return pieces.join('');
  };
}
