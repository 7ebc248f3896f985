import {getEnv} from 'mobx-state-tree';
import {buildImportedNote} from '../../domain/imported_notes';
import {deriveNoteId} from '../../domain/note_content';
import {
  findExceededLimit,
  getNoteLabel,
  isActiveNote,
} from '../../domain/notes';
import {selectSampleNotes} from './backup_summary';

// These skip no note, so they are listed after the reasons that do.
const MINOR_REASONS = ['attachment', 'unsupportedType'];

function compareGroups(first, second) {
  return (
    MINOR_REASONS.indexOf(first.reason) - MINOR_REASONS.indexOf(second.reason)
  );
}

/** Sorts what was read into notes to add, duplicates and skipped files. */
export class ImportPlan {
  notesById = new Map();
  existingCount = 0;
  skippedNamesByReason = new Map();

  constructor(rootStore) {
    this.noteStore = rootStore.noteStore;
    this.generateId = getEnv(rootStore).generateId;
  }

  /** Newest first, which gives recent notes the tiles that are seen first. */
  listNotes() {
    return Array.from(this.notesById.values()).sort(
      (first, second) => second.updatedAt - first.updatedAt,
    );
  }

  /** `reason` is the code of a FileError, or 'attachment' or 'noteTooLong'. */
  skipFile(name, reason) {
    if (!this.skippedNamesByReason.has(reason)) {
      this.skippedNamesByReason.set(reason, []);
    }
    this.skippedNamesByReason.get(reason).push(name);
  }

  addNote(fileName, importedNote) {
    importedNote.attachmentNames.forEach(name =>
      this.skipFile(name, 'attachment'),
    );
    if (findExceededLimit(importedNote)) {
      this.skipFile(fileName, 'noteTooLong');
    } else if (getNoteLabel(importedNote) === '') {
      this.skipFile(fileName, 'empty');
    } else {
      this.addUnlessDuplicate(importedNote);
    }
  }

  addUnlessDuplicate(importedNote) {
    const id = deriveNoteId(importedNote.sourceKey, importedNote);
    if (this.notesById.has(id) || this.noteStore.getNote(id)) {
      this.existingCount += 1;
    } else {
      const note = buildImportedNote(id, importedNote, this.generateId);
      this.notesById.set(id, note);
    }
  }

  // An attachment that was picked beside its note is listed only once.
  listSkippedGroups() {
    const attachments = new Set(this.skippedNamesByReason.get('attachment'));
    return Array.from(this.skippedNamesByReason, ([reason, names]) => ({
      reason,
      names:
        reason === 'unsupportedType'
          ? names.filter(name => !attachments.has(name))
          : names,
    }))
      .filter(({names}) => names.length > 0)
      .sort(compareGroups);
  }

  buildSummary() {
    const notes = this.listNotes();
    const activeCount = notes.filter(isActiveNote).length;
    return {
      counts: {
        addedNotes: activeCount,
        trashedNotes: notes.length - activeCount,
        existingNotes: this.existingCount,
      },
      skippedGroups: this.listSkippedGroups(),
      sampleNotes: selectSampleNotes(notes),
    };
  }
}
