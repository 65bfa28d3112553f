import type { HealthPorts } from '@bike/logbook/health/ports';
import { healthStore } from './health-store';

export const healthPorts: HealthPorts = { healthStore };
