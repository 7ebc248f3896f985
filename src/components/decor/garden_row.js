import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {ChoiceRow} from './choice_row';

/** A ChoiceRow with a garden's name and note count. */
export const GardenRow = observer(function GardenRow({gardenId, ...props}) {
  const {gardenStore} = useStore();
  return (
    <ChoiceRow
      title={gardenStore.getGardenName(gardenId)}
      subtitle={t('decor.gardens.noteCount', {
        count: gardenStore.countNotes(gardenId),
      })}
      {...props}
    />
  );
});
