import { useState } from 'react';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { ReportButton } from '../safety/ReportButton';
import { useBlockedList } from '@/hooks/useBlockedList';

const NOBODY = (
  <EmptyState
    icon="shield-checkmark-outline"
    title="Nobody is blocked"
    message="You can block someone from their profile, a message or a plan. They aren't told."
  />
);

export function BlockedScreen() {
  const { list, unblock } = useBlockedList();
  const [chosen, setChosen] = useState(null);
  return (
    <Screen title="Blocked people" back="/you" scroll={false}>
      <PagedList list={list} empty={NOBODY}>
        {(person) => (
          <Card key={person.id}>
            <ListRow title={person.firstName} leading={<Avatar url={person.photoUrl} size={44} />} />
            <ButtonRow>
              <Button
                small
                variant="outlined"
                label="Unblock"
                spokenLabel={`Unblock ${person.firstName}`}
                onPress={() => setChosen(person)}
              />
              <ReportButton person={person} blocking="done" />
            </ButtonRow>
          </Card>
        )}
      </PagedList>
      {chosen && (
        <ConfirmDialog
          title={`Unblock ${chosen.firstName}?`}
          message="You may see each other again. Earlier pings and matches don't come back, and anything you reported stays hidden."
          confirmLabel="Yes, unblock"
          onConfirm={() => unblock(chosen.id)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
