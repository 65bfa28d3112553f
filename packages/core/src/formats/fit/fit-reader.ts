import FitParser from 'fit-file-parser';
import type { Track } from '../../track/track.ts';
import { FileError } from '../file-error.ts';
import { PointCollector } from '../point-collector.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { RouteFile, RouteReader } from '../route-file.ts';
import { FitSlicer } from './fit-slicer.ts';

type Messages = NonNullable<Awaited<ReturnType<FitParser['parseAsync']>>['messages']>;
type FitRecord = NonNullable<Messages['record']>[number];

const MESSAGE_NUMBERS = {
  fileId: 0,
  sport: 12,
  session: 18,
  record: 20,
  event: 21,
  course: 31,
  coursePoint: 32,
};

export class FitReader implements RouteReader {
  // Checksums are not enforced: devices and converters write wrong ones into files that are otherwise whole.
  private readonly decoder = new FitParser({ force: true });
  private readonly slicer = new FitSlicer(Object.values(MESSAGE_NUMBERS), (file, offset) =>
    this.decode(file, offset),
  );
  private readonly points = new PointCollector();
  private readonly restartsMs: number[] = [];
  private second = { timeMs: NaN, hasPoint: false, early: [] as FitRecord[] };
  private isTimerStopped = false;
  private isCourse = false;
  private waypoints = 0;
  private name: string | null = null;
  private readonly sports = new Set<string>();

  write(bytes: Uint8Array): void {
    this.slicer.write(bytes);
  }

  end(): RouteFile {
    this.slicer.end();
    const { points, name, sports, waypoints } = this;
    return {
      format: 'fit',
      track: splitAt(points.build(), this.restartsMs),
      origin: this.isCourse ? 'course' : 'track',
      name,
      description: null,
      sport: sports.has('cycling') ? 'cycling' : ([...sports][0] ?? null),
      leftOut: { ...NOTHING_LEFT_OUT, emptyPoints: points.emptyPoints, waypoints },
    };
  }

  private decode(file: Uint8Array, endOffset: number): void {
    let messages: Messages | undefined;
    try {
      this.decoder.parse(file.buffer as ArrayBuffer, (_, decoded) => (messages = decoded?.messages));
    } catch {
      // Reported below, like the failures that the decoder passes to its callback.
    }
    if (!messages) throw new FileError('malformed', { code: 'bad-fit-message', offset: endOffset });
    this.addRecords(messages);
    this.noteTimer(messages);
    this.noteLabels(messages);
  }

  /** Some apps write each sensor's value in a record of its own, before or after the position of the same second. */
  private addRecords({ record: records = [] }: Messages): void {
    for (const record of records) {
      const timeMs = Number(record.timestamp);
      if (timeMs !== this.second.timeMs) this.second = { timeMs, hasPoint: false, early: [] };
      const { points, second } = this;
      if (record.position_lat === undefined && second.hasPoint) {
        this.setValues(record);
      } else if (points.add(Number(record.position_lat), Number(record.position_long))) {
        points.emptyPoints -= second.early.length;
        for (const each of [...second.early.splice(0), record]) this.setValues(each);
        points.setIfPlausible('timeMs', timeMs);
        second.hasPoint = true;
      } else if (record.position_lat === undefined) {
        second.early.push(record);
      }
    }
  }

  private setValues(record: FitRecord): void {
    const { points } = this;
    points.setIfPlausible('elevM', record.enhanced_altitude ?? record.altitude);
    points.setIfPlausible('speedMps', record.enhanced_speed ?? record.speed);
    points.setIfPlausible('heartRateBpm', record.heart_rate);
    points.setIfPlausible('cadenceRpm', record.cadence);
    points.setIfPlausible('powerW', record.power);
  }

  private noteTimer({ event: events = [] }: Messages): void {
    for (const { event, event_type: type, timestamp } of events) {
      if (event !== 'timer') continue;
      if (type === 'start' && this.isTimerStopped && timestamp) this.restartsMs.push(Number(timestamp));
      if (type === 'start' || String(type).startsWith('stop')) this.isTimerStopped = type !== 'start';
    }
  }

  private noteLabels({
    file_id = [],
    course = [],
    course_point = [],
    session = [],
    sport = [],
  }: Messages): void {
    this.isCourse ||= file_id.some(({ type }) => type === 'course');
    this.waypoints += course_point.length;
    const name = course[0]?.name;
    if (typeof name === 'string') this.name ??= name.trim() || null;
    for (const message of [...session, ...sport, ...course]) {
      if (typeof message.sport === 'string') this.sports.add(message.sport);
    }
  }
}

/** The first point at or after each restart of the timer begins a segment. */
function splitAt(track: Track, restartsMs: number[]): Track {
  const { timeMs } = track;
  if (!timeMs) return track;
  restartsMs.sort((a, b) => a - b);
  const segmentStarts = [0];
  for (let i = 0, next = 0; i < track.length && next < restartsMs.length; i++) {
    if (!(timeMs[i] >= restartsMs[next])) continue;
    if (i > 0) segmentStarts.push(i);
    while (restartsMs[next] <= timeMs[i]) next++;
  }
  return { ...track, segmentStarts };
}
