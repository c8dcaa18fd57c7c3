import { SECOND_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Viewfinder } from './Viewfinder';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FIXED } from '@/constants/colors';
import { RADII } from '@/constants/layout';

const TICK_MS = 200;

function Countdown({ startedAt }) {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!startedAt) return undefined;
    const ticks = setInterval(() => setElapsedMs(Date.now() - startedAt), TICK_MS);
    return () => clearInterval(ticks);
  }, [startedAt]);
  const left = Math.max(0, Math.ceil(LIMITS.videoSeconds - elapsedMs / SECOND_MS));
  return (
    <View role="timer" style={[styles.countdown, { backgroundColor: startedAt ? FIXED.badge : FIXED.night }]}>
      <Text variant="row" color="white" style={styles.digits}>{`${left} s left`}</Text>
    </View>
  );
}

export function RecordStep({ onRecorded, onFail }) {
  const viewfinder = useRef(null);
  const [facing, setFacing] = useState('front');
  const [state, setState] = useState('opening');
  const [startedAt, setStartedAt] = useState(null);

  function start() {
    setState('starting');
    const onStart = () => {
      setStartedAt(Date.now());
      setState('recording');
    };
    viewfinder.current.record(onStart).then(onRecorded, () => onFail('unavailable'));
  }

  function stop() {
    setState('stopping');
    viewfinder.current.stop();
  }

  function turnRound() {
    setState('opening');
    setFacing(facing === 'front' ? 'back' : 'front');
  }

  return (
    <>
      <View style={styles.stage}>
        <Viewfinder
          key={facing}
          ref={viewfinder}
          facing={facing}
          onReady={() => setState((now) => (now === 'opening' ? 'ready' : now))}
          onFail={onFail}
        />
        <Countdown startedAt={startedAt} />
        {state === 'ready' && (
          <IconButton
            label="Switch camera"
            icon="camera-reverse-outline"
            variant="night"
            onPress={turnRound}
            style={styles.turn}
          />
        )}
      </View>
      {startedAt ? (
        <Button label="Stop" icon="stop" busy={state === 'stopping'} onPress={stop} />
      ) : (
        <Button label="Record" icon="radio-button-on" busy={state !== 'ready'} onPress={start} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', overflow: 'hidden', borderRadius: RADII.hero, backgroundColor: FIXED.night },
  countdown: { marginTop: 16, paddingHorizontal: 16, paddingVertical: 6, borderRadius: RADII.pill },
  digits: { fontVariant: ['tabular-nums'] },
  turn: { position: 'absolute', right: 16, bottom: 16 },
});
