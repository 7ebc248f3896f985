import {Text} from 'react-native';
import {TYPOGRAPHY, useTheme} from '../../theme';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
