import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MatchPicker } from './MatchPicker';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useInvitation, useNewCode } from '@/hooks/useSquads';

export function InviteSheet({ squad, onClose }) {
  const invite = useInvitation();
  const newCode = useNewCode();
  const [copied, setCopied] = useState(null);
  const { id, inviteCode, role } = squad;
  const copy = async () => (await setStringAsync(inviteCode)) && setCopied(inviteCode);

  return (
    <Sheet title="Invite friends" onClose={onClose}>
      <SectionLabel label="By code" />
      <Text selectable centred variant="poster" style={styles.code}>
        {inviteCode}
      </Text>
      <Text variant="small" centred>
        Anyone with this code can join.
      </Text>
      <Button small label={copied === inviteCode ? 'Copied' : 'Copy code'} icon="copy-outline" onPress={copy} />
      {role === 'owner' && (
        <Button variant="plain" label="Replace code" busy={newCode.isPending} onPress={() => newCode.mutate(id)} />
      )}
      <ErrorText>{newCode.error?.message}</ErrorText>
      <SectionLabel label="From your matches" />
      <MatchPicker squad={squad} invite={invite} onInvited={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
