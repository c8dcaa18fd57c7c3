import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CardBackdrop } from './CardBackdrop';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FIXED } from '@/constants/colors';
import { INTENT_LABELS, PING_LABELS } from '@/constants/labels';
import { FONT, RADII, TYPE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { whereText } from '@/src/utils/feedWords';

const MARK_FILLS = { sent: FIXED.night, received: FIXED.nightPink, matched: FIXED.nightMatch };
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 2 };
// A third word would wrap, and cover more of the face.
const WORDED_INTENTS = 2;

function spokenCard({ firstName, age, note, intents, ping, ...where }) {
  const openTo = `open to ${intents.join(', ')}`;
  return [`${firstName}, ${age}`, whereText(where), note, openTo, PING_LABELS[ping]].filter(Boolean).join(', ');
}

/** With an `id` it opens that person's profile. */
export const PersonCard = memo(function PersonCard({ person }) {
  const { id, firstName, age, photoUrl, distanceKm, visiting, note, intents, ping } = person;
  const Tile = id ? Touchable : View;
  const opening = id && { label: spokenCard(person), testID: 'card', onPress: () => router.push(`/people/${id}`) };
  return (
    <Tile style={styles.tile} {...opening}>
      <CardBackdrop url={photoUrl} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text {...ONE_LINE} style={[styles.name, styles.yielding]}>
            {firstName}
          </Text>
          <Text {...ONE_LINE} style={[styles.name, styles.age]}>{`, ${age}`}</Text>
          {Boolean(distanceKm) && <Text {...ONE_LINE} style={styles.distance}>{`${distanceKm} km`}</Text>}
        </View>
        {visiting && (
          <Text {...ONE_LINE} style={styles.distance}>
            {whereText(person)}
          </Text>
        )}
        {Boolean(note) && (
          <Text {...ONE_LINE} style={styles.note}>
            {note}
          </Text>
        )}
        <View style={styles.tags}>
          {intents.slice(0, WORDED_INTENTS).map((intent, index) => (
            <Text key={index} {...ONE_LINE} style={styles.tag}>
              {INTENT_LABELS[intent]}
            </Text>
          ))}
          {intents.length > WORDED_INTENTS && <Icon name="briefcase" size={11} color="white" style={styles.third} />}
        </View>
      </View>
      {ping in MARK_FILLS && (
        <Text {...ONE_LINE} style={[styles.mark, { backgroundColor: MARK_FILLS[ping] }]}>
          {PING_LABELS[ping]}
        </Text>
      )}
    </Tile>
  );
});

/** Holds the place of a card that has gone, or is still to come. */
export function BlankCard({ gone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.blank, { backgroundColor: gone ? colors.pageAlt : colors.border }]}>
      {gone && <Icon name="moon-outline" size={26} color="soft" />}
      {gone && <Text style={[FONT, TYPE.label, { color: colors.soft }]}>No longer here</Text>}
    </View>
  );
}

// The kit's Text works out its style at each draw, which a fling through hundreds of cards can't afford.
const INK = { ...FONT, color: FIXED.white };
const TAG = {
  paddingHorizontal: 6,
  paddingVertical: 2,
  overflow: 'hidden',
  borderRadius: RADII.tag,
  backgroundColor: FIXED.nightTag,
};
const styles = StyleSheet.create({
  tile: { aspectRatio: 1 / 1.3, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADII.tile },
  blank: { alignItems: 'center', justifyContent: 'center', gap: 6, opacity: 0.9 },
  words: { gap: 2, padding: 11 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  name: { ...INK, ...TYPE.row, fontWeight: '800' },
  yielding: { flexShrink: 1 },
  age: { flexGrow: 1, flexShrink: 0, marginRight: 4 },
  distance: { ...INK, flexShrink: 0, fontSize: 12, lineHeight: 16, fontWeight: '700', color: FIXED.nightLive },
  note: { ...INK, fontSize: 12, lineHeight: 16 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: 3 },
  tag: { ...INK, ...TYPE.tag, ...TAG },
  third: { ...TAG, lineHeight: TYPE.tag.lineHeight },
  mark: {
    ...INK,
    ...TYPE.tag,
    position: 'absolute',
    top: 9,
    right: 9,
    paddingHorizontal: 9,
    paddingVertical: 4,
    overflow: 'hidden',
    borderRadius: RADII.photo,
  },
});
