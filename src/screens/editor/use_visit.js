import {useEffect, useState} from 'react';
import {isOnFirstVisit} from '../../domain/notes';
import {useStore} from '../../stores/context';
import {ListEditor} from '../../stores/ListEditor';

/**
 * Keeps a note open while the caller is mounted. Returns null until the visit
 * has started, and then `{isFirstVisit, listEditor}`; a text note has no
 * `listEditor`.
 */
export function useVisit(noteId) {
  const store = useStore();
  const [visit, setVisit] = useState(null);

  useEffect(() => {
    const {noteStore} = store;
    const note = noteStore.getNote(noteId);
    const listEditor =
      note.kind === 'list' ? new ListEditor(store, noteId) : null;
    noteStore.openNote(noteId);
    listEditor?.startVisit();
    setVisit({isFirstVisit: isOnFirstVisit(note), listEditor});
    return () => {
      listEditor?.endVisit();
      noteStore.closeNote(noteId);
    };
  }, [noteId, store]);

  return visit;
}
