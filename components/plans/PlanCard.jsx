import { joinObstacle } from '@tonight/rules/plans';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { CATEGORY_LABELS } from '@/constants/labels';
import { seatsText, startText } from '@/src/utils/plans';

function Fact({ icon, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={17} color="accent" />
      <Text style={styles.words}>{children}</Text>
    </View>
  );
}

/** What, when and where: the top of a card in the list and of the plan's own screen. */
export function PlanFacts({ plan, now, large }) {
  const closed = Boolean(joinObstacle(plan, now));
  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <Text variant="eyebrow" style={styles.words}>
          {CATEGORY_LABELS[plan.category]}
        </Text>
        <Pill label={seatsText(plan, now)} {...(closed && { color: 'text', fill: 'border' })} />
      </View>
      <Text variant={large ? 'title' : 'heading'} heading={large && 2}>
        {plan.title}
      </Text>
      <Fact icon="time-outline">{startText(plan, now)}</Fact>
      <Fact icon="location-outline">{plan.placeName}</Fact>
    </View>
  );
}

export function PlanCard({ plan, now }) {
  const { id, host, role } = plan;
  return (
    <Card onPress={() => router.push(`/plans/${id}`)}>
      <PlanFacts plan={plan} now={now} />
      <View style={styles.row}>
        <Avatar url={host.photoUrl} size={28} />
        <Text variant="label" style={styles.words}>
          {role === 'host' ? "You're hosting" : `Hosted by ${host.firstName}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
