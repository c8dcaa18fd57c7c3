import { DAY_MS } from '@tonight/rules/durations';
import { StyleSheet, View } from 'react-native';

import { Dossier } from './Dossier';
import { Evidence, Quoted } from './Evidence';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { useNow } from '@/hooks/useNow';
import { spanText } from '@/src/utils/time';

const ageText = (ms) => (ms < 2 * DAY_MS ? spanText(ms) : `${Math.floor(ms / DAY_MS)} days`);

export function ReportCard({ report, onAsk }) {
  const { reason, targetType, createdAt, note, evidence, accused } = report;
  const age = ageText(useNow() - Date.parse(createdAt));
  const verdict = (action) => ({
    small: true,
    style: styles.verdict,
    onPress: () => onAsk({ action, report, member: accused }),
  });
  return (
    <Card>
      <View style={styles.row}>
        <Text heading={2} variant="row" style={styles.reason}>
          {REPORT_REASON_LABELS[reason]}
        </Text>
        {(reason === 'underage' || accused?.suspendedBy) && <Pill label="Urgent" color="white" fill="badge" />}
        <Pill label={`${targetType} · ${age} ago`} />
      </View>
      <Evidence evidence={evidence} />
      {Boolean(note) && <Quoted label="The reporter wrote">{note}</Quoted>}
      {accused ? <Dossier member={accused} /> : <Text variant="small">This account has been deleted.</Text>}
      <View style={styles.row}>
        <Button label="Dismiss" variant="outlined" {...verdict('dismiss')} />
        <Button label="Remove" variant="danger" {...verdict('remove')} />
        {accused && <Button label="Suspend" variant="danger" {...verdict('suspend')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  reason: { flexGrow: 1 },
  verdict: { flexGrow: 1 },
});
