import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import moment from 'moment';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NoteRow} from '../../components/cells/note_row';
import {
  describeCreature,
  getListProgress,
} from '../../components/cells/note_labels';
import {EmptyState} from '../../components/controls/empty_state';
import {EggPicture} from '../../components/garden/egg_picture';
import {t} from '../../i18n';
import {formatDayRange} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {useOpenNote} from '../../utils/use_open_note';

function describeDetails(note, gardenStore) {
  return [
    note.dateStart && formatDayRange(note.dateStart, note.dateEnd),
    getListProgress(note),
    gardenStore.gardens.size > 1 && gardenStore.getGardenName(note.gardenId),
    moment(note.updatedAt).fromNow(),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The accessible equivalent of the map: every garden's notes, newest first. */
export const AllNotesScreen = observer(function AllNotesScreen() {
  const {gardenStore, noteStore} = useStore();
  const insets = useSafeAreaInsets();
  const openNote = useOpenNote();

  function renderNote({item: note}) {
    const details = describeDetails(note, gardenStore);
    return (
      <NoteRow
        note={note}
        subtitle={details}
        aria-label={`${describeCreature(note)}, ${details}`}
        onPress={() => openNote(note.id)}
      />
    );
  }

  if (noteStore.activeNotes.length === 0) {
    return (
      <EmptyState
        picture={<EggPicture />}
        title={t('garden.noNotes')}
        message={t('garden.noNotesHint')}
      />
    );
  }
  return (
    <FlashList
      data={noteStore.activeNotes}
      keyExtractor={note => note.id}
      renderItem={renderNote}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
});
