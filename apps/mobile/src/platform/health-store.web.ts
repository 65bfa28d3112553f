export { noHealthStore as healthStore } from '@bike/logbook/health/no-health-store';
