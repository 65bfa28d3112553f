import { isListedAsOtherSport } from '@bike/core/archive/activity-kind';
import type { Pace } from '@bike/core/pace';
import type { Context } from '../../context.ts';
import { RiderError } from '../../errors.ts';
import type { LocalFile } from '../../files/ports.ts';
import { unpackEntry } from './entry.ts';
import { keptFolderOf, scratchFolderOf } from './folders.ts';
import { planImport } from './plan.ts';
import type { Source } from './plan.ts';
import type { Remark } from './remarks.ts';
import { rethrowUnlessEntrysFault } from './task.ts';
import type { Plan } from './task.ts';

export interface ChosenFile {
  readonly name: string;
  open(): Promise<LocalFile>;
}

/** What the rider is told before an import starts. */
export interface Contents {
  /** Tracks and trips that will be read. */
  readonly trackCount: number;
  /** Those of them that a table calls another sport. A plain file tells its sport only when it is read. */
  readonly otherSportCount: number;
  readonly mediaCount: number;
  readonly hasTrackFiles: boolean;
  readonly hasSettings: boolean;
  /** Files that are already known to fail. */
  readonly problems: readonly {
    readonly key: string;
    readonly title: string;
    readonly remarks?: readonly Remark[];
  }[];
}

type Needs = Pick<Context, 'files' | 'zlib' | 'newId'>;

/** Takes the chosen files into the app's keeping, and plans their import. */
export async function keepAndPlan(
  context: Needs,
  importId: string,
  chosen: readonly ChosenFile[],
  pace: Pace,
): Promise<Plan> {
  const sources: Source[] = [];
  for (const [index, each] of chosen.entries()) {
    const paceFile: Pace = (fraction = 0) => pace((index + fraction) / chosen.length);
    await paceFile(0);
    const kept = await each
      .open()
      .then((file) => context.files.adopt(`${keptFolderOf(importId)}/${index}`, paced(file, paceFile)))
      .catch(rethrowUnlessEntrysFault);
    sources.push({ name: each.name, file: kept ?? new RiderError({ code: 'chosen-file-gone' }) });
  }
  return planOf(context, importId, sources, pace);
}

/** Where keeping a file means copying it, the copy shows its progress and can be cancelled. */
function paced(file: LocalFile, pace: Pace): LocalFile {
  return {
    ...file,
    async read(offset, length) {
      await pace(offset / file.sizeBytes);
      return file.read(offset, length);
    },
  };
}

/** The same plan again, after a kill. */
export async function planKept(
  context: Needs,
  importId: string,
  names: readonly string[],
  pace: Pace,
): Promise<Plan> {
  const sources: Source[] = [];
  for (const [index, name] of names.entries()) {
    const kept = await context.files.open(`${keptFolderOf(importId)}/${index}`);
    sources.push({ name, file: kept ?? new RiderError({ code: 'chosen-file-gone' }) });
  }
  return planOf(context, importId, sources, pace);
}

function planOf(
  { files, zlib, newId }: Needs,
  importId: string,
  sources: readonly Source[],
  pace: Pace,
): Promise<Plan> {
  const paceAtEnd: Pace = () => pace(1);
  return planImport(sources, {
    pace: paceAtEnd,
    zlib,
    unpack: (entry) => unpackEntry(files, `${scratchFolderOf(importId)}/${newId()}`, entry, paceAtEnd),
  });
}

export function contentsOf({ tasks, settings }: Plan): Contents {
  const tracks = tasks.filter((task) => task.type === 'track');
  const ownTrips = tasks.filter((task) => task.type === 'own-trip');
  const ownMedia = [...new Set(ownTrips.map(({ archive }) => archive))].flatMap(({ media }) => [
    ...media.values(),
  ]);
  return {
    trackCount: tracks.length + ownTrips.length,
    otherSportCount: tracks.filter(({ listing }) => isListedAsOtherSport(listing?.sport)).length,
    mediaCount: ownMedia.length + tracks.flatMap(({ media }) => media).filter(Boolean).length,
    hasTrackFiles: tracks.length > 0,
    hasSettings: settings.length > 0,
    problems: tasks.flatMap((task) =>
      task.type === 'settled' && task.verdict.outcome === 'failed'
        ? [{ key: task.key, title: task.title, remarks: task.verdict.remarks }]
        : [],
    ),
  };
}
