import { mapOptionalColumns, OPTIONAL_COLUMNS, segmentsOf } from './track.ts';
import type { OptionalColumn, Track, TrackPoint } from './track.ts';

/** Collects points into columns, and allocates a column only once a point has its value. */
export class TrackBuilder {
  length = 0;
  private lat: Float64Array;
  private lon: Float64Array;
  private readonly columns: Partial<Record<OptionalColumn, Float64Array>> = {};
  private readonly segmentStarts: number[] = [];
  private segmentIsOpen = false;

  constructor(expectedLength = 1024) {
    this.lat = new Float64Array(Math.max(expectedLength, 1));
    this.lon = new Float64Array(this.lat.length);
  }

  /** The next point begins a segment. Calling this twice makes no empty one. */
  startSegment(): void {
    this.segmentIsOpen = false;
  }

  addPosition(lat: number, lon: number): void {
    const index = this.length;
    if (index === this.lat.length) this.grow();
    if (!this.segmentIsOpen) {
      this.segmentStarts.push(index);
      this.segmentIsOpen = true;
    }
    this.lat[index] = lat;
    this.lon[index] = lon;
    this.length = index + 1;
  }

  /** Adds the points of `track` from `first` on. Unless a segment begins there, they go on from the last point. */
  addTrack(track: Track, first: number): void {
    for (const { start, end } of segmentsOf(track)) {
      if (start >= first) this.startSegment();
      const [from, at] = [Math.max(start, first), this.length];
      this.addPositions(track.lat.subarray(from, end), track.lon.subarray(from, end));
      for (const name of OPTIONAL_COLUMNS) {
        const column = track[name];
        if (column) this.columnOf(name).set(column.subarray(from, end), at);
      }
    }
  }

  /** Gives a point, by default the last, a value. Anything but a finite number leaves it unknown. */
  set(name: OptionalColumn, value: number | null | undefined, index = this.length - 1): void {
    if (typeof value !== 'number' || value - value !== 0) return;
    (this.columns[name] ?? this.columnOf(name))[index] = value;
  }

  /** The last point's value, or NaN. */
  latest(name: OptionalColumn): number {
    return this.columns[name]?.[this.length - 1] ?? NaN;
  }

  addPoint(point: TrackPoint): void {
    this.addPosition(point.lat, point.lon);
    for (const name of OPTIONAL_COLUMNS) this.set(name, point[name]);
  }

  /** Drops the points from `length` on. The next point goes on from the last that is left. */
  truncate(length: number): void {
    for (const name of OPTIONAL_COLUMNS) this.columns[name]?.fill(NaN, length, this.length);
    while ((this.segmentStarts.at(-1) ?? -1) >= length) this.segmentStarts.pop();
    this.segmentIsOpen = length > 0;
    this.length = length;
  }

  /** A view of the points so far. It copies no column, and only `truncate` can change it. */
  build(): Track {
    const { length } = this;
    return {
      length,
      lat: this.lat.subarray(0, length),
      lon: this.lon.subarray(0, length),
      segmentStarts: [...this.segmentStarts],
      ...mapOptionalColumns((name) => this.columns[name]?.subarray(0, length) ?? null),
    };
  }

  private addPositions(lat: Float64Array, lon: Float64Array): void {
    if (lat.length === 0) return;
    const start = this.length;
    this.addPosition(lat[0], lon[0]);
    while (this.lat.length < start + lat.length) this.grow();
    this.lat.set(lat, start);
    this.lon.set(lon, start);
    this.length = start + lat.length;
  }

  private columnOf(name: OptionalColumn): Float64Array {
    return (this.columns[name] ??= new Float64Array(this.lat.length).fill(NaN));
  }

  private grow(): void {
    this.lat = doubled(this.lat);
    this.lon = doubled(this.lon);
    for (const name of OPTIONAL_COLUMNS) {
      const column = this.columns[name];
      if (column) this.columns[name] = doubled(column);
    }
  }
}

function doubled(column: Float64Array): Float64Array {
  const larger = new Float64Array(column.length * 2).fill(NaN, column.length);
  larger.set(column);
  return larger;
}
