import type { ImportProblem } from '@bike/logbook/import/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const imports: Wording<ImportProblem> = {
  'download-refused': ({ status }) => i18n.t('The site did not send the file (HTTP {status})', { status }),
  'download-large-zip': () => i18n.t('This ZIP is too large to fetch here'),
  'import-too-short': ({ minDistanceM }) =>
    i18n.t('A trip needs at least 2 points and {minDistanceM} m.', { minDistanceM }),
  'import-running': () => i18n.t('Another import is running. Wait for it to end, or cancel it.'),
  'too-many-files': ({ max }) =>
    i18n.t(
      'An import takes at most {max, plural, one {# file} other {# files}}. Split the archive and import each part.',
      { max },
    ),
  'chosen-file-gone': () => i18n.t('It could not be opened. Choose it again.'),
  'unknown-columns': () =>
    i18n.t('Its columns were not recognised, so the rides come without their names, notes, bikes and photos'),
  'listed-file-missing': () => i18n.t('Its file is not in the archive'),
  'record-and-gpx-missing': () => i18n.t('Its record is unreadable, and its GPX file is not in the archive'),
  'entry-closes-app': () => i18n.t('The app closed each time that it read this file'),
  'unreadable-entry': ({ diagnosis }) => i18n.t('It could not be read ({diagnosis})', { diagnosis }),
};
