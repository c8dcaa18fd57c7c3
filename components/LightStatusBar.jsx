import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useOffline } from '@/hooks/useOffline';

/** For a screen whose top is dark in both themes. While offline, the strip lies under the status bar instead. */
export function LightStatusBar() {
  const [focused, offline] = [useIsFocused(), useOffline()];
  return focused && !offline && <StatusBar style="light" />;
}
