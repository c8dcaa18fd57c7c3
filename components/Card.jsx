import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** With `onPress` the whole card is a button. */
export function Card({ style, ...rest }) {
  const { colors } = useTheme();
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16, borderWidth: 1, borderRadius: RADII.card } });
