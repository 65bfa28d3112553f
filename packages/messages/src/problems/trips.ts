import type { TripProblem } from '@bike/logbook/trips/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const trips: Wording<TripProblem> = {
  'trip-gone': () => i18n.t('This trip is no longer on this device.'),
  'followed-trip-deleted': () => i18n.t('This trip has been deleted. Restore it to follow it.'),
  'trip-without-places': () => i18n.t('This indoor ride has no route.'),
  'name-empty': () => i18n.t('Enter a name.'),
  'name-too-long': ({ max }) =>
    i18n.t('Use at most {max, plural, one {# character} other {# characters}}.', { max }),
  'notes-too-long': ({ max }) =>
    i18n.t('Notes hold at most {max, plural, one {{max} character} other {{max} characters}}.', { max }),
};
