import { BatteryState, getPowerStateAsync } from 'expo-battery';

export interface Battery {
  /** From 0 to 1. */
  readonly level: number;
  readonly isCharging: boolean;
}

/** Null where the system does not tell, as in Safari and Firefox. It must be asked: Android reports few changes. */
export async function readBattery(): Promise<Battery | null> {
  const { batteryLevel: level, batteryState } = await getPowerStateAsync();
  const isCharging = batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL;
  return level >= 0 ? { level, isCharging } : null;
}
