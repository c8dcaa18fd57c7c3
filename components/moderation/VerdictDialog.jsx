import { ConfirmDialog } from '../ConfirmDialog';
import { useVerdicts } from '@/hooks/useModeration';

const REMOVALS = {
  profile: 'They go back to profile setup, without the reported photos, and their plans are taken down.',
  message: 'It is deleted for everyone in the chat.',
  plan: 'It is cancelled and taken down for everyone.',
};

const QUESTIONS = {
  dismiss: () => ({
    title: 'Dismiss this report?',
    message: 'An automatic suspension lifts once fewer than three members have a report open.',
  }),
  remove: ({ report }) => ({
    title: `Remove this ${report.targetType}?`,
    message: REMOVALS[report.targetType],
    danger: true,
  }),
  suspend: ({ member }) => ({
    title: `Suspend ${member.name ?? 'this member'}?`,
    message: 'They are hidden and locked out until a moderator reinstates them.',
    danger: true,
  }),
  reinstate: ({ member }) => ({
    title: `Reinstate ${member.name ?? 'this member'}?`,
    message: 'They can use Tonight again. Any open reports about them stay open.',
  }),
};

export function VerdictDialog({ action, report, member, onClose }) {
  const { decide, reinstate } = useVerdicts();
  return (
    <ConfirmDialog
      {...QUESTIONS[action]({ report, member })}
      confirmLabel={`Yes, ${action}`}
      onConfirm={() => (action === 'reinstate' ? reinstate(member.id) : decide(report.id, action))}
      onClose={onClose}
    />
  );
}
