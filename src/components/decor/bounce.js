import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const SQUASH_RATIO = 0.18;
const SQUASH_TIMING = {duration: 70};
const REBOUND_SPRING = {duration: 350, dampingRatio: 0.35};

/** Squashes `children` and lets them spring back, on mount and per `trigger`. */
export function Bounce({trigger, children}) {
  const squash = useSharedValue(0);

  useEffect(() => {
    squash.set(
      withSequence(
        withTiming(SQUASH_RATIO, SQUASH_TIMING),
        withSpring(0, REBOUND_SPRING),
      ),
    );
  }, [squash, trigger]);

  const squashStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: 1 + squash.get()}, {scaleY: 1 - squash.get()}],
  }));
  return (
    <Animated.View style={[styles.body, squashStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({body: {transformOrigin: '50% 90%'}});
