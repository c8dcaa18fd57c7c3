import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { ReportButton } from '../safety/ReportButton';
import { SafetyActions } from '../safety/SafetyActions';
import { TARGET } from '@/constants/layout';
import { useChatNews } from '@/hooks/useChatEvents';
import { sendUnmatch } from '@/src/api/chat';

const leave = () => router.dismissTo('/matches');

function MatchOptions({ chat: { id, matchId, person }, onClose }) {
  const news = useChatNews();
  const [asking, setAsking] = useState(false);

  async function confirmUnmatch() {
    await sendUnmatch(matchId);
    news.changed({ id });
    leave();
  }

  return (
    <Sheet title={person.firstName} onClose={onClose}>
      <Button label="Unmatch" variant="outlined" onPress={() => setAsking(true)} />
      <SafetyActions person={person} onDone={leave} />
      <ConfirmDialog
        danger
        visible={asking}
        title={`Unmatch ${person.firstName}?`}
        message={`The chat ends for both of you. ${person.firstName} can't ping you again unless you ping first.`}
        confirmLabel="Yes, unmatch"
        alternative={<ReportButton small={false} label="Report instead" person={person} onDone={leave} />}
        onConfirm={confirmUnmatch}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}

export function ThreadHeader({ chat }) {
  const [choosing, setChoosing] = useState(false);
  const person = chat?.person;
  const action = person && (
    <View style={styles.actions}>
      <Touchable label={`${person.firstName}'s profile`} onPress={() => router.push(`/people/${person.id}`)}>
        <Avatar url={person.photoUrl} size={TARGET} />
      </Touchable>
      <IconButton label="Chat options" icon="ellipsis-horizontal" onPress={() => setChoosing(true)} />
      {choosing && <MatchOptions chat={chat} onClose={() => setChoosing(false)} />}
    </View>
  );
  return <ScreenHeader back="/matches" title={chat?.title ?? 'Chat'} action={action} />;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 8 } });
