import { ARRIVAL_STATES } from '@tonight/rules/squads';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { InviteSheet } from './InviteSheet';
import { NightSheet } from './NightSheet';
import { Roster } from './Roster';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ChipGroup } from '../ChipGroup';
import { ConfirmDialog } from '../ConfirmDialog';
import { EmptyState } from '../EmptyState';
import { ErrorText } from '../ErrorText';
import { Loaded } from '../Loaded';
import { OfflineNote } from '../OfflineNote';
import { Screen } from '../Screen';
import { goBack } from '../ScreenHeader';
import { StaleNote } from '../StaleNote';
import { SQUAD_STATE_LABELS } from '@/constants/labels';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { useArrival, useQuitSquad, useSquads } from '@/hooks/useSquads';

const ARRIVALS = Object.fromEntries(ARRIVAL_STATES.map((state) => [state, SQUAD_STATE_LABELS[state]]));
const EXITS = {
  invited: { label: 'Decline', message: 'You can still join later with the code.' },
  member: { label: 'Leave squad', message: "You'll lose its chats too." },
  owner: {
    label: 'Leave squad',
    message: "It passes to whoever has been in it longest, or ends if you're the last. You'll lose its chats too.",
  },
};

function Arrival({ squad, offline }) {
  const me = useMe();
  const arrival = useArrival();
  const say = (state) => arrival.mutate({ id: squad.id, state });
  if (squad.role === 'invited') {
    return (
      <>
        <ErrorText>{arrival.error?.message}</ErrorText>
        <Button label="Join squad" busy={arrival.isPending} disabled={offline} onPress={() => say('in')} />
      </>
    );
  }
  return (
    <ChipGroup
      label="Where do you stand?"
      hint="Ready and Late go back to In at 5 AM."
      options={ARRIVALS}
      value={arrival.isPending ? arrival.variables.state : squad.members.find(({ id }) => id === me.id)?.state}
      error={arrival.error?.message}
      disabled={offline}
      onChange={say}
    />
  );
}

function Squad({ squad }) {
  const offline = useOffline();
  const quit = useQuitSquad();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const opening = (name) => ({ small: true, disabled: offline, onPress: () => setSheet(name) });
  const exit = EXITS[squad.role];

  return (
    <>
      <Arrival squad={squad} offline={offline} />
      <OfflineNote action="make changes" />
      <Roster squad={squad} offline={offline} />
      {squad.role !== 'invited' && (
        <>
          <Button label="Squad chat" icon="chatbubbles" onPress={() => router.push(`/chat/${squad.chatId}`)} />
          <ButtonRow>
            <Button label="Invite friends" icon="person-add-outline" variant="outlined" {...opening('invite')} />
            <Button label="Squad night" icon="sparkles-outline" variant="outlined" {...opening('night')} />
          </ButtonRow>
        </>
      )}
      <Button label={exit.label} variant="danger" {...opening('leave')} />
      {sheet === 'invite' && <InviteSheet squad={squad} onClose={close} />}
      {sheet === 'night' && <NightSheet squad={squad} onClose={close} />}
      <ConfirmDialog
        danger
        visible={sheet === 'leave'}
        title={`${exit.label}?`}
        message={exit.message}
        confirmLabel={`Yes, ${exit.label.toLowerCase()}`}
        onConfirm={() => quit.mutateAsync(squad.id).then(() => goBack('/squads'))}
        onClose={close}
      />
    </>
  );
}

export function SquadScreen() {
  const { id } = useLocalSearchParams();
  const query = useSquads();
  const squad = query.data?.squads.find((candidate) => candidate.id === id);
  return (
    <Screen title={squad?.name ?? 'Squad'} back="/squads">
      <StaleNote query={query} />
      <Loaded query={query}>
        {() =>
          squad ? (
            <Squad squad={squad} />
          ) : (
            <EmptyState
              icon="people-outline"
              title="This squad isn't available."
              message="It may have ended, or you're no longer in it."
            >
              <Button label="See your squads" variant="outlined" onPress={() => router.dismissTo('/squads')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
