import {buildSearchText, normalizeSearchText} from './search_text.js';

const MAX_MATCH_COUNT = 50;

// Normalizing this much text takes a fraction of a frame on a phone.
const CHUNK_CHARACTER_COUNT = 20_000;

/** Caches the normalized text of note records, a bounded chunk at a time. */
export class SearchIndex {
  // Records are immutable, so an entry can never be stale.
  textsByNote = new WeakMap();

  /** Indexes one chunk of `notes` from `startIndex`; returns the next index. */
  indexChunk(notes, startIndex) {
    let index = startIndex;
    let characterCount = 0;
    while (index < notes.length && characterCount < CHUNK_CHARACTER_COUNT) {
      if (!this.textsByNote.has(notes[index])) {
        const text = buildSearchText(notes[index]);
        this.textsByNote.set(notes[index], text);
        characterCount += text.length;
      }
      index += 1;
    }
    return index;
  }

  /**
   * Returns the first matches for `query` in `notes`. It indexes one chunk at
   * most; `isComplete` is false if it then reached a note that is not indexed.
   */
  findMatches(notes, query) {
    const normalizedQuery = normalizeSearchText(query);
    const matches = [];
    let hasIndexedChunk = false;
    for (let index = 0; normalizedQuery && index < notes.length; index += 1) {
      let text = this.textsByNote.get(notes[index]);
      if (text === undefined) {
        if (hasIndexedChunk) {
          return {matches, hasMore: false, isComplete: false};
        }
        this.indexChunk(notes, index);
        hasIndexedChunk = true;
        text = this.textsByNote.get(notes[index]);
      }
      if (text.includes(normalizedQuery)) {
        if (matches.length === MAX_MATCH_COUNT) {
          return {matches, hasMore: true, isComplete: true};
        }
        matches.push(notes[index]);
      }
    }
    return {matches, hasMore: false, isComplete: true};
  }
}
