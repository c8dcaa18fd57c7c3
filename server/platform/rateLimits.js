import { MINUTE_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

import { networkOf } from './network.js';
import { tooFast } from './refusal.js';

export function registerRateLimits(app) {
  const enforced = app.settings.rateLimits === 'on';
  const keyOf = (name, subject) => app.secrets.hash('rate', `${name} ${networkOf(subject)}`);

  /** Counts one use by `subject` in the database, so the limit holds across processes. Not for use in a transaction. */
  app.decorate('limit', async ({ name, max, windowMs, message }, subject) => {
    if (!enforced) return;
    const now = app.clock.now();
    const { rows } = await sql`
      insert into rate_counters as counter (key, count, resets_at)
      values (${keyOf(name, subject)}, 1, ${new Date(now.getTime() + windowMs)})
      on conflict (key) do update set
        count = case when counter.resets_at <= ${now} then 1 else least(counter.count, ${max}) + 1 end,
        resets_at = case when counter.resets_at <= ${now} then excluded.resets_at else counter.resets_at end
      returning count`.execute(app.db);
    if (rows[0].count > max) throw tooFast(message);
  });

  /** Gives back a use that came to nothing through a fault on our side. */
  app.decorate('refund', async ({ name, max }, subject) => {
    await app.db
      .updateTable('rateCounters')
      .set({ count: sql`greatest(least(count, ${max}) - 1, 0)` })
      .where('key', '=', keyOf(name, subject))
      .execute();
  });

  app.jobs.every(10 * MINUTE_MS, 'forget rate counters', () =>
    app.db.deleteFrom('rateCounters').where('resetsAt', '<=', app.clock.now()).execute(),
  );
}
