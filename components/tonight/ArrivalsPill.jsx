import { Animated, StyleSheet } from 'react-native';

import { Button } from '../Button';
import { SHADOWS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useEntrance } from '@/hooks/useEntrance';

export function ArrivalsPill({ count, onPress }) {
  return (
    <Animated.View aria-live="polite" style={[styles.float, useEntrance(-60)]}>
      <Button small icon="arrow-up" label={`${count} just went on`} onPress={onPress} style={styles.pill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', top: 12, alignSelf: 'center' },
  pill: { borderRadius: RADII.pill, boxShadow: SHADOWS.floating },
});
