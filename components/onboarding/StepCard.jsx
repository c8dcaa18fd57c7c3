import { StyleSheet } from 'react-native';

import { Waves } from './Waves';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { SHADOWS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

const STEP_COUNT = 4;

/** The frame of each sign-up screen: a back button, the step, and one card. */
export function StepCard({ step, title, intro, back, below, children }) {
  const progress = step && (
    <Card style={styles.progress}>
      <Text variant="label">{`Step ${step} of ${STEP_COUNT}`}</Text>
    </Card>
  );
  return (
    <Screen back={back} action={progress} backdrop={<Waves />}>
      <Card style={styles.card}>
        <Text heading variant="title">
          {title}
        </Text>
        <Text style={styles.intro}>{intro}</Text>
        {children}
      </Card>
      {below}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: 4, paddingVertical: 8, paddingHorizontal: 14, borderRadius: RADII.pill },
  card: { gap: 18, padding: 22, borderRadius: RADII.hero, boxShadow: SHADOWS.card },
  intro: { marginTop: -12 },
});
