import type { CuePorts } from '@bike/logbook/cues/ports';
import type { RecordingPorts } from '@bike/logbook/recording/ports';
import type { SensorPorts } from '@bike/logbook/sensors/ports';
import { demoRide } from './demo-ride.web';
import { haptics } from './haptics';
import { location } from './location';

export const recordingPorts: RecordingPorts & SensorPorts & CuePorts = {
  location,
  loadBluetooth: 'bluetooth' in navigator ? async () => (await import('./bluetooth')).bluetooth : undefined,
  // A browser records only while its page is in view, and there Record itself shows every warning.
  noticeAccess: { request: () => Promise.resolve(), isRefused: () => Promise.resolve(false) },
  cuePresenters: [haptics],
  demoRide: process.env.EXPO_PUBLIC_DEMO_RIDE === '1' ? demoRide : undefined,
};
