import type { DeviceProblem } from '@bike/logbook/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const device: Wording<DeviceProblem> = {
  'disk-full': () => i18n.t('This device’s storage is full. Free some space and try again.'),
  'code-missing': () => i18n.t('Part of the app has yet to download. Check your connection and try again.'),
  'database-newer': () =>
    i18n.t('Your trips were saved by a newer version of the app. Update the app to open them.'),
  unexpected: ({ diagnosis }) =>
    i18n.t('Something went wrong ({diagnosis}). Please try again.', { diagnosis }),
};
