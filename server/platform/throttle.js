import { MINUTE_MS } from '@tonight/rules/durations';
import { LRUCache } from 'lru-cache';

import { Allowance } from './allowance.js';
import { networkOf } from './network.js';
import { tooFast } from './refusal.js';

export const REQUESTS_A_TOKEN = 1200;
export const REQUESTS_A_NETWORK = 3000;
const TOKENS_KEPT = 100_000;
const NETWORKS_KEPT = 20_000;

/**
 * The general limit a minute, in each process. A token that has proved good has an allowance of its own, so a bar
 * full of people on one address don't share one. All else, made-up tokens too, draws on its network's.
 */
export function createThrottle() {
  const tokens = new LRUCache({ max: TOKENS_KEPT });
  const networks = new LRUCache({ max: NETWORKS_KEPT });

  function allowanceOfNetwork(address) {
    const network = networkOf(address ?? '');
    if (!networks.has(network)) networks.set(network, new Allowance(REQUESTS_A_NETWORK, MINUTE_MS));
    return networks.get(network);
  }

  return {
    /** Throws past the limit, and says whether the token is a proved one. `caller.ip` is read only if it isn't. */
    admit(authorization, caller) {
      // Peeking skips the cache's reordering. A token that falls out of it just proves itself again.
      const known = tokens.peek(authorization);
      const own = known?.good === true;
      if (!(own ? known.allowance : allowanceOfNetwork(caller.ip)).take()) throw tooFast();
      return own;
    },
    proved(authorization) {
      const allowance = tokens.get(authorization)?.allowance ?? new Allowance(REQUESTS_A_TOKEN, MINUTE_MS);
      tokens.set(authorization, { allowance, good: true });
    },
    // Its count is kept, or provoking a 401 would refill it.
    disproved(authorization) {
      if (tokens.has(authorization)) tokens.get(authorization).good = false;
    },
  };
}

/** A route opts out with `config.rateLimit: false`. */
export function throttleRequests(app, throttle) {
  function admit(request, reply, done) {
    request.hasOwnAllowance = throttle.admit(request.headers.authorization, request);
    done();
  }
  function learn(request, reply, done) {
    if (reply.statusCode === 401) throttle.disproved(request.headers.authorization);
    else if (!request.hasOwnAllowance && (request.member || request.viewer)) {
      throttle.proved(request.headers.authorization);
    }
    done();
  }

  app.decorateRequest('hasOwnAllowance', false);
  app.addHook('onRoute', (route) => {
    if (route.config?.rateLimit === false) return;
    route.onRequest = [admit, route.onRequest ?? []].flat();
    route.onResponse = [route.onResponse ?? [], learn].flat();
  });
}
