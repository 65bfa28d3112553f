/** Whether the device has a receiver at all, switched on or not. */
export function hasGpsReceiver(): Promise<boolean>;
