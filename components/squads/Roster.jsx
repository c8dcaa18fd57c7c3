import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { SectionLabel } from '../SectionLabel';
import { SQUAD_STATE_LABELS } from '@/constants/labels';
import { TARGET } from '@/constants/layout';
import { useMe } from '@/hooks/useMe';
import { useRemoval } from '@/hooks/useSquads';

const STATE_PAINT = {
  in: { color: 'accent', fill: 'tint' },
  ready: { color: 'onAccent', fill: 'success' },
  late: { color: 'onAccent', fill: 'warning' },
  invited: { color: 'text', fill: 'border' },
};

export function Roster({ squad, offline }) {
  const me = useMe();
  const remove = useRemoval();
  const [removing, setRemoving] = useState(null);
  const opens = ({ id, state }) => id !== me.id && state !== 'invited' && squad.role !== 'invited';

  return (
    <Card style={styles.card}>
      <SectionLabel label="Who's coming" count={squad.members.length} />
      {squad.members.map((member) => (
        <View key={member.id} style={styles.member}>
          <ListRow
            leading={<Avatar url={member.photoUrl} size={44} />}
            title={member.id === me.id ? 'You' : member.firstName}
            subtitle={member.owner && 'Owner'}
            trailing={<Pill label={SQUAD_STATE_LABELS[member.state]} {...STATE_PAINT[member.state]} />}
            style={styles.row}
            onPress={opens(member) ? () => router.push(`/people/${member.id}`) : undefined}
          />
          {squad.role === 'owner' && member.owner && squad.members.length > 1 && <View style={styles.noButton} />}
          {squad.role === 'owner' && !member.owner && (
            <IconButton
              label={`Remove ${member.firstName}`}
              icon="close"
              variant="plain"
              disabled={offline}
              onPress={() => setRemoving(member)}
            />
          )}
        </View>
      ))}
      {removing && (
        <ConfirmDialog
          danger
          visible
          title={`Remove ${removing.firstName}?`}
          message={
            removing.state === 'invited'
              ? 'This withdraws the invitation.'
              : "They lose the squad and its chats, and the invite code changes so that they can't come back with it."
          }
          confirmLabel="Yes, remove"
          onConfirm={() => remove.mutateAsync({ id: squad.id, userId: removing.id })}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  member: { flexDirection: 'row', alignItems: 'center' },
  noButton: { width: TARGET },
  row: { flex: 1 },
});
