import {observer} from 'mobx-react';
import {View} from 'react-native';
import {getAppearance} from '../../domain/appearance';
import {useStore} from '../../stores/context';
import {describeCreature} from '../cells/note_labels';
import {CreatureSprite} from '../sprites/creature_sprite';
import {useComputed} from './use_computed';

// The height of the navigation bar on iOS.
const CREATURE_SIZE = 44;

/** The creature as the visit found it: growth shows back in the garden. */
export const HeaderCreature = observer(function HeaderCreature({noteId}) {
  const {noteStore} = useStore();
  const note = noteStore.getSettledNote(noteId);
  const outfitId = useComputed(() => noteStore.getNote(noteId)?.outfitId);
  return note ? (
    <View accessible role="img" aria-label={describeCreature(note)}>
      <CreatureSprite
        appearance={{...getAppearance(note), outfitId}}
        size={CREATURE_SIZE}
      />
    </View>
  ) : null;
});
