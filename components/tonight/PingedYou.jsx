import { router } from 'expo-router';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { whereText } from '@/src/utils/feedWords';

const FACE = 52;

function Admirer({ person }) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${person.firstName} pinged you, ${whereText(person)}`}
      onPress={() => router.push(`/people/${person.id}`)}
      style={styles.admirer}
    >
      <Avatar url={person.photoUrl} size={FACE} style={[styles.face, { borderColor: colors.pink }]} />
      <Text variant="tag" numberOfLines={1} style={styles.name}>
        {person.firstName}
      </Text>
    </Touchable>
  );
}

/** While `held` the row neither comes nor goes, since either would shift the grid below it. */
export const PingedYou = memo(function PingedYou({ people, held }) {
  const [there, setThere] = useState(people.length > 0);
  if (!held && there !== people.length > 0) setThere(!there);
  if (!there) return null;
  return (
    <View style={styles.section}>
      <SectionLabel label="Pinged you" color="pink" count={people.length} />
      <FlatList
        horizontal
        data={people}
        renderItem={({ item }) => <Admirer person={item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.people}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: 6 },
  row: { marginHorizontal: -GUTTER },
  people: { minHeight: FACE + 19, gap: 12, paddingHorizontal: GUTTER },
  admirer: { alignItems: 'center', gap: 3 },
  face: { borderWidth: 2 },
  name: { maxWidth: FACE + 16, fontSize: 12, lineHeight: 16 },
});
