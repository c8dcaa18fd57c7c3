import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SafetyActions } from '../safety/SafetyActions';
import { useChatNews } from '@/hooks/useChatEvents';

/** What can be done with someone else's message. */
export function MessageMenu({ message, onTranslate, onClose }) {
  const { id, senderId, senderName, body } = message;
  const news = useChatNews();

  function translate() {
    onTranslate(message);
    onClose();
  }

  function afterSafety() {
    news.removed({ id });
    onClose();
  }

  return (
    <Sheet title={`${senderName}'s message`} onClose={onClose}>
      <Text numberOfLines={3}>{body ?? 'Video'}</Text>
      {body !== null && <Button label="Translate" icon="language-outline" variant="outlined" onPress={translate} />}
      <SafetyActions
        targetType="message"
        targetId={id}
        person={{ id: senderId, firstName: senderName }}
        onDone={afterSafety}
      />
    </Sheet>
  );
}
