import { FeedGrid } from './FeedGrid';
import { AfterCards, WhileOff, WithoutCards } from './FeedStates';
import { TonightHeader } from './TonightHeader';
import { useFeed } from '@/hooks/useFeed';
import { useFeedWatch } from '@/hooks/useFeedWatch';
import { useMe } from '@/hooks/useMe';
import { useRadius } from '@/hooks/useRadius';
import { useStatus } from '@/hooks/useStatus';
import { loadedReachKm } from '@/src/utils/feedPages';

function kmToWatch({ data, outdated, more, places }, radiusKm, maxRadiusKm) {
  // A page on its way may reach anywhere in the radius.
  if (!data || outdated || more.isPending) return radiusKm;
  // An empty feed offers a wider radius, and that offer should be live too.
  return places.length === 0 ? maxRadiusKm : loadedReachKm(data.pages);
}

/** `parts` are the header's elements that don't depend on the feed. Made by the parent, no signal redraws them. */
export function LiveFeed({ inFront, onRefresh, ...parts }) {
  const { maxRadiusKm } = useMe();
  const { on, visible } = useStatus();
  const [radiusKm, chooseRadius] = useRadius();
  const feed = useFeed({ enabled: on, radiusKm });
  useFeedWatch({ watching: on && inFront, withinKm: kmToWatch(feed, radiusKm, maxRadiusKm) });

  function empty(columns) {
    if (on) return <WithoutCards {...{ feed, radiusKm, columns }} onWiden={chooseRadius} />;
    return visible ? null : <WhileOff />;
  }
  function refresh() {
    onRefresh();
    return feed.refresh();
  }

  return (
    <FeedGrid
      feed={feed}
      header={(held) => <TonightHeader {...parts} {...{ feed, radiusKm, held }} onRadius={chooseRadius} />}
      empty={empty}
      footer={<AfterCards feed={feed} radiusKm={radiusKm} />}
      onRefresh={refresh}
    />
  );
}
