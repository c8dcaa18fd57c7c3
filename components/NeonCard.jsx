import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { FIXED, GRADIENTS } from '@/constants/colors';
import { GUTTER, RADII } from '@/constants/layout';

const RIM = 2;

/** The hero: dark in both themes, so its text takes the `white` and `night…` colours. */
export function NeonCard({ style, children }) {
  return (
    <LinearGradient colors={GRADIENTS.heroRim} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.rim}>
      <View style={[styles.inside, style]}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  rim: { padding: RIM, borderRadius: RADII.hero },
  inside: { padding: GUTTER, borderRadius: RADII.hero - RIM, backgroundColor: FIXED.night },
});
