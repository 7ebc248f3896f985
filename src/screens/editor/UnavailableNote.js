import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {useRestoreNote} from '../../components/editor/use_restore_note';
import {EggPicture} from '../../components/garden/egg_picture';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

/** What the editor shows for a note that is in the trash or no longer exists. */
export const UnavailableNote = observer(function UnavailableNote({noteId}) {
  const navigation = useNavigation();
  const restoreNote = useRestoreNote();
  const isTrashed = Boolean(useStore().noteStore.getNote(noteId));
  return (
    <EmptyState
      picture={<EggPicture />}
      title={t(isTrashed ? 'editor.inTrash' : 'editor.missing')}>
      {isTrashed ? (
        <Button
          label={t('editor.trash.restore')}
          onPress={() => restoreNote(noteId)}
        />
      ) : (
        <Button label={t('common.close')} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
});
