import { PHONE_RETURN_URL } from '@tonight/rules/providers';
import { openAuthSessionAsync } from 'expo-web-browser';

export const PROVIDER_PLATFORM = 'phone';

/** Opens the provider in the system's sign-in browser. Gives its answer, or nothing if the member backs out. */
export async function visitProvider(url) {
  const result = await openAuthSessionAsync(url, PHONE_RETURN_URL);
  return result.type === 'success' ? new URL(result.url).searchParams.get('answer') : undefined;
}
