import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Soft swells of violet behind the sign-up screens. */
export function Waves() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.sea}>
      {[styles.far, styles.near].map((place, index) => (
        <View key={index} style={[styles.wave, place, { backgroundColor: colors.tint }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.6, pointerEvents: 'none' },
  wave: { position: 'absolute', width: '170%', height: 420, borderRadius: '50%' },
  far: { bottom: -230, left: '-60%' },
  near: { bottom: -290, right: '-65%' },
});
