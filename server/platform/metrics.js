import { Histogram, Registry } from 'prom-client';

const BUCKETS_S = [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** Times each reply, and logs it at debug level. Both name the route's pattern, since an address can hold a position. */
export function observeRequests(app) {
  const registry = new Registry();
  const durations = new Histogram({
    name: 'tonight_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: BUCKETS_S,
    registers: [registry],
  });
  app.decorate('metrics', registry);

  // `request.routeOptions` builds an object on each read, so each route gets a hook that knows its name.
  const observerOf = (route) => (request, reply, done) => {
    const { statusCode: status, elapsedTime: ms } = reply;
    durations.observe({ route, status }, ms / 1000);
    if (app.log.level === 'debug') request.log.debug({ route, status, ms: Math.round(ms) }, 'Answered');
    done();
  };
  app.addHook('onRoute', (route) => {
    route.onResponse = [route.onResponse ?? [], observerOf(`${route.method} ${route.url}`)].flat();
  });
}
