import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@tonight/rules/limits';
import { useState } from 'react';

import { Chip } from '../Chip';
import { ChipGroup, ChipRow } from '../ChipGroup';
import { EditSheet } from '../EditSheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { REPORT_REASON_LABELS } from '@/constants/labels';

const BESIDE_A_FIELD = ['reason', 'note'];

export function ReportSheet({ title, targetType, firstName, blocking, onSend, onClose }) {
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [alsoBlock, setAlsoBlock] = useState(blocking === 'chosen');
  const { mutate, error, isPending } = useMutation({ mutationFn: () => onSend({ reason, note }, { alsoBlock }) });
  const errorOf = (field) => (error?.field === field ? error.message : undefined);

  return (
    <EditSheet
      title={title}
      saveLabel="Send report"
      unsaved={Boolean(note.trim())}
      busy={isPending}
      error={!BESIDE_A_FIELD.includes(error?.field) && error?.message}
      onSave={mutate}
      onClose={onClose}
    >
      <Text>
        {`A moderator reads every report, and ${firstName} isn't told who sent it. You won't see this ${targetType} again.`}
        {targetType === 'profile' && ' If you matched, their latest messages to you go with the report.'}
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
      {blocking !== 'done' && (
        <ChipRow>
          <Chip
            label={`Also block ${firstName}`}
            icon="ban-outline"
            selected={alsoBlock}
            onPress={() => setAlsoBlock(!alsoBlock)}
          />
        </ChipRow>
      )}
    </EditSheet>
  );
}
