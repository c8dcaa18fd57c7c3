import { useState } from 'react';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useStore } from '@/hooks/useStore';
import { suspension } from '@/src/services/session';

const ERASED = "Your profile, photos, matches and messages are erased. This can't be undone.";
const BARRED = "As the account is suspended, you won't be able to sign up again.";

export function DeleteAccountButton({ variant }) {
  const [asking, setAsking] = useState(false);
  const { closeAccount } = useAccount();
  const suspended = useStore(suspension);
  return (
    <>
      <Button label="Delete account" variant={variant} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="Delete your account?"
        message={suspended ? `${ERASED} ${BARRED}` : ERASED}
        confirmLabel="Delete for good"
        onConfirm={closeAccount}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
