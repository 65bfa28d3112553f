import { activityOf } from '@bike/core/archive/activity-kind';
import type { ByteSource, Chunks } from '@bike/core/formats/packing/bytes';
import { readRouteFile, readRouteStream } from '@bike/core/formats/read';
import type { ReadOptions } from '@bike/core/formats/read';
import { isPlannedRoute, looksPlanned } from '@bike/core/formats/pace-of-track';
import type { RouteFile } from '@bike/core/formats/route-file';
import { outingsOf } from '@bike/core/formats/outings';
import { extentOf } from '@bike/core/math/extent';
import type { Pace } from '@bike/core/pace';
import { filePauseSteps } from '@bike/core/pauses/file-pauses';
import { isTimeZone } from '@bike/core/time/local-time';
import { finishPaced } from '@bike/core/track/steps';
import { positionOf } from '@bike/core/track/track';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { BasePorts } from '../ports.ts';
import { stretchesOfParts } from '../trips/identity.ts';
import type { Stretch } from '../trips/identity.ts';
import { fitName, fitNotes } from '../trips/labels.ts';
import type { Trip, TripDraft, WholeTrip } from '../trips/trip.ts';

/** What a file is taken for. The rider has the last word. */
export type Nature = Pick<Trip, 'kind' | 'sport' | 'isIndoor'>;

export type ImportedDraft = TripDraft &
  Nature &
  Pick<WholeTrip, 'notes' | 'hasPlaces' | 'waypoints' | 'laps'>;

export interface Judgement {
  readonly nature: Nature;
  /** It has a ride's times, but they look like a planner's. */
  readonly hasMadeUpTimes: boolean;
  /** Neither a word nor the pace tells the sport, so cycling is a guess. */
  readonly isSportUnclear: boolean;
}

type Naming = Pick<BasePorts, 'placeNamer' | 'clock' | 'locale'>;

/** Content that streams sets its own pace. Throws a `FileError`. */
export function readFile(content: ByteSource | Chunks, options: ReadOptions): Promise<RouteFile> {
  return 'read' in content ? readRouteFile(content, options) : readRouteStream(content, options);
}

/** The one way in which a file is judged. `listedSport` is an archive's word for it. */
export function judgeFile(file: RouteFile, nowMs: number, listedSport: string | null = null): Judgement {
  const { sport, isIndoor } = activityOf(listedSport, file);
  const isRoute = isPlannedRoute(file);
  // A trainer holds its pace as evenly as any planner.
  const hasMadeUpTimes = !isRoute && !isIndoor && looksPlanned(file, nowMs);
  const kind = isRoute || hasMadeUpTimes ? 'route' : 'ride';
  return {
    nature: { kind, sport: sport ?? 'cycling', isIndoor },
    hasMadeUpTimes,
    isSportUnclear: sport === null && kind === 'ride',
  };
}

/** The outings of a ride's file. Those that have no name of their own are told apart by their dates. */
export async function outingDraftsOf(
  file: RouteFile,
  nature: Nature,
  naming: Naming,
  pace?: Pace,
): Promise<ImportedDraft[]> {
  const { outings, stretches } = partsOf(file, nature);
  const drafts: ImportedDraft[] = [];
  for (const [index, outing] of outings.entries()) {
    const draft = await draftStandingFor(stretches && [stretches[index]], outing, nature, naming, pace);
    const isNameShared = outings.some(
      (other) => other !== outing && other.name && other.name === outing.name,
    );
    const startMs = extentOf(outing.track.timeMs)?.min;
    drafts.push(
      isNameShared && startMs !== undefined
        ? { ...draft, name: defaultTripName(draft.name, startMs, draft.timeZone, naming.locale()) }
        : draft,
    );
  }
  return drafts;
}

/** The whole file as one trip. */
export function draftOf(
  file: RouteFile,
  nature: Nature,
  naming: Naming,
  pace?: Pace,
): Promise<ImportedDraft> {
  return draftStandingFor(partsOf(file, nature).stretches, file, nature, naming, pace);
}

function partsOf(file: RouteFile, { kind }: Nature): { outings: RouteFile[]; stretches: Stretch[] | null } {
  const outings = kind === 'ride' ? outingsOf(file) : [file];
  return {
    outings,
    stretches: stretchesOfParts(
      file.track,
      outings.map(({ track }) => track),
    ),
  };
}

/** Pauses count against moving time only: points and segments stay as they are. */
async function draftStandingFor(
  stretches: Stretch[] | null,
  file: RouteFile,
  { kind, sport, isIndoor }: Nature,
  { placeNamer, clock, locale }: Naming,
  pace?: Pace,
): Promise<ImportedDraft> {
  const { track, waypoints, laps } = file;
  const hasPlaces = file.origin !== 'workout';
  // The places of an indoor ride are a game's, or none at all.
  const start = isIndoor ? null : positionOf(track, 0);
  const zoneAtStart = start && lookUpTimeZone(start.lat, start.lon);
  // A phone's own list of zones may be older than the lookup's.
  const timeZone = zoneAtStart && isTimeZone(zoneAtStart) ? zoneAtStart : clock.timeZone();
  const startMs = (kind === 'route' ? null : extentOf(track.timeMs)?.min) ?? clock.nowMs();
  return {
    name:
      ownNameOf(file) ||
      defaultTripName(start && (await placeLabelAt(placeNamer, start)), startMs, timeZone, locale()),
    notes: fitNotes(file.description ?? ''),
    source: 'imported',
    ...{ kind, sport, isIndoor, timeZone, waypoints },
    ...(stretches && { identity: { stretches, chosenAtMs: 0 } }),
    hasPlaces,
    laps: kind === 'ride' ? laps : [],
    startPlace: isIndoor ? null : undefined,
    ride: { track, pauses: await finishPaced(filePauseSteps(track, hasPlaces), pace) },
  };
}

export function ownNameOf({ name }: Pick<RouteFile, 'name'>): string {
  return fitName(name?.replace(/\.(gpx|km[lz]|fit|tcx)$/i, '') ?? '');
}
