import type { Fix, SensedFix } from '@bike/core/recorder/fix';
import { isPossiblePressure } from '@bike/core/recorder/gauges';
import { decodeTextFile } from '@bike/core/text/decode';
import { i18n } from '@bike/messages/i18n';
import Papa from 'papaparse';

const COLUMNS = [
  'timeMs',
  'lat',
  'lon',
  'elevM',
  'speedMps',
  'accuracyM',
  'verticalAccuracyM',
  'pressureHPa',
] as const;
const REQUIRED = ['timeMs', 'lat', 'lon'] as const;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** From 1973 to 2286. Seconds and microseconds fall outside, and would be misread in silence. */
const TIMES_MS = { min: 1e11, max: 1e13 };

type Column = (typeof COLUMNS)[number];

/** The rows in the file's order. Columns are found by name; a row without a position is no fix. */
export function readFixesCsv(bytes: Uint8Array): SensedFix[] {
  const text = decodeTextFile(bytes);
  // The header alone decides the delimiter, since a title above it or decimal commas below would mislead.
  const headerAt = text.search(/^.*\btimeMs\b/im);
  if (headerAt < 0)
    throw new Error(i18n.t('No header row. It must name {columns}.', { columns: REQUIRED.join(', ') }));
  const firstLine = text.slice(0, headerAt).split(/\r\n|\r|\n/).length;
  const table = text.slice(headerAt).replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(table.slice(0, `${table}\n`.indexOf('\n'))).meta;
  const [header, ...rows] = Papa.parse<string[]>(table, { delimiter }).data;
  const places = placesOf(header);

  const lines: number[] = [];
  const fixes = rows.flatMap((row, index): SensedFix[] => {
    if (row.every((cell) => cell.trim() === '')) return [];
    const line = firstLine + index + 1;
    const used = row.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (used > header.length || row.length <= Math.max(places.timeMs, places.lat, places.lon)) {
      throw new Error(
        i18n.t(
          'Line {line} has {found, plural, one {# value} other {# values}}, but the header names {named}.',
          {
            line,
            found: row.length,
            named: header.length,
          },
        ),
      );
    }
    const [timeMs, lat, lon, elevM, speedMps, accuracyM, verticalAccuracyM, pressureHPa] = COLUMNS.map(
      (column) => {
        const cell = row[places[column]]?.trim() ?? '';
        const number = delimiter === ',' ? cell : cell.replace(',', '.');
        if (cell === '' || DECIMAL.test(number)) return cell === '' ? null : Number(number);
        throw new Error(
          i18n.t('Line {line}: {column} is "{cell}". Write a plain number, or leave it empty.', {
            line,
            column,
            cell: cell.slice(0, 40),
          }),
        );
      },
    );
    if (timeMs === null || !Number.isSafeInteger(Math.round(timeMs))) throw noTime(line);
    if (lat === null || lon === null) return [];
    lines.push(line);
    const sensed = {
      ...(verticalAccuracyM !== null && { verticalAccuracyM }),
      ...(pressureHPa && { pressureHPa }),
    };
    return [{ timeMs, lat, lon, elevM, speedMps, accuracyM, ...sensed }];
  });
  // Some stamps may be wrong, as a receiver's are. A file in another unit has no right one.
  const isTime = ({ timeMs }: Fix): boolean => timeMs >= TIMES_MS.min && timeMs <= TIMES_MS.max;
  if (fixes.length > 0 && !fixes.some(isTime)) throw noTime(lines[0]);
  const pressuresHPa = fixes.flatMap(({ pressureHPa }) => pressureHPa || []);
  if (pressuresHPa.length > 0 && !pressuresHPa.some(isPossiblePressure))
    throw new Error(i18n.t('pressureHPa must be in hectopascals, such as 1013.25.'));
  return fixes;
}

function noTime(line: number): Error {
  return new Error(i18n.t('Line {line}: timeMs must be a time in milliseconds since 1970.', { line }));
}

function placesOf(header: readonly string[]): Record<Column, number> {
  const names = header.map((name) => name.trim().toLowerCase());
  const missing = REQUIRED.filter((column) => !names.includes(column.toLowerCase()));
  if (missing.length > 0)
    throw new Error(i18n.t('The header row does not name {columns}.', { columns: missing.join(', ') }));
  const places = COLUMNS.map((column) => [column, names.indexOf(column.toLowerCase())]);
  return Object.fromEntries(places) as Record<Column, number>;
}
