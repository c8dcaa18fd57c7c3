import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useCalmMotion } from './useCalmMotion';
import { MOTION_MS } from '@/constants/layout';

/** A style for an Animated.View that slides into place from `distance` points below (above, if negative). */
export function useEntrance(distance) {
  const calm = useCalmMotion();
  const [offset] = useState(() => new Animated.Value(calm ? 0 : distance));
  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: MOTION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}
