import { computeFigures } from '@bike/core/figures/figures';
import type { Sport } from '@bike/core/formats/sport';
import { extentOf } from '@bike/core/math/extent';
import type { Figures, Ride } from '@bike/core/track/ride';
import { finish } from '@bike/core/track/steps';
import { sensorTotalSteps } from '@bike/core/training/sensor-totals';
import type { SensorTotals } from '@bike/core/training/sensor-totals';
import { DASH } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';

/** One file's line. `points`, `segments`, `pauses` and `laps` are counts. */
export interface Summary extends Figures, SensorTotals {
  readonly file: string;
  readonly format?: string;
  readonly sport?: Sport;
  readonly indoor?: boolean;
  readonly isRoute?: boolean;
  readonly name: string;
  readonly points: number;
  readonly segments: number;
  readonly pauses: number;
  readonly laps: number | null;
  readonly startedAt: string | null;
}

export interface Failure {
  readonly file: string;
  readonly error: string;
  readonly message: string;
}

export function summarise(file: string, name: string, ride: Ride, laps: number | null): Summary {
  const times = extentOf(ride.track.timeMs);
  return {
    file,
    name,
    points: ride.track.length,
    segments: ride.track.segmentStarts.length,
    pauses: ride.pauses.length,
    laps,
    startedAt: times && new Date(times.min).toISOString(),
    ...computeFigures(ride),
    ...finish(sensorTotalSteps(ride.track)),
    // It needs no times.
    maxHeartRateBpm: extentOf(ride.track.heartRateBpm)?.max || null,
  };
}

/** Prints a JSON line a file as each is done, or one table for people. Any failure makes the exit code 1. */
export async function report(
  files: readonly string[],
  read: (file: string) => Promise<Summary | Failure>,
  { json = false }: { readonly json?: boolean },
): Promise<void> {
  const summaries: Summary[] = [];
  for (const file of files) {
    const line = await read(file);
    if ('error' in line) process.exitCode = 1;
    if (json) console.log(JSON.stringify(line));
    else if ('error' in line) console.error(`${line.file}: ${line.message}`);
    else summaries.push(line);
  }
  if (summaries.length > 0) console.log(tableOf(summaries));
}

interface Column {
  readonly title: string;
  readonly cell: (summary: Summary) => string;
  readonly isText?: boolean;
}

const clock = (seconds: number): string =>
  `${Math.floor(seconds / 3600)}${new Date(seconds * 1000).toISOString().slice(-11, -5)}`;
const kmh = (speedMps: number): string => (speedMps > 0 ? (speedMps * 3.6).toFixed(1) : DASH);
/** A name comes from a file, and must not steer the terminal. */
const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

function typeOf({ sport, indoor, isRoute }: Summary): string {
  const name = i18n.t(
    '{sport, select, cycling {cycling} running {running} walking {walking} swimming {swimming} other {another sport}}',
    { sport },
  );
  if (isRoute) return i18n.t('{name}, route', { name });
  return indoor ? i18n.t('{name}, indoor', { name }) : name;
}

const columnsOfTable = (hasTypes: boolean): readonly Column[] => [
  { title: i18n.t('File'), cell: ({ file }) => printable(file), isText: true },
  { title: i18n.t('Name'), cell: ({ name }) => printable(name), isText: true },
  { title: i18n.t('Points'), cell: ({ points }) => String(points) },
  { title: i18n.t('Pauses'), cell: ({ pauses }) => String(pauses) },
  { title: i18n.t('km'), cell: ({ distanceM }) => (distanceM / 1000).toFixed(2) },
  { title: i18n.t('Total'), cell: ({ totalS }) => (totalS > 0 ? clock(totalS) : DASH) },
  { title: i18n.t('Moving'), cell: ({ totalS, movingS }) => (totalS > 0 ? clock(movingS) : DASH) },
  { title: i18n.t('Avg km/h'), cell: ({ avgSpeedMps }) => kmh(avgSpeedMps) },
  { title: i18n.t('Max km/h'), cell: ({ maxSpeedMps }) => kmh(maxSpeedMps) },
  { title: i18n.t('Gain m'), cell: ({ elevGainM }) => elevGainM?.toFixed(0) ?? DASH },
  { title: i18n.t('Loss m'), cell: ({ elevLossM }) => elevLossM?.toFixed(0) ?? DASH },
  ...(hasTypes ? [{ title: i18n.t('Type'), cell: typeOf, isText: true }] : []),
];

function tableOf(summaries: readonly Summary[]): string {
  const columns = columnsOfTable(summaries.some(({ sport }) => sport)).map(({ title, cell, isText }) => {
    const cells = [title, ...summaries.map(cell)];
    const width = Math.max(...cells.map((text) => text.length));
    return cells.map((text) => (isText ? text.padEnd(width) : text.padStart(width)));
  });
  return columns[0]
    .map((_, row) =>
      columns
        .map((cells) => cells[row])
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
