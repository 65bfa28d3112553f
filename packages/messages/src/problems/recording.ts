import type { RecordingProblem } from '@bike/logbook/recording/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const recording: Wording<RecordingProblem> = {
  'location-not-started': () =>
    i18n.t('Location could not be started. Check that it is on and allowed for this app.'),
  'not-recording': () => i18n.t('No ride is being recorded.'),
  'ridden-since-stop': () =>
    i18n.t('You have ridden on since Stop. Choose whether that belongs to this ride.'),
  'riding-indoors': () => i18n.t('Save your indoor ride before you follow a route.'),
  'ride-too-short': ({ minDistanceM }) =>
    i18n.t('A ride under {minDistanceM} m is too short to save.', { minDistanceM }),
};
