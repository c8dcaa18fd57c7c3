import { PHRASES } from '@tonight/rules/phrases';
import { router } from 'expo-router';

import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { useInbox } from '@/hooks/useChats';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { usePing } from '@/hooks/usePerson';
import { useStatus } from '@/hooks/useStatus';
import { chatsIn } from '@/src/utils/chatPages';

/** A chat that is not among the latest is found from the list of matches. */
function ChatButton({ personId }) {
  const { data, isFetching } = useInbox();
  const chat = chatsIn(data).find(({ person }) => person?.id === personId);
  const open = () => router.navigate(chat ? `/chat/${chat.id}` : '/matches');
  return <Button label="Open chat" icon="chatbubble" busy={!chat && isFetching} onPress={open} />;
}

function captionOf({ firstName, ping }, pingsLeft) {
  if (pingsLeft === 0 && ping !== 'sent') return PHRASES.noPingsLeft;
  const left = pingsLeft !== null && `${pingsLeft} ${pingsLeft === 1 ? 'ping' : 'pings'} left tonight.`;
  const next = {
    none: `${firstName} will see that you pinged.`,
    sent: `Chat opens if ${firstName} pings back.`,
    received: 'Ping back to match.',
  };
  return [left, next[ping]].filter(Boolean).join(' ');
}

/** The main action of a profile. At the cap the button still asks, since only the server knows when the night turns. */
export function PingBar({ person }) {
  const { pingsLeft } = useMe();
  const { on } = useStatus();
  const offline = useOffline();
  const { mutate, isPending, error } = usePing(person);
  if (person.ping === 'matched') return <ChatButton personId={person.id} />;

  const sent = person.ping === 'sent';
  const barred = (offline && "You can't ping while offline.") || (!on && 'Go on tonight to ping.');
  return (
    <>
      <Button
        label={{ none: 'Ping', sent: 'Pinged', received: 'Ping back' }[person.ping]}
        icon={sent ? 'checkmark' : 'flash'}
        variant={sent ? 'outlined' : 'primary'}
        disabled={sent || Boolean(barred)}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && !barred ? (
        <ErrorText centred>{error.message}</ErrorText>
      ) : (
        <Text variant="small" centred aria-live="polite">
          {(!sent && barred) || captionOf(person, pingsLeft)}
        </Text>
      )}
    </>
  );
}
