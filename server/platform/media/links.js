import { randomBytes } from 'node:crypto';

import { HOUR_MS } from '@tonight/rules/durations';
import { LRUCache } from 'lru-cache';

import { sameSecret } from '../secrets.js';

const SIGNATURE_LENGTH = 22;
const LINKS_KEPT = 2000;

export const newMediaKey = () => randomBytes(12).toString('hex');

/** Links are the same all through a clock hour, so that they cache, and last until the end of the next. */
export const linkHour = (now) => Math.floor(now / HOUR_MS);

export function createMediaLinks({ secrets, clock }) {
  const signature = (name, expires) => secrets.hash('media', `${name} ${expires}`).slice(0, SIGNATURE_LENGTH);
  // A list of plans shows over a hundred faces, and signing them all took longer than writing the list.
  const links = new LRUCache({
    max: LINKS_KEPT,
    memoMethod: (key, stale, { context: { name, expires } }) =>
      `/media/${name}?e=${expires}&s=${signature(name, expires)}`,
  });
  return {
    linkTo(name, now = clock.now()) {
      const expires = ((linkHour(now) + 2) * HOUR_MS) / 1000;
      return links.memo(`${name} ${expires}`, { context: { name, expires } });
    },
    /** Zero for a link that is forged or too old. */
    secondsLeft(name, { e: expires, s: sig }) {
      return sameSecret(sig, signature(name, expires)) ? Math.max(0, Math.floor(expires - clock.now() / 1000)) : 0;
    },
  };
}
