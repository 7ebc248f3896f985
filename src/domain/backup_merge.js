import {findAvailableName} from './garden_names.js';
import {isLaterStage} from './growth.js';
import {deriveNoteId, hasSameContent} from './note_content.js';
import {
  endVisit,
  findExceededLimit,
  getNoteLabel,
  getTrashExpiry,
  isActiveNote,
  isOnFirstVisit,
} from './notes.js';

/**
 * Returns `backupGarden` as it joins `localGardens`, which are in order. It
 * gets a name and an order of its own; if it is one of them, it keeps the name
 * given on the phone and becomes large enough for both.
 */
export function mergeGarden(localGardens, backupGarden) {
  const localGarden = localGardens.find(({id}) => id === backupGarden.id);
  const localNames = localGardens.map(garden => garden.name).filter(Boolean);
  const name = findAvailableName(backupGarden.name, localNames);
  if (!localGarden) {
    const isOrderTaken = localGardens.some(
      garden => garden.order === backupGarden.order,
    );
    const order = isOrderTaken
      ? localGardens.at(-1).order + 1
      : backupGarden.order;
    return {...backupGarden, name, order};
  }
  return {
    ...localGarden,
    name: localGarden.name || name,
    widthTiles: Math.max(localGarden.widthTiles, backupGarden.widthTiles),
    heightTiles: Math.max(localGarden.heightTiles, backupGarden.heightTiles),
  };
}

/**
 * Prepares a backed-up note that the phone does not have. If its time in the
 * trash ran out inside the file, that time starts again.
 */
export function prepareMissingNote(backupNote, now) {
  const note = isOnFirstVisit(backupNote) ? endVisit(backupNote) : backupNote;
  const hasExpired = !isActiveNote(note) && getTrashExpiry(note) <= now;
  return hasExpired ? {...note, deletedAt: now} : note;
}

function mergeGrowth(localNote, backupNote) {
  const {stage, species} = isLaterStage(backupNote.stage, localNote.stage)
    ? backupNote
    : localNote;
  const getMaximum = field => Math.max(localNote[field], backupNote[field]);
  return {
    stage,
    species,
    creationEditChars: localNote.creationEditChars,
    openCount: getMaximum('openCount'),
    editChars: getMaximum('editChars'),
    addedItemCount: getMaximum('addedItemCount'),
  };
}

// A restore never moves a note to the trash. It takes one out if the backup
// holds an edit that the phone lacked, which the trash would soon delete unseen.
function mergeDeletedAt(localNote, backupNote) {
  const isRevived =
    isActiveNote(backupNote) && backupNote.updatedAt > localNote.updatedAt;
  return isRevived ? null : localNote.deletedAt;
}

// The copy has no reminders, which would otherwise fire twice.
function buildOlderCopy(olderNote, mergedNote, formatCopyTitle, now) {
  const title = formatCopyTitle(olderNote.title || getNoteLabel(olderNote));
  const isActive = isActiveNote(olderNote) && isActiveNote(mergedNote);
  return endVisit({
    ...olderNote,
    id: deriveNoteId(`copy:${olderNote.id}`, olderNote),
    title: findExceededLimit({...olderNote, title}) ? olderNote.title : title,
    gardenId: mergedNote.gardenId,
    tileX: null,
    tileY: null,
    remindsOnStartDay: false,
    remindAt: null,
    placeId: null,
    outfitId: null,
    isPinned: false,
    deletedAt: isActive ? null : now,
  });
}

/**
 * Merges two records of one note. The one edited last wins, or the phone's on
 * a tie. The creature keeps its tile, its crown and the further growth. The
 * phone's also wins while `isOpen`: its editor would overwrite any other text.
 * @returns {{mergedNote: object, olderCopy: ?object}} `olderCopy` holds the
 *   content that lost, if it differs.
 */
export function mergeNotes(
  localNote,
  backupNote,
  {formatCopyTitle, isOpen, now},
) {
  const [newerNote, olderNote] =
    backupNote.updatedAt > localNote.updatedAt && !isOpen
      ? [backupNote, localNote]
      : [localNote, backupNote];
  const mergedNote = {
    ...newerNote,
    ...mergeGrowth(localNote, backupNote),
    gardenId: localNote.gardenId,
    tileX: localNote.tileX,
    tileY: localNote.tileY,
    outfitId: localNote.outfitId,
    deletedAt: mergeDeletedAt(localNote, backupNote),
  };
  const needsCopy =
    !hasSameContent(olderNote, newerNote) && getNoteLabel(olderNote) !== '';
  return {
    mergedNote,
    olderCopy: needsCopy
      ? buildOlderCopy(olderNote, mergedNote, formatCopyTitle, now)
      : null,
  };
}
