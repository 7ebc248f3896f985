import {randomUUID} from 'node:crypto';
import {buildNote, endVisit} from '../src/domain/notes';

/**
 * Returns a note whose first visit is over. With `items`, which are strings or
 * partial items, it is a list.
 */
export function buildTestNote({items, ...fields} = {}) {
  const note = buildNote({
    id: randomUUID(),
    kind: items ? 'list' : 'text',
    createdAt: Date.now(),
    items: (items ?? []).map(item => ({
      id: randomUUID(),
      checked: false,
      ...(typeof item === 'string' ? {text: item} : item),
    })),
    ...fields,
  });
  return {...endVisit(note), ...fields};
}
