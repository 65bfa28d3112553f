// The native halves of both health libraries, whose own JavaScript runs unchanged above them. They keep
// state, and refuse what the libraries' Swift and Kotlin sources and the stores' documentation refuse.
import { randomUUID } from 'node:crypto';

const CYCLING = 'HKQuantityTypeIdentifierDistanceCycling';
const WRITABLE = ['Distance', 'ExerciseSession'];

export const store = {
  records: [],
  isPresent: true,
  isGranted: false,
  /** What the rider answers when asked. */
  answer: true,
  requests: [],
  /** HealthKit only: saves, yet gives back no sample. */
  isSilent: false,
  /** Awaited before and after each change to `records`. */
  step: async () => undefined,
};
const pristine = { ...store };
let isInitialized = false;

export function resetStore() {
  Object.assign(store, pristine, { records: [], requests: [] });
  isInitialized = false;
}

function ensure(condition, message) {
  if (!condition) throw new Error(message);
}

async function change(apply) {
  ensure(store.isGranted, 'Not authorized');
  await store.step();
  const result = apply();
  await store.step();
  return result;
}

/** A record with an id replaces one of a lower version, and yields to any other. */
function upsert(record) {
  const rival = record.id && store.records.find(({ type, id }) => type === record.type && id === record.id);
  if (rival && rival.version >= record.version) return;
  store.records = [...store.records.filter((each) => each !== rival), record];
}

const healthKit = {
  isHealthDataAvailable: () => store.isPresent,
  authorizationStatusFor: () => (store.isGranted ? 2 : store.requests.length > 0 ? 1 : 0),
  async requestAuthorization({ toShare = [], toRead = [] }) {
    store.requests.push(...toShare.map(() => 'write'), ...toRead.map(() => 'read'));
    store.isGranted = store.answer && toShare.includes(CYCLING);
    // True only says that the rider was asked.
    return true;
  },
  async saveQuantitySample(
    identifier,
    unit,
    value,
    start,
    end,
    { HKSyncIdentifier: id, HKSyncVersion: version } = {},
  ) {
    ensure(identifier === CYCLING && unit === 'm', 'Incompatible type or unit');
    ensure(start instanceof Date && end instanceof Date && start <= end, 'Invalid dates');
    ensure(end - start <= 345_600_000, 'The dates exceed the maximum allowed duration for this sample type');
    ensure(
      (typeof id === 'string') === (typeof version === 'number'),
      'A sync identifier and version go together',
    );
    const uuid = randomUUID().toUpperCase();
    await change(() =>
      upsert({ type: 'Distance', id, version, uuid, startMs: +start, endMs: +end, distanceM: value }),
    );
    return store.isSilent ? undefined : { uuid };
  },
  async deleteObjects(identifier, { uuid, ...others }) {
    const isValid = /^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/i.test(uuid);
    ensure(
      identifier === CYCLING && (isValid || Object.keys(others).length > 0),
      'Unable to create predicate',
    );
    // A malformed UUID is dropped from the filter, which widens the delete.
    await change(() => (store.records = store.records.filter((record) => isValid && record.uuid !== uuid)));
  },
};

export const nitroModules = {
  NitroModules: {
    createHybridObject: () =>
      new Proxy(healthKit, {
        get: (target, name) => target[name] ?? (() => ensure(false, `Unexpected ${String(name)}`)),
      }),
  },
};

const whenInitialized =
  (call) =>
  async (...args) => {
    ensure(isInitialized, 'Health Connect client is not initialized');
    return call(...args);
  };
const grantedPermissions = () =>
  store.isGranted ? WRITABLE.map((recordType) => ({ accessType: 'write', recordType })) : [];

export const healthConnect = {
  getSdkStatus: async () => (store.isPresent ? 3 : 1),
  async initialize() {
    ensure(store.isPresent, 'SDK version too low or running in a profile');
    return (isInitialized = true);
  },
  getGrantedPermissions: whenInitialized(grantedPermissions),
  requestPermission: whenInitialized((permissions) => {
    store.requests.push(...permissions.map(({ accessType }) => accessType));
    store.isGranted =
      store.answer && WRITABLE.every((type) => permissions.some(({ recordType }) => recordType === type));
    return grantedPermissions();
  }),
  insertRecords: whenInitialized((records) => {
    const parsed = records.map(
      ({ recordType: type, startTime, endTime, distance, exerciseType, metadata }) => {
        ensure(
          [startTime, endTime].every((time) => /^\d{4}-.*T.*Z$/.test(time)),
          'Text could not be parsed',
        );
        ensure(startTime < endTime, 'startTime must be before endTime');
        ensure(
          type !== 'Distance' || (distance.unit === 'meters' && distance.value <= 1e6),
          'Length is not valid',
        );
        const { clientRecordId: id, clientRecordVersion: version = 0 } = metadata ?? {};
        return {
          type,
          id,
          version,
          exerciseType,
          startMs: Date.parse(startTime),
          endMs: Date.parse(endTime),
          distanceM: distance?.value,
        };
      },
    );
    return change(() => parsed.forEach(upsert));
  }),
  deleteRecordsByUuids: whenInitialized((recordType, _uuids, clientIds) => {
    const isNamed = ({ type, id }) => type === recordType && clientIds.includes(id);
    ensure(store.records.filter(isNamed).length === clientIds.length, 'Request contains invalid UID');
    return change(() => (store.records = store.records.filter((record) => !isNamed(record))));
  }),
};
