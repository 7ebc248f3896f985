import {observer} from 'mobx-react';
import {useSheetRef} from 'react-native-actions-sheet';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {Section} from '../../cells/section';
import {GardenRow} from '../../decor/garden_row';
import {Sheet} from '../sheet';

export const MoveCreatureSheet = observer(function MoveCreatureSheet({
  payload: {noteId},
}) {
  const {decorStore, gardenStore, noteStore, toastStore} = useStore();
  const sheetRef = useSheetRef();
  const currentGardenId = noteStore.getNote(noteId)?.gardenId;

  function moveNote(gardenId) {
    if (currentGardenId && gardenId !== currentGardenId) {
      decorStore.moveNoteToGarden(noteId, gardenId);
      const name = gardenStore.getGardenName(gardenId);
      toastStore.showToast({message: t('decor.gardens.moved', {name})});
    }
    sheetRef.current.hide();
  }

  return (
    <Sheet
      title={t('decor.gardens.moveCreature')}
      closeLabel={t('common.cancel')}>
      <Section>
        {decorStore.listedGardens.map(({id}) => (
          <GardenRow
            key={id}
            gardenId={id}
            isSelected={id === currentGardenId}
            onPress={() => moveNote(id)}
          />
        ))}
      </Section>
    </Sheet>
  );
});
