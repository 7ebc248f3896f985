import {v5} from 'uuid';
import {HOME_GARDEN_ID} from '../src/domain/gardens';
import {applyGrowth} from '../src/domain/growth';
import {hashString} from '../src/domain/hash';
import {buildNote, endVisit} from '../src/domain/notes';
import {SAMPLE_TEXTS} from './sample_text';

const MEAN_BODY_LENGTH = 300;
const NOTE_INTERVAL_MS = 5 * 60 * 60 * 1000;

/** Returns a seeded function that gives integers from 0 to `bound` - 1. */
function createRandom(seed) {
  let drawCount = 0;
  return bound => {
    drawCount += 1;
    return hashString(`${seed}:${drawCount}`) % bound;
  };
}

function buildContent(noteId, drawInteger) {
  const pickValue = values => values[drawInteger(values.length)];
  const texts = pickValue(SAMPLE_TEXTS);
  if (drawInteger(4) === 0) {
    const firstIndex = drawInteger(texts.items.length);
    const items = Array.from({length: 3 + drawInteger(11)}, (_, index) => ({
      id: `${noteId.slice(0, -2)}${10 + index}`,
      text: texts.items[(firstIndex + index) % texts.items.length],
      checked: drawInteger(3) === 0,
    }));
    return {kind: 'list', title: pickValue(texts.listTitles), items};
  }
  const bodyLength = 1 + drawInteger(2 * MEAN_BODY_LENGTH);
  let body = '';
  while (body.length < bodyLength) {
    body += pickValue(texts.sentences) + pickValue([texts.separator, '\n']);
  }
  return {kind: 'text', title: pickValue(texts.titles), body: body.trim()};
}

/** Returns `count` English and Japanese notes, the same for each `seed`. */
function buildSampleNotes(count, seed = 'sample') {
  return Array.from({length: count}, (_, index) => {
    const id = v5(`${seed}:${index}`, HOME_GARDEN_ID);
    const drawInteger = createRandom(id);
    const createdAt = Date.now() - index * NOTE_INTERVAL_MS;
    const note = buildNote({id, createdAt, ...buildContent(id, drawInteger)});
    // A species is fixed at hatching, when most of a note is not yet written.
    const hatchingBody = note.body.slice(0, 2 ** drawInteger(10));
    const grownNote = applyGrowth({
      ...endVisit({...note, body: hatchingBody}),
      openCount: drawInteger(8),
      editChars: note.editChars + (drawInteger(6) === 0 ? 1500 : 0),
    });
    return {...grownNote, body: note.body};
  });
}

/** Adds the first `count` sample notes, leaving those already there. */
export function addSampleNotes(store, count, seed) {
  buildSampleNotes(count, seed)
    .filter(note => !store.noteStore.getNote(note.id))
    .forEach(note => store.noteStore.admitNote(note));
  return store.flushWrites();
}
