import type { TripProblem } from '@bike/logbook/trips/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const trips: Wording<TripProblem> = {
  'trip-gone': () => i18n.t('This trip is no longer on this device.'),
  'followed-trip-deleted': () => i18n.t('This trip has been deleted. Restore it to follow it.'),
  'photo-not-shareable': () => i18n.t('A chosen photo is hidden or no longer on this trip. Choose again.'),
  'photo-unreadable': () => i18n.t('A chosen photo could not be opened. Leave it out, or try again.'),
  'trip-without-places': () => i18n.t('This ride has no route.'),
  'entry-date': () => i18n.t('Choose a date and time that have passed.'),
  'entry-duration': () => i18n.t('Enter a time between a minute and 48 hours.'),
  'entry-distance': () => i18n.t('Enter the distance as a number, such as 25.'),
  'entry-speed': () => i18n.t('That is too far for this time. Check both.'),
  'entry-climb': () => i18n.t('Enter a climb that fits the distance and time, or leave it empty.'),
  'name-empty': () => i18n.t('Enter a name.'),
  'name-too-long': ({ max }) =>
    i18n.t('Use at most {max, plural, one {# character} other {# characters}}.', { max }),
  'notes-too-long': ({ max }) =>
    i18n.t('Notes hold at most {max, plural, one {{max} character} other {{max} characters}}.', { max }),
};
