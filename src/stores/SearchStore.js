import {createAtom, reaction} from 'mobx';
import {addDisposer, getRoot, types} from 'mobx-state-tree';
import {SearchIndex} from '../domain/SearchIndex';

/** Searches the notes, and builds its index between frames. */
export const SearchStore = types.model('SearchStore').extend(self => {
  const searchIndex = new SearchIndex();
  const progressAtom = createAtom('indexProgress');
  let chunkTimer = null;

  function scheduleChunk(notes, startIndex) {
    clearTimeout(chunkTimer);
    if (startIndex < notes.length) {
      chunkTimer = setTimeout(() => {
        scheduleChunk(notes, searchIndex.indexChunk(notes, startIndex));
        progressAtom.reportChanged();
      });
    }
  }

  return {
    views: {
      /** An observer of an incomplete result runs again after each chunk. */
      findMatches(query) {
        const {activeNotes} = getRoot(self).noteStore;
        const result = searchIndex.findMatches(activeNotes, query);
        if (!result.isComplete) {
          progressAtom.reportObserved();
        }
        return result;
      },
    },
    actions: {
      /** Keeps the index current until the returned function is called. */
      startIndexing() {
        const disposeReaction = reaction(
          () => getRoot(self).noteStore.activeNotes,
          notes => scheduleChunk(notes, 0),
          {fireImmediately: true},
        );
        return addDisposer(self, () => {
          disposeReaction();
          clearTimeout(chunkTimer);
        });
      },
    },
  };
});
