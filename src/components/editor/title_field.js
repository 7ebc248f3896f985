import {StyleSheet, View} from 'react-native';
import {hasLineBreak, splitFirstLine} from '../../domain/list_items';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY} from '../../theme';
import {EditorInput} from '../keyboard/editor_input';
import {useFieldTracker} from '../keyboard/FieldTracker';
import {ScheduleChips} from '../reminders/schedule_chips';

// At 200% a two-word title would fill the space above a small phone's keyboard.
const TITLE_FONT_SCALE_LIMIT = 1.4;

/**
 * The title, with the date and reminders below it. Several pasted lines go to
 * `onPasteLines(title, otherLines)`.
 */
export function TitleField({noteId, onFocus, onPasteLines}) {
  const {noteStore} = useStore();
  const tracker = useFieldTracker();

  function saveTitle(title) {
    if (hasLineBreak(title)) {
      onPasteLines(...splitFirstLine(title));
    } else {
      noteStore.editNote(noteId, {title});
    }
  }

  return (
    <View style={styles.container}>
      <EditorInput
        label={t('editor.title')}
        placeholder={t('editor.title')}
        returnKeyType="next"
        maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}
        style={styles.title}
        getText={() => noteStore.getNote(noteId)?.title ?? ''}
        onChangeText={saveTitle}
        onFocus={onFocus}
        onSubmit={() => tracker.mainField.focus()}
      />
      <ScheduleChips noteId={noteId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  title: {...TYPOGRAPHY.title, minHeight: MIN_TOUCH_SIZE, paddingVertical: 6},
});
