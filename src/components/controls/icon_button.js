import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme';
import {Touchable} from './touchable';

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  size = 24,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
