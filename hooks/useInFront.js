import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(changed) {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** True while this screen is the one shown, and the app is not in the background. */
export function useInFront() {
  const awake = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return useIsFocused() && awake;
}
