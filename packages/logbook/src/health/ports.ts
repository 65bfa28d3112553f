/** `outdated`: the store has to be installed or updated first. `absent`: this device has none. */
export type HealthAccess = 'granted' | 'refused' | 'outdated' | 'absent';

export interface CyclingSample {
  readonly tripId: string;
  /** Higher at every attempt, which is what makes a second write replace the first. */
  readonly version: number;
  readonly startMs: number;
  readonly endMs: number;
  readonly distanceM: number;
}

export interface HealthStore {
  /** As the rider knows it, such as "Apple Health". */
  readonly name: string;
  access(): Promise<HealthAccess>;
  /** Asks for permission to write, and never to read. */
  requestAccess(): Promise<void>;
  /** Opens the place where the rider can grant access, or install the store. */
  openSettings(): Promise<void>;
  /** Replaces the trip's sample, if it has one. Gives the receipt that `remove` takes. */
  write(sample: CyclingSample): Promise<string>;
  /** Leaves nothing of the trip in the store, also if the receipt was lost or the write never finished. */
  remove(sample: CyclingSample, receipt: string | null): Promise<void>;
}

export interface HealthPorts {
  readonly healthStore: HealthStore;
}
