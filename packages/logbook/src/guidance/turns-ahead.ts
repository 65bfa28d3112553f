import type { Route } from '@bike/core/follow/route';
import { fractionalIndexOf } from '@bike/core/track/interpolation';
import type { Measured } from '@bike/core/track/survey';
import { mapOptionalColumns } from '@bike/core/track/track';
import { wrapLon } from '@bike/core/geo/distance';
import { Announcer } from '@bike/routing/cues/announcer';
import { withCloseTurnsJoined } from '@bike/routing/cues/close-turns';
import { withCourseCues } from '@bike/routing/cues/course-points';
import type { TurnCue } from '@bike/routing/cues/turn-cue';
import type { Matched } from '@bike/routing/match';

/** A line is matched a stretch at a time, so that a long tour needs no more of the map than the rider gets to. */
const STRETCH = { behindM: 200, aheadM: 8_000, renewedWithM: 2_000, retriedAfterM: 500 };

/** A part of a followed route as a track, with the route's own distances. */
export function stretchOf({ line, distanceM }: Route, fromM: number, toM: number): Measured {
  const start = Math.floor(fractionalIndexOf(distanceM, fromM));
  const end = Math.ceil(fractionalIndexOf(distanceM, toM)) + 1;
  const [lat, lon] = [line.lat.subarray(start, end), line.lon.subarray(start, end).map(wrapLon)];
  return {
    track: { lat, lon, length: lat.length, segmentStarts: [0], ...mapOptionalColumns(() => null) },
    distancesM: distanceM.subarray(start, end),
  };
}

/** The turns of a followed route near its rider. */
export class TurnsAhead {
  readonly announcer: Announcer;
  private readonly route: Route;
  private readonly courseCues: readonly TurnCue[];
  /** The rider's places for which the cues are up to date. */
  private good = { fromM: Infinity, toM: Infinity };

  /** `cues` are a file's own, or with `areAll` the whole route's. */
  constructor(route: Route, cues: readonly TurnCue[], areAll: boolean) {
    this.route = route;
    this.courseCues = cues;
    this.announcer = new Announcer(withCloseTurnsJoined(cues));
    if (areAll) this.good.fromM = -Infinity;
  }

  isStaleAt(atM: number): boolean {
    return atM < this.good.fromM || atM > this.good.toM;
  }

  async renew(
    atM: number,
    match: (line: Measured) => Promise<Matched & { isWhole: boolean }>,
  ): Promise<void> {
    const [fromM, toM] = [atM - STRETCH.behindM, atM + STRETCH.aheadM];
    this.good = { fromM, toM: atM + STRETCH.retriedAfterM };
    const { cues, isWhole } = await match(stretchOf(this.route, fromM, toM));
    this.announcer.replace(withCloseTurnsJoined(withCourseCues(cues, this.courseCues)));
    if (isWhole) this.good.toM = toM - STRETCH.renewedWithM;
  }
}
