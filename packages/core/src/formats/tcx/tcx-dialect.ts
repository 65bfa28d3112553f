import { PointCollector } from '../point-collector.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { RouteFile } from '../route-file.ts';
import type { Dialect, PointElements, PointField } from '../xml/dialect.ts';
import { decodeText } from '../xml/text.ts';
import type { GetAttribute } from '../xml/xml-stream.ts';

const FIELDS = new Map<string, PointField>([
  ['LatitudeDegrees', 'lat'],
  ['LongitudeDegrees', 'lon'],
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
  private readonly collector = new PointCollector();
  private hasActivity = false;
  private isNewLap = false;
  private waypoints = 0;
  private name: string | null = null;
  private description: string | null = null;
  private sport: string | null = null;

  readonly runStart = /<(?:[\w.-]+:)?Trackpoint[\s/>]/g;
  readonly points: PointElements = {
    collectors: new Map([['Trackpoint', this.collector]]),
    fields: FIELDS,
    hasAttributes: false,
  };

  open(name: string, parent: string, attribute: GetAttribute): void {
    if (name === 'Activity') {
      this.hasActivity = true;
      this.sport ??= decodeText(attribute('Sport'));
      this.collector.startSegment();
    } else if (name === 'Lap') {
      this.isNewLap = parent !== 'Course';
    } else if (name === 'Track') {
      // Each lap has a Track of its own, though the ride goes on. A further one follows a stop of the timer.
      if (!this.isNewLap) this.collector.startSegment();
      this.isNewLap = false;
    } else if (name === 'CoursePoint') {
      this.waypoints++;
    }
  }

  close(name: string, parent: string, text: string): void {
    if (parent !== 'Course' && parent !== 'Activity') return;
    if (name === 'Name') this.name ??= decodeText(text);
    if (name === 'Notes') this.description ??= decodeText(text);
  }

  finish(): RouteFile {
    const { collector, name, description, sport, waypoints } = this;
    return {
      format: 'tcx',
      track: collector.build(),
      origin: this.hasActivity ? 'track' : 'course',
      name,
      description,
      sport,
      leftOut: { ...NOTHING_LEFT_OUT, emptyPoints: collector.emptyPoints, waypoints },
    };
  }
}
