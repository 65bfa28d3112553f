import type { RecordStatus } from '@bike/logbook/recording/status';
import { i18n } from '@bike/messages/i18n';

/** A state in a word and a colour. */
export interface StatusLook {
  readonly word: () => string;
  readonly tone: 'info' | 'accent' | 'warning' | 'danger';
}

export const STATUS_LOOKS: Record<RecordStatus, StatusLook> = {
  'no-gps': { word: () => i18n.t('No GPS'), tone: 'info' },
  ready: { word: () => i18n.t('Ready'), tone: 'info' },
  'no-location': { word: () => i18n.t('No location'), tone: 'info' },
  searching: { word: () => i18n.t('Waiting for GPS'), tone: 'warning' },
  'gps-ready': { word: () => i18n.t('GPS ready'), tone: 'info' },
  'weak-gps': { word: () => i18n.t('Weak GPS'), tone: 'warning' },
  recording: { word: () => i18n.t('Recording'), tone: 'accent' },
  'auto-paused': { word: () => i18n.t('Auto-paused'), tone: 'warning' },
  paused: { word: () => i18n.t('Paused'), tone: 'warning' },
  'gps-lost': { word: () => i18n.t('GPS lost'), tone: 'danger' },
  'no-sensors': { word: () => i18n.t('Waiting for sensors'), tone: 'warning' },
  interrupted: { word: () => i18n.t('Interrupted'), tone: 'warning' },
  stopped: { word: () => i18n.t('Stopped'), tone: 'info' },
  'stopped-but-rode-on': { word: () => i18n.t('Stopped, but you rode on'), tone: 'danger' },
};
