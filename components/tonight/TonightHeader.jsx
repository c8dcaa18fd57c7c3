import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Offer } from './Offer';
import { PingedYou } from './PingedYou';
import { RadiusCard } from './RadiusCard';
import { Pill } from '../Pill';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { CENTRED } from '@/constants/layout';
import { useConfig } from '@/hooks/useConfig';
import { useOffline } from '@/hooks/useOffline';
import { useStatus } from '@/hooks/useStatus';
import { serverAheadMs } from '@/src/api/clock';
import { clockTime } from '@/src/utils/time';

const SIDE_BY_SIDE_FROM = 760;

function StaleNotice({ feed, offline }) {
  return (
    <Offer
      icon="cloud-offline-outline"
      color="warning"
      title={`Stale: last updated ${clockTime(feed.data.readAt + serverAheadMs.get())}`}
      message={offline ? 'People may have come and gone since. Pings are off until you reconnect.' : feed.error.message}
      yes={offline ? undefined : { label: 'Try again', busy: feed.fetching, onPress: feed.refresh }}
    />
  );
}

/** Everything above the cards. */
export function TonightHeader({ feed, radiusKm, onRadius, held, bar, hero, notices }) {
  const { on, visible } = useStatus();
  const { demo } = useConfig();
  const offline = useOffline();
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM && on;
  // With no cards to keep, a failed read is told in their place.
  const stale = feed.error ? feed.places.length > 0 : offline && feed.data;
  const half = sideBySide && styles.half;

  return (
    <View style={[styles.header, !on && CENTRED]}>
      {bar}
      {!visible && (
        <Text heading variant="poster" aria-label="Out tonight?" style={styles.poster}>
          {'Out\ntonight?'}
        </Text>
      )}
      <View style={[styles.controls, sideBySide && styles.sideBySide]}>
        <View style={half}>{hero}</View>
        {on && <RadiusCard radiusKm={radiusKm} onChoose={onRadius} feed={feed} style={half} />}
      </View>
      {notices}
      {stale && <StaleNotice feed={feed} offline={offline} />}
      {on && <PingedYou people={feed.pingedYou} held={held} />}
      {feed.places.length > 0 && (
        <SectionLabel label="Out now" action={demo && <Pill label="Demo: sample people" />} style={styles.section} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: 5, paddingTop: 16, paddingBottom: 2 },
  poster: { marginTop: -4, marginBottom: 8 },
  controls: { gap: 12 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  section: { marginTop: -2 },
});
