import { router } from 'expo-router';
import { useState } from 'react';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { useOffline } from '@/hooks/useOffline';
import { useNightAgreement, useQuitNight } from '@/hooks/useSquads';
import { toastError } from '@/src/services/toasts';

const enterNight = ({ chatId }) => router.push(`/chat/${chatId}`);

function Acceptance({ night, ownSquads, offline }) {
  const agree = useNightAgreement();
  const choices = night.mayBringSquad ? ownSquads : [];
  // Accepting takes this off the screen, and a mutation's own callbacks with it.
  const accept = (squadId) => agree.mutateAsync({ id: night.id, squadId }).then(enterNight, toastError);
  const state = (squadId) => ({ busy: agree.isPending && agree.variables.squadId === squadId, disabled: offline });
  return (
    <>
      {choices.map(({ id, name }) => (
        <Button key={id} small label={`Accept and bring ${name}`} {...state(id)} onPress={() => accept(id)} />
      ))}
      <Button small label={choices.length ? 'Accept on my own' : 'Accept'} {...state()} onPress={() => accept()} />
    </>
  );
}

const EXITS = {
  received: { label: 'Decline', question: 'Decline this Squad night?' },
  sent: { label: 'Withdraw', question: 'Withdraw this invitation?' },
  open: { label: 'Leave', question: 'Leave this Squad night and its chat?' },
};

function subtitleOf({ state, person }) {
  if (state === 'received') return `${person.firstName} invites you to a Squad night`;
  return state === 'sent' ? 'Waiting for their answer' : 'Squad night';
}

export function NightCard({ night, ownSquads }) {
  const offline = useOffline();
  const quit = useQuitNight();
  const [leaving, setLeaving] = useState(false);
  const { label, question } = EXITS[night.state];
  return (
    <Card role="group" aria-label={night.title}>
      <ListRow
        leading={<Avatar url={night.person?.photoUrl} icon="sparkles" size={44} />}
        title={night.title}
        subtitle={subtitleOf(night)}
      />
      {night.state === 'received' && <Acceptance night={night} ownSquads={ownSquads} offline={offline} />}
      {night.state === 'open' && (
        <Button small variant="outlined" label="Open chat" onPress={() => enterNight(night)} />
      )}
      <Button variant="plain" label={label} disabled={offline} onPress={() => setLeaving(true)} />
      <ConfirmDialog
        danger
        visible={leaving}
        title={question}
        confirmLabel={`Yes, ${label.toLowerCase()}`}
        onConfirm={() => quit.mutateAsync(night.id)}
        onClose={() => setLeaving(false)}
      />
    </Card>
  );
}
