import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NoteRow} from '../../components/cells/note_row';
import {Banner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';
import {showSheet} from '../../components/sheets/show_sheet';
import {buildCard} from '../../domain/shared_content';
import {t} from '../../i18n';
import {formatDayRange} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

function renderNote({item: note}) {
  return (
    <NoteRow
      note={note}
      subtitle={note.dateStart && formatDayRange(note.dateStart, note.dateEnd)}
      hasChevron
      onPress={() => showSheet('sharedNote', buildCard(note))}
    />
  );
}

/** Lists the notes that invitees would be able to read, and asks for consent. */
export const ReviewSharedNotesScreen = observer(
  function ReviewSharedNotesScreen({navigation, route}) {
    const {sourceGardenId} = route.params;
    const notes = useStore().sharingStore.listSourceNotes(sourceGardenId);
    const insets = useSafeAreaInsets();
    return (
      <>
        <FlashList
          data={notes}
          keyExtractor={note => note.id}
          renderItem={renderNote}
          ListHeaderComponent={<Banner message={t('sharing.review.hint')} />}
        />
        <Button
          label={t('sharing.review.confirm', {count: notes.length})}
          style={[styles.button, {marginBottom: insets.bottom + SPACING.lg}]}
          onPress={() =>
            navigation.popTo('CreateSharedGarden', {
              reviewedNoteIds: notes.map(note => note.id),
            })
          }
        />
      </>
    );
  },
);

const styles = StyleSheet.create({button: {margin: SPACING.lg}});
