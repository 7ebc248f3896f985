import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {HeaderCreature} from '../../components/editor/header_creature';
import {ListContent} from '../../components/editor/list_content';
import {NoteMenu} from '../../components/editor/note_menu';
import {RangeSelector} from '../../components/editor/range_selector';
import {TextContent} from '../../components/editor/text_content';
import {
  CopyButton,
  HideKeyboardButton,
} from '../../components/editor/toolbar_buttons';
import {useComputed} from '../../components/editor/use_computed';
import {useNoteCopy} from '../../components/editor/use_note_copy';
import {EditorToolbar} from '../../components/keyboard/editor_toolbar';
import {
  FieldTracker,
  FieldTrackerContext,
} from '../../components/keyboard/FieldTracker';
import {ShareCardButton} from '../../components/sharing/share_card_button';
import {isActiveNote} from '../../domain/notes';
import {useStore} from '../../stores/context';
import {createStylesHook} from '../../theme';
import {UnavailableNote} from './UnavailableNote';
import {useVisit} from './use_visit';

/** Renders `children` while the note is outside the trash, else `fallback`. */
const ActiveNoteGuard = observer(function ActiveNoteGuard({
  noteId,
  fallback = null,
  children,
}) {
  const {noteStore} = useStore();
  const isActive = useComputed(() => isActiveNote(noteStore.getNote(noteId)));
  return isActive ? children : fallback;
});

function useEditorHeader(noteId, listEditor) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderCreature noteId={noteId} />,
      headerRight: () => (
        <ActiveNoteGuard noteId={noteId}>
          <NoteMenu noteId={noteId} listEditor={listEditor} />
        </ActiveNoteGuard>
      ),
    });
  }, [listEditor, navigation, noteId]);
}

// It observes nothing, so a keystroke re-renders only the field that took it.
function EditorLayout({noteId, listEditor, isFirstVisit}) {
  const styles = useStyles();
  const [tracker] = useState(() => new FieldTracker());
  const noteCopy = useNoteCopy(noteId, tracker);
  const isSelectingRange = noteCopy.range !== null;
  useEditorHeader(noteId, listEditor);

  const toolbarButtons = {
    leading: (
      <>
        <HideKeyboardButton />
        <CopyButton
          onCopy={noteCopy.copyNote}
          onSelectRange={noteCopy.startRangeSelection}
        />
      </>
    ),
    trailing: <ShareCardButton noteId={noteId} />,
  };

  return (
    <FieldTrackerContext value={tracker}>
      <View style={styles.filling}>
        <View
          aria-hidden={isSelectingRange}
          collapsable={false}
          style={styles.filling}>
          {listEditor ? (
            <ListContent listEditor={listEditor} autoFocus={isFirstVisit} />
          ) : (
            <TextContent noteId={noteId} autoFocus={isFirstVisit} />
          )}
        </View>
        {isSelectingRange && (
          <RangeSelector
            range={noteCopy.range}
            onCopy={noteCopy.copyRange}
            onCancel={noteCopy.endRangeSelection}
          />
        )}
      </View>
      <EditorToolbar {...(!isSelectingRange && toolbarButtons)} />
    </FieldTrackerContext>
  );
}

function Editor({noteId}) {
  const visit = useVisit(noteId);
  return visit && <EditorLayout noteId={noteId} {...visit} />;
}

export function NoteEditorScreen({route}) {
  const styles = useStyles();
  const {noteId} = route.params;
  return (
    <View style={styles.screen}>
      <ActiveNoteGuard
        noteId={noteId}
        fallback={<UnavailableNote noteId={noteId} />}>
        <Editor noteId={noteId} />
      </ActiveNoteGuard>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.paper},
  filling: {flex: 1},
}));
