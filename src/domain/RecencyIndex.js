function compareNewestFirst(first, second) {
  return second.updatedAt - first.updatedAt || (first.id < second.id ? 1 : -1);
}

/** Keeps notes ordered by `updatedAt`, sorting only those that changed. */
export class RecencyIndex {
  sortedNotes = [];
  changesById = new Map();

  /** Records the new value of a note; a null `note` takes it out. */
  recordChange(noteId, note) {
    this.changesById.set(noteId, note);
  }

  /** Returns the notes newest first: the same array until one changes. */
  listNotes() {
    if (this.changesById.size > 0) {
      this.sortedNotes = this.mergeChanges();
      this.changesById.clear();
    }
    return this.sortedNotes;
  }

  mergeChanges() {
    const changedNotes = Array.from(this.changesById.values())
      .filter(Boolean)
      .sort(compareNewestFirst);
    const mergedNotes = [];
    let index = 0;
    for (const note of this.sortedNotes) {
      if (this.changesById.has(note.id)) {
        continue;
      }
      while (
        index < changedNotes.length &&
        compareNewestFirst(changedNotes[index], note) < 0
      ) {
        mergedNotes.push(changedNotes[index]);
        index += 1;
      }
      mergedNotes.push(note);
    }
    return mergedNotes.concat(changedNotes.slice(index));
  }
}
