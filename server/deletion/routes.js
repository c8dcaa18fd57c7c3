import { MINUTE_MS } from '@tonight/rules/durations';

import { closeAccount, eraseClosedAccounts } from './accounts.js';
import { meReply, readMe } from '../accounts/me.js';

export default async function deletionRoutes(app) {
  const options = { config: { access: 'anyAccount' }, schema: { response: { 200: meReply } } };
  app.delete('/me', options, async ({ member }) => {
    const asItWas = await readMe(app, member.id);
    await closeAccount(app, member.id);
    return asItWas;
  });

  app.jobs.every(MINUTE_MS, 'erase deleted accounts', () => eraseClosedAccounts(app));
}
