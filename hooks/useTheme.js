import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/constants/colors';

const THEMES = { light: { colors: LIGHT, dark: false }, dark: { colors: DARK, dark: true } };

export function useTheme() {
  return THEMES[useColorScheme()] ?? THEMES.light;
}
