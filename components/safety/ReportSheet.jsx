import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@tonight/rules/limits';
import { useState } from 'react';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipGroup, ChipRow } from '../ChipGroup';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { REPORT_REASON_LABELS } from '@/constants/labels';

const BESIDE_A_FIELD = ['reason', 'note'];

export function ReportSheet({ targetType, firstName, onSend, onClose }) {
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [alsoBlock, setAlsoBlock] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const { mutate, error, isPending } = useMutation({ mutationFn: () => onSend({ reason, note }, { alsoBlock }) });
  const errorOf = (field) => (error?.field === field ? error.message : undefined);

  return (
    <Sheet
      title={targetType === 'profile' ? `Report ${firstName}` : `Report this ${targetType}`}
      onClose={() => (note.trim() ? setLeaving(true) : onClose())}
      footer={
        <>
          <ErrorText>{!BESIDE_A_FIELD.includes(error?.field) && error?.message}</ErrorText>
          <Button label="Send report" busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <Text>
        {`A moderator reads every report, and ${firstName} isn't told who sent it. You won't see this ${targetType} again.`}
      </Text>
      <ChipGroup
        label="What happened?"
        options={REPORT_REASON_LABELS}
        value={reason}
        onChange={setReason}
        error={reason ? undefined : errorOf('reason')}
        hint={reason === 'threats' ? 'If you are in danger now, call your local emergency number first.' : undefined}
      />
      <TextField
        multiline
        label="Anything to add? (optional)"
        limit={LIMITS.reportNoteLength}
        value={note}
        onChange={setNote}
        error={errorOf('note')}
      />
      <ChipRow>
        <Chip
          label={`Also block ${firstName}`}
          icon="ban-outline"
          selected={alsoBlock}
          onPress={() => setAlsoBlock(!alsoBlock)}
        />
      </ChipRow>
      <ConfirmDialog
        danger
        visible={leaving}
        title="Discard this report?"
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Sheet>
  );
}
