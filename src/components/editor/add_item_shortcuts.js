import {useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import {untracked} from 'mobx';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {buildSuggestionIndex, findSuggestions} from '../../domain/suggestions';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {
  createStylesHook,
  FIXED_FONT_SCALE_LIMIT,
  RADIUS,
  SPACING,
} from '../../theme';
import {Button} from '../controls/button';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {useFieldTracker} from '../keyboard/FieldTracker';
import {showSheet} from '../sheets/show_sheet';
import {useList} from './list_context';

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

function SuggestionStrip({suggestions}) {
  const styles = useStyles();
  const {stapleStore} = useStore();
  const tracker = useFieldTracker();
  const {listEditor} = useList();

  function addSuggestion(text) {
    if (listEditor.acceptSuggestion(text)) {
      stapleStore.recordUse(text);
    }
    tracker.mainField.focus();
  }

  return (
    <ScrollView
      // A new best match resets the scroll position.
      key={suggestions[0]}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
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
}

function StaplesButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const {listEditor} = useList();

  function showStaples() {
    showSheet('staples', {
      listEditor,
      onEdit: () => navigation.navigate('Staples'),
    });
  }

  const props = {
    label: t('editor.staples.title'),
    style: styles.staplesButton,
    onPress: showStaples,
  };
  return fontScale > FIXED_FONT_SCALE_LIMIT ? (
    <IconButton icon={Star} color="accentText" {...props} />
  ) : (
    <Button variant="plain" isCompact {...props} />
  );
}

/**
 * Staples while the add field is empty, and suggestions while it has text.
 * They share its line: above a small phone's keyboard, a line of their own
 * would leave room for one row.
 */
export const AddItemShortcuts = observer(function AddItemShortcuts() {
  const {listEditor} = useList();
  const suggestions = useSuggestions(listEditor);
  return listEditor.draftText === '' ? (
    <StaplesButton />
  ) : (
    <SuggestionStrip suggestions={suggestions} />
  );
});

const useStyles = createStylesHook(colors => ({
  strip: {maxWidth: '48%', flexGrow: 0, flexShrink: 0},
  chips: {alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.lg},
  chip: {maxWidth: 148},
  staplesButton: {
    marginRight: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
}));
