import { MINUTE_MS, SECOND_MS } from '@tonight/rules/durations';

import { pruneChangeLog } from './changeLog.js';
import { Follower } from './follower.js';
import { canPing } from './reach.js';
import { Watchers } from './watchers.js';

const WATCHED_EVERY_MS = 200;
const IDLE_EVERY_MS = 10 * SECOND_MS;
const LOG_KEPT_SECONDS = 600;
const EXPIRY_BATCH = 500;

/** This process's read model of who is on, kept level with the database, and the sockets that watch it. */
export async function createFeed(app) {
  const now = () => app.clock.now().getTime();
  const follower = new Follower(app.database.separatePool(1), app.clock, {
    changed: (changes) => watchers.signalAbout(changes, now()),
    reloaded() {
      app.log.warn('The feed was reloaded, because the database restarted or this process fell behind');
      watchers.signalAll();
    },
  });
  const watchers = new Watchers((id) => {
    const viewer = follower.people.withId(id);
    return now() < viewer?.visibleUntil ? viewer : undefined;
  });
  await follower.load();

  app.jobs.every(WATCHED_EVERY_MS, 'follow changes for watchers', () => watchers.size > 0 && follower.catchUp());
  // Keeps a quiet process ahead of the pruning.
  app.jobs.every(IDLE_EVERY_MS, 'follow changes', () => follower.catchUp());
  app.jobs.every(WATCHED_EVERY_MS, 'drop people whose time is up', () => {
    const changes = follower.people.expire(now(), EXPIRY_BATCH);
    watchers.signalAbout(changes, now());
    return changes.length === EXPIRY_BATCH;
  });
  app.jobs.every(MINUTE_MS, 'prune the change log', () => pruneChangeLog(app.db, LOG_KEPT_SECONDS));
  app.addHook('onClose', () => follower.settled());

  return {
    watchers,
    /** Current only just after `catchUp`. */
    get people() {
      return follower.people;
    },
    catchUp: () => follower.catchUp(),
    async canPing(viewerId, otherId) {
      await follower.catchUp();
      const [viewer, other] = [viewerId, otherId].map((id) => follower.people.withId(id));
      return Boolean(viewer && other) && canPing(viewer, other, now());
    },
  };
}
