import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, SPACING} from '../../theme';
import {CursorStick} from './cursor_stick';

export const TOOLBAR_HEIGHT = 52;

/** The editor's bottom bar, which rides on the keyboard. */
export function EditorToolbar({leading, trailing}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      style={[styles.container, {paddingBottom: insets.bottom}]}>
      <View role="toolbar" style={styles.toolbar}>
        <View style={styles.side}>{leading}</View>
        <CursorStick />
        <View style={styles.side}>{trailing}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {backgroundColor: colors.background},
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  side: {flex: 1, flexDirection: 'row', justifyContent: 'space-evenly'},
}));
