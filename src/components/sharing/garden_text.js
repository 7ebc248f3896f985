import {listMarkedRanges} from '../../domain/answers';
import {getDayDifference, getLocalDay} from '../../domain/dates';
import {HOUR_MS, MINUTE_MS} from '../../domain/durations';
import {
  countAvailable,
  tallyDays,
  tallyItems,
  tallyVotes,
} from '../../domain/tallies';
import {t} from '../../i18n';
import {formatDay, formatDayRange} from '../../i18n/dates';

export function joinTexts(texts) {
  return texts.join(t('sharing.separator'));
}

function addLabel(label, value) {
  return `${label}${t('sharing.colon')}${value}`;
}

export function describeAppearance({species, stage}) {
  return t(stage === 'egg' ? 'art.stages.egg' : `art.species.${species}`);
}

/** Returns "12 days left", or "Closed". */
export function describeCountdown(garden, sharingStore) {
  if (sharingStore.isClosed(garden)) {
    return t('sharing.countdown.closed');
  }
  const remainingMs = sharingStore.getRemainingMs(garden);
  if (remainingMs < HOUR_MS) {
    const count = Math.ceil(remainingMs / MINUTE_MS);
    return t('sharing.countdown.minutes', {count});
  }
  if (remainingMs < 24 * HOUR_MS) {
    const count = Math.floor(remainingMs / HOUR_MS);
    return t('sharing.countdown.hours', {count});
  }
  const count = getDayDifference(
    getLocalDay(garden.expiresAt - remainingMs),
    getLocalDay(garden.expiresAt),
  );
  return t('sharing.countdown.days', {count});
}

export function describeMark(mark) {
  return t(`sharing.marks.${mark}`);
}

/** Returns a line such as "Yes: Aki, Ben" for each mark that has texts. */
export function describeMarks(textsByMark) {
  return Object.entries(textsByMark)
    .filter(([, texts]) => texts.length > 0)
    .map(([mark, texts]) => addLabel(describeMark(mark), joinTexts(texts)))
    .join('\n');
}

// Both ends take the format of the single days that are listed beside them.
function formatRange({startDay, endDay}) {
  const [start, end] = [startDay, endDay].map(day => formatDayRange(day));
  return startDay === endDay ? start : t('sharing.range', {start, end});
}

function describeAvailability({days}, {marks}) {
  const listMarkedDays = mark =>
    listMarkedRanges(days, marks, mark).map(formatRange);
  return (
    describeMarks({
      yes: listMarkedDays('yes'),
      maybe: listMarkedDays('maybe'),
    }) || t('sharing.answer.noDays')
  );
}

const ANSWER_FORMATTERS = {
  note: (survey, {text}) => text,
  list: (survey, {items}) => joinTexts(items.map(item => item.text)),
  vote: ({options}, {optionIndex}) => options[optionIndex],
  datepick: describeAvailability,
};

function appendComment(text, {comment}) {
  return comment ? `${text}\n${t('sharing.quoted', {text: comment})}` : text;
}

/** Returns an answer and its comment, without its author's name. */
export function describeAnswer(survey, answer) {
  return appendComment(ANSWER_FORMATTERS[survey.type](survey, answer), answer);
}

/** Like describeAnswer, but counts a date pick's days in place of naming them. */
export function summarizeAnswer(survey, answer) {
  if (survey.type !== 'datepick') {
    return describeAnswer(survey, answer);
  }
  const count = answer.marks.filter(mark => mark !== 'no').length;
  return appendComment(t('sharing.results.freeDays', {count}), answer);
}

export function describeDayCounts({yes, maybe}) {
  const key = maybe.length > 0 ? 'dayCounts' : 'yesCount';
  return t(`sharing.results.${key}`, {
    yesCount: yes.length,
    maybeCount: maybe.length,
  });
}

function formatTally({label, names}) {
  return addLabel(label, names.length);
}

const TALLY_FORMATTERS = {
  note: () => [],
  list: (survey, answers) => tallyItems(answers).map(formatTally),
  vote: ({options}, answers) => tallyVotes(options, answers).map(formatTally),
  datepick: ({days}, answers) =>
    tallyDays(days, answers)
      .filter(tally => countAvailable(tally) > 0)
      .map(tally => addLabel(formatDay(tally.day), describeDayCounts(tally))),
};

/** Returns the tallies and every answer as the body of a note. */
export function formatResults(survey, answers) {
  const summary = [
    t('sharing.results.answerCount', {count: answers.length}),
    ...TALLY_FORMATTERS[survey.type](survey, answers),
  ];
  return [
    summary.join('\n'),
    ...answers.map(
      answer => `${answer.name}\n${describeAnswer(survey, answer)}`,
    ),
  ].join('\n\n');
}
