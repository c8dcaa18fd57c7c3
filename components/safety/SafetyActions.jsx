import { useState } from 'react';

import { ReportButton } from './ReportButton';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmDialog } from '../ConfirmDialog';
import { useSafety } from '@/hooks/useSafety';
import { toast } from '@/src/services/toasts';

/** Block and Report, with the target, `person` and `onDone` that ReportButton takes. */
export function SafetyActions({ targetType, targetId, person, onDone, style }) {
  const [asking, setAsking] = useState(false);
  const { block } = useSafety(person.id);
  const { firstName } = person;

  function finish() {
    setAsking(false);
    onDone();
  }
  const reporting = { targetType, targetId, person, onDone: finish };

  async function confirmBlock() {
    await block();
    toast(`${firstName} is blocked.`, { tone: 'success' });
    finish();
  }

  return (
    <>
      <ButtonRow style={style}>
        <Button
          small
          variant="danger"
          icon="ban-outline"
          label="Block"
          spokenLabel={`Block ${firstName}`}
          onPress={() => setAsking(true)}
        />
        <ReportButton {...reporting} />
      </ButtonRow>
      <ConfirmDialog
        danger
        visible={asking}
        title={`Block ${firstName}?`}
        message={`You won't see each other anywhere in Tonight, and any ping or match between you ends for good. ${firstName} isn't told.`}
        confirmLabel="Yes, block"
        alternative={<ReportButton {...reporting} small={false} label="Block and report" blocking="chosen" />}
        onConfirm={confirmBlock}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
