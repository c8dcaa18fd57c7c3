import { useMutation } from '@tanstack/react-query';

import { AccountExits } from './AccountExits';
import { Notice } from './Notice';
import { Button } from '../Button';
import { Text } from '../Text';
import { useConfig } from '@/hooks/useConfig';
import { useSetMe } from '@/hooks/useMe';
import { useStore } from '@/hooks/useStore';
import { fetchMe } from '@/src/api/account';
import { suspension } from '@/src/services/session';
import { toast } from '@/src/services/toasts';

export function SuspendedScreen() {
  const reason = useStore(suspension);
  const { contactEmail } = useConfig();
  const setMe = useSetMe();
  const check = useMutation({
    mutationFn: fetchMe,
    onSuccess(me) {
      setMe(me);
      suspension.set(null);
    },
    onError: ({ code, message }) => toast(code === 'suspended' ? 'Nothing has changed yet.' : message),
  });

  return (
    <Notice icon="lock-closed-outline" title="Account suspended" message={reason}>
      {Boolean(contactEmail) && <Text centred selectable>{`To appeal, write to ${contactEmail}.`}</Text>}
      <Button label="Check again" variant="outlined" busy={check.isPending} onPress={() => check.mutate()} />
      <AccountExits />
    </Notice>
  );
}
