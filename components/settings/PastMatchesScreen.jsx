import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { Screen } from '../Screen';
import { ReportButton } from '../safety/ReportButton';
import { usePastMatches } from '@/hooks/usePastMatches';
import { calendarDate, longDate } from '@/src/utils/time';

const NOBODY = (
  <EmptyState
    icon="time-outline"
    title="No past matches"
    message="When a match ends, it is listed here for 30 days in case you need to report them."
  />
);

export function PastMatchesScreen() {
  return (
    <Screen title="Past matches" back="/you" scroll={false}>
      <PagedList list={usePastMatches()} empty={NOBODY}>
        {(person) => (
          <Card key={person.id}>
            <ListRow
              title={person.firstName}
              subtitle={`Matched ${longDate(calendarDate(person.matchedAt))}`}
              trailing={<ReportButton person={person} />}
            />
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
