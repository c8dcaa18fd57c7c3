import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { Text } from '../Text';
import { useInbox } from '@/hooks/useChats';
import { chatsIn } from '@/src/utils/chatPages';

/** The member's matches who aren't in `squad`, each with an Invite button that runs the mutation `invite`. */
export function MatchPicker({ squad, invite, onInvited }) {
  const inbox = useInbox();
  const outside = (person) => person && !squad.members.some(({ id }) => id === person.id);
  const people = chatsIn(inbox.data)
    .map(({ person }) => person)
    .filter(outside);

  const button = ({ id, firstName }) => (
    <Button
      small
      variant="outlined"
      label="Invite"
      spokenLabel={`Invite ${firstName}`}
      busy={invite.isPending && invite.variables.userId === id}
      onPress={() => invite.mutate({ id: squad.id, userId: id }, { onSuccess: onInvited })}
    />
  );
  return (
    <Loaded query={inbox}>
      {() => (
        <>
          <ErrorText>{invite.variables?.userId && invite.error?.message}</ErrorText>
          {people.length === 0 && <Text>You have no matches outside this squad yet.</Text>}
          {people.map((person) => (
            <ListRow
              key={person.id}
              leading={<Avatar url={person.photoUrl} size={44} />}
              title={person.firstName}
              trailing={button(person)}
            />
          ))}
          {inbox.hasNextPage && (
            <Button
              variant="plain"
              label="More matches"
              busy={inbox.isFetching}
              onPress={() => inbox.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
