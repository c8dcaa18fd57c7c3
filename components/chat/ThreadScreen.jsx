import { LinearGradient } from 'expo-linear-gradient';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Composer } from './Composer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadList } from './ThreadList';
import { UnsentBubble } from './UnsentBubble';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { ReportButton } from '../safety/ReportButton';
import { GUTTER } from '@/constants/layout';
import { useAccount } from '@/contexts/AccountContext';
import { useThread, useThreadHistory } from '@/hooks/useChats';
import { useOutbox } from '@/hooks/useOutbox';
import { useReadMark } from '@/hooks/useReceipts';
import { useTheme } from '@/hooks/useTheme';
import { messagesIn, threadRows } from '@/src/utils/chatPages';

const toMatches = () => router.dismissTo('/matches');

function OpenThread({ chat }) {
  const { accountId } = useAccount();
  const history = useThreadHistory(chat.id);
  const { unsent } = useOutbox(chat.id);
  const messages = useMemo(() => messagesIn(history.data), [history.data]);
  const rows = useMemo(() => threadRows(messages, unsent, accountId), [messages, unsent, accountId]);
  const lastIncoming = messages.findLast(({ senderId }) => senderId !== accountId);
  useReadMark(chat.id, lastIncoming && messages.at(-1).sentAt);
  return (
    <>
      <ThreadList chat={chat} rows={rows} history={history} />
      <Composer chat={chat} lastIncoming={lastIncoming} />
    </>
  );
}

/** An unmatch, a block, a suspension and a deleted account all look the same from here. `person` is who it was with. */
function ClosedThread({ chatId, person }) {
  const { unsent } = useOutbox(chatId);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.padded}>
      <EmptyState icon="chatbubbles-outline" title="This chat has ended">
        <Button label="Back to Matches" onPress={toMatches} />
        {person && <ReportButton label="Report this person" person={person} onDone={toMatches} />}
      </EmptyState>
      {unsent.map((item) => (
        <UnsentBubble key={item.clientId} item={item} />
      ))}
    </ScrollView>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams();
  const { colors } = useTheme();
  const thread = useThread(id);
  // Kept, so that someone can't escape a report by ending the chat.
  const [person, setPerson] = useState(null);
  if (thread.data?.person && thread.data.person.id !== person?.id) setPerson(thread.data.person);
  return (
    <Screen scroll={false} backdrop={<LinearGradient colors={colors.chatPage} style={StyleSheet.absoluteFill} />}>
      <ThreadHeader chat={thread.data} />
      <Loaded query={thread} skeleton={<Skeleton count={3} height={48} style={styles.padded} />}>
        {(chat) => (chat ? <OpenThread key={id} chat={chat} /> : <ClosedThread chatId={id} person={person} />)}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { padding: GUTTER } });
