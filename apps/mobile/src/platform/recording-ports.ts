import type { RecordingPorts } from '@bike/logbook/recording/ports';
import { haptics } from './haptics';
import { location } from './location';
import { notifier } from './notifier';

export const recordingPorts: RecordingPorts = { location, notifier, haptics };
