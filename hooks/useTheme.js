import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK, LIGHT } from '@/constants/colors';

const THEMES = { light: { colors: LIGHT, dark: false }, dark: { colors: DARK, dark: true } };

function onChange(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// The web's useColorScheme misses a change that comes while a screen mounts, leaving it half light and half dark.
export function useTheme() {
  return THEMES[useSyncExternalStore(onChange, Appearance.getColorScheme)] ?? THEMES.light;
}
