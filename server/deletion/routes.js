import { MINUTE_MS } from '@tonight/rules/durations';

import { closeAccount, eraseClosedAccounts } from './accounts.js';

export default async function deletionRoutes(app) {
  app.delete('/me', { config: { access: 'anyAccount' } }, async ({ member }) => {
    await closeAccount(app, member.id);
    return {};
  });

  app.jobs.every(MINUTE_MS, 'erase deleted accounts', () => eraseClosedAccounts(app));
}
