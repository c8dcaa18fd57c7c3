import { View } from 'react-native';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { calendarDate, longDate } from '@/src/utils/time';

const STANDINGS = { reports: 'Suspended by reports', moderator: 'Suspended by a moderator' };
const DECISIONS = {
  dismiss: 'Report dismissed',
  remove: 'Content removed',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  auto_suspend: 'Suspended by reports',
  auto_lift: 'Suspension lifted',
};

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** Who a member is, where they stand, and what has been decided about them before. */
export function Dossier({ member: { name, age, photoUrl, suspendedBy, openReports, history } }) {
  return (
    <View>
      <ListRow
        leading={<Avatar url={photoUrl} size={44} />}
        title={`${name ?? 'No profile'}, ${age}`}
        subtitle={joined(
          STANDINGS[suspendedBy],
          openReports && `${openReports} open ${openReports === 1 ? 'report' : 'reports'}`,
        )}
      />
      {history.length === 0 && <Text variant="small">No earlier decisions.</Text>}
      {history.map(({ action, reason, moderator, decidedAt }, index) => (
        <Text key={index} variant="small">
          {joined(longDate(calendarDate(decidedAt)), DECISIONS[action], REPORT_REASON_LABELS[reason], moderator)}
        </Text>
      ))}
    </View>
  );
}
