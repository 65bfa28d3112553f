import type { ByteSource, Chunks } from '@bike/core/formats/packing/bytes';
import { readRouteFile, readRouteStream } from '@bike/core/formats/read';
import type { ReadOptions } from '@bike/core/formats/read';
import { isPlannedRoute } from '@bike/core/formats/pace-of-track';
import type { RouteFile } from '@bike/core/formats/route-file';
import { extentOf } from '@bike/core/math/extent';
import type { Pace } from '@bike/core/pace';
import { pauseSteps } from '@bike/core/pauses/find-pauses';
import { isTimeZone } from '@bike/core/time/local-time';
import { finishPaced } from '@bike/core/track/steps';
import { positionOf } from '@bike/core/track/track';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { BasePorts } from '../ports.ts';
import { fitName, fitNotes } from '../trips/labels.ts';
import type { TripDraft } from '../trips/trip.ts';

export type ImportedDraft = TripDraft & Required<Pick<TripDraft, 'kind' | 'notes'>>;

export interface DraftedFile {
  /** As it was read, without the labels. */
  readonly file: RouteFile;
  readonly draft: ImportedDraft;
}

/** What an archive says of one of its files. It wins over what the file says. */
interface Labels {
  readonly name?: string | null;
  readonly notes?: string | null;
  readonly isRoute?: boolean;
}

type Naming = Pick<BasePorts, 'placeNamer' | 'clock' | 'locale'>;

/** The one way from a file to the trip that it becomes. Content that streams sets its own pace. Throws a `FileError`. */
export async function draftFromFile(
  content: ByteSource | Chunks,
  naming: Naming & Pick<BasePorts, 'zlib'>,
  { labels = {}, ...options }: Omit<ReadOptions, 'zlib'> & { readonly labels?: Labels } = {},
): Promise<DraftedFile> {
  const file = await ('read' in content
    ? readRouteFile(content, { ...options, zlib: naming.zlib })
    : readRouteStream(content, { ...options, zlib: naming.zlib }));
  const labelled: RouteFile = {
    ...file,
    name: labels.name || file.name,
    description: labels.notes || file.description,
    origin: labels.isRoute ? 'route' : file.origin,
  };
  return { file, draft: await draftOf(labelled, naming, options.pace) };
}

/** Pauses count against moving time only: points and segments stay as they are. */
async function draftOf(
  file: RouteFile,
  { placeNamer, clock, locale }: Naming,
  pace?: Pace,
): Promise<ImportedDraft> {
  const { track } = file;
  const start = positionOf(track, 0);
  const zoneAtStart = lookUpTimeZone(start.lat, start.lon);
  // A phone's own list of zones may be older than the lookup's.
  const timeZone = isTimeZone(zoneAtStart) ? zoneAtStart : clock.timeZone();
  const isRoute = isPlannedRoute(file);
  const startMs = (isRoute ? null : extentOf(track.timeMs)?.min) ?? clock.nowMs();
  const ownName = fitName(file.name?.replace(/\.(gpx|km[lz]|fit|tcx)$/i, '') ?? '');
  return {
    name: ownName || defaultTripName(await placeLabelAt(placeNamer, start), startMs, timeZone, locale),
    notes: fitNotes(file.description ?? ''),
    source: 'imported',
    kind: isRoute ? 'route' : 'ride',
    timeZone,
    ride: { track, pauses: await finishPaced(pauseSteps(track), pace) },
  };
}
