import { MIN_RADIUS_KM, TIERS } from '@tonight/rules/tiers';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrowdBars } from './CrowdBars';
import { RadiusSlider } from './RadiusSlider';
import { TierLine } from './TierLine';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { RADII } from '@/constants/layout';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { headcountOf, headcountText } from '@/src/utils/feedWords';

const SETTLE_MS = 250;
// Past this, a kilometre is narrower than a thumb can hit, so buttons step it.
const EASY_TO_DRAG_KM = 15;

/** The counts come seconds after the cards, so wherever the cards know better they decide. */
function headcountWithin(km, radiusKm, { perKm, places, complete, outdated, data }) {
  const counted = perKm?.length >= km ? headcountOf(perKm.slice(0, km)) : null;
  if (km !== radiusKm || outdated || !data) return counted;
  if (complete && data.freshFrom === 0) return { count: places.length };
  return counted && { ...counted, count: Math.max(counted.count, places.length) };
}

export function RadiusCard({ radiusKm, onChoose, feed, style }) {
  const { tier, maxRadiusKm: max } = useMe();
  const offline = useOffline();
  const [dragged, setDragged] = useState(null);
  const km = Math.min(dragged ?? radiusKm, max);

  const settle = useEffectEvent(() => {
    if (km !== radiusKm) onChoose(km);
    setDragged(null);
  });
  useEffect(() => {
    if (dragged === null) return;
    const timer = setTimeout(() => settle(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [dragged]);

  function move(toKm) {
    if (dragged === null) feed.refreshCounts();
    setDragged(Math.max(MIN_RADIUS_KM, Math.min(max, toKm)));
  }
  const stepper = (label, icon, by) =>
    max > EASY_TO_DRAG_KM && (
      <IconButton variant="plain" {...{ label, icon }} disabled={offline} onPress={() => move(km + by)} />
    );

  const headcount = headcountWithin(km, radiusKm, feed);
  const people = headcount && (headcount.count ? `${headcountText(headcount)} out` : 'Nobody yet');
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.ends}>
        <Text variant="row" style={styles.within}>{`Within ${km} km`}</Text>
        <Text variant="row" color="accent" style={styles.count}>
          {people}
        </Text>
      </View>
      <View style={[styles.control, max > EASY_TO_DRAG_KM && styles.stepped]}>
        {stepper('1 km less', 'remove', -1)}
        <View style={[styles.scale, max > EASY_TO_DRAG_KM && styles.inset]}>
          <CrowdBars perKm={feed.perKm} maxKm={max} radiusKm={km} style={styles.bars} />
          <RadiusSlider
            value={km}
            min={MIN_RADIUS_KM}
            max={max}
            spoken={[`${km} km`, people].filter(Boolean).join(', ')}
            disabled={offline}
            onChange={move}
          />
        </View>
        {stepper('1 km more', 'add', 1)}
      </View>
      <View style={styles.ends}>
        <Text variant="small" style={styles.end}>{`${MIN_RADIUS_KM} km`}</Text>
        <Text variant="small" style={styles.end}>{`${max} km · ${TIERS[tier].label}`}</Text>
      </View>
      <TierLine />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 18, paddingVertical: 11, borderRadius: RADII.button },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  within: { fontSize: 15, fontWeight: '800' },
  count: { fontSize: 14 },
  end: { fontSize: 12 },
  control: { flexDirection: 'row', alignItems: 'flex-end', marginTop: 4, marginBottom: -8 },
  stepped: { marginHorizontal: -16 },
  scale: { flex: 1 },
  inset: { marginHorizontal: 8 },
  bars: { marginBottom: -16 },
});
