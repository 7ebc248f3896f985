import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {observer} from 'mobx-react';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {Row} from '../../cells/row';
import {Section} from '../../cells/section';
import {ChoiceChips} from '../choice_chips';

/** Selects the user's own garden that invitees see, and whether they can read it. */
export const SourceGardenFields = observer(function SourceGardenFields({
  sourceGardenId,
  readableNoteCount,
  onSelectGarden,
  onToggleNotes,
}) {
  const {gardenStore} = useStore();
  const hasNotes =
    sourceGardenId !== null && gardenStore.countNotes(sourceGardenId) > 0;
  const areNotesReadable = readableNoteCount > 0;
  const choices = [
    {value: null, label: t('sharing.create.emptyLawn')},
    ...gardenStore.sortedGardens.map(({id}) => ({
      value: id,
      label: gardenStore.getGardenName(id),
    })),
  ];
  return (
    <>
      <ChoiceChips
        label={t('sharing.create.sourceGarden')}
        hint={sourceGardenId && t('sharing.create.sourceGardenHint')}
        choices={choices}
        value={sourceGardenId}
        onChange={onSelectGarden}
      />
      {hasNotes && (
        <Section>
          <Row
            role="checkbox"
            aria-checked={areNotesReadable}
            aria-label={t('sharing.create.readableNotes')}
            icon={areNotesReadable ? SquareCheck : Square}
            title={t('sharing.create.readableNotes')}
            subtitle={
              areNotesReadable
                ? t('sharing.create.notesReadable', {count: readableNoteCount})
                : t('sharing.create.notesPrivate')
            }
            onPress={onToggleNotes}
          />
        </Section>
      )}
    </>
  );
});
