import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { toastError } from '@/src/services/toasts';

/** The ways out for someone who can't reach Settings: halfway through sign-up, or suspended. */
export function AccountExits() {
  const { signOut, closeAccount } = useAccount();
  const leaving = useMutation({ mutationFn: signOut, onError: toastError });
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.exits}>
      <Button label="Sign out" variant="plain" busy={leaving.isPending} onPress={() => leaving.mutate()} />
      <Button label="Delete account" variant="plain" onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="Delete your account?"
        message="Your profile, photos and messages are erased. This can't be undone."
        confirmLabel="Delete for good"
        onConfirm={closeAccount}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ exits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
