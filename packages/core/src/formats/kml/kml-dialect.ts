import { PointCollector } from '../point-collector.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { RawFile } from '../route-file.ts';
import { parseNumber } from '../values.ts';
import { WaypointList } from '../waypoint-list.ts';
import type { Dialect, TextSink } from '../xml/dialect.ts';
import { decodeText } from '../xml/text.ts';
import type { GetAttribute } from '../xml/xml-stream.ts';
import { CoordinatesReader } from './coordinates.ts';
import { RUN_START, TrackLists } from './track-lists.ts';

const BYTES_PER_TRACK_POINT = 75;
const BYTES_PER_LINE_POINT = 24;

interface Labels {
  name?: string | null;
  description?: string | null;
}

/** The points of one kind of geometry, and the placemarks that they came from. */
class Geometry {
  readonly points: PointCollector;
  first: Labels | null = null;
  isInOnePlacemark = true;

  constructor(expectedPoints: number) {
    this.points = new PointCollector(Math.ceil(expectedPoints));
  }

  foundIn(placemark: Labels): void {
    this.first ??= placemark;
    this.isInOnePlacemark &&= this.first === placemark;
  }
}

/** KML 2.0 to 2.3: the Tracks, else the LineStrings, each as a segment. */
export class KmlDialect implements Dialect {
  private readonly tracks: Geometry;
  private readonly lines: Geometry;
  private readonly document: Labels = {};
  private readonly counts = { lines: 0, polygons: 0, links: 0 };
  private readonly waypoints = new WaypointList();
  /** The coordinates of the open placemark's point. */
  private place: string | null = null;
  private placemark: Labels = {};
  private lists: TrackLists | null = null;
  private coordinates: CoordinatesReader | null = null;

  /** KML is so dense that growing the columns step by step would take more memory than the file itself. */
  constructor(expectedBytes: number) {
    this.tracks = new Geometry(expectedBytes / BYTES_PER_TRACK_POINT);
    this.lines = new Geometry(expectedBytes / BYTES_PER_LINE_POINT);
  }

  get runStart(): RegExp | null {
    return this.lists && RUN_START;
  }

  readRun(text: string, start: number): number {
    return this.lists?.readRun(text, start) ?? start;
  }

  open(name: string, parent: string, attribute: GetAttribute): TextSink | void {
    if (this.lists) {
      if (name === 'SimpleArrayData') this.lists.startArray(attribute('name'));
    } else if (name === 'coordinates' && parent === 'LineString') {
      this.counts.lines++;
      this.lines.foundIn(this.placemark);
      this.lines.points.startSegment();
      this.coordinates = new CoordinatesReader(this.lines.points);
      return this.coordinates.write;
    } else if (name === 'Track') {
      this.tracks.foundIn(this.placemark);
      this.lists = new TrackLists(this.tracks.points);
    } else if (name === 'Placemark') this.placemark = {};
    else if (name === 'Polygon') this.counts.polygons++;
    else if (name === 'NetworkLink') this.counts.links++;
  }

  close(name: string, parent: string, text: string): void {
    const { lists } = this;
    if (lists) {
      if (name === 'when') lists.addWhen(decodeText(text) ?? '');
      else if (name === 'coord') lists.addCoord(decodeText(text) ?? '');
      else if (name === 'value' && parent === 'SimpleArrayData') lists.addValue(text);
      else if (name === 'Track') {
        lists.end();
        this.lists = null;
      }
    } else if (name === 'Placemark' && this.place !== null) {
      const [lon, lat, elevM] = this.place.split(',').map(parseNumber);
      const { name: label, description } = this.placemark;
      this.waypoints.add({
        lat,
        lon,
        elevM: elevM || null,
        name: label,
        note: withoutHtml(description ?? ''),
      });
      this.place = null;
    } else if (name === 'coordinates') {
      if (parent === 'Point') this.place = text;
      this.coordinates?.end();
      this.coordinates = null;
    } else if (name === 'name' || name === 'description') {
      if (parent === 'Placemark') this.placemark[name] ??= decodeText(text);
      if (parent === 'Document' || parent === 'Folder') this.document[name] ??= decodeText(text);
    }
  }

  finish(): RawFile {
    // Only in a file that is cut off.
    this.lists?.end();
    const hasTracks = this.tracks.points.length > 0;
    const { points, first, isInOnePlacemark } = hasTracks ? this.tracks : this.lines;
    const [own, other] = isInOnePlacemark ? [first, this.document] : [this.document, first];
    const track = points.build();
    return {
      format: 'kml',
      // A line that lies on the ground is written with altitude 0.
      track: track.elevM?.some(Boolean) ? track : { ...track, elevM: null },
      origin: hasTracks ? 'track' : 'line',
      name: own?.name ?? other?.name ?? null,
      description: withoutHtml(own?.description ?? other?.description ?? ''),
      statedTimeMs: NaN,
      parts: [],
      waypoints: this.waypoints.kept,
      laps: [],
      leftOut: {
        ...NOTHING_LEFT_OUT,
        ...this.counts,
        waypoints: this.waypoints.leftOut,
        emptyPoints: points.emptyPoints,
        lines: hasTracks ? this.counts.lines : 0,
      },
    };
  }
}

/** A KML description is HTML. */
function withoutHtml(description: string): string | null {
  const text = description
    .replace(/<(br|\/p|\/div|\/tr|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  return decodeText(text);
}
