import type { SensorProblem } from '@bike/logbook/sensors/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const sensors: Wording<SensorProblem> = {
  'bluetooth-off': () => i18n.t('Bluetooth is off. Switch it on and try again.'),
  'bluetooth-denied': () =>
    i18n.t('Bluetooth is not allowed for this app. Allow it in the settings and try again.'),
  'bluetooth-missing': () => i18n.t('This device has no Bluetooth for sensors.'),
};
