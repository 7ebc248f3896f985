import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {t} from '../../i18n';
import {FIXED_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {useList} from './list_context';
import {useListCommands} from './use_list_commands';

/**
 * The button that clears checked rows. A count holds its space until then, so
 * that the first check moves nothing under the thumb.
 */
export const ListFooter = observer(function ListFooter() {
  const {listEditor} = useList();
  const {clearCheckedRows} = useListCommands(listEditor);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {checkedCount, rowIds} = listEditor;

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {checkedCount > 0 ? (
        <Button
          maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
          label={t('editor.list.clearCount', {count: checkedCount})}
          isCompact
          onPress={clearCheckedRows}
        />
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.status}>
          {rowIds.length > 0
            ? t('editor.list.itemCount', {count: rowIds.length})
            : t('editor.list.emptyHint')}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    justifyContent: 'center',
    marginTop: 'auto',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  status: {textAlign: 'center'},
});
