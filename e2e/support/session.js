/** A browser's storage with this member signed in, as `storageState` takes it. */
export function signedInState(origin, { token, id }) {
  const value = JSON.stringify({ token, accountId: id });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'tonight.session', value }] }] };
}
