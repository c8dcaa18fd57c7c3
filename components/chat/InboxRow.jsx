import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../Avatar';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAccount } from '@/contexts/AccountContext';
import { serverNow } from '@/src/api/clock';
import { clockTime, dayText } from '@/src/utils/time';

function previewOf({ kind, lastMessage: last }, viewerId) {
  if (!last) return kind === 'match' ? "It's a match. Say hello." : 'No messages yet.';
  const author = last.senderId === viewerId ? 'You' : kind !== 'match' && last.senderName;
  return [author, last.body?.replace(/\s+/g, ' ').slice(0, 200) ?? 'Video'].filter(Boolean).join(': ');
}

function whenOf(instant) {
  const day = dayText(instant, serverNow());
  return day === 'Today' ? clockTime(instant) : day;
}

export function InboxRow({ chat }) {
  const { id, title, person, lastMessage, unread } = chat;
  const preview = previewOf(chat, useAccount().accountId);
  const when = lastMessage && whenOf(lastMessage.sentAt);
  const count = unread > 99 ? '99+' : unread;
  return (
    <Touchable
      label={[title, unread > 0 && `${count} unread`, preview, when].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${id}`)}
      style={styles.row}
    >
      <Avatar url={person?.photoUrl} icon="people" />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.words}>
            {title}
          </Text>
          {when && (
            <Text variant="small" color="quiet">
              {when}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text color={unread ? 'text' : 'soft'} numberOfLines={1} style={[styles.words, unread > 0 && styles.fresh]}>
            {preview}
          </Text>
          {unread > 0 && <Pill label={count} color="onAccent" fill="accent" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fresh: { fontWeight: '600' },
});
