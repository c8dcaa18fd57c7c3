import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { DeleteAccountButton } from '../settings/DeleteAccountButton';
import { SignOutButton } from '../settings/SignOutButton';
import { useMe } from '@/hooks/useMe';

/** The ways out for someone who can't reach Settings: halfway through sign-up, or suspended. */
export function AccountExits() {
  const moderator = useMe()?.moderator;
  return (
    <View style={styles.exits}>
      {moderator && <Button label="Reports queue" variant="plain" onPress={() => router.push('/moderation')} />}
      <SignOutButton variant="plain" />
      <DeleteAccountButton variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({ exits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
