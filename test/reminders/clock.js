export const TOKYO = 'Asia/Tokyo';
export const LOS_ANGELES = 'America/Los_Angeles';
export const AUCKLAND = 'Pacific/Auckland';

/** Returns the instant of a local `YYYY-MM-DD HH:mm`, with optional seconds. */
export function parseInstant(localText) {
  return new Date(localText.replace(' ', 'T')).getTime();
}

/** Stops `Date.now()` at a local `YYYY-MM-DD HH:mm`. Timers keep running. */
export function setClock(localText) {
  const instant = parseInstant(localText);
  jest.spyOn(Date, 'now').mockReturnValue(instant);
}

/** Repeats `defineTests` in three zones; the file needs TimeZoneEnvironment. */
export function describeInTimeZones(defineTests) {
  describe.each([TOKYO, LOS_ANGELES, AUCKLAND])('in %s', timeZone => {
    beforeEach(() => global.setTimeZone(timeZone));
    defineTests();
  });
}
