import {observer} from 'mobx-react';
import {untracked} from 'mobx';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {buildSuggestionIndex, findSuggestions} from '../../domain/suggestions';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {Chip} from '../controls/chip';
import {useFieldTracker} from '../keyboard/FieldTracker';
import {useList} from './list_context';
import {ROW_LEADING_WIDTH} from './list_row';

const MAX_SOURCE_LIST_COUNT = 200;

function listSuggestionSources({stapleStore, noteStore}, listEditor) {
  const otherLists = noteStore.activeNotes
    .filter(note => note.kind === 'list' && note.id !== listEditor.noteId)
    .slice(0, MAX_SOURCE_LIST_COUNT);
  return [
    stapleStore.sortedStaples,
    stapleStore.recentChecks,
    listEditor.rows,
    ...otherLists.map(note => note.items),
  ];
}

/** Builds the index at a draft's first character, and drops it at its end. */
function useSuggestions(listEditor) {
  const store = useStore();
  const indexRef = useRef(null);
  if (listEditor.draftText === '') {
    indexRef.current = null;
    return [];
  }
  indexRef.current ??= untracked(() =>
    buildSuggestionIndex(listSuggestionSources(store, listEditor)),
  );
  return findSuggestions(indexRef.current, listEditor.draftText);
}

/** Staples and earlier items that match the text of the add field. */
export const SuggestionStrip = observer(function SuggestionStrip() {
  const {stapleStore} = useStore();
  const tracker = useFieldTracker();
  const {listEditor} = useList();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const suggestions = useSuggestions(listEditor);
  // An empty strip keeps its height, so that the field stays still.
  const isTyping =
    isKeyboardVisible && tracker.focusedField === tracker.mainField;

  function addSuggestion(text) {
    if (listEditor.acceptSuggestion(text)) {
      stapleStore.recordUse(text);
    }
    tracker.mainField.focus();
  }

  if (suggestions.length === 0 && !isTyping) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {suggestions.map(text => (
        <Chip
          key={text}
          label={text}
          aria-label={t('editor.list.addSuggestion', {text})}
          style={styles.chip}
          onPress={() => addSuggestion(text)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    gap: SPACING.sm,
    paddingLeft: ROW_LEADING_WIDTH - SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  chip: {maxWidth: 240},
});
