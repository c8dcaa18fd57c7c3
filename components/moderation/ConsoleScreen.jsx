import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dossier } from './Dossier';
import { ReportCard } from './ReportCard';
import { VerdictDialog } from './VerdictDialog';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipGroup';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { GUTTER } from '@/constants/layout';
import { useMe } from '@/hooks/useMe';
import { useReportQueue, useSuspensions, useVerdicts } from '@/hooks/useModeration';
import { useStage } from '@/hooks/useStage';

function OpenReports({ onAsk }) {
  const empty = <EmptyState icon="checkmark-done-outline" title="No open reports" message="Refresh to look again." />;
  return (
    <PagedList list={useReportQueue()} empty={empty}>
      {(report) => <ReportCard key={report.id} report={report} onAsk={onAsk} />}
    </PagedList>
  );
}

function Suspensions({ onAsk }) {
  const empty = <EmptyState icon="lock-open-outline" title="Nobody is suspended" />;
  return (
    <PagedList list={useSuspensions()} empty={empty}>
      {(member) => (
        <Card>
          <Dossier member={member} />
          <Button small variant="outlined" label="Reinstate" onPress={() => onAsk({ action: 'reinstate', member })} />
        </Card>
      )}
    </PagedList>
  );
}

const LISTS = { 'Open reports': OpenReports, Suspended: Suspensions };

/** Outside the member's screens, since a moderator needs no dating profile. The server guards the data. */
export function ConsoleScreen() {
  const { home } = useStage();
  const me = useMe();
  const { refresh } = useVerdicts();
  const [shown, setShown] = useState('Open reports');
  const [question, setQuestion] = useState(null);
  if (!me?.moderator) return <Redirect href={home} />;

  const List = LISTS[shown];
  return (
    <Screen
      title="Reports"
      back={home}
      scroll={false}
      action={<IconButton label="Refresh" icon="refresh" onPress={refresh} />}
    >
      <ChipRow role="radiogroup" aria-label="Show" style={styles.filters}>
        {Object.keys(LISTS).map((name) => (
          <Chip key={name} role="radio" label={name} selected={name === shown} onPress={() => setShown(name)} />
        ))}
      </ChipRow>
      <List onAsk={setQuestion} />
      {question && <VerdictDialog {...question} onClose={() => setQuestion(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
