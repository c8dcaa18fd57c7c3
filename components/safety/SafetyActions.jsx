import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportSheet } from './ReportSheet';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useSafety } from '@/hooks/useSafety';
import { toast } from '@/src/services/toasts';

/**
 * Block and Report, for a profile, a message or a plan. `person` is its author.
 * `onDone({ blocked, reported })` runs after either, even if that has already taken this component off the screen.
 */
export function SafetyActions({ targetType, targetId, person, onDone, style }) {
  const [asking, setAsking] = useState(null);
  const { block, report } = useSafety(person.id);
  const { firstName } = person;
  const close = () => setAsking(null);

  function finish(message, outcome) {
    close();
    toast(message, { tone: 'success' });
    onDone?.(outcome);
  }

  async function confirmBlock() {
    await block();
    finish(`${firstName} is blocked.`, { blocked: true, reported: false });
  }

  async function sendReport(details, { alsoBlock }) {
    await report({ targetType, targetId, ...details }, { alsoBlock });
    const message = alsoBlock ? `Report sent, and ${firstName} is blocked.` : 'Report sent. Thank you.';
    finish(message, { blocked: alsoBlock, reported: true });
  }

  return (
    <View style={[styles.row, style]}>
      <Button
        small
        variant="danger"
        icon="ban-outline"
        label="Block"
        spokenLabel={`Block ${firstName}`}
        style={styles.half}
        onPress={() => setAsking('block')}
      />
      <Button
        small
        variant="danger"
        icon="flag-outline"
        label="Report"
        spokenLabel={targetType === 'profile' ? `Report ${firstName}` : `Report this ${targetType}`}
        style={styles.half}
        onPress={() => setAsking('report')}
      />
      <ConfirmDialog
        danger
        visible={asking === 'block'}
        title={`Block ${firstName}?`}
        message={`You won't see each other anywhere in Tonight, and any ping or match between you ends for good. ${firstName} isn't told.`}
        confirmLabel="Yes, block"
        onConfirm={confirmBlock}
        onClose={close}
      />
      {asking === 'report' && (
        <ReportSheet targetType={targetType} firstName={firstName} onSend={sendReport} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1, minWidth: 120 },
});
