import { router } from 'expo-router';
import { useState } from 'react';

import { NightCard } from './NightCard';
import { CodeForm, NameForm } from './OneFieldForm';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { OfflineNote } from '../OfflineNote';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { StaleNote } from '../StaleNote';
import { SQUAD_STATE_LABELS } from '@/constants/labels';
import { useOffline } from '@/hooks/useOffline';
import { useEnterCode, useSquads, useStartSquad } from '@/hooks/useSquads';

const openSquad = ({ id }) => router.push(`/squads/${id}`);

/** "2 in · 1 late" */
function tally({ members }) {
  return Object.entries(SQUAD_STATE_LABELS)
    .map(([state, label]) => [members.filter((member) => member.state === state).length, label.toLowerCase()])
    .flatMap(([count, label]) => (count ? `${count}\u00A0${label}` : []))
    .join(' · ');
}

function SquadCard({ squad }) {
  return (
    <Card>
      <ListRow
        leading={<Avatar icon="people" size={44} />}
        title={squad.name}
        subtitle={squad.role === 'invited' ? "You're invited to join" : tally(squad)}
        onPress={() => openSquad(squad)}
      />
    </Card>
  );
}

function Groups({ squads, nights }) {
  if (squads.length + nights.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="Go out together"
        message="A squad shows who's in, who's ready and who's late, and has a chat of its own."
      />
    );
  }
  const ownSquads = squads.filter(({ role }) => role === 'owner');
  return (
    <>
      {nights.length > 0 && <SectionLabel label="Squad nights" color="pink" />}
      {nights.map((night) => (
        <NightCard key={night.id} night={night} ownSquads={ownSquads} />
      ))}
      {squads.length > 0 && <SectionLabel label="Your squads" />}
      {squads.map((squad) => (
        <SquadCard key={squad.id} squad={squad} />
      ))}
    </>
  );
}

export function SquadsScreen() {
  const query = useSquads();
  const offline = useOffline();
  const start = useStartSquad();
  const enter = useEnterCode();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const thenOpen = (mutation) => async (values) => {
    const squad = await mutation.mutateAsync(values);
    close();
    openSquad(squad);
  };

  return (
    <Screen title="Squads">
      <StaleNote query={query} />
      <Loaded query={query}>{(list) => <Groups {...list} />}</Loaded>
      <OfflineNote action="start or join one" />
      <Button label="Start a squad" icon="add" disabled={offline} onPress={() => setSheet('start')} />
      <Button label="Join with a code" variant="outlined" disabled={offline} onPress={() => setSheet('join')} />
      <Sheet visible={sheet === 'start'} title="Start a squad" onClose={close}>
        <NameForm action="Create squad" onSend={thenOpen(start)} />
      </Sheet>
      <Sheet visible={sheet === 'join'} title="Join a squad" onClose={close}>
        <CodeForm label="Invite code" action="Join squad" onSend={thenOpen(enter)} />
      </Sheet>
    </Screen>
  );
}
