// The native halves of expo-location, expo-task-manager and expo-notifications, as their sources behave.
import { AppState, Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const tasks = new Map();
const response = (status, canAskAgain = status === 'undetermined') => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});

export const phone = {
  reset(settings = {}) {
    Object.assign(phone, {
      hasGps: true,
      isSwitchedOn: true,
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      notices: 'undetermined',
      /** What the rider says when asked. */
      answer: 'granted',
      /** iOS shows its prompt for "Always" once, and expo-location forgets that with the process. */
      hasShownAlwaysPrompt: false,
      /** Android's location from Wi-Fi and masts, which a rider may turn off. */
      hasNetworkLocation: true,
      updates: null,
      isWatched: false,
      channels: [],
      /** The buttons of each category. */
      categories: new Map(),
      responseListeners: [],
      scheduled: new Map(),
      /** The ids of the notifications on the screen. Scheduling or cancelling one leaves it there. */
      showing: new Set(),
      ...settings,
    });
  },
  /** Hands fixes to the registered task. Heights are above the ellipsoid, which at Berlin lies 40 m under the sea. */
  deliver(fixes) {
    const locations = fixes.map(({ timeMs, lat, lon, elevM, speedMps, accuracyM }) => ({
      timestamp: isIos ? timeMs + 0.37 : timeMs,
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: elevM + 40,
        altitudeAccuracy: 4,
        accuracy: accuracyM,
        speed: speedMps ?? (isIos ? -1 : 0),
      },
    }));
    return tasks.get(phone.updates.taskName)({ data: { locations }, error: null });
  },
  fail: () =>
    tasks.get(phone.updates.taskName)({ data: null, error: { code: 0, message: 'kCLErrorDomain' } }),
};
phone.reset();

export const taskManager = { defineTask: (name, executor) => tasks.set(name, executor) };

export const device = {
  __esModule: true,
  DeviceType: { PHONE: 1, TABLET: 2, DESKTOP: 3 },
  get modelId() {
    return phone.hasGps ? 'iPad16,11' : 'iPad16,10';
  },
  hasPlatformFeatureAsync: async (feature) => feature === 'android.hardware.location.gps' && phone.hasGps,
};

function ask(permission) {
  if (phone[permission] === 'undetermined') phone[permission] = phone.answer;
  return response(phone[permission]);
}

const { LocationAccuracy, LocationActivityType } = jest.requireActual('expo-location');

export const location = {
  Accuracy: LocationAccuracy,
  ActivityType: LocationActivityType,
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => phone.isSwitchedOn,
  // Approximate location still says granted.
  getForegroundPermissionsAsync: async () => ({
    ...response(phone.foreground),
    ...(isIos
      ? { ios: { accuracy: phone.isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' } }),
  }),
  getBackgroundPermissionsAsync: async () => response(phone.background),
  requestForegroundPermissionsAsync: async () => ask('foreground'),
  async requestBackgroundPermissionsAsync() {
    if (isIos && phone.hasShownAlwaysPrompt) return response('denied');
    for (const [, onChange] of AppState.addEventListener.mock.calls)
      onChange(isIos ? 'inactive' : 'background');
    return ask('background');
  },
  async startLocationUpdatesAsync(taskName, options) {
    if (phone.foreground !== 'granted') throw new Error('Not authorized to use location services');
    phone.updates = { taskName, options };
  },
  hasStartedLocationUpdatesAsync: async (taskName) => phone.updates?.taskName === taskName,
  async stopLocationUpdatesAsync() {
    if (!phone.updates) throw new Error('Task not found');
    phone.updates = null;
  },
  async watchPositionAsync({ mayShowUserSettingsDialog = true }) {
    // Android first asks the rider to turn it on, and takes a no for a failure.
    if (!isIos && !phone.hasNetworkLocation && mayShowUserSettingsDialog)
      throw new Error('Unsatisfied settings');
    phone.isWatched = true;
    return { remove: () => (phone.isWatched = false) };
  },
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  setNotificationCategoryAsync: async (id, buttons) => void phone.categories.set(id, buttons),
  addNotificationResponseReceivedListener: (listener) => void phone.responseListeners.push(listener),
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void phone.channels.push(id),
  // Android says denied before it has asked.
  getPermissionsAsync: async () =>
    !isIos && phone.notices === 'undetermined' ? response('denied', true) : response(phone.notices),
  requestPermissionsAsync: async () => ask('notices'),
  scheduleNotificationAsync: async (request) => void phone.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
  async dismissNotificationAsync(id) {
    phone.showing.delete(id);
    // One without a delay was shown at once.
    if (!phone.scheduled.get(id)?.trigger.seconds) phone.scheduled.delete(id);
  },
};
