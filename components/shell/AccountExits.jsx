import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { DeleteAccountDialog } from '../settings/DeleteAccountDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useMe } from '@/hooks/useMe';
import { toastError } from '@/src/services/toasts';

/** The ways out for someone who can't reach Settings: halfway through sign-up, or suspended. */
export function AccountExits() {
  const { signOut } = useAccount();
  const moderator = useMe()?.moderator;
  const leaving = useMutation({ mutationFn: signOut, onError: toastError });
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.exits}>
      {moderator && <Button label="Reports queue" variant="plain" onPress={() => router.push('/moderation')} />}
      <Button label="Sign out" variant="plain" busy={leaving.isPending} onPress={() => leaving.mutate()} />
      <Button label="Delete account" variant="plain" onPress={() => setAsking(true)} />
      <DeleteAccountDialog visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({ exits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
