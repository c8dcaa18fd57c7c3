import { useState } from 'react';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

/** A sheet with a Save button, which asks before it throws away `unsaved` changes. */
export function EditSheet({ title, saveLabel = 'Save', unsaved, busy, error, onSave, onClose, children }) {
  const [leaving, setLeaving] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={() => (unsaved ? setLeaving(true) : onClose())}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button label={saveLabel} busy={busy} onPress={() => onSave()} />
        </>
      }
    >
      {children}
      <DiscardDialog visible={leaving} onConfirm={onClose} onClose={() => setLeaving(false)} />
    </Sheet>
  );
}
