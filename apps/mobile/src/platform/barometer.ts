import type { Barometer as BarometerPort } from '@bike/logbook/recording/ports';
import { Barometer } from 'expo-sensors';

/** Android reads five times a second and passes on one in each interval. iOS has its own pace, of about a second. */
const INTERVAL_MS = 900;

/** A phone without the sensor, or an iPhone whose rider has refused Motion, is silent. */
export const barometer: BarometerPort = {
  watch(onPressure) {
    Barometer.setUpdateInterval(INTERVAL_MS);
    const subscription = Barometer.addListener(({ pressure }) => onPressure(pressure));
    return () => subscription.remove();
  },
};
