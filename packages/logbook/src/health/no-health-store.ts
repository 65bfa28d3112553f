import type { HealthStore } from './ports.ts';

const refuse = (): Promise<never> => Promise.reject(new Error('This device has no health store'));

/** For the browser. */
export const noHealthStore: HealthStore = {
  name: '',
  access: async () => 'absent',
  requestAccess: refuse,
  openSettings: refuse,
  write: refuse,
  remove: refuse,
};
