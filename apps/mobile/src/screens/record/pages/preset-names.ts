import type { Preset } from '@bike/logbook/dashboard/pages';
import { i18n } from '@bike/messages/i18n';

export const PRESET_LABELS: Record<Preset, () => string> = {
  standard: () => i18n.t('Standard'),
  commute: () => i18n.t({ id: 'Commute (page)', message: 'Commute' }),
  road: () => i18n.t({ id: 'Road (page)', message: 'Road' }),
  tour: () => i18n.t({ id: 'Tour (page)', message: 'Tour' }),
  climb: () => i18n.t({ id: 'Climb (page)', message: 'Climb' }),
  laps: () => i18n.t('Laps'),
};
