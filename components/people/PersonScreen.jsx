import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoPager } from './PhotoPager';
import { PingBar } from './PingBar';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Pill } from '../Pill';
import { Screen } from '../Screen';
import { goBack } from '../ScreenHeader';
import { SectionLabel } from '../SectionLabel';
import { Skeleton } from '../Skeleton';
import { StaleNote } from '../StaleNote';
import { Text } from '../Text';
import { SafetyActions } from '../safety/SafetyActions';
import { INTENT_LABELS, PING_LABELS } from '@/constants/labels';
import { FORM_WIDTH, RADII } from '@/constants/layout';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { whereText } from '@/src/utils/feedWords';

// Any longer, and the largest type would break the name on a small phone.
const LONG_NAME = 12;

function About({ person }) {
  const { firstName, age, city, note, bio, intents } = person;
  return (
    <>
      <View style={styles.block}>
        <Text heading variant={firstName.length > LONG_NAME ? 'title' : 'poster'}>{`${firstName}, ${age}`}</Text>
        <Text variant="row" color="live">
          {[whereText(person), city].filter(Boolean).join(' · ')}
        </Text>
        <View accessible role="group" aria-label={`Open to ${intents.join(', ')}`} style={styles.intents}>
          {intents.map((intent) => (
            <Pill key={intent} label={INTENT_LABELS[intent]} style={styles.intent} />
          ))}
        </View>
      </View>
      {Boolean(note) && (
        <Card style={styles.block}>
          <SectionLabel label="Tonight" color="live" />
          <Text variant="row">{note}</Text>
        </Card>
      )}
      {Boolean(bio) && (
        <View style={styles.block}>
          <SectionLabel label="About" />
          <Text>{bio}</Text>
        </View>
      )}
    </>
  );
}

export function PersonScreen() {
  const { id } = useLocalSearchParams();
  const me = useMe();
  const { query, card } = usePerson(id);
  const { width, height } = useWindowDimensions();
  // Low enough to leave Block and Report in sight on most phones, and never a letterbox.
  const photoHeight = Math.max(0.8 * Math.min(width, FORM_WIDTH), 0.45 * height);
  // Answering a ping takes its card out of "Pinged you", and the distance and note shouldn't go with it.
  const [openedCard] = useState(card);
  const known = query.data ?? card;

  if (query.error?.refused) {
    return (
      <Screen back>
        <EmptyState
          level={1}
          icon="moon-outline"
          title="This profile isn't available"
          message="They may have gone off for the night."
        >
          <Button label="See who's out" variant="outlined" onPress={() => goBack()} />
        </EmptyState>
        {openedCard && <SafetyActions person={openedCard} onDone={() => goBack()} />}
      </Screen>
    );
  }
  const failure = query.error && <ErrorState error={query.error} busy={query.isFetching} onRetry={query.refetch} />;
  if (!known) return <Screen back>{failure || <Skeleton height={photoHeight} radius={RADII.hero} />}</Screen>;

  const person = { photoUrl: known.photoUrls?.[0], ...(card ?? openedCard), ...known };
  const own = id === me.id;
  return (
    <Screen
      back
      action={
        person.ping === 'received' && (
          <Pill label={PING_LABELS.received} color="white" fill="nightPink" style={styles.intent} />
        )
      }
      footer={own ? undefined : <PingBar person={person} />}
    >
      <StaleNote query={query} />
      <PhotoPager
        urls={person.photoUrls ?? []}
        thumbnailUrl={person.photoUrl}
        name={person.firstName}
        style={{ height: photoHeight }}
      />
      <About person={person} />
      {!query.data && query.error?.code !== 'offline' && failure}
      {!own && <SafetyActions person={person} onDone={() => goBack()} style={styles.safety} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  intents: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  intent: { paddingHorizontal: 12, paddingVertical: 6 },
  safety: { marginTop: 8 },
});
