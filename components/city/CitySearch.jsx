import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { RADII } from '@/constants/layout';
import { useCitySearch } from '@/hooks/useCities';
import { useTheme } from '@/hooks/useTheme';
import { cityQualifier } from '@/src/utils/cities';

const MOST_SUGGESTIONS = 5;
// On a narrower screen, or with larger text, the region would squeeze the name out of the field.
const ROOM_FOR_REGION = 350;

function Suggestions({ search: { cities, error, settled, retry }, knownOnly, onPick }) {
  const { colors } = useTheme();
  if (error) {
    return (
      <>
        <Text variant="small">{error.message}</Text>
        <Button small variant="outlined" label="Search again" onPress={() => retry()} />
      </>
    );
  }
  if (cities.length === 0) {
    const advice = knownOnly ? 'Try the nearest larger town.' : 'It will be saved as you typed it.';
    return settled && <Text variant="small" role="status">{`We don't know that place. ${advice}`}</Text>;
  }
  return (
    <View
      role="group"
      aria-label="Suggestions"
      style={[styles.list, { borderColor: colors.border, backgroundColor: colors.card }]}
    >
      {cities.slice(0, MOST_SUGGESTIONS).map((city) => (
        <ListRow
          key={city.id}
          label={`${city.name}, ${cityQualifier(city)}`}
          title={city.name}
          subtitle={cityQualifier(city)}
          leading={<Icon name="location-outline" size={18} color="quiet" />}
          trailing={null}
          onPress={() => onPick(city)}
        />
      ))}
      <Text variant="small" color="quiet" style={styles.credit}>
        Place names: GeoNames, CC BY 4.0
      </Text>
    </View>
  );
}

/** A text field that suggests cities from our gazetteer as you type. */
export function CitySearch({ label = 'City', value, onChange, near, districts, knownOnly, busy, ...field }) {
  const { colors } = useTheme();
  const [edited, setEdited] = useState(false);
  const name = value?.name ?? '';
  const typed = edited && !value?.id ? name.trim() : '';
  const search = useCitySearch(typed, { near, districts });

  function pick(city) {
    Keyboard.dismiss();
    onChange(city);
  }

  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOM_FOR_REGION;
  const qualifier = value?.country ? cityQualifier(value) : null;
  const trailing = busy ? (
    <ActivityIndicator aria-label="Finding your city" color={colors.accent} />
  ) : (
    roomy &&
    qualifier && (
      <Text variant="small" style={styles.qualifier}>
        {qualifier}
      </Text>
    )
  );
  return (
    <View style={styles.search}>
      <TextField
        label={label}
        icon="location-outline"
        placeholder="Type a city or town"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={name}
        onChange={(text) => {
          setEdited(true);
          onChange({ name: text, id: null });
        }}
        onSubmitEditing={() => knownOnly && typed && search.settled && search.cities[0] && pick(search.cities[0])}
        trailing={trailing}
        {...field}
        hint={[!roomy && qualifier, field.hint].filter(Boolean).join('. ')}
      />
      {Boolean(typed) && <Suggestions search={search} knownOnly={knownOnly} onPick={pick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: 8 },
  qualifier: { maxWidth: '45%', textAlign: 'right' },
  list: { paddingHorizontal: 14, paddingTop: 4, borderWidth: 1, borderRadius: RADII.input },
  credit: { paddingVertical: 8, fontSize: 11 },
});
