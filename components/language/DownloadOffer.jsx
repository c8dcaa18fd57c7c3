import { megabytes } from '@tonight/rules/models';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Progress } from './Progress';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { useStore } from '@/hooks/useStore';
import { LocalAI } from '@/src/services/localAI';
import { activeDownloads } from '@/src/services/localAI/downloads';

/** Offers a missing model with its size, and follows its download, also one that was started elsewhere. */
export function DownloadOffer({ offer, reason, onDone }) {
  const active = useStore(activeDownloads)[offer.id];
  const [error, setError] = useState();
  const finished = active?.finished;
  const done = useEffectEvent(onDone);
  useEffect(() => {
    finished?.then(() => done(), setError);
  }, [finished]);

  function start() {
    setError(undefined);
    // Its outcome is heard above.
    LocalAI.download(offer).catch(() => {});
  }

  const size = megabytes(offer.bytes);
  if (active) {
    const label = `Downloading ${size}: ${Math.floor(active.share * 100)}%`;
    return <Progress label={label} share={active.share} onCancel={active.cancel} />;
  }
  return (
    <>
      <View style={styles.offer}>
        <Text variant="small" style={styles.reason}>
          {reason}
        </Text>
        <Button small label={`Download (${size})`} onPress={start} />
      </View>
      <ErrorText>{error?.code !== 'cancelled' && error?.message}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
