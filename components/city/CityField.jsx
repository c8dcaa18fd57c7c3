import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CitySearch } from './CitySearch';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipGroup';
import { Field } from '../Field';
import { LocationPrompt } from '../location/LocationPrompt';
import { useCityFill } from '@/hooks/useCityFill';

const FILLED = 'Filled in from your location.';
const FILLED_ROUGHLY = 'Filled in from an approximate location, so check it.';
const NOWHERE = "We couldn't find a town near you. Type one instead.";

function SelfFillingCity({ value, onChange, hint, near, ...field }) {
  const empty = !value?.name;
  // Asking for the location is the only way that a look-up may replace text, and typing takes that back.
  const [mayReplace, setMayReplace] = useState(false);
  function change(city) {
    setMayReplace(false);
    onChange(city);
  }

  const { location, fill, filling, found, error } = useCityFill({
    wanted: empty,
    onFound: (city) => (empty || mayReplace) && change(city),
  });
  function fillOnRequest() {
    setMayReplace(true);
    fill();
  }

  const nearby = found?.city ? [found.city, ...found.alternatives] : [];
  const fromHere = nearby.some((city) => city.id === value?.id);
  const others = fromHere ? nearby.filter((city) => city.id !== value.id) : [];
  const filled = found?.position.approximate ? FILLED_ROUGHLY : FILLED;
  const outcome = fromHere && value.id === found.city.id ? filled : found && !found.city ? NOWHERE : error?.message;
  const showProblem = location.problem && (empty || mayReplace);

  return (
    <View style={styles.field}>
      <CitySearch
        {...field}
        value={value}
        onChange={change}
        near={found?.position ?? near}
        busy={filling && (empty || mayReplace)}
        hint={outcome ?? hint}
      />
      {others.length > 0 && (
        <Field label="Not quite right?">
          <ChipRow>
            {others.map((city) => (
              <Chip key={city.id} label={city.name} onPress={() => change(city)} />
            ))}
          </ChipRow>
        </Field>
      )}
      {!fromHere && !showProblem && (
        <Button
          small
          variant="outlined"
          icon="navigate-outline"
          label="Use my location"
          disabled={filling}
          onPress={fillOnRequest}
        />
      )}
      <LocationPrompt
        location={location}
        onRetry={fillOnRequest}
        explainOnly={!showProblem}
        offerStandIn={false}
        reason="You can type your city for now, but you need location to go on and see who's out."
      />
    </View>
  );
}

/**
 * The app's one city input. `value` is `{ name, id }` or null. `onChange` gives a whole city of the gazetteer
 * or, for typed text, `{ name, id: null }`. With `autofill`, an empty field fills from the device's position.
 * With `knownOnly` it asks for a pick from the suggestions; the form must still require the id.
 */
export function CityField({ autofill, ...props }) {
  return autofill ? <SelfFillingCity {...props} /> : <CitySearch {...props} />;
}

const styles = StyleSheet.create({ field: { gap: 12 } });
