import {observer} from 'mobx-react';
import {getAppearance} from '../../../domain/appearance';
import {CROWN_IDS} from '../../../domain/decor_items';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {getNoteName} from '../../cells/note_labels';
import {Section} from '../../cells/section';
import {Bounce} from '../../decor/bounce';
import {ChoiceRow} from '../../decor/choice_row';
import {GrassBackdrop} from '../../decor/grass_backdrop';
import {getItemName} from '../../decor/placement_text';
import {CreatureSprite} from '../../sprites/creature_sprite';
import {Sheet} from '../sheet';

const CrownChoices = observer(function CrownChoices({note}) {
  const {decorStore, noteStore, shopStore} = useStore();
  const crownIds = CROWN_IDS.filter(
    crownId => shopStore.isOwned(crownId) || crownId === note.outfitId,
  );

  function describeWearer(crownId) {
    const wearer = decorStore.findWearer(crownId);
    return wearer && wearer.id !== note.id
      ? t('decor.crowns.wornBy', {name: getNoteName(wearer)})
      : null;
  }

  return (
    <>
      <GrassBackdrop>
        <Bounce trigger={note.outfitId}>
          <CreatureSprite appearance={getAppearance(note)} size={136} />
        </Bounce>
      </GrassBackdrop>
      <Section>
        <ChoiceRow
          title={t('decor.crowns.none')}
          isSelected={!note.outfitId}
          onPress={() => noteStore.updateNote(note.id, {outfitId: null})}
        />
        {crownIds.map(crownId => (
          <ChoiceRow
            key={crownId}
            title={getItemName(crownId)}
            subtitle={describeWearer(crownId)}
            isSelected={crownId === note.outfitId}
            onPress={() => decorStore.equipCrown(note.id, crownId)}
          />
        ))}
      </Section>
    </>
  );
});

export const CrownsSheet = observer(function CrownsSheet({payload}) {
  const note = useStore().noteStore.getNote(payload.noteId);
  return (
    <Sheet title={t('decor.crowns.choose')}>
      {note && <CrownChoices note={note} />}
    </Sheet>
  );
});
