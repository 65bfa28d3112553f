import { ODOMETER_LAT, odometerLon } from '../track/odometer.ts';
import type { Track } from '../track/track.ts';
import { PointCollector } from './point-collector.ts';
import type { PointOrigin } from './route-file.ts';

const SENSOR_COLUMNS = ['elevM', 'speedMps', 'heartRateBpm', 'cadenceRpm', 'powerW'] as const;
/** Where a sensor is only ever logged by itself, a point takes its value from this near in time. */
const NEAR_MS = 5_000;
const LEAST_WORKOUT_MS = 60_000;
const LONGEST_STEP_S = 30;

/** A file's points, and its timed values without a position: of a sensor that is logged by itself, or of a whole ride on a trainer. */
export class FilePoints extends PointCollector {
  /** Their longitudes hold the odometer's readings, in metres. */
  private readonly loose = new PointCollector(16);

  get looseCount(): number {
    return this.loose.length;
  }

  /** Gives the collector on which to set its values. `odometerM` is NaN where the file has none. */
  addLoose(odometerM: number): PointCollector {
    this.loose.addAnywhere(ODOMETER_LAT, odometerM);
    return this.loose;
  }

  latestTimeMs(): number {
    return (this.length > 0 ? this : this.loose).latest('timeMs') || -Infinity;
  }

  /** The points with the loose values joined to them, or where there is no point, the workout that those make. */
  finish(origin: PointOrigin): { track: Track; origin: PointOrigin; emptyPoints: number } {
    const workout = this.length === 0 && origin === 'track' ? this.workout() : null;
    if (workout) return { track: workout, origin: 'workout', emptyPoints: 0 };
    const emptyPoints = this.emptyPoints - this.joinLoose();
    return { track: this.build(), origin, emptyPoints };
  }

  /** Gives each point what it lacks from the sample nearest in time. Returns how many were of a point's very moment. */
  private joinLoose(): number {
    const [loose, track] = [this.loose.build(), this.build()];
    const [looseMs, pointMs] = [loose.timeMs, track.timeMs];
    if (!looseMs || !pointMs) return 0;
    for (const name of SENSOR_COLUMNS) {
      const values = loose[name];
      if (!values) continue;
      const known = [...values.keys()].filter((i) => values[i] === values[i] && looseMs[i] === looseMs[i]);
      for (let i = 0, near = 0; i < track.length && known.length > 0; i++) {
        const offMs = (at: number): number => Math.abs(looseMs[known[at]] - pointMs[i]);
        while (offMs(near + 1) <= offMs(near)) near++;
        const isLacking = !((track[name]?.[i] ?? NaN) > -Infinity);
        if (isLacking && offMs(near) <= NEAR_MS && (offMs(near) === 0 || !track[name]))
          this.set(name, values[known[near]], i);
      }
    }
    const moments = new Set(pointMs);
    return looseMs.reduce((count, ms) => count + Number(moments.has(ms)), 0);
  }

  /** The samples as a ride along the equator, as far as the odometer or the speeds say. Null if they are no workout. */
  private workout(): Track | null {
    const track = this.loose.build();
    const { timeMs, speedMps, lon: odometerM } = track;
    if (!timeMs || !(timeMs[track.length - 1] - timeMs[0] >= LEAST_WORKOUT_MS)) return null;
    const hasOdometer = odometerM.some((metres) => metres > 0);
    let [riddenM, readM] = [0, NaN];
    const lon = odometerM.map((metres, i) => {
      const stepS = Math.min((timeMs[i] - timeMs[i - 1]) / 1000, LONGEST_STEP_S);
      const stepM = hasOdometer ? metres - readM : (speedMps?.[i] ?? 0) * stepS;
      if (stepM > 0) riddenM += stepM;
      if (metres === metres) readM = metres;
      return odometerLon(riddenM);
    });
    return { ...track, lon };
  }
}
