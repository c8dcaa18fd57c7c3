import { firstNameOf } from '@tonight/rules/text';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PersonCard } from './PersonCard';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { INTENT_LABELS, SEEN_GENDER_LABELS } from '@/constants/labels';
import { useMe } from '@/hooks/useMe';
import { useStatus } from '@/hooks/useStatus';
import { clockTime } from '@/src/utils/time';

const named = (keys, labels, joint) => keys.map((key) => labels[key].toLowerCase()).join(joint);

function factsOf({ profile, trip }, { visible, endsAt }) {
  const { seeGenders, seeAges, intents } = profile;
  const who = named(seeGenders, SEEN_GENDER_LABELS, ' and ') || 'people';
  const ages = seeAges ? ` aged ${seeAges.min} to ${seeAges.max}` : '';
  const around = trip ? ` of ${trip.name}` : '';
  return [
    visible
      ? ['eye-outline', `Your card is showing until ${clockTime(endsAt)}.`]
      : ['eye-off-outline', 'Nobody sees this card until you go on.'],
    [
      'people-outline',
      `It is for ${who}${ages} who are on too, open to ${named(intents, INTENT_LABELS, ' or ')}, and whose preferences you fit.`,
    ],
    ['radio-outline', `They can be within ${WIDEST_RADIUS_KM} km${around}. Their radius decides, not yours.`],
    [
      'shield-checkmark-outline',
      trip ? 'They see that you are visiting, and no distance.' : 'They see a rough distance, never your position.',
    ],
  ];
}

/** The member's own card, drawn as everyone else's is, and who can see it. */
export function AppearanceSheet({ plannedNote, onClose }) {
  const me = useMe();
  const status = useStatus();
  const { name, photoUrls, intents } = me.profile;
  const card = {
    firstName: firstNameOf(name),
    age: me.age,
    photoUrl: photoUrls[0],
    intents,
    note: status.visible ? status.note : plannedNote,
    visiting: me.trip,
  };

  function edit() {
    onClose();
    router.push('/edit-profile');
  }
  return (
    <Sheet title="How I appear" onClose={onClose}>
      <View style={styles.card}>
        <PersonCard person={card} />
      </View>
      {factsOf(me, status).map(([icon, fact]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} color="accent" />
          <Text style={styles.words}>{fact}</Text>
        </View>
      ))}
      <Button variant="outlined" label="Edit profile" onPress={edit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { width: 190, alignSelf: 'center' },
  fact: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
