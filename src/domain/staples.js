export const MAX_STAPLE_LENGTH = 200;
const STAPLE_OFFER_DAY_COUNT = 3;

/** Orders staples by `useCount`, highest first, and then by text. */
export function compareStaples(first, second) {
  return (
    second.useCount - first.useCount || first.text.localeCompare(second.text)
  );
}

/** Adds `day` to the distinct days on which an item was checked off. */
export function addCheckedDay(days, day) {
  return days.includes(day) || days.length >= STAPLE_OFFER_DAY_COUNT
    ? days
    : [...days, day];
}

export function isStapleCandidate({days, isDeclined}) {
  return days.length >= STAPLE_OFFER_DAY_COUNT && !isDeclined;
}
