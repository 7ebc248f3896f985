import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {createContext, useContext, useEffect} from 'react';
import {useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {useStore} from '../../stores/context';
import {useReducedMotion} from '../../utils/use_reduced_motion';

const ClockContext = createContext(null);

/**
 * Provides the seconds from which sprites derive their motion on the UI thread.
 * It stops out of view, in the background and under Reduce Motion.
 */
export const AnimationClock = observer(function AnimationClock({children}) {
  const {isForeground} = useStore();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = isForeground && isFocused && !isMotionReduced;
  const seconds = useSharedValue(0);

  const frameCallback = useFrameCallback(({timeSincePreviousFrame}) => {
    seconds.set(seconds.get() + (timeSincePreviousFrame ?? 0) / 1000);
  }, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  return <ClockContext value={seconds}>{children}</ClockContext>;
});

export function useAnimationClock() {
  return useContext(ClockContext);
}
