import { useEffect, useState } from 'react';
import { ActivityIndicator, Animated, Platform, StyleSheet } from 'react-native';

import { Touchable } from '../Touchable';
import { FIXED } from '@/constants/colors';
import { MOTION_MS, TARGET } from '@/constants/layout';
import { useCalmMotion } from '@/hooks/useCalmMotion';

const TRACK = { width: 64, height: 38 };
const KNOB = 30;
const INSET = (TRACK.height - KNOB) / 2;
const TRAVEL = TRACK.width - TRACK.height;

/** It shows on only once the server says so: while `busy` the knob spins where it is. */
export function NightSwitch({ on, busy, disabled, onPress }) {
  const calm = useCalmMotion();
  const [shift] = useState(() => new Animated.Value(on ? TRAVEL : 0));
  useEffect(() => {
    const timing = { toValue: on ? TRAVEL : 0, duration: calm ? 0 : MOTION_MS, useNativeDriver: Platform.OS !== 'web' };
    Animated.timing(shift, timing).start();
  }, [on, calm, shift]);

  return (
    <Touchable
      role="switch"
      label="Out tonight"
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, { backgroundColor: on ? FIXED.switchOn : FIXED.switchOff }]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX: shift }] }]}>
          {busy && <ActivityIndicator aria-hidden size="small" color={FIXED.night} />}
        </Animated.View>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { ...TRACK, padding: INSET, borderRadius: TRACK.height / 2 },
  knob: { width: KNOB, height: KNOB, justifyContent: 'center', borderRadius: KNOB / 2, backgroundColor: FIXED.white },
});
