import type { CuePorts } from '@bike/logbook/cues/ports';
import type { RecordingPorts } from '@bike/logbook/recording/ports';
import { haptics } from './haptics';
import { location } from './location';
import { noticeAccess, notifier } from './notifier';

export const recordingPorts: RecordingPorts & CuePorts = {
  location,
  noticeAccess,
  cuePresenters: [haptics, notifier],
};
