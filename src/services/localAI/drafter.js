import { TurboModuleRegistry } from 'react-native';

import { CONTEXT_TOKENS, MOST_TOKENS, TEMPERATURE } from './draftText';

// Expo Go doesn't have the native module.
export const canDraft = () => Boolean(TurboModuleRegistry.get('RNLlama'));

export const filesForDrafts = ({ model }) => ({ model });

export const loadDrafter = () => import('llama.rn');

export async function openDrafter({ model }, life) {
  const { initLlama } = await loadDrafter();
  const context = await initLlama({ model: model.uri, n_ctx: CONTEXT_TOKENS, n_gpu_layers: 0 });
  let writing;
  async function close() {
    await context.stopCompletion();
    // Its memory can't be freed while it still writes.
    await Promise.allSettled([writing]);
    await context.release();
  }
  if (life.signal.aborted) {
    await close();
    throw new Error('The engine was stopped.');
  }
  life.signal.addEventListener('abort', close);

  return async (messages, onProgress) => {
    let tokens = 0;
    const settings = { messages, n_predict: MOST_TOKENS, temperature: TEMPERATURE };
    writing = context.completion(settings, () => onProgress?.(++tokens / MOST_TOKENS));
    return (await writing).text;
  };
}
