import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';

import { useTheme } from '@/hooks/useTheme';

const SPAN_DEGREES = 0.02;
const ANDROID = Platform.OS === 'android';

/** On Android the map view crashes unless the build has a Google key, though it draws none of Google's map. */
export const canDrawTiles = () => !ANDROID || Boolean(Constants.expoConfig?.extra?.androidMaps);

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export function TileMap({ tiles, centre, pin, onPin, label }) {
  const { colors } = useTheme();
  const place = ({ nativeEvent: { coordinate } }) => onPin?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  return (
    <MapView
      key={`${centre.lat},${centre.lon}`}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...coordinateOf(centre), latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      mapType={ANDROID ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={place}
    >
      <UrlTile urlTemplate={tiles} shouldReplaceMapContent />
      <Marker coordinate={coordinateOf(pin)} pinColor={colors.accent} draggable={Boolean(onPin)} onDragEnd={place} />
    </MapView>
  );
}
