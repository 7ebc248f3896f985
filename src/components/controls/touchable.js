import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY} from '../../theme';

/** The base of every control: a thumb-sized target that shows a press. */
export function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
