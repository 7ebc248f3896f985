import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {EditorInput} from '../keyboard/editor_input';
import {useFieldTracker} from '../keyboard/FieldTracker';
import {AddItemShortcuts} from './add_item_shortcuts';
import {useList} from './list_context';
import {CHECKBOX_SIZE, ROW_LEADING_WIDTH, ROW_MIN_HEIGHT} from './list_row';

export function AddItemRow({autoFocus}) {
  const styles = useStyles();
  const tracker = useFieldTracker();
  const {listEditor} = useList();

  function submitDraft() {
    listEditor.submitDraft();
    tracker.mainField.focus();
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Plus}
        size={CHECKBOX_SIZE}
        color="accentText"
        label={t('editor.list.addToList')}
        style={styles.addButton}
        onPress={submitDraft}
      />
      <EditorInput
        isMain
        autoFocus={autoFocus}
        label={t('editor.list.addItem')}
        placeholder={t('editor.list.addItem')}
        returnKeyType="next"
        scrollEnabled
        containerStyle={styles.field}
        style={styles.input}
        getText={() => listEditor.draftText}
        onChangeText={text => listEditor.setDraftText(text)}
        onSubmit={submitDraft}
      />
      <AddItemShortcuts />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    // The border covers that of the last row, and is the edge rows scroll under.
    marginTop: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  addButton: {
    width: ROW_LEADING_WIDTH,
    alignItems: 'flex-start',
    paddingLeft: SPACING.xl,
  },
  field: {flex: 1, marginRight: SPACING.sm},
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 2 * ROW_MIN_HEIGHT,
    paddingVertical: SPACING.md,
  },
}));
