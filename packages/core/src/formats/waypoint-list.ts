import { isPosition } from '../geo/distance.ts';
import type { Waypoint } from '../track/marks.ts';

/** More than any map can show, and few enough to travel with a trip. */
const MAX_WAYPOINTS = 2_000;
const LONGEST = { name: 200, note: 1_000 };

export type WaypointDraft = { -readonly [Key in keyof Waypoint]?: Waypoint[Key] };

export class WaypointList {
  readonly kept: Waypoint[] = [];
  leftOut = 0;

  add({ lat = NaN, lon = NaN, name, kind, note, elevM }: WaypointDraft): void {
    if (!isPosition(lat, lon)) return;
    if (this.kept.length === MAX_WAYPOINTS) {
      this.leftOut++;
      return;
    }
    this.kept.push({
      ...{ lat, lon, elevM: Number.isFinite(elevM) ? (elevM ?? null) : null },
      name: name?.slice(0, LONGEST.name) ?? null,
      kind: kind?.slice(0, LONGEST.name) ?? null,
      note: note && note !== name ? note.slice(0, LONGEST.note) : null,
    });
  }
}
