import { megabytes } from '@tonight/rules/models';
import { useState } from 'react';

import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { useStoredModels } from '@/hooks/useStoredModels';

/** A row for settings, there only while the device holds models. */
export function StoredModelsRow() {
  const { bytes, removeAll } = useStoredModels();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {bytes > 0 && (
        <ListRow
          icon="language-outline"
          title="Remove language models"
          subtitle={`Frees ${megabytes(bytes)} on this device`}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        visible={asking}
        title="Remove language models?"
        message="Translate and Draft will offer them again when you need them."
        confirmLabel="Remove"
        danger
        onConfirm={removeAll}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
