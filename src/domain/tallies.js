import {getItemKey} from './item_text.js';

/** Returns `{label, names}` for each option, in the survey's order. */
export function tallyVotes(options, answers) {
  const tallies = options.map(label => ({label, names: []}));
  answers.forEach(({name, optionIndex}) =>
    tallies[optionIndex].names.push(name),
  );
  return tallies;
}

/**
 * Returns `{label, names}` for each item, most requested first. Case and width
 * are ignored, and one answer counts once for an item.
 */
export function tallyItems(answers) {
  const talliesByKey = new Map();
  for (const {name, items} of answers) {
    const textsByKey = new Map(items.map(({text}) => [getItemKey(text), text]));
    for (const [key, label] of textsByKey) {
      if (!talliesByKey.has(key)) {
        talliesByKey.set(key, {label, names: []});
      }
      talliesByKey.get(key).names.push(name);
    }
  }
  return Array.from(talliesByKey.values()).sort(
    (first, second) => second.names.length - first.names.length,
  );
}

/** Returns how many people answered "yes" or "if need be" for a day. */
export function countAvailable({yes, maybe}) {
  return yes.length + maybe.length;
}

function compareDayTallies(first, second) {
  return (
    countAvailable(second) - countAvailable(first) ||
    second.yes.length - first.yes.length
  );
}

/**
 * Returns `{day, yes, maybe, no}` with the names behind each mark, best day
 * first: most people available, then most firm yeses, then earliest.
 */
export function tallyDays(days, answers) {
  const tallies = days.map(day => ({day, yes: [], maybe: [], no: []}));
  for (const {name, marks} of answers) {
    marks.forEach((mark, index) => tallies[index][mark].push(name));
  }
  return tallies.sort(compareDayTallies);
}

/** Returns those of tallyDays' `tallies` that tie for first and suit anyone. */
export function listBestDays(tallies) {
  return tallies.filter(
    tally =>
      countAvailable(tally) > 0 && compareDayTallies(tally, tallies[0]) === 0,
  );
}
