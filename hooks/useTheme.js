import { Appearance } from 'react-native';

import { useStore } from './useStore';
import { DARK, LIGHT } from '@/constants/colors';
import { createStore } from '@/src/utils/store';

const THEMES = { light: { colors: LIGHT, dark: false }, dark: { colors: DARK, dark: true } };

// The scheme is read once and then only followed. useColorScheme reads it on every render, and Chromium drops
// a change that is read before it is announced, which leaves a screen half light and half dark.
const scheme = createStore(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => scheme.set(colorScheme));

export function useTheme() {
  return THEMES[useStore(scheme)] ?? THEMES.light;
}
