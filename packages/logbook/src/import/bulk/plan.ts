import { FileError } from '@bike/core/formats/file-error';
import { findKmlEntry } from '@bike/core/formats/kml/kmz';
import type { ByteSource } from '@bike/core/formats/packing/bytes';
import type { Pace } from '@bike/core/pace';
import { claimedEntryCount, isZip, zipEntries } from '@bike/core/formats/packing/zip';
import type { Zlib } from '@bike/core/formats/packing/zlib';
import { RiderError } from '../../errors.ts';
import type { LocalFile } from '../../files/ports.ts';
import { baseNameOf, looseEntry, zippedEntry } from './entry.ts';
import type { Entry } from './entry.ts';
import { MAX_ENTRIES, MAX_ZIP_DEPTH } from './limits.ts';
import { planOwnArchives } from './plan-own-archive.ts';
import { planStravaExport } from './plan-strava.ts';
import { failedTask } from './task.ts';
import type { Plan, TrackTask } from './task.ts';

/** A file that the rider chose, or why it cannot be opened. */
export interface Source {
  readonly name: string;
  readonly file: LocalFile | Error;
}

export interface PlanningTools {
  readonly pace: Pace;
  readonly zlib: Zlib;
  /** The file lasts as long as the plan. */
  readonly unpack: (entry: Entry) => Promise<LocalFile>;
}

/** Archives hold personal files too, so an entry is opened only if its name allows it to be a track. */
const MAY_BE_A_TRACK = /^[^.]+(\.gz)?$|^[^.].*\.(gpx|kml|kmz|fit|tcx|xml)(\.gz)?$/;

const ENTRIES_PER_STEP = 500;

class TooManyEntries extends RiderError {
  constructor() {
    super({ code: 'too-many-files', max: MAX_ENTRIES });
  }
}

/** Reads directories, tables and manifests, but no track. */
export async function planImport(
  sources: readonly Source[],
  { pace, zlib, unpack }: PlanningTools,
): Promise<Plan> {
  const plan: Plan = { tasks: [], settings: [] };
  let entryCount = 0;

  /** A bad file costs its own line of the report and no more. */
  async function attempt(key: string, name: string, work: () => Promise<void>): Promise<void> {
    await work().catch((error: unknown) => {
      if (error instanceof TooManyEntries) throw error;
      plan.tasks.push(failedTask(key, name, error));
    });
  }

  async function addZip(key: string, zip: ByteSource, depth: number): Promise<void> {
    if (entryCount + (await claimedEntryCount(zip)) > MAX_ENTRIES) throw new TooManyEntries();
    const entries: Entry[] = [];
    for await (const entry of zipEntries(zip)) {
      if (++entryCount > MAX_ENTRIES) throw new TooManyEntries();
      entries.push(zippedEntry(`${key}/${entries.length}`, zip, entry, zlib));
      if (entryCount % ENTRIES_PER_STEP === 0) await pace(0);
    }
    const notOwn = await planOwnArchives(plan, entries, pace);
    for (const entry of await planStravaExport(plan, notOwn, pace, 'whole')) {
      const name = baseNameOf(entry.name);
      if (MAY_BE_A_TRACK.test(name)) plan.tasks.push(plainTask(entry));
      else if (/^[^.].*\.zip$/.test(name))
        await attempt(entry.key, entry.name, () => addInnerZip(entry, depth + 1));
    }
  }

  async function addChosenZip(key: string, zip: ByteSource): Promise<void> {
    const countPlanned = (): number => plan.tasks.length + plan.settings.length;
    const before = countPlanned();
    await addZip(key, zip, 1);
    if (countPlanned() === before) throw new FileError('no-route');
  }

  async function addInnerZip(entry: Entry, depth: number): Promise<void> {
    if (depth > MAX_ZIP_DEPTH) throw new FileError('archive');
    await addZip(entry.key, await unpack(entry), depth);
  }

  const loose: Entry[] = [];
  for (const [index, { name, file }] of sources.entries()) {
    const key = String(index);
    await attempt(key, name, async () => {
      if (file instanceof Error) throw file;
      if (await isArchive(file)) await addChosenZip(key, file);
      else loose.push(looseEntry(key, name, file));
    });
    await pace(index / sources.length);
  }
  for (const entry of await planStravaExport(plan, loose, pace, 'picked')) plan.tasks.push(plainTask(entry));
  return plan;
}

/** A ZIP other than a KMZ. */
async function isArchive(file: ByteSource): Promise<boolean> {
  return isZip(await file.read(0, 4)) && (await findKmlEntry(file).catch(() => null)) === null;
}

function plainTask(entry: Entry): TrackTask {
  const { key, name } = entry;
  return { type: 'track', key, title: name, fileName: name, entry, listing: null, isRoute: false, media: [] };
}
