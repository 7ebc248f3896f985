function compareNewestFirst(first, second) {
  if (first.updatedAt !== second.updatedAt || first.id === second.id) {
    return second.updatedAt - first.updatedAt;
  }
  return first.id < second.id ? 1 : -1;
}

/** Returns the index that `note` has, or would have, in `sortedNotes`. */
function findSortedIndex(sortedNotes, note) {
  let low = 0;
  let high = sortedNotes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareNewestFirst(sortedNotes[middle], note) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns `sortedNotes` with each of `notes` inserted, or else removed. */
function spliceNotes(sortedNotes, notes, {isRemoval}) {
  const slices = [];
  let startIndex = 0;
  for (const note of notes.sort(compareNewestFirst)) {
    const index = findSortedIndex(sortedNotes, note);
    slices.push(sortedNotes.slice(startIndex, index), isRemoval ? [] : note);
    startIndex = isRemoval ? index + 1 : index;
  }
  return slices.flat().concat(sortedNotes.slice(startIndex));
}

/** Keeps notes ordered by `updatedAt`, comparing only those that changed. */
export class RecencyIndex {
  sortedNotes = [];
  sortedNotesById = new Map();
  changesById = new Map();

  /** Records the new value of a note; a null `note` takes it out. */
  recordChange(noteId, note) {
    this.changesById.set(noteId, note);
  }

  /** Returns the notes newest first: the same array until one changes. */
  listNotes() {
    if (this.changesById.size > 0) {
      this.applyChanges();
    }
    return this.sortedNotes;
  }

  applyChanges() {
    const removedNotes = [];
    const addedNotes = [];
    this.changesById.forEach((note, noteId) => {
      if (this.sortedNotesById.has(noteId)) {
        removedNotes.push(this.sortedNotesById.get(noteId));
        this.sortedNotesById.delete(noteId);
      }
      if (note) {
        addedNotes.push(note);
        this.sortedNotesById.set(noteId, note);
      }
    });
    this.changesById.clear();
    const keptNotes = spliceNotes(this.sortedNotes, removedNotes, {
      isRemoval: true,
    });
    this.sortedNotes = spliceNotes(keptNotes, addedNotes, {isRemoval: false});
  }
}
