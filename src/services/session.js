import AsyncStorage from '@react-native-async-storage/async-storage';

import { vault } from './vault';
import { createStore } from '../utils/store';

const VAULT_KEY = 'tonight.session';
const ACCOUNT_PREFIX = 'account:';

/** `{ token, accountId }`, null when signed out, undefined until read from the device. */
export const session = createStore(undefined);

/** The server's reason while it refuses this account as suspended, else null. */
export const suspension = createStore(null);

/** True once the server has refused this person as under 18. It keeps no account for them. */
export const turnedAwayAsMinor = createStore(false);

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function wipeAccountStorage() {
  await AsyncStorage.multiRemove(await keysUnder(ACCOUNT_PREFIX));
}

export async function restoreSession() {
  // A keychain that can't be read, as after a move to a new phone, means signing in again.
  session.set(
    await vault
      .read(VAULT_KEY)
      .then(JSON.parse)
      .catch(() => null),
  );
}

export async function beginSession({ token, accountId }) {
  await wipeAccountStorage();
  await vault.write(VAULT_KEY, JSON.stringify({ token, accountId }));
  session.set({ token, accountId });
}

export async function forgetSession() {
  session.set(null);
  suspension.set(null);
  await Promise.all([vault.erase(VAULT_KEY), wipeAccountStorage()]);
}

/** JSON storage for one account. It is wiped when the session ends, and ignores writes that come after. */
export function storageOf(accountId) {
  const place = (key) => `${ACCOUNT_PREFIX}${accountId}:${key}`;
  return {
    getItem: async (key) => JSON.parse(await AsyncStorage.getItem(place(key))),
    async itemsUnder(prefix) {
      const pairs = await AsyncStorage.multiGet(await keysUnder(place(prefix)));
      return pairs.flatMap(([, text]) => (text ? [JSON.parse(text)] : []));
    },
    async setItem(key, value) {
      if (accountId && session.get()?.accountId === accountId) {
        await AsyncStorage.setItem(place(key), JSON.stringify(value));
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(place(key)),
  };
}
