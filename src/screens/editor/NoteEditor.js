import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Menu} from '../../components/controls/menu';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {AppTextInput} from '../../components/controls/text_field';
import {useCreatureActions} from '../../components/decor/use_creature_actions';
import {ScheduleChips} from '../../components/reminders/schedule_chips';
import {FamilyListBar} from '../../components/sharing/family_list_bar';
import {ShareCardButton} from '../../components/sharing/share_card_button';
import {useFamilyListActions} from '../../components/sharing/use_family_list_actions';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

export const NoteEditorScreen = observer(function NoteEditorScreen({route}) {
  const {noteId} = route.params;
  const {noteStore} = useStore();
  const note = noteStore.getNote(noteId);
  const actions = [
    ...useFamilyListActions(noteId),
    ...useCreatureActions(noteId),
  ];

  useEffect(() => {
    noteStore.openNote(noteId);
    return () => noteStore.closeNote(noteId);
  }, [noteStore, noteId]);

  return (
    <ScrollScreen>
      <Menu label={t('editor.noteOptions')} actions={actions} />
      <AppTextInput
        label={t('editor.title')}
        initialText={note.title}
        onChangeText={title => noteStore.editNote(noteId, {title})}
      />
      <ScheduleChips noteId={noteId} />
      <FamilyListBar noteId={noteId} />
      <AppTextInput
        label={t('editor.body')}
        initialText={note.body}
        multiline
        onChangeText={body => noteStore.editNote(noteId, {body})}
      />
      <ShareCardButton noteId={noteId} />
    </ScrollScreen>
  );
});
