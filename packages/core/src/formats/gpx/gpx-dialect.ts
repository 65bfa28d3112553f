import { PointCollector } from '../point-collector.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { RouteFile } from '../route-file.ts';
import type { Dialect, PointElements, PointField } from '../xml/dialect.ts';
import { decodeText } from '../xml/text.ts';

/** GPX has no place for sensor values, so each maker names them in its own extension. */
const FIELDS = new Map<string, PointField>([
  ['ele', 'elevM'],
  ['time', 'timeMs'],
  ['speed', 'speedMps'],
  ['hAcc', 'accuracyM'],
  ['accuracy_horizontal', 'accuracyM'],
  ['hr', 'heartRateBpm'],
  ['heartrate', 'heartRateBpm'],
  ['cad', 'cadenceRpm'],
  ['cadence', 'cadenceRpm'],
  ['power', 'powerW'],
  ['PowerInWatts', 'powerW'],
  ['watts', 'powerW'],
]);

/** GPX 1.0 and 1.1: the tracks, else the routes, else the waypoints. */
export class GpxDialect implements Dialect {
  private readonly track = new PointCollector();
  private readonly route = new PointCollector();
  private readonly waypoints = new PointCollector();
  /** The first text of each name, description and type, by `parent/name`. */
  private readonly texts = new Map<string, string>();
  private routeCount = 0;

  readonly runStart = /<(?:[\w.-]+:)?(?:trkpt|rtept|wpt)[\s/>]/g;
  readonly points: PointElements = {
    collectors: new Map([
      ['trkpt', this.track],
      ['rtept', this.route],
      ['wpt', this.waypoints],
    ]),
    fields: FIELDS,
    hasAttributes: true,
  };

  open(name: string): void {
    if (name === 'trk' || name === 'trkseg') this.track.startSegment();
    if (name === 'rte') {
      this.route.startSegment();
      this.routeCount++;
    }
  }

  close(name: string, parent: string, encoded: string): void {
    if (!/^(name|desc|type|activity)$/.test(name) || !/^(gpx|metadata|trk|rte|extensions)$/.test(parent))
      return;
    const text = decodeText(encoded);
    const key = `${parent}/${name}`;
    if (text && !this.texts.has(key)) this.texts.set(key, text);
  }

  finish(): RouteFile {
    const { track, route, waypoints } = this;
    const points = [track, route].find(({ length }) => length > 0) ?? waypoints;
    const element = points === track ? 'trk' : points === route ? 'rte' : 'metadata';
    const textOf = (name: string): string | null =>
      this.texts.get(`${element}/${name}`) ??
      this.texts.get(`metadata/${name}`) ??
      this.texts.get(`gpx/${name}`) ??
      null;
    return {
      format: 'gpx',
      track: points.build(),
      origin: points === track ? 'track' : points === route ? 'route' : 'waypoints',
      name: textOf('name'),
      description: textOf('desc'),
      sport: textOf('type') ?? this.texts.get('extensions/activity') ?? null,
      leftOut: {
        ...NOTHING_LEFT_OUT,
        emptyPoints: points.emptyPoints,
        waypoints: points === waypoints ? 0 : waypoints.length,
        lines: points === track ? this.routeCount : 0,
      },
    };
  }
}
