/** One track, trip record or manifest, unpacked. A week of riding at a point a second fits, even as GPX. */
export const MAX_ENTRY_BYTES = 128 * 2 ** 20;
/** One of Strava's tables, unpacked, which is parsed all at once. Some 50,000 rides fit. */
export const MAX_TABLE_BYTES = 32 * 2 ** 20;
/** One photo, video or inner ZIP. These go to disk and are never held in memory. */
export const MAX_UNPACKED_FILE_BYTES = 16 * 2 ** 30;
/** All the entries of one import, those that are never opened included. */
export const MAX_ENTRIES = 200_000;
/** Garmin's export is ZIPs in a ZIP. A ZIP that holds itself must not go on for ever. */
export const MAX_ZIP_DEPTH = 2;
