import { useState } from 'react';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useOffline } from '@/hooks/useOffline';

/** `act` is the plan's `usePlanAction`. */
export function CancelPlanButton({ act }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" label="Cancel plan" disabled={useOffline()} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="Cancel this plan?"
        message="Everyone who joined will see that it's cancelled. This can't be undone."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        onConfirm={() => act.mutateAsync('cancel')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
