import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Grey blocks in the shape of what is loading. */
export function Skeleton({ count = 1, height = 72, radius = RADII.card, label = 'Loading', style }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.stack, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radius, backgroundColor: colors.border, opacity: 0.7 / (1 + index / 2) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
