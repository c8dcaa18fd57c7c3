import { MINUTE_MS } from '@tonight/rules/durations';

import { abortWith, whenAborted } from './errors';
import { openVerified } from './integrity';
import { nameOf } from './packs';

const IDLE_MS = MINUTE_MS;

/**
 * Runs jobs in turn on one loaded model, which takes hundreds of megabytes and so is dropped when idle.
 * `open(files, life)` gives the function that does a job. `life` is an AbortController: the engine shuts down when it
 * aborts, and aborts it on dying. An engine can't be trusted after an error, so the next job gets a new one.
 */
export function createRunner(open, { limitMs }) {
  let loaded;
  let idle;
  let line = Promise.resolve();

  async function load(pack, life) {
    const files = {};
    for (const [role, file] of Object.entries(pack)) files[role] = await openVerified(file);
    if (life.signal.aborted) throw new Error('The engine was stopped.');
    return open(files, life);
  }

  function engineFor(pack) {
    if (loaded?.name !== nameOf(pack) || loaded.life.signal.aborted) {
      loaded?.life.abort();
      const life = new AbortController();
      life.signal.addEventListener('abort', () => clearTimeout(idle));
      loaded = { name: nameOf(pack), life, ready: load(pack, life) };
    }
    return loaded;
  }

  async function work(pack, input, { signal, onProgress } = {}) {
    clearTimeout(idle);
    const { life, ready } = engineFor(pack);
    const untie = abortWith(signal, life);
    const limit = setTimeout(() => life.abort(), limitMs);
    try {
      const result = await Promise.race([ready.then((job) => job(input, onProgress)), whenAborted(life.signal)]);
      idle = setTimeout(() => life.abort(), IDLE_MS);
      return result;
    } catch (error) {
      life.abort();
      throw error;
    } finally {
      clearTimeout(limit);
      untie();
    }
  }

  return {
    run(...job) {
      const next = () => work(...job);
      return (line = line.then(next, next));
    },
    unload: () => loaded?.life.abort(),
  };
}
