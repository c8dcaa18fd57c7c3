import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppearanceSheet } from './AppearanceSheet';
import { PreferencesSheet } from './PreferencesSheet';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useMe } from '@/hooks/useMe';

export function TopBar({ plannedNote }) {
  const { profile, trip } = useMe();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <View style={styles.bar}>
      <View style={styles.city}>
        <Icon name={trip ? 'airplane' : 'location'} size={13} color="accent" />
        <Text variant="eyebrow" numberOfLines={1} style={styles.name}>
          {trip?.name ?? profile.city}
        </Text>
      </View>
      <IconButton label="How I appear" icon="eye-outline" onPress={() => setSheet('appearance')} />
      <IconButton label="Preferences" icon="options-outline" onPress={() => setSheet('preferences')} />
      {sheet === 'appearance' && <AppearanceSheet plannedNote={plannedNote} onClose={close} />}
      {sheet === 'preferences' && <PreferencesSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  city: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
