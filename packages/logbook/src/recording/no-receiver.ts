import type { RecordingPorts } from './ports.ts';

const nothing = (): Promise<void> => Promise.resolve();

/** For a logbook without a device, whose fixes are handed to `recording.receive`. */
export const noReceiver: RecordingPorts = {
  location: {
    access: () => Promise.resolve('no-gps'),
    requestAccess: () => Promise.resolve('no-gps'),
    requestAlways: nothing,
    openSettings: null,
    start: nothing,
    stop: nothing,
    watch: () => () => undefined,
  },
  noticeAccess: { request: nothing, isRefused: () => Promise.resolve(true) },
};
