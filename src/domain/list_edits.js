// Each function returns a new array and shares the items that did not change.

export function isBlankItem(item) {
  return item.text.trim() === '';
}

export function updateItem(items, itemId, fields) {
  return items.map(item => (item.id === itemId ? {...item, ...fields} : item));
}

export function setItemsChecked(items, itemIds, checked) {
  return items.map(item => (itemIds.has(item.id) ? {...item, checked} : item));
}

export function insertItems(items, index, newItems) {
  return items.slice(0, index).concat(newItems, items.slice(index));
}

/** Adds `newItems` above the run of checked items that ends the list. */
export function appendItems(items, newItems) {
  const index = items.findLastIndex(item => !item.checked) + 1;
  return insertItems(items, index, newItems);
}

export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return insertItems(otherItems, toIndex, [items[fromIndex]]);
}

export function sortCheckedLast(items) {
  return [
    ...items.filter(item => !item.checked),
    ...items.filter(item => item.checked),
  ];
}

/**
 * Undoes the removal of `removedIds` from `previousItems` and keeps every
 * change that `items` has had since. Each item returns after the nearest of
 * its former predecessors that is still there.
 */
export function restoreItems(items, previousItems, removedIds) {
  const leadingItems = [];
  const followersById = new Map(items.map(item => [item.id, []]));
  let followers = leadingItems;
  for (const item of previousItems) {
    if (followersById.has(item.id)) {
      followers = followersById.get(item.id);
    } else if (removedIds.has(item.id)) {
      followers.push(item);
    }
  }
  return leadingItems.concat(
    items.flatMap(item => [item, ...followersById.get(item.id)]),
  );
}
