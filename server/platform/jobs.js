import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

const BREATHER_MS = 20;

/**
 * Recurring work. Every process runs every job, so a job must be safe to run twice at once.
 * A job does one small batch and returns true while more is left.
 */
export function createJobs(app) {
  const jobs = new Map();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const rest = (ms) => pause(ms, undefined, { signal: stopping.signal }).catch(() => {});
  let loops = [];

  async function run(name) {
    while (!stopping.signal.aborted && (await jobs.get(name).work()) === true) await rest(BREATHER_MS);
  }

  async function repeat(name) {
    for (await rest(jobs.get(name).everyMs); !stopping.signal.aborted; await rest(jobs.get(name).everyMs)) {
      await run(name).catch((err) => app.log.error({ err, job: name }, 'A job failed and will run again'));
    }
  }

  app.addHook('onReady', async () => {
    loops = [...jobs.keys()].map(repeat);
  });
  app.addHook('preClose', async () => {
    stopping.abort();
    await Promise.all(loops);
  });

  return { every: (everyMs, name, work) => void jobs.set(name, { everyMs, work }), run };
}
