import Papa from 'papaparse';
import { FileError } from '../formats/file-error.ts';
import { decodeTextFile } from '../text/decode.ts';

/** What a row of Strava's `activities.csv` or `routes.csv` says. A text that is not there is empty. */
export interface Listing {
  /** The track's path in the export. Empty for an activity that was entered by hand, or whose file Strava lost. */
  readonly path: string;
  readonly name: string;
  /** In the account's language. */
  readonly sport: string;
  readonly notes: string;
  readonly gear: string;
  readonly mediaPaths: readonly string[];
}

type Row = readonly string[];
type Columns = Record<keyof typeof ENGLISH_HEADERS, number>;

const ENGLISH_HEADERS = {
  path: /^(route )?file ?name$/i,
  name: /^((activity|route) )?name$/i,
  sport: /^(activity )?type$/i,
  description: /^(activity )?description$/i,
  privateNote: /^(activity )?private note$/i,
  gear: /^(activity )?gear$/i,
};
const ABSENT = -1;
/** As many as an import has files. A row costs far more memory than its text. */
const MAX_ROWS = 200_000;
/** Strava writes about a hundred to a row. */
const MAX_CELLS = 8_000_000;

/** Headers are translated, but Strava's order is the same in every language. It is told by where the path stands. */
const LAYOUTS: readonly Columns[] = [
  { path: 12, name: 2, sport: 3, description: 4, privateNote: 10, gear: 11 },
  { path: 11, name: 2, sport: 3, description: 4, privateNote: ABSENT, gear: 10 },
  { path: 10, name: 2, sport: 3, description: 4, privateNote: ABSENT, gear: 9 },
  { path: 9, name: 2, sport: 3, description: 4, privateNote: ABSENT, gear: 8 },
];
const ROUTES_LAYOUT: Columns = {
  path: 1,
  name: 0,
  sport: ABSENT,
  description: ABSENT,
  privateNote: ABSENT,
  gear: ABSENT,
};

const TRACK_PATH = /^(activities|routes)\/[^/\n]+$/i;
const MEDIA_PATH = /^(media|photos)\/[^/\n]+\.\w+$/i;
const NUMBER = /^\d[\d.,]*$/;

/** Null where the columns cannot be recognised. Dates and figures are never read: the tracks have them. */
export function readStravaTable(bytes: Uint8Array): Listing[] | null {
  const text = decodeTextFile(bytes);
  if (hasTooManyCells(text)) throw new FileError('too-large', { code: 'over-cells' });
  const { data: parsed, meta } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    preview: MAX_ROWS,
    fastMode: false,
  });
  if (meta.truncated) throw new FileError('too-large', { code: 'over-rows', rows: MAX_ROWS });
  const table = recognise(parsed.map((row) => row.map((cell) => cell.trim())));
  return (
    table && table.rows.map((row) => listingOf(row, table.columns)).filter(({ path, name }) => path || name)
  );
}

function hasTooManyCells(text: string): boolean {
  const delimiter = /[,;|\t]/g;
  let cells = 0;
  while (cells <= MAX_CELLS && delimiter.test(text)) cells++;
  return cells > MAX_CELLS;
}

function recognise(rows: readonly Row[]): { columns: Columns; rows: readonly Row[] } | null {
  const hasPaths = ({ path }: Columns): boolean => rows.some((row) => TRACK_PATH.test(row[path] ?? ''));
  const headerAt = rows.findIndex((row) => row.some((cell) => ENGLISH_HEADERS.path.test(cell)));
  const named = headerAt >= 0 ? columnsNamedIn(rows[headerAt]) : null;
  // Some languages leave "Filename" in English and translate the rest.
  if (named && (named.name !== ABSENT || named.sport !== ABSENT) && hasPaths(named))
    return { columns: named, rows: rows.slice(headerAt + 1) };
  const activities = rows.filter((row) => NUMBER.test(row[0]));
  // With a column taken out, the elapsed time would stand where the description belongs.
  const layout = LAYOUTS.find(
    (each) => hasPaths(each) && activities.some((row) => !NUMBER.test(row[each.description] ?? '')),
  );
  if (layout) return { columns: layout, rows: activities };
  const routes = rows.filter((row) => row.length === 2 && TRACK_PATH.test(row[ROUTES_LAYOUT.path]));
  return routes.some(([, path]) => /^routes\//i.test(path)) ? { columns: ROUTES_LAYOUT, rows: routes } : null;
}

function columnsNamedIn(header: Row): Columns {
  const found = Object.entries(ENGLISH_HEADERS).map(([column, pattern]) => [
    column,
    header.findIndex((cell) => pattern.test(cell)),
  ]);
  return Object.fromEntries(found) as Columns;
}

function listingOf(row: Row, columns: Columns): Listing {
  const cell = (column: keyof Columns): string => row[columns[column]] ?? '';
  const mediaCell = row.findLast((each) => each.split('|').every((path) => MEDIA_PATH.test(path)));
  return {
    path: TRACK_PATH.test(cell('path')) ? cell('path') : '',
    name: cell('name'),
    sport: cell('sport'),
    notes: [cell('description'), cell('privateNote')].filter(Boolean).join('\n\n'),
    gear: cell('gear'),
    mediaPaths: mediaCell?.split('|') ?? [],
  };
}
