import { StyleSheet, View } from 'react-native';

import { Bubble, inkOf } from './Bubble';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { TranslatableText } from '../language/TranslatableText';
import { VideoTile } from '../video/VideoTile';
import { useChatNews } from '@/hooks/useChatEvents';
import { serverNow } from '@/src/api/clock';
import { clockTime, dayText } from '@/src/utils/time';

const STATES = {
  sent: { label: 'Sent', icon: 'checkmark' },
  delivered: { label: 'Delivered', icon: 'checkmark-done' },
};

function Content({ message, mine, context, requested, openMenu }) {
  const { type, body, videoUrl, durationS, chatId } = message;
  const news = useChatNews();
  // Links expire, and reading the chat again brings fresh ones.
  if (type === 'video')
    return <VideoTile url={videoUrl} seconds={durationS} onFail={() => news.changed({ id: chatId })} />;
  if (mine) return <Text color={inkOf(mine)}>{body}</Text>;
  return (
    <TranslatableText text={body} color={inkOf(mine)} context={context} requested={requested} onLongPress={openMenu} />
  );
}

/** A message that the server has. `named` shows who sent it, as a group needs. */
export function StoredBubble({ startsDay, startsRun, named, onMenu, ...content }) {
  const { message, mine } = content;
  const { senderName, sentAt } = message;
  const state = mine ? STATES[message.state] : undefined;
  const openMenu = () => onMenu(message);
  const menu = !mine && (
    <IconButton
      label={`Options for ${senderName}'s message`}
      icon="ellipsis-vertical"
      variant="plain"
      onPress={openMenu}
    />
  );
  return (
    <View>
      {startsDay && <Pill label={dayText(sentAt, serverNow())} color="soft" fill="card" style={styles.day} />}
      <Bubble
        mine={mine}
        status={[clockTime(sentAt), state?.label].filter(Boolean).join(' · ')}
        icon={state?.icon}
        aside={menu}
      >
        {named && !mine && (startsRun || startsDay) && (
          <Text variant="label" color="accent" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        <Content {...content} openMenu={openMenu} />
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({ day: { alignSelf: 'center', marginVertical: 8, paddingHorizontal: 12 } });
