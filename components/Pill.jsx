import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** A count or a short state. `color` and `fill` are names of colours. */
export function Pill({ label, color = 'accent', fill = 'tint', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
      <Text variant="tag" color={color} centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 20, paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.pill },
});
