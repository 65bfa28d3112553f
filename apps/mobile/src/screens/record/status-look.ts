import type { RecordStatus } from '@bike/logbook/recording/status';

/** A state in a word and a colour. */
export interface StatusLook {
  readonly word: string;
  readonly tone: 'info' | 'accent' | 'warning' | 'danger';
}

export const STATUS_LOOKS: Record<RecordStatus, StatusLook> = {
  'no-gps': { word: 'No GPS', tone: 'info' },
  ready: { word: 'Ready', tone: 'info' },
  'no-location': { word: 'No location', tone: 'info' },
  searching: { word: 'Waiting for GPS', tone: 'warning' },
  'gps-ready': { word: 'GPS ready', tone: 'info' },
  'weak-gps': { word: 'Weak GPS', tone: 'warning' },
  recording: { word: 'Recording', tone: 'accent' },
  'auto-paused': { word: 'Auto-paused', tone: 'warning' },
  paused: { word: 'Paused', tone: 'warning' },
  'gps-lost': { word: 'GPS lost', tone: 'danger' },
  interrupted: { word: 'Interrupted', tone: 'warning' },
  stopped: { word: 'Stopped', tone: 'info' },
  'stopped-but-rode-on': { word: 'Stopped, but you rode on', tone: 'danger' },
};
