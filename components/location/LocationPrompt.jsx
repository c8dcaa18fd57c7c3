import { StyleSheet, View } from 'react-native';

import { LocationExplainer } from './LocationExplainer';
import { StandInCity } from './StandInCity';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useConfig } from '@/hooks/useConfig';
import { openLocationSettings, SETTINGS_HELP } from '@/src/services/locationSettings';

const TITLES = {
  denied: 'Location is off for Tonight',
  servicesOff: 'Location is off on this device',
  timedOut: "We couldn't find your position",
};
const NO_SIGNAL_HELP = 'Move near a window or turn on Wi-Fi, then try again.';

/**
 * Draws what `useLocation` needs from the member: the explainer, and a card for each problem.
 * `reason` says what waits on the location here. `explainOnly` leaves the card out.
 */
export function LocationPrompt({
  location,
  onRetry = location.locate,
  reason = "Tonight needs your location to show who's out nearby.",
  explainOnly,
  offerStandIn = true,
  style,
}) {
  const { explainer, problem, locating } = location;
  const standIn = useConfig().demo && offerStandIn;

  if (explainer) {
    return (
      <LocationExplainer onAnswer={explainer.answer}>
        {standIn && <StandInCity onPicked={() => explainer.answer(false)} />}
      </LocationExplainer>
    );
  }
  if (!problem || explainOnly) return null;
  return (
    <Card style={style}>
      <View role="alert" aria-live="polite" style={styles.title}>
        <Icon name="navigate-circle-outline" size={22} color="warning" />
        <Text variant="row" style={styles.words}>
          {TITLES[problem]}
        </Text>
      </View>
      <Text>{`${reason} ${SETTINGS_HELP[problem] ?? NO_SIGNAL_HELP}`}</Text>
      {problem !== 'timedOut' && openLocationSettings && (
        <Button small label="Open Settings" onPress={() => openLocationSettings(problem)} />
      )}
      <Button small variant="outlined" label="Try again" busy={locating} onPress={() => onRetry()} />
      {standIn && <StandInCity onPicked={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'center', gap: 8 }, words: { flex: 1 } });
