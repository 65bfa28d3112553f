export interface SensorProblem {
  readonly code: 'bluetooth-off' | 'bluetooth-denied' | 'bluetooth-missing';
}
