import {v5} from 'uuid';

// Stored ids derive from this namespace and from serializeContent. If either
// changes, an import or a restore that is run again adds duplicates.
const ID_NAMESPACE = '6d656d6f-6e69-4761-8000-00000000c0de';

function serializeContent({kind, title, body, items}) {
  return JSON.stringify([
    kind,
    title,
    body,
    items.map(item => [item.text, item.checked]),
  ]);
}

/** Compares what the user wrote: kind, title, body, items and their checks. */
export function hasSameContent(firstNote, secondNote) {
  return serializeContent(firstNote) === serializeContent(secondNote);
}

/** Returns the same id on every phone for one `sourceKey` and content. */
export function deriveNoteId(sourceKey, note) {
  const name = `${sourceKey}\n${serializeContent(note)}`;
  return v5(new TextEncoder().encode(name), ID_NAMESPACE);
}
