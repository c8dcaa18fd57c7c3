import { useMutation } from '@tanstack/react-query';

import { Button } from '../Button';
import { useAccount } from '@/contexts/AccountContext';
import { toastError } from '@/src/services/toasts';

export function SignOutButton({ variant }) {
  const { mutate, isPending } = useMutation({ mutationFn: useAccount().signOut, onError: toastError });
  return <Button label="Sign out" variant={variant} busy={isPending} onPress={() => mutate()} />;
}
