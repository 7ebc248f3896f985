import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Takes up the height by which the keyboard lifts the editor's toolbar. */
export function KeyboardSpacer() {
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is negative while the keyboard is open.
  const {height} = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.get() - bottomInset),
  }));
  return <Animated.View style={style} />;
}
