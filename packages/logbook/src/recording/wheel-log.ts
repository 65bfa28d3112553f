import type { Fix } from '@bike/core/recorder/fix';
import { nextIndoorFix } from '@bike/core/recorder/indoor';
import type { Totals } from '@bike/core/recorder/recorder';
import { readingLastsS } from '@bike/core/sensors/readings';
import type { ArrivedSample } from './journal.ts';
import type { LiveRide } from './live-ride.ts';

const NOTHING: Totals = { distanceM: 0, movingS: 0 };

/** What the wheel has rolled from one reading to the next. It goes by uptime, since the phone's clock may be set. */
export class WheelLog {
  latest: LiveRide['wheel'] = null;
  /** Since the last fix: the way into a tunnel, which the track gets only at its end. */
  unplaced = NOTHING;
  private readAtMs = Infinity;

  /** Outdoors. */
  see(samples: readonly ArrivedSample[]): void {
    for (const sample of samples) {
      if (sample.kind !== 'sensors') continue;
      const [stepS, { distanceM, movingS }] = [this.take(sample), this.unplaced];
      if (sample.wheelSpeedMps)
        this.unplaced = { distanceM: distanceM + sample.wheelSpeedMps * stepS, movingS: movingS + stepS };
    }
  }

  /** What an indoor ride logs of `samples`: each reading of the sensors, with the fix that it makes. */
  withIndoorFixes(samples: readonly ArrivedSample[], lastFix: Fix | null): ArrivedSample[] {
    let fix = lastFix;
    return samples.flatMap((sample) => {
      const { arrivedAtMs, uptimeMs } = sample;
      if (sample.kind !== 'sensors' || arrivedAtMs === null) return [];
      fix = nextIndoorFix(fix, arrivedAtMs, sample.wheelSpeedMps, this.take(sample));
      return [sample, { kind: 'fix', ...fix, arrivedAtMs, uptimeMs }];
    });
  }

  forgetUnplaced(): void {
    this.unplaced = NOTHING;
  }

  /** Gives the seconds that the reading speaks for. */
  private take({ wheelSpeedMps, arrivedAtMs, uptimeMs }: ArrivedSample & { kind: 'sensors' }): number {
    const sinceMs = (uptimeMs ?? 0) - this.readAtMs;
    this.readAtMs = uptimeMs ?? Infinity;
    this.latest = wheelSpeedMps === null ? null : { speedMps: wheelSpeedMps, atMs: arrivedAtMs ?? 0 };
    return readingLastsS(sinceMs);
  }
}
