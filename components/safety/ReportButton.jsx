import { useState } from 'react';

import { ReportSheet } from './ReportSheet';
import { Button } from '../Button';
import { useSafety } from '@/hooks/useSafety';
import { toast } from '@/src/services/toasts';

/**
 * Reports a profile, a message or a plan; `person` is its author. `blocking` is 'offered', 'chosen' or 'done'.
 * `onDone` runs once it is sent, even if that has already taken this button off the screen.
 */
export function ReportButton({ targetType = 'profile', targetId, person, blocking = 'offered', onDone, ...button }) {
  const [writing, setWriting] = useState(false);
  const { report } = useSafety(person.id);
  const { firstName } = person;
  const title = targetType === 'profile' ? `Report ${firstName}` : `Report this ${targetType}`;
  const close = () => setWriting(false);

  async function send(details, { alsoBlock }) {
    await report({ targetType, targetId: targetId ?? person.id, ...details }, { alsoBlock });
    close();
    toast(alsoBlock ? `Report sent, and ${firstName} is blocked.` : 'Report sent. Thank you.', { tone: 'success' });
    onDone?.();
  }

  return (
    <>
      <Button
        small
        variant="danger"
        icon="flag-outline"
        label="Report"
        spokenLabel={button.label ?? title}
        onPress={() => setWriting(true)}
        {...button}
      />
      {writing && <ReportSheet {...{ title, targetType, firstName, blocking }} onSend={send} onClose={close} />}
    </>
  );
}
