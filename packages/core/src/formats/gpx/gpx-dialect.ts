import { FilePoints } from '../file-points.ts';
import { PointCollector } from '../point-collector.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { Part, RawFile } from '../route-file.ts';
import { isIndoorWord, sportOfWord } from '../sport.ts';
import { parseNumber, parseTimeMs } from '../values.ts';
import { WaypointList } from '../waypoint-list.ts';
import type { Dialect, PointElements, PointField } from '../xml/dialect.ts';
import { decodeText } from '../xml/text.ts';
import type { GetAttribute } from '../xml/xml-stream.ts';

/** GPX has no place for sensor values, so each maker names them in its own extension. */
const FIELDS = new Map<string, PointField>([
  ['ele', 'elevM'],
  ['time', 'timeMs'],
  ['speed', 'speedMps'],
  ['hAcc', 'accuracyM'],
  ['accuracy_horizontal', 'accuracyM'],
  ...['hr', 'heartrate', 'heartRate', 'heart_rate', 'bpm', 'pulse'].map(
    (name) => [name, 'heartRateBpm'] as const,
  ),
  ['cad', 'cadenceRpm'],
  ['cadence', 'cadenceRpm'],
  ['power', 'powerW'],
  ['PowerInWatts', 'powerW'],
  ['watts', 'powerW'],
]);

/** The first text of each child element, by its name. */
type Texts = Partial<Record<string, string>>;

/** GPX 1.0 and 1.1: the tracks, else the routes, else the waypoints. */
export class GpxDialect implements Dialect {
  private readonly track = new FilePoints();
  private readonly route = new FilePoints();
  private readonly waypointsAsLine = new PointCollector();
  private readonly waypoints = new WaypointList();
  private readonly tracks: { start: number; texts: Texts }[] = [];
  private readonly routes: Texts[] = [];
  private readonly metadata: Texts = {};
  private readonly root: Texts = {};
  private waypoint: Texts | null = null;

  readonly runStart = /<(?:[\w.-]+:)?(?:trkpt|rtept)[\s/>]/g;
  readonly points: PointElements = {
    collectors: new Map([
      ['trkpt', this.track],
      ['rtept', this.route],
    ]),
    fields: FIELDS,
    hasAttributes: true,
  };

  open(name: string, _parent: string, attribute: GetAttribute): void {
    if (name === 'wpt') this.waypoint = { lat: attribute('lat'), lon: attribute('lon') };
    if (name === 'gpx') this.root.creator ??= attribute('creator');
    if (name === 'trk') this.tracks.push({ start: this.track.length, texts: {} });
    if (name === 'trk' || name === 'trkseg') this.track.startSegment();
    if (name === 'rte') {
      this.route.startSegment();
      this.routes.push({});
    }
  }

  close(name: string, parent: string, encoded: string): void {
    if (name === 'wpt') return this.addWaypoint();
    if (!/^(name|desc|cmt|type|sym|activity|time|ele)$/.test(name)) return;
    const owners: Partial<Record<string, Texts | null>> = {
      ...{ wpt: this.waypoint, metadata: this.metadata, gpx: this.root },
      ...{ trk: this.tracks.at(-1)?.texts, rte: this.routes.at(-1) },
      extensions: name === 'activity' ? this.root : null,
    };
    const texts = Object.hasOwn(owners, parent) && owners[parent];
    if (texts) texts[name] ??= decodeText(encoded) ?? undefined;
  }

  finish(): RawFile {
    const { track, route, waypointsAsLine, waypoints, metadata, root, routes } = this;
    const points = [track, route].find(({ length }) => length > 0) ?? waypointsAsLine;
    const own = points === track ? this.tracks.map(({ texts }) => texts) : points === route ? routes : [];
    const textOf = (name: string): string | null =>
      [...own, metadata, root].find((texts) => texts[name])?.[name] ?? null;
    const partOf = (start: number, { name = null, type }: Partial<Record<string, string | null>>): Part => {
      const word = type ?? metadata.type ?? root.type ?? root.activity ?? null;
      return {
        start,
        name,
        sport: sportOfWord(word),
        isIndoor: isIndoorWord(word) || isIndoorWord(root.creator),
      };
    };
    const isLine = points === waypointsAsLine;
    return {
      format: 'gpx',
      track: points.build(),
      origin: points === track ? 'track' : isLine ? 'waypoints' : 'route',
      name: textOf('name'),
      description: textOf('desc'),
      statedTimeMs: parseTimeMs(metadata.time ?? root.time ?? ''),
      parts:
        points === track
          ? this.tracks.map(({ start, texts }) => partOf(start, texts))
          : [partOf(0, own[0] ?? {})],
      waypoints: waypoints.kept,
      laps: [],
      leftOut: {
        ...NOTHING_LEFT_OUT,
        emptyPoints: points.emptyPoints,
        waypoints: isLine ? 0 : waypoints.leftOut,
        lines: points === track ? routes.length : 0,
      },
    };
  }

  private addWaypoint(): void {
    const { name, sym, type, desc, cmt, time = '', ...numbers } = this.waypoint ?? {};
    const [lat, lon, elevM] = [numbers.lat, numbers.lon, numbers.ele].map(parseNumber);
    this.waypoint = null;
    this.waypoints.add({ lat, lon, elevM, name, kind: sym ?? type, note: desc ?? cmt });
    if (this.waypointsAsLine.add(lat, lon, elevM))
      this.waypointsAsLine.setIfPlausible('timeMs', parseTimeMs(time));
  }
}
