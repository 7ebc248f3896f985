import {t} from '../../../i18n';
import {NoteCard} from '../../sharing/creature_card';
import {Sheet} from '../sheet';

export function SharedNoteSheet({payload: {note, appearance}}) {
  return (
    <Sheet title={t('sharing.garden.note')}>
      <NoteCard note={note} appearance={appearance} />
    </Sheet>
  );
}
