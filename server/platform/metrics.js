import { Registry } from 'prom-client';

const NAME = 'tonight_request_seconds';
const BOUNDS_MS = [1, 5, 25, 100, 500, 2500, 10_000, Infinity];

function samplesOf({ labels, counts, totalMs }) {
  let count = 0;
  const buckets = BOUNDS_MS.map((bound, index) => ({
    metricName: `${NAME}_bucket`,
    labels: { ...labels, le: bound === Infinity ? '+Inf' : bound / 1000 },
    value: (count += counts[index]),
  }));
  return [
    ...buckets,
    { metricName: `${NAME}_sum`, labels, value: totalMs / 1000 },
    { metricName: `${NAME}_count`, labels, value: count },
  ];
}

/** Times each reply, and logs it at debug level. Both name the route's pattern, since an address can hold a position. */
export function observeRequests(app) {
  const debugging = app.log.level === 'debug';
  // prom-client's own histogram hashes its labels on each use, which is too slow for the feed.
  const tallies = [];
  const histogram = { name: NAME, help: 'Time to answer a request', type: 'histogram' };
  app.decorate('metrics', new Registry());
  app.metrics.registerMetric({ ...histogram, get: () => ({ ...histogram, values: tallies.flatMap(samplesOf) }) });

  function observerOf(route) {
    const byStatus = new Map();
    function newTally(status) {
      const tally = { labels: { route, status }, counts: new Float64Array(BOUNDS_MS.length), totalMs: 0 };
      tallies.push(tally);
      byStatus.set(status, tally);
      return tally;
    }
    return (request, { statusCode: status, elapsedTime: ms }, done) => {
      const tally = byStatus.get(status) ?? newTally(status);
      tally.counts[BOUNDS_MS.findIndex((bound) => ms <= bound)] += 1;
      tally.totalMs += ms;
      if (debugging) request.log.debug({ route, status, ms: Math.round(ms) }, 'Answered');
      done();
    };
  }
  app.addHook('onRoute', (route) => {
    route.onResponse = [route.onResponse ?? [], observerOf(`${route.method} ${route.url}`)].flat();
  });
}
