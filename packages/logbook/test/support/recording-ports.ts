import { topicOf } from '../../src/cues/cue.ts';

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
  const noticeAccess = { request: async () => {}, isRefused: async () => false };
  const presenter = {
    presented: [],
    kinds: () => presenter.presented.map(({ kind }) => kind),
    /** The kinds of the cues that are more than a change of state. */
    alerts: () => presenter.presented.filter((cue) => topicOf(cue) !== 'state').map(({ kind }) => kind),
    /** By topic: the cue with its `inS`. */
    scheduled: new Map(),
    withdrawn: [],
    present: async (cue) => void presenter.presented.push(cue),
    schedule: async (cue, inS) => void presenter.scheduled.set(topicOf(cue), { ...cue, inS }),
    async withdraw(topic) {
      presenter.scheduled.delete(topic);
      presenter.withdrawn.push(topic);
    },
  };
  return { location, noticeAccess, presenter, cuePresenters: [presenter] };
}
