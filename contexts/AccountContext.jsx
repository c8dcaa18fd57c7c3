import { createContext, use, useEffect, useMemo } from 'react';

import { useStore } from '@/hooks/useStore';
import { eraseMe, proveIdentity, revokeToken } from '@/src/api/account';
import { beginSession, forgetSession, restoreSession, session, storageOf } from '@/src/services/session';

const AccountContext = createContext(null);

// Each rejects with the server's refusal. Signing out needs the server, since it also switches the status off.
const actions = {
  async signIn(proof) {
    const { token, me } = await proveIdentity(proof);
    await beginSession({ token, accountId: me.id });
  },
  async signOut() {
    await revokeToken();
    await forgetSession();
  },
  async closeAccount() {
    await eraseMe();
    await forgetSession();
  },
};

export function AccountProvider({ children }) {
  const current = useStore(session);
  useEffect(() => void restoreSession(), []);

  const accountId = current?.accountId ?? null;
  const account = useMemo(() => ({ accountId, storage: storageOf(accountId), ...actions }), [accountId]);
  return current === undefined ? null : <AccountContext value={account}>{children}</AccountContext>;
}

/** `{ accountId, storage, signIn(proof), signOut(), closeAccount() }`. `accountId` is null when signed out. */
export function useAccount() {
  return use(AccountContext);
}
