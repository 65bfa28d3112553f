import type { Lap } from '../../track/marks.ts';
import type { Track } from '../../track/track.ts';
import { FilePoints } from '../file-points.ts';
import { NOTHING_LEFT_OUT } from '../route-file.ts';
import type { Part, RawFile, RouteReader } from '../route-file.ts';
import { WaypointList } from '../waypoint-list.ts';
import type { Definition } from './definition.ts';
import { recordReader } from './fit-records.ts';
import { FitStream } from './fit-stream.ts';
import type { MessageReader } from './fit-stream.ts';
import * as Fit from './profile.ts';

interface Message {
  readonly timeMs: number;
  number(field: number): number;
  text(field: number): string | null;
}

interface Session extends Pick<Part, 'sport' | 'isIndoor'> {
  readonly startMs: number;
}

const msOf = (timestamp: number): number => Fit.EPOCH_MS + timestamp * 1000;

export class FitReader implements RouteReader {
  private readonly stream = new FitStream((definition) => this.readerFor(definition));
  private readonly points = new FilePoints();
  private readonly waypoints = new WaypointList();
  private readonly laps: Lap[] = [];
  private readonly restartsMs: number[] = [];
  private readonly sessions: Session[] = [];
  /** A session is written last, so a file that was never closed has only these. */
  private readonly announced: Session[] = [];
  private latestMs = -Infinity;
  private statedTimeMs = NaN;
  private isTimerStopped = false;
  private isCourse = false;
  private isFromTrainer = false;
  private name: string | null = null;

  /** The numbers are those of each message's fields in the FIT profile. */
  private readonly handlers: Record<number, (message: Message) => void> = {
    [Fit.MESSAGE.fileId]: ({ number }) => {
      this.isCourse ||= number(0) === Fit.FILE_TYPE.course;
      this.isFromTrainer ||= Fit.TRAINER_MAKERS.includes(number(1));
      this.statedTimeMs ||= msOf(number(4));
    },
    [Fit.MESSAGE.sport]: ({ number }) =>
      void this.announced.push(this.sessionOf(this.latestMs + 1, number(0), number(1))),
    [Fit.MESSAGE.session]: ({ number }) =>
      void this.sessions.push(this.sessionOf(msOf(number(2)), number(5), number(6))),
    [Fit.MESSAGE.lap]: ({ number, timeMs }) => {
      const startMs = msOf(number(2));
      this.laps.push({ startMs, endMs: startMs + number(7) || timeMs });
    },
    [Fit.MESSAGE.event]: ({ number, timeMs }) => {
      if (number(0) !== Fit.TIMER.event) return;
      const starts = number(1) === Fit.TIMER.start;
      if (starts && this.isTimerStopped && timeMs) this.restartsMs.push(timeMs);
      if (starts || Fit.TIMER.stops.includes(number(1))) this.isTimerStopped = !starts;
    },
    [Fit.MESSAGE.course]: ({ number, text }) => {
      this.name ??= text(5);
      this.announced.push(this.sessionOf(-Infinity, number(4), NaN));
    },
    [Fit.MESSAGE.coursePoint]: ({ number, text }) =>
      this.waypoints.add({
        lat: number(2) / Fit.SEMICIRCLES_PER_DEGREE,
        lon: number(3) / Fit.SEMICIRCLES_PER_DEGREE,
        kind: [...Fit.COURSE_POINT_TYPES, ...Fit.LATER_COURSE_POINT_TYPES][number(5)],
        name: text(6),
      }),
  };

  write(bytes: Uint8Array): void {
    this.stream.write(bytes);
  }

  end(): void {
    this.stream.end();
  }

  result(): RawFile {
    const { points, name, waypoints, laps, statedTimeMs } = this;
    const { track, origin, emptyPoints } = points.finish(this.isCourse ? 'course' : 'track');
    const sessions =
      this.sessions.some(({ sport }) => sport !== null) || this.announced.length === 0
        ? this.sessions
        : this.announced;
    const known = sessions.length > 0 ? sessions : [this.sessionOf(-Infinity, NaN, NaN)];
    const inOrder = [...known].sort((a, b) => a.startMs - b.startMs);
    const starts = firstPointsFrom(
      track,
      inOrder.map(({ startMs }) => startMs),
    );
    const restarts = firstPointsFrom(
      track,
      this.restartsMs.sort((a, b) => a - b),
    );
    return {
      ...{ format: 'fit', origin, name, laps, statedTimeMs, description: null },
      track: {
        ...track,
        segmentStarts: [...new Set([0, ...restarts])].filter((start) => start < track.length),
      },
      parts: inOrder.map(({ sport, isIndoor }, i) => ({ sport, isIndoor, start: starts[i], name: null })),
      waypoints: waypoints.kept,
      hasWrongChecksum: this.stream.hasWrongChecksum,
      leftOut: { ...NOTHING_LEFT_OUT, emptyPoints, waypoints: waypoints.leftOut },
    };
  }

  private sessionOf(startMs: number, sport: number, subSport: number): Session {
    return {
      startMs: Number.isNaN(startMs) ? -Infinity : startMs,
      sport: Fit.sportOfNumbers(sport, subSport),
      isIndoor: this.isFromTrainer || Fit.INDOOR_SUB_SPORTS.includes(subSport),
    };
  }

  private readerFor(definition: Definition): MessageReader | null {
    if (definition.message === Fit.MESSAGE.record) return recordReader(definition, this.points);
    const handle = this.handlers[definition.message];
    if (!handle) return null;
    return (view, at, timestamp) => {
      this.latestMs = this.points.latestTimeMs();
      handle({
        timeMs: msOf(timestamp),
        number: (field) => definition.number(view, at, field),
        text: (field) => definition.text(view, at, field),
      });
    };
  }
}

/** For each of some rising times, the first point at or after it. The track's length where there is none. */
function firstPointsFrom({ timeMs, length }: Track, timesMs: readonly number[]): number[] {
  let index = 0;
  return timesMs.map((ms) => {
    while (index < length && ms > -Infinity && !((timeMs?.[index] ?? NaN) >= ms)) index++;
    return index;
  });
}
