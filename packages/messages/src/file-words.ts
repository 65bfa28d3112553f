import type { FileWords } from '@bike/logbook/export/ports';
import { i18n } from './i18n.ts';
import { wordTurn } from './turns.ts';

export const fileWords: FileWords = {
  pin: (kind, number) =>
    kind === 'photo' ? i18n.t('Photo {number}', { number }) : i18n.t('Video {number}', { number }),
  turn: wordTurn,
  untitledFile: () => i18n.t('Trip'),
  untitledRide: () => i18n.t('Ride'),
  archive: (localDate) => i18n.t('Bike trips {localDate}', { localDate }),
};
