import { Gauge, collectDefaultMetrics } from 'prom-client';

export async function serveMetrics(app) {
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers: [app.metrics],
      collect() {
        this.set(read());
      },
    });
  gauge('tonight_sockets', 'Open sockets', () => app.sockets.io.sockets.sockets.size);
  gauge('tonight_feed_watchers', 'Sockets that watch the feed', () => app.feed.watchers.size);
  gauge('tonight_database_waiting', 'Queries that wait for a connection', app.database.waiting);

  let measuresProcess = false;
  app.get('/operator/metrics', { config: { access: 'operator' } }, (request, reply) => {
    // These sample the event loop and the collector for good, so they start only once somebody reads them.
    if (!measuresProcess) collectDefaultMetrics({ register: app.metrics });
    measuresProcess = true;
    reply.type(app.metrics.contentType);
    return app.metrics.metrics();
  });
}
