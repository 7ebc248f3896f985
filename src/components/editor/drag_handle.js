import Equal from 'lucide-react-native/icons/equal';
import {memo} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {t} from '../../i18n';
import {useServices} from '../../stores/context';
import {MIN_TOUCH_SIZE, useTheme} from '../../theme';
import {useList} from './list_context';

const TARGET_INDEX_BY_ACTION = {
  moveUp: index => Math.max(0, index - 1),
  moveDown: (index, rowCount) => Math.min(rowCount - 1, index + 1),
  moveToTop: () => 0,
  moveToBottom: (index, rowCount) => rowCount - 1,
};

/** Starts a row's drag at the first touch, and offers the moves as actions. */
export const DragHandle = memo(function DragHandle({itemId, text}) {
  const {colors} = useTheme();
  const {haptics} = useServices();
  const {listEditor, rowScroller} = useList();
  const startDrag = useReorderableDrag();

  function handleTouch() {
    rowScroller.setTarget(null);
    haptics.playTick();
    startDrag();
  }

  function runAction({nativeEvent: {actionName}}) {
    const rowCount = listEditor.rowIds.length;
    const fromIndex = listEditor.rowIds.indexOf(itemId);
    const toIndex = TARGET_INDEX_BY_ACTION[actionName](fromIndex, rowCount);
    listEditor.moveRow(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('editor.list.moved', {position: toIndex + 1, total: rowCount}),
    );
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('editor.list.reorder', {text})}
      accessibilityActions={Object.keys(TARGET_INDEX_BY_ACTION).map(name => ({
        name,
        label: t(`editor.list.${name}`),
      }))}
      style={styles.handle}
      onAccessibilityAction={runAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}>
      <Equal size={24} color={colors.controlBorder} />
    </View>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
