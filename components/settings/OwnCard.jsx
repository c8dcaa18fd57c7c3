import { firstNameOf } from '@tonight/rules/text';
import { TIERS } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { INTENT_LABELS } from '@/constants/labels';

export function OwnCard({ me: { profile, age, tier } }) {
  const firstName = firstNameOf(profile.name);
  return (
    <Card>
      <View style={styles.top}>
        <Avatar url={profile.photoUrls[0]} label="Your photo" size={72} />
        <View style={styles.words}>
          <Text variant="eyebrow">{TIERS[tier].label}</Text>
          <View accessible role="group" aria-label={`${firstName}, ${age}`} style={styles.name}>
            <Text variant="title" numberOfLines={1} style={styles.yielding}>
              {firstName}
            </Text>
            <Text variant="title" style={styles.age}>{`, ${age}`}</Text>
          </View>
          <Text variant="small" numberOfLines={1}>
            {profile.city}
          </Text>
        </View>
      </View>
      {Boolean(profile.bio) && <Text numberOfLines={3}>{profile.bio}</Text>}
      <View style={styles.intents}>
        {profile.intents.map((intent) => (
          <Pill key={intent} label={INTENT_LABELS[intent]} />
        ))}
      </View>
      <Button small label="Edit profile" icon="create-outline" onPress={() => router.push('/edit-profile')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1, gap: 2 },
  name: { flexDirection: 'row' },
  yielding: { flexShrink: 1 },
  age: { flexShrink: 0 },
  intents: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
