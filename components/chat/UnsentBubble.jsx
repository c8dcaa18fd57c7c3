import { StyleSheet, View } from 'react-native';

import { Bubble, inkOf } from './Bubble';
import { Button } from '../Button';
import { Text } from '../Text';
import { VideoTile } from '../video/VideoTile';
import { useOutbox } from '@/hooks/useOutbox';

function statusOf({ problem, progress }) {
  if (problem) return { status: 'Not sent', icon: 'alert-circle' };
  const share = progress === undefined ? '' : ` ${Math.round(progress * 100)}%`;
  return { status: `Sending…${share}`, icon: 'time-outline' };
}

/** A message in the outbox. */
export function UnsentBubble({ item }) {
  const { chatId, type, body, videoKey, problem } = item;
  const { retry, discard } = useOutbox(chatId);
  // Anything further along may have reached the server already.
  const canDiscard = Boolean(problem) || (type === 'video' && !videoKey);
  return (
    <View>
      <Bubble mine {...statusOf(item)}>
        {type === 'video' ? <VideoTile /> : <Text color={inkOf(true)}>{body}</Text>}
      </Bubble>
      {problem && (
        <Text variant="label" color="text" role="alert" style={styles.why}>
          {problem.message}
        </Text>
      )}
      {canDiscard && (
        <View style={styles.actions}>
          <Button small label="Discard" variant="plain" onPress={() => discard(item)} />
          {problem?.canRetry && <Button small label="Retry" onPress={() => retry(item)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  why: { textAlign: 'right' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8, paddingVertical: 4 },
});
