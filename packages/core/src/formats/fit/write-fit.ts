import { figureSteps } from '../../figures/figures.ts';
import { haversineM } from '../../geo/distance.ts';
import type { Steps } from '../../track/steps.ts';
import { cumulativeMovingS, distanceSteps } from '../../track/survey.ts';
import { segmentsOf } from '../../track/track.ts';
import type { Track } from '../../track/track.ts';
import type { Waypoint } from '../../track/marks.ts';
import type { TripDocument } from '../trip-document.ts';
import { FitWriter } from './fit-writer.ts';
import type { FieldValue } from './fit-writer.ts';
import * as Fit from './profile.ts';

const POINTS_PER_STEP = 1000;
/** A course must have times, by which a bike computer paces its virtual partner. */
const COURSE = { speedMps: 20 / 3.6, startMs: Date.UTC(2020, 0) };
const DEVELOPMENT_MAKER = 255;
const EVENT = { session: 8, lap: 9, activity: 26, stop: 1 };

const timestampOf = (timeMs: number): number => Math.floor((timeMs - Fit.EPOCH_MS) / 1000);
const semicircles = (degrees: number): FieldValue => [
  'sint32',
  Math.min(degrees * Fit.SEMICIRCLES_PER_DEGREE, 2 ** 31 - 2),
];

/** What the messages of one file share. */
interface Writing {
  readonly writer: FitWriter;
  readonly document: TripDocument;
  /** For every point, and never falling. */
  readonly timeMs: Float64Array;
  readonly distancesM: Float64Array;
  readonly movingS: Float64Array;
}

/** An activity with its laps and sensors, or a course with its points. It yields no bytes until all are worked out. */
export function* writeFit(document: TripDocument): Iterable<Uint8Array> {
  const writer = new FitWriter();
  for (const steps = messageSteps(writer, document); !steps.next().done;) yield new Uint8Array(0);
  yield* writer.pieces();
}

function* messageSteps(writer: FitWriter, document: TripDocument): Steps<void> {
  const { track, pauses = [] } = document;
  const distancesM = yield* distanceSteps(track);
  const isCourse = document.isRoute || !track.timeMs;
  const timeMs = isCourse
    ? distancesM.map((metres) => COURSE.startMs + (1000 * metres) / COURSE.speedMps)
    : filled(track);
  const movingS =
    cumulativeMovingS({ track: { ...track, timeMs }, pauses: isCourse ? [] : pauses }) ?? timeMs;
  const writing = { writer, document, timeMs, distancesM, movingS };
  const last = track.length - 1;
  writer.add(Fit.MESSAGE.fileId, {
    0: ['enum', isCourse ? Fit.FILE_TYPE.course : Fit.FILE_TYPE.activity],
    1: ['uint16', DEVELOPMENT_MAKER],
    2: ['uint16', 0],
    // Garmin takes courses with equal ids for one.
    3: ['uint32z', serialOf(document, distancesM[last])],
    4: ['uint32', timestampOf(timeMs[0])],
  });
  if (isCourse) {
    writer.add(Fit.MESSAGE.course, { 4: ['enum', sportNumberOf(document)], 5: ['string', document.name] });
    writer.add(Fit.MESSAGE.lap, { ...totalsOf(writing, 0, last), ...endsOf(track) });
    timer(writing, 0, Fit.TIMER.start);
    yield* recordSteps(writing, 0, track.length, false);
    yield* coursePointSteps(writing);
    timer(writing, last, Fit.TIMER.stopAll);
    return;
  }
  for (const { start, end } of segmentsOf(track)) {
    timer(writing, start, Fit.TIMER.start);
    yield* recordSteps(writing, start, end, true);
    timer(writing, end - 1, Fit.TIMER.stopAll);
  }
  yield* summarySteps(writing);
}

function* recordSteps(
  { writer, document, timeMs, distancesM }: Writing,
  start: number,
  end: number,
  hasSensors: boolean,
): Steps<void> {
  const { track, hasPlaces = true } = document;
  const { scale, offsetM } = Fit.ALTITUDE;
  for (let i = start; i < end; i++) {
    writer.add(Fit.MESSAGE.record, {
      253: ['uint32', timestampOf(timeMs[i])],
      5: ['uint32', distancesM[i] * 100],
      ...(hasPlaces && { 0: semicircles(track.lat[i]), 1: semicircles(track.lon[i]) }),
      ...(track.elevM && { 2: ['uint16', (track.elevM[i] + offsetM) * scale] }),
      ...(hasSensors && track.speedMps && { 6: ['uint16', track.speedMps[i] * 1000] }),
      ...(hasSensors && track.heartRateBpm && { 3: ['uint8', track.heartRateBpm[i]] }),
      ...(hasSensors && track.cadenceRpm && { 4: ['uint8', track.cadenceRpm[i]] }),
      ...(hasSensors && track.powerW && { 7: ['uint16', track.powerW[i]] }),
    });
    if (i % POINTS_PER_STEP === 0) yield;
  }
}

function* summarySteps(writing: Writing): Steps<void> {
  const { writer, document, timeMs, distancesM, movingS } = writing;
  const { track, pauses = [], laps = [], hasPlaces = true } = document;
  const last = track.length - 1;
  let end = 0;
  const lapEnds = laps.slice(1).map(({ startMs }) => {
    while (end < last && timeMs[end] < startMs) end++;
    return end;
  });
  [...lapEnds, last].forEach((to, i) =>
    writer.add(Fit.MESSAGE.lap, {
      ...totalsOf(writing, lapEnds[i - 1] ?? 0, to),
      254: ['uint16', i],
      0: ['enum', EVENT.lap],
      1: ['enum', EVENT.stop],
    }),
  );
  const figures = yield* figureSteps({ track, pauses, distancesM });
  const indoorSubSport = hasPlaces ? Fit.SUB_SPORT.virtual : Fit.SUB_SPORT.indoorCycling;
  writer.add(Fit.MESSAGE.session, {
    ...totalsOf(writing, 0, last),
    ...{ 0: ['enum', EVENT.session], 1: ['enum', EVENT.stop] },
    5: ['enum', sportNumberOf(document)],
    6: ['enum', document.isIndoor ? indoorSubSport : 0],
    14: ['uint16', figures.avgSpeedMps * 1000],
    15: ['uint16', figures.maxSpeedMps * 1000],
    22: ['uint16', figures.elevGainM ?? NaN],
    23: ['uint16', figures.elevLossM ?? NaN],
    25: ['uint16', 0],
    26: ['uint16', lapEnds.length + 1],
  });
  writer.add(Fit.MESSAGE.activity, {
    253: ['uint32', timestampOf(timeMs[last])],
    0: ['uint32', movingS[last] * 1000],
    1: ['uint16', 1],
    ...{ 2: ['enum', 0], 3: ['enum', EVENT.activity], 4: ['enum', EVENT.stop] },
  });
}

/** In the order of the way. A bike computer announces each by its distance along the course. */
function* coursePointSteps({
  writer,
  document: { track, waypoints = [] },
  timeMs,
  distancesM,
}: Writing): Steps<void> {
  const placed: { waypoint: Waypoint; index: number }[] = [];
  for (const waypoint of waypoints) {
    placed.push({ waypoint, index: passOf(track, waypoint, placed.at(-1)?.index ?? 0) });
    yield;
  }
  for (const { waypoint, index } of placed.sort((a, b) => a.index - b.index)) {
    writer.add(Fit.MESSAGE.coursePoint, {
      1: ['uint32', timestampOf(timeMs[index])],
      ...{ 2: semicircles(waypoint.lat), 3: semicircles(waypoint.lon) },
      4: ['uint32', distancesM[index] * 100],
      5: ['enum', coursePointTypeOf(waypoint.kind ?? '')],
      6: ['string', waypoint.name ?? ''],
    });
  }
}

/** The nearest point. Of two passes by one place, the first from `from` on. */
function passOf({ lat, lon, length }: Track, waypoint: Waypoint, from: number): number {
  let best = { index: from, metres: Infinity };
  for (let step = 0; step < length && best.metres > 1; step++) {
    const index = (from + step) % length;
    if (Math.abs(lat[index] - waypoint.lat) * 111_000 > best.metres) continue;
    const metres = haversineM(lat[index], lon[index], waypoint.lat, waypoint.lon);
    if (metres < best.metres - (index === best.index + 1 ? 0 : 5)) best = { index, metres };
  }
  return best.index;
}

function coursePointTypeOf(kind: string): number {
  const numberOf = (word: string): number =>
    Fit.COURSE_POINT_TYPES.findIndex((type) => type.toLowerCase() === word.toLowerCase());
  const exact = numberOf(kind);
  return exact >= 0 ? exact : Math.max(numberOf(/left|right|water|food|summit/i.exec(kind)?.[0] ?? ''), 0);
}

function totalsOf(
  { timeMs, distancesM, movingS }: Writing,
  from: number,
  to: number,
): Record<number, FieldValue> {
  return {
    253: ['uint32', timestampOf(timeMs[to])],
    2: ['uint32', timestampOf(timeMs[from])],
    7: ['uint32', timeMs[to] - timeMs[from]],
    8: ['uint32', (movingS[to] - movingS[from]) * 1000],
    9: ['uint32', (distancesM[to] - distancesM[from]) * 100],
  };
}

function endsOf({ lat, lon, length }: Track): Record<number, FieldValue> {
  return {
    3: semicircles(lat[0]),
    4: semicircles(lon[0]),
    5: semicircles(lat[length - 1]),
    6: semicircles(lon[length - 1]),
  };
}

function timer({ writer, timeMs }: Writing, index: number, type: number): void {
  writer.add(Fit.MESSAGE.event, {
    253: ['uint32', timestampOf(timeMs[index])],
    0: ['enum', Fit.TIMER.event],
    1: ['enum', type],
  });
}

function sportNumberOf({ sport }: TripDocument): number {
  return Fit.SPORT_NUMBERS[sport ?? 'cycling'];
}

/** FIT wants a time for every record, in order. */
function filled({ timeMs, length }: Track): Float64Array {
  let latestMs = timeMs?.find(Number.isFinite) ?? COURSE.startMs;
  return new Float64Array(length).map(
    (_, i) => (latestMs = timeMs && timeMs[i] > latestMs ? timeMs[i] : latestMs),
  );
}

function serialOf({ name, track }: TripDocument, distanceM: number): number {
  const text = `${name} ${track.lat[0]} ${track.lon[0]} ${distanceM}`;
  return (
    [...text].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 7) % 0xfffffffe ||
    1
  );
}
