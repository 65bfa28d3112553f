import type { RecordingPorts } from '@bike/logbook/recording/ports';
import { demoRide } from './demo-ride.web';
import { haptics } from './haptics';
import { location } from './location';
import { notifier } from './notifier';

export const recordingPorts: RecordingPorts = {
  location,
  notifier,
  haptics,
  demoRide: process.env.EXPO_PUBLIC_DEMO_RIDE === '1' ? demoRide : undefined,
};
