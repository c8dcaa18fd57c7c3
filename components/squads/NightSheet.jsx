import { MatchPicker } from './MatchPicker';
import { CodeForm } from './OneFieldForm';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useNightProposal } from '@/hooks/useSquads';
import { toast } from '@/src/services/toasts';

export function NightSheet({ squad, onClose }) {
  const propose = useNightProposal();

  function finish() {
    onClose();
    toast('Invitation sent. The chat opens when they accept.', { tone: 'success' });
  }

  return (
    <Sheet title="Squad night" onClose={onClose}>
      <Text>Invite a match or another squad out. If they accept, you all get a new group chat.</Text>
      <SectionLabel label="With a match" />
      <MatchPicker squad={squad} invite={propose} onInvited={finish} />
      <SectionLabel label="With another squad" />
      <CodeForm
        label="Their invite code"
        action="Invite their squad"
        onSend={({ inviteCode }) => propose.mutateAsync({ id: squad.id, inviteCode }).then(finish)}
      />
    </Sheet>
  );
}
