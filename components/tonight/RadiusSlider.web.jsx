import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED } from '@/constants/colors';
import { TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const THUMB = 24;
// The browser's own thumb is 16 px wide, and its centre must reach both ends of the drawn track.
const INPUT = { position: 'absolute', left: -8, width: 'calc(100% + 16px)', height: TARGET, margin: 0, opacity: 0 };

/** A real range input, for the keyboard and screen readers, lies unseen over the drawn one. */
export function RadiusSlider({ value, min, max, spoken, disabled, onChange }) {
  const { colors } = useTheme();
  const [ringed, setRinged] = useState(false);
  const share = `${(100 * (value - min)) / (max - min)}%`;
  const ink = disabled ? colors.quiet : colors.accent;
  return (
    <View style={styles.slider}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { width: share, backgroundColor: ink }]} />
      </View>
      <View
        style={[styles.thumb, { left: share, borderColor: ink }, ringed && { boxShadow: `0 0 0 3px ${colors.text}` }]}
      />
      <input
        type="range"
        aria-label="Radius"
        aria-valuetext={spoken}
        {...{ value, min, max, disabled }}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={(event) => setRinged(event.target.matches(':focus-visible'))}
        onBlur={() => setRinged(false)}
        style={{ ...INPUT, cursor: disabled ? 'default' : 'pointer' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: 3,
    borderRadius: THUMB / 2,
    backgroundColor: FIXED.white,
  },
});
