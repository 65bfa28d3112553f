import { offsetByM } from '@bike/core/geo/distance';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { seededRandom } from '@bike/core/testing/random';
import { BERLIN, RIDE_START_MS } from '@bike/core/testing/rides';
import { trackOf } from '@bike/core/testing/tracks';

const SPEED_MPS = 5;

/**
 * A ride from its steps, with the true places where it began, ended and stayed.
 * `{ to: [eastM, northM], everyS }` rides straight. `{ stayS, how }` stands still, and the receiver meanwhile gives:
 * `still` exact fixes, `jitter` wandering ones with strays, `silence` none, `gap` none and a new segment, or
 * `mixed` a third each of fixes, a gap and fixes.
 */
export function outing(steps, { start = BERLIN, seed = 1 } = {}) {
  const random = seededRandom(seed);
  const segments = [[]];
  let [eastM, northM, timeMs] = [0, 0, RIDE_START_MS];
  const here = () => ({ ...offsetByM(start, eastM, northM), timeMs });
  function fix(afterS, errorM = 0) {
    timeMs += afterS * 1000;
    const bearing = 2 * Math.PI * random();
    segments
      .at(-1)
      .push({ ...offsetByM(here(), errorM * Math.sin(bearing), errorM * Math.cos(bearing)), timeMs });
  }
  function stand(seconds, errorM) {
    for (let s = 0; s < seconds; s += 10) fix(10, errorM());
  }
  function leaveGap(seconds) {
    segments.push([]);
    fix(seconds);
  }
  const stayBy = {
    still: (seconds) => stand(seconds, () => 0),
    jitter: (seconds) => stand(seconds, () => (random() < 0.08 ? 200 + 700 * random() : 60 * random())),
    silence: fix,
    gap: leaveGap,
    mixed(seconds) {
      stand(seconds / 3, () => 15 * random());
      leaveGap(seconds / 3);
      stand(seconds / 3, () => 15 * random());
    },
  };

  fix(0);
  const doors = [here()];
  for (const { to, everyS = 4, stayS, how = 'still' } of steps) {
    if (!to) {
      stayBy[how](stayS);
      if (stayS >= 1200) doors.push(here());
      continue;
    }
    const seconds = Math.hypot(to[0] - eastM, to[1] - northM) / SPEED_MPS;
    const count = Math.ceil(seconds / everyS);
    for (let left = count; left > 0; left--) {
      eastM += (to[0] - eastM) / left;
      northM += (to[1] - northM) / left;
      fix(Math.round((1000 * seconds) / count) / 1000);
    }
  }
  const track = trackOf(segments);
  return { ride: { track, pauses: findPauses(track) }, doors: [...doors, here()] };
}

export function photoAt({ lat, lon, timeMs }, id) {
  return {
    id,
    kind: 'photo',
    takenAtMs: Math.round(timeMs),
    lat,
    lon,
    placedBy: 'exif',
    assetId: id,
    filePath: null,
  };
}
