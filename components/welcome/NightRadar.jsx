import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { FIXED } from '@/constants/colors';

const RINGS = [88, 164, 240];
// Each light sits on a ring, at an angle in degrees.
const LIGHTS = [
  { ring: 0, angle: 200, color: FIXED.nightLive },
  { ring: 1, angle: 105, color: FIXED.gold },
  { ring: 1, angle: 245, color: FIXED.nightAccent },
  { ring: 2, angle: 160, color: FIXED.nightAccent },
  { ring: 2, angle: 62, color: FIXED.nightLive },
];

/** The Welcome picture: a moon, and people lighting up around it. It hangs from its parent's top right corner. */
export function NightRadar() {
  return (
    <View aria-hidden style={styles.centre}>
      {RINGS.map((size) => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      {LIGHTS.map(({ ring, angle, color }) => (
        <View
          key={angle}
          style={[
            styles.light,
            { backgroundColor: color, boxShadow: `0 0 14px 2px ${color}` },
            { transform: [{ rotate: `${angle}deg` }, { translateX: RINGS[ring] / 2 }] },
          ]}
        />
      ))}
      <Icon name="moon" size={44} color="nightAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    top: -36,
    right: -44,
    width: 240,
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: 120, borderColor: FIXED.glassBorder },
  light: { position: 'absolute', width: 10, height: 10, borderRadius: 5 },
});
