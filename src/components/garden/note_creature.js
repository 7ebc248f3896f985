import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {getAppearance} from '../../domain/appearance';
import {formatDayRange} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {describeCreature, getNoteName} from '../cells/note_text';
import {TILE_SIZE} from './map_camera';
import {MapCreature} from './map_creature';
import {Sign} from './sign';

const DateSign = observer(function DateSign({note}) {
  const hasRoomBeside = useStore().gardenStore.isTileFree({
    ...note,
    tileX: note.tileX + 1,
  });
  return (
    <Sign
      text={formatDayRange(note.dateStart, note.dateEnd)}
      style={hasRoomBeside ? styles.signBeside : styles.signBehind}
    />
  );
});

/** The MapCreature of `note`, with its name and its date sign. */
export function NoteCreature({note, ...props}) {
  return (
    <>
      {note.dateStart && <DateSign note={note} />}
      <MapCreature
        appearance={getAppearance(note)}
        name={getNoteName(note)}
        label={describeCreature(note)}
        seed={note.id}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  signBeside: {
    position: 'absolute',
    left: TILE_SIZE - 10,
    bottom: 18,
    width: TILE_SIZE + 10,
  },
  signBehind: {
    position: 'absolute',
    left: -5,
    bottom: TILE_SIZE - 20,
    width: TILE_SIZE + 10,
  },
});
