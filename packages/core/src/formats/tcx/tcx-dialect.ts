import { FilePoints } from '../file-points.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { RawFile } from '../route-file.ts';
import { isIndoorWord, sportOfWord } from '../sport.ts';
import type { Sport } from '../sport.ts';
import { parseNumber, parseTimeMs } from '../values.ts';
import { WaypointList } from '../waypoint-list.ts';
import type { Dialect, PointElements, PointField } from '../xml/dialect.ts';
import { decodeText } from '../xml/text.ts';
import type { GetAttribute } from '../xml/xml-stream.ts';

const FIELDS = new Map<string, PointField>([
  ['LatitudeDegrees', 'lat'],
  ['LongitudeDegrees', 'lon'],
  ['DistanceMeters', 'odometerM'],
  ['Time', 'timeMs'],
  ['AltitudeMeters', 'elevM'],
  ['Speed', 'speedMps'],
  // Within a Trackpoint only HeartRateBpm has a Value.
  ['Value', 'heartRateBpm'],
  ['Cadence', 'cadenceRpm'],
  ['Watts', 'powerW'],
]);

/** Garmin's Training Center XML: activities and courses. */
export class TcxDialect implements Dialect {
  private readonly collector = new FilePoints();
  private readonly waypoints = new WaypointList();
  /** Each starts at a point, and at a sample without a position. */
  private readonly activities: { start: number; looseStart: number; sport: Sport | null }[] = [];
  private readonly lapStartsMs: number[] = [];
  private coursePoint: Partial<Record<string, string>> | null = null;
  private isNewLap = false;
  private isIndoor = false;
  private statedTimeMs = NaN;
  private name: string | null = null;
  private description: string | null = null;

  readonly runStart = /<(?:[\w.-]+:)?Trackpoint[\s/>]/g;
  readonly points: PointElements = {
    collectors: new Map([['Trackpoint', this.collector]]),
    fields: FIELDS,
    hasAttributes: false,
  };

  open(name: string, parent: string, attribute: GetAttribute): void {
    const { collector } = this;
    if (name === 'Activity' || name === 'Transition') {
      const word = name === 'Activity' ? decodeText(attribute('Sport')) : name;
      // "Other" is all that TCX has for a swim, but alone it is also what writers put when they do not know.
      const sport = sportOfWord(word) ?? (parent === 'FirstSport' || parent === 'NextSport' ? 'other' : null);
      this.activities.push({ start: collector.length, looseStart: collector.looseCount, sport });
      this.isIndoor ||= isIndoorWord(word);
      collector.startSegment();
    } else if (name === 'Lap') {
      this.isNewLap = parent !== 'Course';
      if (this.isNewLap) this.lapStartsMs.push(parseTimeMs(attribute('StartTime') ?? ''));
    } else if (name === 'Track') {
      // Each lap has a Track of its own, though the ride goes on. A further one follows a stop of the timer.
      if (!this.isNewLap) collector.startSegment();
      this.isNewLap = false;
    } else if (name === 'CoursePoint') {
      this.coursePoint = {};
    }
  }

  close(name: string, parent: string, text: string): void {
    if (name === 'CoursePoint') this.addCoursePoint();
    else if (this.coursePoint) this.coursePoint[name] = decodeText(text) ?? undefined;
    else if (name === 'Name' && (parent === 'Creator' || parent === 'Author'))
      this.isIndoor ||= isIndoorWord(text);
    else if (parent !== 'Course' && parent !== 'Activity') return;
    else if (name === 'Name') this.name ??= decodeText(text);
    else if (name === 'Notes') this.description ??= decodeText(text);
    else if (name === 'Id') this.statedTimeMs ||= parseTimeMs(text);
  }

  finish(): RawFile {
    const { name, description, statedTimeMs, waypoints, activities, isIndoor } = this;
    const { track, origin, emptyPoints } = this.collector.finish(activities.length > 0 ? 'track' : 'course');
    const lapStartsMs = this.lapStartsMs.filter(Number.isFinite);
    const lastMs = track.timeMs?.findLast(Number.isFinite) ?? NaN;
    return {
      ...{ format: 'tcx', track, origin, name, description, statedTimeMs },
      parts: activities.map(({ start, looseStart, sport }) => ({
        ...{ sport, isIndoor, name: null },
        start: origin === 'workout' ? looseStart : start,
      })),
      waypoints: waypoints.kept,
      laps: lapStartsMs.map((startMs, i) => ({ startMs, endMs: lapStartsMs[i + 1] ?? lastMs })),
      leftOut: { ...NOTHING_LEFT_OUT, emptyPoints, waypoints: waypoints.leftOut },
    };
  }

  private addCoursePoint(): void {
    const { Name, PointType, Notes, LatitudeDegrees, LongitudeDegrees, AltitudeMeters } =
      this.coursePoint ?? {};
    const [lat, lon, elevM] = [LatitudeDegrees, LongitudeDegrees, AltitudeMeters].map(parseNumber);
    this.waypoints.add({ lat, lon, elevM, name: Name, kind: PointType, note: Notes });
    this.coursePoint = null;
  }
}
