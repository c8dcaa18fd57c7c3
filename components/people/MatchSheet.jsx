import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { NeonCard } from '../NeonCard';
import { Photo } from '../Photo';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { FIXED } from '@/constants/colors';
import { MOTION_MS, RADII } from '@/constants/layout';
import { useMe } from '@/hooks/useMe';

const SPRING = { duration: 3 * MOTION_MS, dampingRatio: 0.6 };

/** Springs from 0 to 1. Under reduced motion Reanimated goes straight there. */
function useArrival(delayMs) {
  const arrival = useSharedValue(0);
  useEffect(() => arrival.set(withDelay(delayMs, withSpring(1, SPRING))), [arrival, delayMs]);
  return arrival;
}

function Face({ url, side }) {
  const arrival = useArrival(MOTION_MS / 2);
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * arrival.get()),
    transform: [
      { translateX: side * (110 - 116 * arrival.get()) },
      { rotate: `${side * (28 - 21 * arrival.get())}deg` },
    ],
  }));
  return (
    <Animated.View style={motion}>
      <Photo url={url} style={[styles.face, { borderColor: side < 0 ? FIXED.nightAccent : FIXED.nightLive }]} />
    </Animated.View>
  );
}

function Spark() {
  const arrival = useArrival(2 * MOTION_MS);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: arrival.get() }] }));
  return (
    <Animated.View style={[styles.spark, motion]}>
      <Icon name="flash" size={24} color="white" />
    </Animated.View>
  );
}

export function MatchSheet({ match: { chatId, person }, onClose }) {
  const { profile } = useMe();
  useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success), []);

  function sayHello() {
    onClose();
    router.push(`/chat/${chatId}`);
  }
  return (
    <Sheet title="It's a match" onClose={onClose}>
      <NeonCard style={styles.stage}>
        <View style={styles.faces}>
          <Face url={profile.photoUrls[0]} side={-1} />
          <Face url={person.photoUrl} side={1} />
          <Spark />
        </View>
        <Text variant="title" color="white" centred>{`You and ${person.firstName}.`}</Text>
        <Text color="nightSoft" centred>
          You both pinged. Your chat is open.
        </Text>
      </NeonCard>
      <Button label="Say hello" icon="chatbubble" onPress={sayHello} />
      <Button label="Keep looking" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 4, paddingVertical: 28, overflow: 'hidden' },
  faces: { flexDirection: 'row', justifyContent: 'center', marginBottom: 28 },
  face: { width: 112, height: 146, borderWidth: 2, borderRadius: RADII.tile },
  spark: {
    position: 'absolute',
    bottom: -18,
    left: '50%',
    width: 52,
    height: 52,
    marginLeft: -26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: FIXED.night,
    borderRadius: RADII.pill,
    backgroundColor: FIXED.nightPink,
  },
});
