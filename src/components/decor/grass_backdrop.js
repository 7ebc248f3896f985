import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../../theme';
import {GRASS_COLORS} from '../../theme/colors';

/** A patch of daytime grass on which sprites are previewed, side by side. */
export function GrassBackdrop({style, ...props}) {
  const {base} = GRASS_COLORS[useTheme().isDark ? 'dark' : 'light'].day;
  return (
    <View
      style={[styles.backdrop, {backgroundColor: base}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: 2,
    borderRadius: RADIUS.sm,
  },
});
