import { afterCommit } from '../platform/database/transaction.js';
import { switchOff } from '../status/switchOff.js';

/** Switches a member off and drops their sockets. The app then asks who it is, and so learns why. */
export async function withdraw(app, tx, userId) {
  await switchOff(tx, [userId]);
  afterCommit(tx, () => app.sockets.disconnectMember(userId));
}
