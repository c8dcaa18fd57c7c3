import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '@/hooks/useTheme';
import { offsetFrom } from '@/src/utils/maps';

const POINTS_PER_KM = 44;
const RINGS_KM = [1, 2, 3, 4];
const PIN_SIZE = 32;

const ringOf = (km) => ({ width: 2 * km * POINTS_PER_KM, height: 2 * km * POINTS_PER_KM });

/** Stands in for a map: the pin among rings a kilometre apart, with north at the top. */
export function Locator({ centre, pin, label }) {
  const { colors } = useTheme();
  const { eastKm, northKm } = offsetFrom(centre, pin);
  const transform = [{ translateX: eastKm * POINTS_PER_KM }, { translateY: -northKm * POINTS_PER_KM - PIN_SIZE / 2 }];
  return (
    <View accessible role="img" aria-label={label} style={styles.ground}>
      {RINGS_KM.map((km) => (
        <View key={km} style={[styles.ring, ringOf(km), { borderColor: colors.inputBorder }]} />
      ))}
      <View style={{ transform }}>
        <Icon name="location" size={PIN_SIZE} color="accent" />
      </View>
      <Text variant="tag" style={[styles.scale, { backgroundColor: colors.pageAlt }]}>
        {`${pin.lat.toFixed(4)}, ${pin.lon.toFixed(4)} · rings 1 km apart`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: 999, opacity: 0.45 },
  scale: { position: 'absolute', left: 0, bottom: 0, paddingHorizontal: 12, paddingVertical: 6 },
});
