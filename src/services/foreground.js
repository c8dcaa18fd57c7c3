import { AppState } from 'react-native';

/** Calls the listener each time the app comes back to the front. Returns a function that stops it. */
export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
