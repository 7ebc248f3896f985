import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {EditorInput} from '../keyboard/editor_input';
import {TOOLBAR_HEIGHT} from '../keyboard/editor_toolbar';
import {TitleField} from './title_field';

export const BODY_LINE_HEIGHT = 25;

/** The title and body of a text note. */
export const TextContent = memo(function TextContent({noteId, autoFocus}) {
  const {noteStore} = useStore();
  const insets = useSafeAreaInsets();

  function getBody() {
    return noteStore.getNote(noteId)?.body ?? '';
  }

  function pasteLines(title, otherLines) {
    const body = [otherLines, getBody()].filter(Boolean).join('\n');
    noteStore.editNote(noteId, {title, body});
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={TOOLBAR_HEIGHT + SPACING.xl}
      extraKeyboardSpace={-insets.bottom}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.growing}>
      <TitleField noteId={noteId} onPasteLines={pasteLines} />
      <EditorInput
        isMain
        autoFocus={autoFocus}
        label={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder')}
        containerStyle={styles.growing}
        style={styles.body}
        getText={getBody}
        onChangeText={body => noteStore.editNote(noteId, {body})}
      />
    </KeyboardAwareScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  growing: {flexGrow: 1},
  body: {
    flexGrow: 1,
    lineHeight: BODY_LINE_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
