import {observer} from 'mobx-react';
import {getAppearance} from '../../domain/appearance';
import {useStore} from '../../stores/context';
import {describeCreature, getNoteName} from '../cells/note_labels';
import {DateSign} from './date_sign';
import {MapCreature} from './map_creature';

/** The MapCreature of `note`, with its name and its date sign. */
export const NoteCreature = observer(function NoteCreature({note, ...props}) {
  const {gardenStore} = useStore();
  const {dateStart, dateEnd, gardenId, tileX, tileY} = note;
  return (
    <>
      <MapCreature
        appearance={getAppearance(note)}
        name={getNoteName(note)}
        label={describeCreature(note)}
        seed={note.id}
        {...props}
      />
      {dateStart && (
        <DateSign
          dateStart={dateStart}
          dateEnd={dateEnd}
          hasRoomBeside={gardenStore.isTileFree({
            gardenId,
            tileX: tileX + 1,
            tileY,
          })}
        />
      )}
    </>
  );
});
