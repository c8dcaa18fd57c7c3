/**
 * `code` is 'model_missing' (with `offer`, to hand to `LocalAI.download`), 'unavailable', 'offline' (the model is
 * missing and the server can't be asked for it), 'download_failed' or 'cancelled'.
 */
export class LocalAIError extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, { code }, details);
  }
}

export const cancelled = () => new LocalAIError('cancelled', 'Cancelled.');

/** Rejects once the signal aborts. Race it against work that can't be interrupted. */
export function whenAborted(signal) {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The engine was stopped.'));
    if (signal.aborted) fail();
    signal.addEventListener('abort', fail);
  });
}

/** Aborts `controller` when `signal` does, and gives a function that unties the two. */
export function abortWith(signal, controller) {
  const abort = () => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  return () => signal?.removeEventListener('abort', abort);
}
