export const TOKYO = 'Asia/Tokyo';
export const LOS_ANGELES = 'America/Los_Angeles';
export const AUCKLAND = 'Pacific/Auckland';

/** Returns the instant of a local `YYYY-MM-DD HH:mm`, with optional seconds. */
export function parseInstant(localText) {
  return new Date(localText.replace(' ', 'T')).getTime();
}

/** Fixes `Date.now()` at a local `YYYY-MM-DD HH:mm`, and fires no timer. */
export function setClock(localText) {
  const instant = parseInstant(localText);
  jest.spyOn(Date, 'now').mockReturnValue(instant);
}

/** Like setClock, and timers then run only when the test advances them. */
export function stopClock(localText) {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
  setClock(localText);
}

/** Repeats `defineTests` in three zones; the file needs TimeZoneEnvironment. */
export function describeInTimeZones(defineTests) {
  describe.each([TOKYO, LOS_ANGELES, AUCKLAND])('in %s', timeZone => {
    beforeEach(() => global.setTimeZone(timeZone));
    defineTests();
  });
}
