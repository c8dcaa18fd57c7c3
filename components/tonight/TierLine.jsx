import { TIERS } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from './TextLink';
import { Text } from '../Text';
import { useBilling } from '@/hooks/useBilling';
import { useConfig } from '@/hooks/useConfig';
import { useMe } from '@/hooks/useMe';
import { toastError } from '@/src/services/toasts';

function DemoTiers({ current }) {
  const { purchase } = useBilling();
  const onSuccess = (result) => result.outcome === 'failed' && toastError(result);
  const others = Object.entries(TIERS).filter(([tier]) => tier !== current);
  return (
    <View style={[styles.line, styles.spread]}>
      <Text variant="small">Demo: try</Text>
      {others.map(([tier, { label, maxRadiusKm }]) => (
        <TextLink
          key={tier}
          label={`${label} ${maxRadiusKm} km`}
          spokenLabel={`Try ${label} ${maxRadiusKm} km`}
          disabled={purchase.isPending}
          onPress={() => purchase.mutate(tier, { onSuccess })}
        />
      ))}
    </View>
  );
}

/** What the next tier reaches. In the demo, every other tier is one tap away. */
export const TierLine = memo(function TierLine() {
  const { tier } = useMe();
  const next = TIERS[TIERS[tier].next];
  if (useConfig().demo) return <DemoTiers current={tier} />;
  if (!next) return null;
  return (
    <View style={styles.line}>
      <TextLink label={`${next.label} reaches ${next.maxRadiusKm} km`} onPress={() => router.push('/subscription')} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 12,
    marginTop: 6,
  },
  spread: { justifyContent: 'space-between' },
});
