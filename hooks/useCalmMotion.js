import { AccessibilityInfo } from 'react-native';

import { useStore } from './useStore';
import { createStore } from '@/src/utils/store';

const calm = createStore(false);
AccessibilityInfo.isReduceMotionEnabled().then(calm.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', calm.set);

/** True when the member has asked the system for reduced motion. */
export function useCalmMotion() {
  return useStore(calm);
}
