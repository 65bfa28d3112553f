import type { TripColumn } from '../../track/track.ts';
import type { PointCollector } from '../point-collector.ts';
import { parseNumber, parseTimeMs } from '../values.ts';

/** By the name of a SimpleArrayData, in lower case and without separators. */
const ARRAY_COLUMNS = new Map<string, TripColumn>([
  ['heartrate', 'heartRateBpm'],
  ['cadence', 'cadenceRpm'],
  ['power', 'powerW'],
  ['accuracyhorizontal', 'accuracyM'],
]);

export const RUN_START = /<(?:\w+:)?(?:when|coord)>/g;
const PLAIN_WHEN = /\s*<when>([^<&]*)<\/when>/y;
const PLAIN_COORD = /\s*<(gx:|)coord>([-\d.]+) ([-\d.]+)(?: ([-\d.]+))?<\/\1coord>/y;

/**
 * A KML Track gives its times, positions and sensor values as separate lists, which are paired by index. Positions go
 * straight to the collector as one segment, and the other lists follow at the end.
 */
export class TrackLists {
  private readonly collector: PointCollector;
  private readonly firstPoint: number;
  /** Where in the lists a position is empty. */
  private readonly gaps: number[] = [];
  private readonly timesMs: number[] = [];
  private readonly lists = new Map<TripColumn, number[]>([['timeMs', this.timesMs]]);
  private array: number[] = [];

  constructor(collector: PointCollector) {
    this.collector = collector;
    this.firstPoint = collector.length;
    collector.startSegment();
  }

  /** Reads times and positions in their usual spelling, and returns where they end. */
  readRun(text: string, start: number): number {
    let at = start;
    for (let before = -1; at > before;) {
      before = PLAIN_WHEN.lastIndex = at;
      for (let match; (match = PLAIN_WHEN.exec(text)); at = PLAIN_WHEN.lastIndex) this.addWhen(match[1]);
      PLAIN_COORD.lastIndex = at;
      for (let match; (match = PLAIN_COORD.exec(text)); at = PLAIN_COORD.lastIndex) {
        this.addPosition(+match[3], +match[2], +match[4]);
      }
    }
    return at;
  }

  addWhen(text: string): void {
    this.timesMs.push(parseTimeMs(text));
  }

  addCoord(text: string): void {
    const [lon, lat, elevM] = text.split(/[\s,]+/, 3);
    this.addPosition(parseNumber(lat), parseNumber(lon), parseNumber(elevM));
  }

  startArray(name = ''): void {
    const column = ARRAY_COLUMNS.get(name.toLowerCase().replace(/[^a-z]/g, ''));
    this.array = [];
    if (column) this.lists.set(column, this.array);
  }

  addValue(text: string): void {
    this.array.push(parseNumber(text));
  }

  end(): void {
    const { collector, gaps } = this;
    for (const [column, values] of this.lists) {
      for (let i = 0, gap = 0, point = this.firstPoint; point < collector.length; i++) {
        if (gaps[gap] === i) gap++;
        else collector.setIfPlausible(column, values[i], point++);
      }
    }
  }

  private addPosition(lat: number, lon: number, elevM: number): void {
    const { collector, gaps } = this;
    if (!collector.add(lat, lon, elevM)) gaps.push(collector.length - this.firstPoint + gaps.length);
  }
}
