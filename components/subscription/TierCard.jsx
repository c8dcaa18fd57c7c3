import { TIERS } from '@tonight/rules/tiers';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { FIXED } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { calendarDate, longDate } from '@/src/utils/time';

const PERKS = {
  silver: [
    `${TIERS.silver.pingsPerNight} pings a night`,
    'The Tonight feed, plans, squads and chat',
    'Translation, video messages and drafted openers',
  ],
  gold: ['Everything in Silver', 'No limit on pings', 'Travel Mode: set a city before you arrive'],
  platinum: ['Everything in Gold'],
};
const INKS = { silver: 'nightSoft', gold: 'gold', platinum: 'white' };

/** `endsAt` is when the member's own tier runs out. The children are the card's button. */
export function TierCard({ tier, current, endsAt, children }) {
  const { label, maxRadiusKm } = TIERS[tier];
  return (
    <View role="group" aria-label={label} style={[styles.card, current && styles.current]}>
      <View style={styles.top}>
        <Text heading={2} variant="heading" color={INKS[tier]} style={styles.words}>
          {label}
        </Text>
        {current && <Pill label="Your tier" color="nightOnAccent" fill="nightAccent" />}
      </View>
      <Text color="nightSoft">
        <Text variant="poster" color="white">{`${maxRadiusKm} km`}</Text>
        {'  radius'}
      </Text>
      {PERKS[tier].map((perk) => (
        <View key={perk} style={styles.top}>
          <Icon name="checkmark-circle" size={18} color="nightLive" />
          <Text color="nightSoft" style={styles.words}>
            {perk}
          </Text>
        </View>
      ))}
      {current && Boolean(endsAt) && (
        <Text variant="label" color="white">{`Yours until ${longDate(calendarDate(endsAt))}`}</Text>
      )}
      {Boolean(children) && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: FIXED.glassBorder,
    backgroundColor: FIXED.glass,
  },
  current: { borderColor: FIXED.nightAccent, backgroundColor: FIXED.glassTint },
  top: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  action: { marginTop: 6 },
  words: { flex: 1 },
});
