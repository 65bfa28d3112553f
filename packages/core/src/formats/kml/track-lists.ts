import type { OptionalColumn } from '../../track/track.ts';
import type { PointCollector } from '../point-collector.ts';
import { parseNumber, parseTimeMs } from '../values.ts';

/** By the name of a SimpleArrayData, in lower case and without separators. */
const ARRAY_COLUMNS = new Map<string, OptionalColumn>([
  ['heartrate', 'heartRateBpm'],
  ['cadence', 'cadenceRpm'],
  ['power', 'powerW'],
  ['accuracyhorizontal', 'accuracyM'],
]);

/** A KML Track gives its times, positions and sensor values as separate lists, which are paired by index. */
export class TrackLists {
  private readonly lats: number[] = [];
  private readonly lons: number[] = [];
  private readonly elevationsM: number[] = [];
  private readonly timesMs: number[] = [];
  private readonly arrays = new Map<OptionalColumn, number[]>();
  private array: number[] = [];

  addWhen(text: string): void {
    this.timesMs.push(parseTimeMs(text));
  }

  addCoord(text: string): void {
    const [lon, lat, elevM] = text.trim().split(/[\s,]+/, 3);
    this.lons.push(parseNumber(lon));
    this.lats.push(parseNumber(lat));
    this.elevationsM.push(parseNumber(elevM));
  }

  startArray(name = ''): void {
    const column = ARRAY_COLUMNS.get(name.toLowerCase().replace(/[^a-z]/g, ''));
    this.array = [];
    if (column) this.arrays.set(column, this.array);
  }

  addValue(text: string): void {
    this.array.push(parseNumber(text));
  }

  addSegmentTo(collector: PointCollector): void {
    const { lats, lons, elevationsM, timesMs } = this;
    const columns = [...this.arrays.keys()];
    const arrays = [...this.arrays.values()];
    collector.startSegment();
    for (let i = 0; i < lats.length; i++) {
      if (!collector.add(lats[i], lons[i])) continue;
      collector.setIfPlausible('elevM', elevationsM[i]);
      collector.setIfPlausible('timeMs', timesMs[i]);
      for (let j = 0; j < columns.length; j++) collector.setIfPlausible(columns[j], arrays[j][i]);
    }
  }
}
