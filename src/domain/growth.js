import {selectSpecies} from './species.js';

export const STAGES = ['egg', 'hatchling', 'grown', 'elder'];

const HATCH_OPEN_COUNT = 2;
const HATCH_EDIT_CHARS = 20;
const GROWN_EDIT_CHARS = 300;
const GROWN_ITEM_COUNT = 10;
const ELDER_EDIT_CHARS = 1500;
const ELDER_ITEM_COUNT = 40;

export function isLaterStage(stage, otherStage) {
  return STAGES.indexOf(stage) > STAGES.indexOf(otherStage);
}

function canHatch({creationEditChars, editChars, openCount}) {
  return (
    creationEditChars !== null &&
    (openCount >= HATCH_OPEN_COUNT ||
      editChars - creationEditChars >= HATCH_EDIT_CHARS)
  );
}

function canBecomeGrown({kind, addedItemCount, editChars}) {
  return kind === 'list'
    ? addedItemCount >= GROWN_ITEM_COUNT
    : editChars >= GROWN_EDIT_CHARS;
}

function canBecomeElder({addedItemCount, editChars}) {
  return editChars >= ELDER_EDIT_CHARS || addedItemCount >= ELDER_ITEM_COUNT;
}

/** Advances `note` through every stage that its counters have reached. */
export function applyGrowth(note) {
  let {stage, species} = note;
  if (stage === 'egg' && canHatch(note)) {
    stage = 'hatchling';
    species = selectSpecies(note);
  }
  if (stage === 'hatchling' && canBecomeGrown(note)) {
    stage = 'grown';
  }
  if (stage === 'grown' && canBecomeElder(note)) {
    stage = 'elder';
  }
  return stage === note.stage ? note : {...note, stage, species};
}
