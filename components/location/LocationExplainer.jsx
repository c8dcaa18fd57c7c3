import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const PROMISES = [
  ['people-outline', "It fills in your city and finds who's out near you."],
  ['shield-checkmark-outline', 'Nobody sees your position. We keep only a rough area, and only while you are on.'],
  ['phone-portrait-outline', 'It is read while you use the app, never in the background.'],
];

/** Comes before the system's prompt, which can be shown only once or twice and explains little. */
export function LocationExplainer({ onAnswer, children }) {
  return (
    <Sheet title="Use your location?" onClose={() => onAnswer(false)}>
      {PROMISES.map(([icon, promise]) => (
        <View key={icon} style={styles.promise}>
          <Icon name={icon} size={22} color="accent" />
          <Text style={styles.words}>{promise}</Text>
        </View>
      ))}
      <View style={styles.answers}>
        <Button label="Share location" onPress={() => onAnswer(true)} />
        {children}
        <Button label="Not now" variant="plain" onPress={() => onAnswer(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  promise: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
  answers: { gap: 8, marginTop: 4 },
});
