import { TEST_PURCHASE_DAYS } from '@tonight/rules/purchases';
import { TIERS } from '@tonight/rules/tiers';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TierCard } from './TierCard';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { LightStatusBar } from '../LightStatusBar';
import { OfflineNote } from '../OfflineNote';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { GRADIENTS } from '@/constants/colors';
import { useBilling, useProducts } from '@/hooks/useBilling';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { toast } from '@/src/services/toasts';

const nowOn = ({ entitlement }) => [`You're on ${TIERS[entitlement.tier].label}.`, 'success'];
const OUTCOMES = {
  purchased: nowOn,
  restored: nowOn,
  cancelled: () => ['The purchase was cancelled. Nothing has changed.', 'info'],
  expired: () => ['That subscription has expired.', 'info'],
  none: () => ['There is no purchase to restore.', 'info'],
  failed: ({ message }) => [message ?? "That didn't go through. Try again.", 'error'],
};

function showOutcome(result) {
  const [message, tone] = OUTCOMES[result.outcome](result);
  toast(message, { tone });
}

function salesNote({ data, error }) {
  if (!data) return error ? `We couldn't check what's on sale. ${error.message}` : "Checking what's on sale…";
  if (data.length === 0) return "Purchases aren't set up here. Whoever runs this service can change your tier.";
  return 'Purchases here are tests: try any tier, and nothing is charged.';
}

function testTerms(tier) {
  const { label, maxRadiusKm } = TIERS[tier];
  return tier === 'silver'
    ? `This ends your test purchase. Your radius goes back to ${maxRadiusKm} km at most, and Travel Mode ends.`
    : `You get ${label} for ${TEST_PURCHASE_DAYS} days. No money changes hands.`;
}

export function TiersScreen() {
  const me = useMe();
  const offline = useOffline();
  const products = useProducts();
  const { purchase, restore } = useBilling();
  const [chosen, setChosen] = useState(null);
  const onSale = (tier) => tier !== me.tier && products.data?.some((product) => product.tier === tier);

  return (
    <Screen
      onDark
      title="Subscription"
      back="/you"
      backdrop={<LinearGradient colors={GRADIENTS.subscription} style={StyleSheet.absoluteFill} />}
    >
      <LightStatusBar />
      <Text variant="title" color="white">{`${TIERS[me.tier].label} member`}</Text>
      <Text
        role={products.isPending ? 'progressbar' : 'status'}
        aria-label={products.isPending ? 'Loading' : undefined}
        color="nightSoft"
      >
        {salesNote(products)}
      </Text>
      <OfflineNote action="buy or restore" color="gold" centred={false} />
      {products.isError && !products.data && <Button small label="Try again" onPress={() => products.refetch()} />}
      {Object.entries(TIERS).map(([tier, { label }]) => (
        <TierCard key={tier} tier={tier} current={tier === me.tier} endsAt={me.tierEndsAt}>
          {onSale(tier) && (
            <Button
              small
              variant={TIERS[tier].maxRadiusKm > me.maxRadiusKm ? 'primary' : 'night'}
              label={`Try ${label}`}
              disabled={offline}
              onPress={() => setChosen(tier)}
            />
          )}
        </TierCard>
      ))}
      <Button
        small
        variant="night"
        label="Restore purchase"
        icon="refresh"
        busy={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: showOutcome })}
      />
      {chosen && (
        <ConfirmDialog
          visible
          title={`Test purchase: ${TIERS[chosen].label}`}
          message={testTerms(chosen)}
          confirmLabel="Confirm test purchase"
          onConfirm={() => purchase.mutateAsync(chosen).then(showOutcome)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
