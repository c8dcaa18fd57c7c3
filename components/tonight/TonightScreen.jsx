import { FeedGrid } from './FeedGrid';
import { AfterCards, WhileOff, WithoutCards } from './FeedStates';
import { TonightHeader } from './TonightHeader';
import { Screen } from '../Screen';
import { useFeed } from '@/hooks/useFeed';
import { useFeedWatch } from '@/hooks/useFeedWatch';
import { useInFront } from '@/hooks/useInFront';
import { useMe } from '@/hooks/useMe';
import { useRadius } from '@/hooks/useRadius';
import { useStatus } from '@/hooks/useStatus';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { loadedReachKm } from '@/src/utils/feedPages';

function kmToWatch({ data, outdated, more, places }, radiusKm, maxRadiusKm) {
  // A page on its way may reach anywhere in the radius.
  if (!data || outdated || more.isPending) return radiusKm;
  // An empty feed offers a wider radius, and that offer should be live too.
  return places.length === 0 ? maxRadiusKm : loadedReachKm(data.pages);
}

export function TonightScreen() {
  const { maxRadiusKm } = useMe();
  const { on, visible } = useStatus();
  const inFront = useInFront();
  const [radiusKm, chooseRadius] = useRadius();
  const whereabouts = useWhereabouts(inFront);
  const feed = useFeed({ enabled: on, radiusKm });
  useFeedWatch({ watching: on && inFront, withinKm: kmToWatch(feed, radiusKm, maxRadiusKm) });

  function empty(columns) {
    if (on) return <WithoutCards {...{ feed, radiusKm, columns }} onWiden={chooseRadius} />;
    return visible ? null : <WhileOff />;
  }
  function refresh() {
    whereabouts.lookAgain();
    return feed.refresh();
  }

  return (
    <Screen scroll={false} wide>
      <FeedGrid
        feed={feed}
        header={(held) => <TonightHeader {...{ feed, radiusKm, whereabouts, held }} onRadius={chooseRadius} />}
        empty={empty}
        footer={<AfterCards feed={feed} radiusKm={radiusKm} />}
        onRefresh={refresh}
      />
    </Screen>
  );
}
