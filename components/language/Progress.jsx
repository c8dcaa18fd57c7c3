import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Slow work that can be stopped. `share` runs from 0 to 1. */
export function Progress({ label, share, onCancel }) {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.floor(share * 100));
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Text variant="small">{label}</Text>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </View>
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  meter: { flexGrow: 1, flexShrink: 1, gap: 4 },
  track: { height: 4, overflow: 'hidden', borderRadius: RADII.pill },
  fill: { height: '100%' },
});
