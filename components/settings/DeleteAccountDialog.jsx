import { ConfirmDialog } from '../ConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useStore } from '@/hooks/useStore';
import { suspension } from '@/src/services/session';

const ERASED = "Your profile, photos, matches and messages are erased. This can't be undone.";
const BARRED = "As the account is suspended, you won't be able to sign up again.";

export function DeleteAccountDialog({ visible, onClose }) {
  const { closeAccount } = useAccount();
  const suspended = useStore(suspension);
  return (
    <ConfirmDialog
      danger
      visible={visible}
      title="Delete your account?"
      message={suspended ? `${ERASED} ${BARRED}` : ERASED}
      confirmLabel="Delete for good"
      onConfirm={closeAccount}
      onClose={onClose}
    />
  );
}
