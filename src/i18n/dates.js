import moment from 'moment';

/** Returns a short form of a day, or of a range if `endDay` is given. */
export function formatDayRange(startDay, endDay) {
  return [startDay, endDay]
    .filter(Boolean)
    .map(day => moment(day).format('l'))
    .join('–');
}
