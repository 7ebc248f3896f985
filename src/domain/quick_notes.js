const MAX_PINNED_COUNT = 20;
const RECENT_COUNT = 4;

/**
 * Picks from `notes`, which are newest first: the pinned ones, then the newest
 * list however old it is, then the most recent.
 */
export function selectQuickNotes(notes) {
  const pinnedNotes = notes.filter(note => note.isPinned);
  const newestList = notes.find(note => note.kind === 'list');
  return Array.from(
    new Set([
      ...pinnedNotes.slice(0, MAX_PINNED_COUNT),
      ...(newestList ? [newestList] : []),
      ...notes.slice(0, RECENT_COUNT),
    ]),
  );
}
