import { LocalAI } from '@/src/services/localAI';
import { LocalAIError, cancelled } from '@/src/services/localAI/errors';

export const CANNED_DRAFT = 'A canned draft.';

/**
 * Swaps LocalAI's models for canned answers, until mocks are restored. `state` is 'ready', 'model_missing' or
 * 'unavailable'. A draft takes until `finishDraft()` is called.
 */
export function canLocalAI(state) {
  const canned = {};
  function whenReady(answer) {
    if (state === 'ready') return answer();
    const offer = state === 'model_missing' ? { id: 'canned', packs: {}, bytes: 491e6 } : undefined;
    return Promise.reject(new LocalAIError(state, `Canned: ${state}.`, { offer }));
  }
  const slowDraft = ({ signal, onProgress }) =>
    new Promise((resolve, reject) => {
      onProgress(0.25);
      signal.addEventListener('abort', () => reject(cancelled()));
      Object.assign(canned, { finishDraft: () => resolve(CANNED_DRAFT), failDraft: reject });
    });

  jest.spyOn(LocalAI, 'hasDraftModel').mockResolvedValue(state === 'ready');
  jest.spyOn(LocalAI, 'draft').mockImplementation((profile, options) => whenReady(() => slowDraft(options)));
  return canned;
}
