import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {memo, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {KeyboardSpacer} from '../keyboard/keyboard_spacer';
import {FamilyListBar} from '../sharing/family_list_bar';
import {AddItemRow} from './add_item_row';
import {ListContext, useList} from './list_context';
import {ListFooter} from './list_footer';
import {ListRow} from './list_row';
import {formatItemMessage} from './messages';
import {RowFocus} from './RowFocus';
import {RowScroller} from './RowScroller';
import {TitleField} from './title_field';

const DRAG_ACTIVATION_DISTANCE = 10;

function renderRow({item: itemId}) {
  return <ListRow itemId={itemId} />;
}

function getRowKey(itemId) {
  return itemId;
}

function getAdditionMessageKey({isNew, wasChecked}) {
  if (isNew) {
    return 'editor.list.added';
  }
  return wasChecked ? 'editor.list.backOnList' : 'editor.list.alreadyOnList';
}

/** Scrolls to an added row, or names it in a toast if that would not show. */
function showAddition(addition, {listEditor, rowScroller}, toastStore) {
  const {itemId, isNew} = addition;
  const {rowIds} = listEditor;
  const previousId = rowIds[rowIds.indexOf(itemId) - 1];
  const message = formatItemMessage(
    getAdditionMessageKey(addition),
    listEditor.getItemText(itemId),
  );
  const isNearViewport = !previousId || rowScroller.isRowMounted(previousId);
  rowScroller.setTarget(isNearViewport ? itemId : null);
  if (isNew && isNearViewport) {
    AccessibilityInfo.announceForAccessibility(message);
  } else {
    toastStore.showToast({message});
  }
}

const ListHeader = memo(function ListHeader() {
  const {listEditor, rowScroller} = useList();
  const {noteId} = listEditor;
  return (
    <View ref={rowScroller.headerRef} collapsable={false}>
      <TitleField
        noteId={noteId}
        onFocus={() => rowScroller.setTarget(null)}
        onPasteLines={(title, lines) => listEditor.pasteItems(lines, title)}
      />
      <View style={styles.familyList}>
        <FamilyListBar noteId={noteId} />
      </View>
    </View>
  );
});

const RowList = observer(function RowList() {
  const {listEditor, rowScroller} = useList();
  // A pan that only starts vertically leaves the swipe back to the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([
      -DRAG_ACTIVATION_DISTANCE,
      DRAG_ACTIVATION_DISTANCE,
    ]),
  );
  return (
    <View
      ref={rowScroller.viewportRef}
      style={styles.viewport}
      onLayout={() => rowScroller.scrollToTarget()}>
      <ReorderableList
        ref={rowScroller.listRef}
        testID="list-rows"
        data={listEditor.rowIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={ListHeader}
        initialNumToRender={14}
        windowSize={5}
        // Without it FlatList re-renders every cell when one row is added.
        strictMode
        panGesture={panGesture}
        keyboardShouldPersistTaps="always"
        style={styles.list}
        onScrollBeginDrag={() => rowScroller.setTarget(null)}
        onReorder={({from, to}) => listEditor.moveRow(from, to)}
      />
    </View>
  );
});

/**
 * The title and rows of a list note. The add field follows the rows without
 * scrolling with them, so it is in reach however long the list is.
 */
export const ListContent = memo(function ListContent({listEditor, autoFocus}) {
  const {toastStore} = useStore();
  const [list] = useState(() => {
    const rowScroller = new RowScroller();
    const rowFocus = new RowFocus(listEditor, rowScroller);
    return {listEditor, rowFocus, rowScroller};
  });

  useEffect(
    () =>
      reaction(
        () => list.listEditor.lastAddition,
        addition => showAddition(addition, list, toastStore),
      ),
    [list, toastStore],
  );

  return (
    <ListContext value={list}>
      <RowList />
      <AddItemRow autoFocus={autoFocus} />
      <ListFooter />
      <KeyboardSpacer />
    </ListContext>
  );
});

const styles = StyleSheet.create({
  viewport: {flexShrink: 1},
  // Yoga would stretch the viewport to the screen for a child that can grow.
  list: {flexGrow: 0},
  familyList: {paddingHorizontal: SPACING.xl},
});
