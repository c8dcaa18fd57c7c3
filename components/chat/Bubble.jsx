import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export const inkOf = (mine) => (mine ? 'onBubbleMine' : 'text');

/** One message's shape, with `status` and its `icon` at the foot, and `aside` next to it. */
export function Bubble({ mine, status, icon, aside, children }) {
  const { colors } = useTheme();
  const quiet = mine ? 'onBubbleMine' : 'soft';
  return (
    <View style={[styles.row, mine && styles.myRow]}>
      <View
        style={[
          styles.bubble,
          mine ? styles.mine : styles.theirs,
          { backgroundColor: colors[mine ? 'bubbleMine' : 'bubbleTheirs'] },
        ]}
      >
        {children}
        <View style={styles.foot}>
          <Text variant="tag" color={quiet} style={styles.status}>
            {status}
          </Text>
          {icon && <Icon name={icon} size={14} color={quiet} />}
        </View>
      </View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 3 },
  myRow: { justifyContent: 'flex-end' },
  bubble: { maxWidth: '80%', gap: 2, paddingHorizontal: 14, paddingVertical: 9, borderRadius: RADII.bubble },
  mine: { borderTopRightRadius: 4 },
  theirs: { borderTopLeftRadius: 4 },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4, opacity: 0.85 },
  status: { flexShrink: 1, fontWeight: '500' },
});
