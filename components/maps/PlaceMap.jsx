import { Image } from 'expo-image';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Locator } from './Locator';
import { TileMap, canDrawTiles } from './TileMap';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RADII, TARGET } from '@/constants/layout';
import { useConfig } from '@/hooks/useConfig';
import { useTheme } from '@/hooks/useTheme';
import { toast } from '@/src/services/toasts';
import { mapsLink, movedBy, tileTemplate } from '@/src/utils/maps';

const CREDITS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://www.mapbox.com/map-feedback/',
};
const STEP_KM = 0.1;
const STEPS = {
  west: { icon: 'arrow-back', eastKm: -STEP_KM, northKm: 0 },
  north: { icon: 'arrow-up', eastKm: 0, northKm: STEP_KM },
  south: { icon: 'arrow-down', eastKm: 0, northKm: -STEP_KM },
  east: { icon: 'arrow-forward', eastKm: STEP_KM, northKm: 0 },
};

const visit = (url) => Linking.openURL(url).catch(() => toast('No app here can open that.', { tone: 'error' }));

/** Mapbox's terms want it on the map itself. A phone's map view has its own maker's mark in the other corner. */
function Logo() {
  return (
    <Touchable role="link" label="Mapbox" onPress={() => visit('https://www.mapbox.com/')} style={styles.corner}>
      <Image source={require('@/assets/mapbox-logo.png')} accessibilityLabel="" style={styles.logo} />
    </Touchable>
  );
}

function Credits() {
  return (
    <View style={styles.row}>
      {Object.entries(CREDITS).map(([credit, url]) => (
        <Touchable key={credit} role="link" onPress={() => visit(url)} style={styles.credit}>
          <Text variant="tag" color="soft">
            {credit}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function PinArrows({ pin, onPin, tappable }) {
  return (
    <>
      <Text variant="small">
        {tappable ? 'Tap the map to set the pin. Each arrow moves it 100 m.' : 'Each arrow moves the pin 100 m.'}
      </Text>
      <View style={styles.row}>
        {Object.entries(STEPS).map(([way, step]) => (
          <IconButton
            key={way}
            label={`Move the pin ${way}`}
            icon={step.icon}
            onPress={() => onPin(movedBy(pin, step))}
          />
        ))}
      </View>
    </>
  );
}

/** One place on Mapbox's tiles or, without them, on a plain locator. With `onPin` the pin can be moved. */
export function PlaceMap({ name, pin, centre = pin, onPin }) {
  const { colors, dark } = useTheme();
  const config = useConfig();
  const tiles = config.mapboxToken && canDrawTiles() ? tileTemplate(config, dark) : null;
  const view = { centre, pin, label: `Map with a pin at ${name}` };
  return (
    <View style={styles.map}>
      <View style={[styles.frame, { backgroundColor: colors.pageAlt, borderColor: colors.border }]}>
        {tiles ? <TileMap {...view} tiles={tiles} onPin={onPin} /> : <Locator {...view} />}
        {tiles && <Logo />}
      </View>
      {tiles && <Credits />}
      {onPin && <PinArrows pin={pin} onPin={onPin} tappable={Boolean(tiles)} />}
      <Button
        small
        variant="outlined"
        icon="navigate-outline"
        label="Open in Maps"
        onPress={() => visit(mapsLink(pin, name, Platform.OS))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: 8 },
  frame: { height: 220, overflow: 'hidden', borderWidth: 1, borderRadius: RADII.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  corner: { position: 'absolute', right: 8, bottom: 0, height: TARGET, justifyContent: 'center' },
  logo: { width: 88, height: 23 },
  credit: { minHeight: TARGET, justifyContent: 'center' },
});
