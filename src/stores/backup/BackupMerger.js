import {compareStructural} from 'mobx';
import {
  mergeGarden,
  mergeNotes,
  prepareMissingNote,
} from '../../domain/backup_merge';
import {HOME_GARDEN_ID} from '../../domain/gardens';
import {isActiveNote} from '../../domain/notes';
import {t} from '../../i18n';

function formatCopyTitle(name) {
  return t('backup.olderCopyTitle', {name});
}

/**
 * Merges a backup's collections into the stores, one record at a time. Each
 * write leaves a consistent state, and a repeated one changes nothing, so an
 * interrupted restore is completed by running it again.
 */
export class BackupMerger {
  counts = {
    addedNotes: 0,
    updatedNotes: 0,
    olderCopies: 0,
    existingNotes: 0,
    trashedNotes: 0,
  };
  lostPlaceCount = 0;

  constructor(rootStore) {
    this.rootStore = rootStore;
  }

  /** Returns the writes, as functions to call in order. */
  listWrites({gardens, placements, places, staples, metSpecies, notes}) {
    const noteIds = new Set(notes.map(note => note.id));
    const occupantWrites = [
      ...placements.map(placement => ({
        mayNeedTile: this.isTileTaken(placement),
        applyWrite: () => this.mergePlacement(placement, noteIds),
      })),
      ...notes.map(note => ({
        mayNeedTile: this.isTileTaken(note) || this.hasNote(note),
        applyWrite: () => this.mergeNote(note),
      })),
    ];
    // Whatever needs a new tile goes last. Otherwise it would take the tile of
    // a later record, which would displace the next one in turn.
    const orderedWrites = [
      ...occupantWrites.filter(write => !write.mayNeedTile),
      ...occupantWrites.filter(write => write.mayNeedTile),
    ];
    return [
      ...gardens.map(garden => () => this.mergeGarden(garden)),
      () => this.deleteUnusedHomeGarden(gardens),
      ...places.map(place => () => this.mergePlace(place)),
      ...staples.map(staple => () => this.mergeStaple(staple)),
      ...metSpecies.map(entry => () => this.mergeMetSpecies(entry)),
      ...orderedWrites.map(write => write.applyWrite),
    ];
  }

  hasNote({id}) {
    return this.rootStore.noteStore.getNote(id) !== undefined;
  }

  isTileTaken(position) {
    const {gardenStore} = this.rootStore;
    return Boolean(
      gardenStore.getNoteIdAt(position) ?? gardenStore.getPlacementAt(position),
    );
  }

  mergeGarden(garden) {
    const {gardenStore} = this.rootStore;
    const localGarden = gardenStore.gardens.get(garden.id);
    const mergedGarden = mergeGarden(gardenStore.sortedGardens, garden);
    if (!compareStructural(mergedGarden, localGarden)) {
      gardenStore.putGarden(mergedGarden);
    }
  }

  /** A new install has a first garden, which the backup's owner may have removed. */
  deleteUnusedHomeGarden(backupGardens) {
    const {gardenStore, noteStore} = this.rootStore;
    const isNewInstall =
      noteStore.notes.size === 0 &&
      gardenStore.placements.size === 0 &&
      gardenStore.gardens.get(HOME_GARDEN_ID)?.name === '';
    const wasRemoved =
      backupGardens.length > 0 &&
      backupGardens.every(garden => garden.id !== HOME_GARDEN_ID);
    if (isNewInstall && wasRemoved) {
      gardenStore.deleteEmptyGarden(HOME_GARDEN_ID);
    }
  }

  mergePlace(place) {
    const {placeStore} = this.rootStore;
    if (!placeStore.places.has(place.id)) {
      placeStore.putPlace(place);
    }
  }

  mergeStaple(staple) {
    this.rootStore.stapleStore.admitStaple(staple);
  }

  mergeMetSpecies(entry) {
    this.rootStore.fieldGuideStore.admitEntry(entry);
  }

  // A note written since the backup yields its tile, which keeps a fence whole.
  mergePlacement(placement, backupNoteIds) {
    const {gardenStore, noteStore} = this.rootStore;
    if (gardenStore.placements.has(placement.id)) {
      return;
    }
    const occupantId = gardenStore.getNoteIdAt(placement);
    if (occupantId && !backupNoteIds.has(occupantId)) {
      const occupant = noteStore.getNote(occupantId);
      noteStore.admitNote({...occupant, tileX: null, tileY: null});
    }
    gardenStore.putPlacement({
      ...placement,
      ...gardenStore.allocateTile(placement),
    });
  }

  mergeNote(backupNote) {
    const localNote = this.rootStore.noteStore.getNote(backupNote.id);
    if (localNote) {
      this.updateNote(localNote, backupNote);
    } else {
      this.addNote(prepareMissingNote(backupNote, Date.now()));
    }
  }

  /** Returns `crownId` if no creature outside the trash wears it, else null. */
  claimCrown(crownId) {
    const {decorStore} = this.rootStore;
    if (crownId === null || decorStore.findWearer(crownId)) {
      return null;
    }
    decorStore.unequipCrown(crownId);
    return crownId;
  }

  addNote(note) {
    this.admitNote({...note, outfitId: this.claimCrown(note.outfitId)});
    this.countNote(note, 'addedNotes');
  }

  updateNote(localNote, backupNote) {
    const {noteStore} = this.rootStore;
    const {mergedNote, olderCopy} = mergeNotes(localNote, backupNote, {
      formatCopyTitle,
      isOpen: noteStore.getSettledNote(localNote.id) !== localNote,
      now: Date.now(),
    });
    // The copy is queued first: it must be stored before its text is replaced.
    if (olderCopy && !this.hasNote(olderCopy)) {
      this.admitNote(olderCopy);
      this.counts.olderCopies += 1;
    }
    const isChanged = !compareStructural(mergedNote, localNote);
    if (isChanged) {
      this.admitNote(mergedNote);
    }
    this.countNote(mergedNote, isChanged ? 'updatedNotes' : 'existingNotes');
  }

  admitNote(note) {
    if (this.rootStore.noteStore.admitNote(note).hasLostPlace) {
      this.lostPlaceCount += 1;
    }
  }

  countNote(note, countName) {
    this.counts[isActiveNote(note) ? countName : 'trashedNotes'] += 1;
  }
}
