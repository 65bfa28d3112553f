import type { HealthStore } from '@bike/logbook/health/ports';

export const healthStore: HealthStore;
