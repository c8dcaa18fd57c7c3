import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const TALLEST = 22;
const SHORTEST = 2;

// A drag changes one bar at a time, out of fifty.
const Bar = memo(function Bar({ height, color, reached }) {
  return <View style={[styles.bar, reached && styles.reached, { height, backgroundColor: color }]} />;
});

/** How many people each kilometre adds, lit as far as the radius. */
export function CrowdBars({ perKm = [], maxKm, radiusKm, style }) {
  const { colors } = useTheme();
  const most = Math.max(1, ...perKm);
  return (
    <View aria-hidden style={[styles.bars, style]}>
      {Array.from({ length: maxKm }, (_, ring) => (
        <Bar
          key={ring}
          height={SHORTEST + Math.ceil(((TALLEST - SHORTEST) * (perKm[ring] ?? 0)) / most)}
          color={ring < radiusKm ? colors.accent : colors.border}
          reached={ring < radiusKm}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: TALLEST, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  reached: { opacity: 0.6 },
});
