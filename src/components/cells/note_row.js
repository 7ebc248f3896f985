import {getAppearance} from '../../domain/appearance';
import {CreatureSprite} from '../sprites/creature_sprite';
import {getNoteName} from './note_labels';
import {Row} from './row';

/** A Row with a note's creature and name. */
export function NoteRow({note, ...props}) {
  return (
    <Row
      title={getNoteName(note)}
      picture={<CreatureSprite appearance={getAppearance(note)} size={48} />}
      numberOfLines={2}
      {...props}
    />
  );
}
