import {isActiveNote} from '../../domain/notes';

const SAMPLE_NOTE_COUNT = 3;

/** Returns the few notes whose creatures stand for all of `notes`. */
export function selectSampleNotes(notes) {
  return notes.filter(isActiveNote).slice(0, SAMPLE_NOTE_COUNT);
}

/** Returns what the screens show of a backup. */
export function summarizeBackup({createdAt, collections, photoCount}) {
  const {notes, gardens, placements, staples, places} = collections;
  const activeNoteCount = notes.filter(isActiveNote).length;
  return {
    createdAt,
    sampleNotes: selectSampleNotes(notes),
    counts: {
      notes: activeNoteCount,
      trashedNotes: notes.length - activeNoteCount,
      gardens: gardens.length,
      placements: placements.length,
      photos: photoCount,
      staples: staples.length,
      places: places.length,
    },
  };
}
