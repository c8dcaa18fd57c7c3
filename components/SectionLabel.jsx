import { StyleSheet, View } from 'react-native';

import { Pill } from './Pill';
import { Text } from './Text';
import { useTheme } from '@/hooks/useTheme';

export function SectionLabel({ label, color = 'accent', count, action, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <Text heading={2} variant="eyebrow" color={color} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && <Pill label={count} color={color} />}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { width: 3, height: 14, borderRadius: 2 },
  label: { flex: 1 },
});
