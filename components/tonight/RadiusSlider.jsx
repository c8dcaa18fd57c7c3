import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/** Whole kilometres. `spoken` is what a screen reader says of the value. */
export function RadiusSlider({ value, min, max, spoken, disabled, onChange }) {
  const { colors } = useTheme();
  // Feeding the value back in the middle of a drag makes the thumb stutter.
  const [grabbedAt, setGrabbedAt] = useState(null);
  return (
    <Slider
      tapToSeek
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel="Radius"
      accessibilityValue={{ text: spoken }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onChange(value + (STEPS[nativeEvent.actionName] ?? 0))}
      step={1}
      minimumValue={min}
      maximumValue={max}
      value={grabbedAt ?? value}
      disabled={disabled}
      onSlidingStart={() => setGrabbedAt(value)}
      onSlidingComplete={() => setGrabbedAt(null)}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={Platform.select({ android: colors.accent })}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TARGET } });
