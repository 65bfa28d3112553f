import type { SerializationProblem } from '@bike/logbook/serialization/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const serialization: Wording<SerializationProblem> = {
  'object-damaged': () => i18n.t('Its backup is damaged.'),
  'object-newer': () => i18n.t('It was backed up by a newer version of the app.'),
  'manifest-damaged': () => i18n.t('The manifest is damaged, so only the GPX files are read.'),
  'manifest-newer': () =>
    i18n.t(
      'A newer version of the app made this archive, so only its GPX files are read. Update the app to restore all of it.',
    ),
};
