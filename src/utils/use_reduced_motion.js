import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion as useInitialReducedMotion} from 'react-native-reanimated';

/** Follows Reduce Motion; Reanimated's hook only knows its value at launch. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(useInitialReducedMotion());
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
