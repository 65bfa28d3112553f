/** Doubles for the phone. Each keeps what was asked of it, for tests to look at. */
export function recordingTestPorts() {
  const location = {
    granted: 'always',
    isRunning: false,
    access: async () => location.granted,
    requestAccess: async () => location.granted,
    requestAlways: async () => void (location.granted = 'always'),
    settingsOpened: 0,
    openSettings: async () => void location.settingsOpened++,
    start: async () => void (location.isRunning = true),
    stop: async () => void (location.isRunning = false),
    watch: () => () => {},
  };
  const notifier = {
    shown: [],
    /** By id: the notice with its `inS`. */
    scheduled: new Map(),
    requestAccess: async () => {},
    isRefused: async () => false,
    show: async (notice) => void notifier.shown.push(notice),
    schedule: async (notice, inS) => void notifier.scheduled.set(notice.id, { ...notice, inS }),
    cancel: async (id) => void notifier.scheduled.delete(id),
  };
  const haptics = { played: [], play: (haptic) => void haptics.played.push(haptic) };
  return { location, notifier, haptics };
}
