import type { Listing } from '@bike/core/archive/strava-table';
import type { Pace } from '@bike/core/pace';
import type { Context } from '../../context.ts';
import { isCodeMissing, isDiskFull, problemOf } from '../../errors.ts';
import type { LocalFile } from '../../files/ports.ts';
import type { Media } from '../../media/media.ts';
import { CancelledError } from '../../pace.ts';
import type { SettingEntry } from '../../settings/entries.ts';
import type { PreparedTrip } from '../../trips/prepare.ts';
import type { TripChange } from '../../trips/writer.ts';
import type { Entry } from './entry.ts';
import type { Remark } from './remarks.ts';
import type { BulkResult, ImportChoices } from './schema.ts';

export type Outcome = BulkResult['outcome'];

/** What becomes of a task. Only `imported` comes with a trip to add, or one to take out of Recently deleted. */
export interface Verdict {
  readonly outcome: Outcome;
  readonly title?: string;
  readonly remarks?: readonly Remark[];
  readonly add?: PreparedTrip;
  readonly restoreId?: string;
  /** What trips that are there already take from a duplicate. */
  readonly edits?: readonly { readonly id: string; readonly change: TripChange }[];
}

interface Named {
  readonly key: string;
  readonly title: string;
  readonly fileName: string | null;
}

/** A GPX, KML, KMZ, FIT or TCX file, with what Strava's export says of it. */
export interface TrackTask extends Named {
  readonly type: 'track';
  readonly entry: Entry;
  readonly listing: Listing | null;
  readonly isRoute: boolean;
  /** Null for one that is listed, but not there. */
  readonly media: readonly (Entry | null)[];
}

/** A trip from Export everything. */
export interface OwnTripTask extends Named {
  readonly type: 'own-trip';
  readonly tripId: string;
  readonly record: Entry | null;
  readonly gpx: Entry | null;
  readonly archive: { readonly tripIds: ReadonlySet<string>; readonly media: ReadonlyMap<string, Entry> };
}

/** Its verdict is known before anything is read. */
export interface SettledTask extends Named {
  readonly type: 'settled';
  readonly verdict: Verdict;
}

/** Each gives one line of the report, or one for each outing in its file. */
export type Task = TrackTask | OwnTripTask | SettledTask;

/** All that an import will do. The same sources give the same plan. */
export interface Plan {
  readonly tasks: Task[];
  readonly settings: SettingEntry[];
}

/** What the reading of a task works with. */
export interface TaskTools {
  readonly context: Context;
  readonly media: Media;
  readonly choices: ImportChoices;
  readonly pace: Pace;
  /** The trips that this import has named. A second recording of one in the same archive does not rename it. */
  readonly namedIds: Set<string>;
  readonly spellBike: (name: string | null) => string | null;
  /** Unpacks an entry under a name of the app's own. The file lasts until the task ends. */
  readonly unpack: (entry: Entry) => Promise<LocalFile>;
}

/** The verdict on an entry that threw. What is not that entry's fault is thrown on. */
export function verdictOfFailure(error: unknown): Verdict {
  rethrowUnlessEntrysFault(error);
  const problem = problemOf(error);
  if (problem.code === 'bad-file' && problem.fault === 'no-route') return { outcome: 'no-route' };
  const remark: Remark =
    problem.code === 'unexpected' ? { code: 'unreadable-entry', diagnosis: String(error) } : problem;
  return { outcome: 'failed', remarks: [remark] };
}

/** Gives null for an entry that is bad. */
export function rethrowUnlessEntrysFault(error: unknown): null {
  if (error instanceof CancelledError || isDiskFull(error) || isCodeMissing(error)) throw error;
  return null;
}

export function failedTask(key: string, title: string, error: unknown): SettledTask {
  return { type: 'settled', key, title, fileName: null, verdict: verdictOfFailure(error) };
}

export function missingMediaRemarks(count: number): Remark[] {
  return count > 0 ? [{ code: 'media-missing', count }] : [];
}
