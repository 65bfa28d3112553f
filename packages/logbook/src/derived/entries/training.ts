import { finishPaced } from '@bike/core/track/steps';
import { powerBestSteps } from '@bike/core/training/power-bests';
import { sensorSecondSteps, totalsOfSeconds } from '@bike/core/training/sensor-totals';
import { histogramSteps } from '@bike/core/training/zones';
import { eq } from 'drizzle-orm';
import { powerBests, rideTraining } from '../../training/schema.ts';
import { derivation } from '../derivation.ts';

export const training = derivation({
  name: 'training',
  version: 1,
  needs: {},
  async compute({ kind, given, pace }) {
    if (kind !== 'ride') return null;
    const seconds = await finishPaced(sensorSecondSteps(given.track), pace);
    const totals = await finishPaced(totalsOfSeconds(seconds), pace);
    if (Object.values(totals).every((value) => value === null)) return null;
    // A strap that has lost contact says 0.
    const heartRate = seconds.heartRateBpm.filter((bpm) => bpm > 0);
    const power = totals.avgPowerW === null ? [] : seconds.powerW;
    const { normalizedPowerW, avgHeartRateBpm } = totals;
    const histograms = {
      heartRate: await finishPaced(histogramSteps(heartRate), pace),
      power: await finishPaced(histogramSteps(power), pace),
    };
    const durations = { powerS: power.length, heartRateS: heartRate.length };
    return {
      row: { normalizedPowerW, avgHeartRateBpm, ...durations, totals, histograms },
      bests: await finishPaced(powerBestSteps(power), pace),
    };
  },
  async store(tx, value, { trip: { id: tripId } }) {
    if (!value) return;
    const { row, bests } = value;
    await tx
      .insert(rideTraining)
      .values({ tripId, ...row })
      .onConflictDoUpdate({ target: rideTraining.tripId, set: row });
    await tx.delete(powerBests).where(eq(powerBests.tripId, tripId));
    if (bests.length > 0) await tx.insert(powerBests).values(bests.map((best) => ({ tripId, ...best })));
  },
});
