import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {createContext, useCallback, useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {useStore} from '../../stores/context';

const ClockContext = createContext(null);

/** Calls `listener(isReduced)` now and on each change, until unsubscribed. */
function subscribeToReducedMotion(listener) {
  let isSubscribed = true;
  AccessibilityInfo.isReduceMotionEnabled().then(
    isReduced => isSubscribed && listener(isReduced),
  );
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    listener,
  );
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/**
 * Provides the seconds from which sprites derive their motion on the UI thread.
 * It stops out of view, in the background and under Reduce Motion.
 */
export const AnimationClock = observer(function AnimationClock({children}) {
  const {isForeground} = useStore();
  const isVisible = useIsFocused() && isForeground;
  const seconds = useSharedValue(0);

  const advanceClock = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      seconds.set(seconds.get() + (timeSincePreviousFrame ?? 0) / 1000);
    },
    [seconds],
  );
  const frameCallback = useFrameCallback(advanceClock, false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const unsubscribe = subscribeToReducedMotion(isReduced =>
      frameCallback.setActive(!isReduced),
    );
    return () => {
      unsubscribe();
      frameCallback.setActive(false);
    };
  }, [frameCallback, isVisible]);

  return <ClockContext value={seconds}>{children}</ClockContext>;
});

export function useAnimationClock() {
  return useContext(ClockContext);
}
