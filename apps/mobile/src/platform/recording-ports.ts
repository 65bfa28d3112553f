import type { CuePorts } from '@bike/logbook/cues/ports';
import type { RecordingPorts } from '@bike/logbook/recording/ports';
import type { SensorPorts } from '@bike/logbook/sensors/ports';
import { barometer } from './barometer';
import { haptics } from './haptics';
import { location } from './location';
import { noticeAccess, notifier } from './notifier';

export const recordingPorts: RecordingPorts & SensorPorts & CuePorts = {
  location,
  loadBluetooth: async () => (await import('./bluetooth')).bluetooth,
  barometer,
  noticeAccess,
  cuePresenters: [haptics, notifier],
};
