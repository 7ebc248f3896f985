import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, RADIUS, SPACING, useTheme} from '../../theme';
import {AppText} from '../controls/app_text';
import {Menu} from '../controls/menu';
import {Touchable} from '../controls/touchable';
import {DragHandle} from './drag_handle';
import {useList} from './list_context';
import {RowInput} from './row_input';
import {useComputed} from './use_computed';
import {useListCommands} from './use_list_commands';

export const ROW_MIN_HEIGHT = 56;
export const ROW_LEADING_WIDTH = 62;
export const CHECKBOX_SIZE = 28;

function Checkbox({label, isChecked, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.checkboxTarget}
      onPress={onPress}>
      <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
        {isChecked && (
          <Check size={18} strokeWidth={3.5} color={colors.onSuccess} />
        )}
      </View>
    </Touchable>
  );
}

function RowText({item}) {
  const styles = useStyles();
  return (
    <AppText
      color={item.checked ? 'textMuted' : 'text'}
      style={item.checked && styles.checkedText}>
      {item.text}
    </AppText>
  );
}

export const ListRow = observer(function ListRow({itemId}) {
  const styles = useStyles();
  const {listEditor, rowFocus, rowScroller} = useList();
  const commands = useListCommands(listEditor);
  const item = useComputed(() => listEditor.itemsById.get(itemId));
  const registerView = useCallback(
    view => rowScroller.registerRow(itemId, view),
    [itemId, rowScroller],
  );

  if (!item) {
    return null;
  }

  const text = item.text || t('editor.list.blankItem');
  const request =
    item.requestedBy && t('editor.list.requestedBy', {name: item.requestedBy});
  const caption = request ? (
    <AppText variant="caption" color="textMuted">
      {request}
    </AppText>
  ) : null;
  const menuActions = [
    {title: t('editor.list.copyItem'), onPress: () => commands.copyRow(item)},
    {
      title: t('editor.list.saveAsStaple'),
      onPress: () => commands.saveStaple(item.text),
    },
    {
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => commands.deleteRow(item),
    },
  ];

  return (
    <View
      ref={registerView}
      style={styles.row}
      onLayout={() => rowScroller.handleRowLayout(itemId)}>
      <Checkbox
        label={text}
        isChecked={item.checked}
        onPress={() => commands.toggleRow(item)}
      />
      <View style={styles.content}>
        {rowFocus.isEditing(itemId) ? (
          <View style={styles.texts}>
            <RowInput itemId={itemId} />
            {caption}
          </View>
        ) : (
          <Touchable
            aria-label={t('editor.list.editItem', {text})}
            accessibilityHint={request || undefined}
            style={styles.texts}
            onPress={() => rowFocus.startEditing(itemId)}>
            <RowText item={item} />
            {caption}
          </Touchable>
        )}
        <DragHandle itemId={itemId} text={text} />
        <Menu
          label={t('editor.list.itemOptions', {text})}
          color="controlBorder"
          actions={menuActions}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', backgroundColor: colors.paper},
  checkboxTarget: {
    width: ROW_LEADING_WIDTH,
    justifyContent: 'center',
    paddingLeft: SPACING.xl,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  checkedCheckbox: {
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
  content: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  texts: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  checkedText: {textDecorationLine: 'line-through'},
}));
