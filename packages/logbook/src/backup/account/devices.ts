import type { Device } from '@bike/protocol/auth';
import type { Backend } from '../client/backend.ts';

export type { Device };

/** The devices that are signed in to the account. */
export interface Devices {
  list(): Promise<Device[]>;
  /** It can no longer reach the cloud. What it holds stays on it. */
  signOut(deviceId: string): Promise<void>;
}

export const createDevices = (backend: () => Promise<Backend>): Devices => ({
  list: async () => (await backend()).devices(),
  signOut: async (deviceId) => (await backend()).signOutDevice(deviceId),
});
