/** As in 2024-05-01T08:12:33Z, 2024-05-01_08-12 and 20240501081233. */
const TIME_AFTER_DATE =
  /((?:19|20)\d\d[-./_]?\d\d[-./_]?\d\d)[T_ -]?\d\d[-:._h]?\d\d(?:[-:._]?\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:?\d\d)?/g;
const CLOCK_TIME = /,? ?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m\b)?/gi;

/** Many recorders name a ride after its starting time, which would tell how long the way from the door took. */
export function sharedName(name: string): string {
  return name.replace(TIME_AFTER_DATE, '$1').replace(CLOCK_TIME, '').trim() || 'Ride';
}
