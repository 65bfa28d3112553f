import type { FileFault } from '@bike/core/formats/file-error';
import { problemOf } from '@bike/logbook/errors';
import type { Remark } from '@bike/logbook/import/bulk/remarks';
import type { Problem } from '@bike/logbook/problems';
import { explain, PROBLEMS } from './explain.ts';
import { i18n } from './i18n.ts';
import { word, type Wording } from './wording.ts';

const FILE_ADVICE: Record<FileFault, () => string> = {
  'no-route': () => i18n.t('It has no line and no positions. It may be an indoor ride, or hold only places.'),
  'too-large': () => i18n.t('Export a shorter part of the ride, or export it as FIT, which is much smaller.'),
  empty: () => i18n.t('Download or export it again.'),
  'cut-off': () => i18n.t('It ends part-way. Download or export it again.'),
  malformed: () => i18n.t('Export it again from the app that made it.'),
  encoding: () => i18n.t('Save it as UTF-8 in a text editor, and import it again.'),
  'web-page': () =>
    i18n.t('Look for “Export GPX” or “Download” on that page, and import the file that it gives you.'),
  'unknown-format': () => i18n.t('Export the ride in one of these formats and try again.'),
  archive: () => i18n.t('Unpack it, and import the files in it.'),
};

function adviceOn(problem: Problem): string | null {
  switch (problem.code) {
    case 'bad-file':
      return FILE_ADVICE[problem.fault]();
    case 'http-unreachable':
      return i18n.t('Check the link and your connection, then try again.');
    case 'http-blocked':
      return i18n.t(
        'It does not let other pages read its files (CORS). Open the link, save the file, and choose it here.',
      );
    case 'http-broken-off':
      return i18n.t('Check your connection, then try again.');
    case 'download-large-zip':
      return i18n.t('Open the link in a browser, save the ZIP, and pick it with “Choose files”.');
    case 'download-refused':
      return i18n.t(
        'The link may have expired or need a sign-in. Open it in a browser, save the file, and choose it here.',
      );
    default:
      return null;
  }
}

/** Why one file could not be downloaded or read, and what the rider can do about it. */
export function explainImportFailure(error: unknown): { title: string; advice: string } {
  const advice = adviceOn(problemOf(error));
  return advice
    ? { title: explain(error), advice }
    : { title: i18n.t('The file could not be read'), advice: explain(error) };
}

const REMARKS: Wording<Remark> = {
  ...PROBLEMS,
  'indoor-ride': () => i18n.t('An indoor ride, counted apart'),
  drive: () => i18n.t('It looks like a drive, so it is left out of totals and records'),
  'made-up-times': () => i18n.t('Its times look estimated, so it is saved as a route'),
  'damage-cut-off': () => i18n.t('The file is cut off, and this is what could be rescued'),
  'damage-checksum': () => i18n.t('The file fails its checksum, so some values may be wrong'),
  enriched: () => i18n.t('It took the name, notes, bike or photos that it lacked'),
  'sport-unclear': ({ sport }) =>
    sport
      ? i18n.t('Listed as “{sport}”. Out of totals until you choose', { sport })
      : i18n.t('The file names no sport. Out of totals until you choose'),
  'partly-there': ({ name }) => i18n.t('Part of it is in “{name}”, so it is left out of totals', { name }),
  'merged-since': ({ name }) => i18n.t('You have merged it into “{name}”', { name }),
  'also-from-elsewhere': ({ name }) =>
    i18n.t('“{name}” also came from elsewhere, such as your backup', { name }),
  'other-sport': () => i18n.t('Another sport, left out of totals and records'),
  'listed-sport': ({ sport }) => sport,
  'no-file-at-strava': () => i18n.t('Strava has no file for it'),
  'same-as': ({ name }) => i18n.t('Same as “{name}”', { name }),
  'repaired-since': () => i18n.t('You have repaired it since'),
  undeleted: () => i18n.t('Taken out of Recently deleted'),
  'from-gpx-alone': () => i18n.t('Its record is unreadable, so it comes from its GPX file alone'),
  'media-missing': ({ count }) =>
    i18n.t(
      '{count, plural, one {A photo or video is missing or unreadable} other {# photos or videos are missing or unreadable}}',
      { count },
    ),
  'as-written': ({ text }) => text,
};

/** What a line of the bulk import's report says. */
export function wordRemarks(remarks: readonly Remark[] | null | undefined): string | undefined {
  return remarks?.map((remark) => word(REMARKS, remark)).join('. ');
}
