import { computeFigures, MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { chainRides, timeSpanOf } from '@bike/core/repair/edits';
import { applyRepair } from '@bike/core/repair/repair';
import type { Repair } from '@bike/core/repair/repair';
import { shareLandmarks } from '@bike/core/repair/share-landmarks';
import { shareMedia } from '@bike/core/repair/share-media';
import { filePauseSteps } from '@bike/core/pauses/file-pauses';
import { finish } from '@bike/core/track/steps';
import type { Figures } from '@bike/core/track/ride';
import type { Track } from '@bike/core/track/track';
import { hasFoundPauses } from '../derived/entries/ride.ts';
import { historyAfterRepair } from '../trips/edits.ts';
import { combineFields, INHERITED_FIELDS } from '../trips/field-values.ts';
import { isTooShortToKeep } from '../trips/too-short.ts';
import type { TripDraft, WholeTrip } from '../trips/trip.ts';
import { labelsAfterRepair } from './labels.ts';
import type { Labels } from './labels.ts';
import type { RepairProblem } from './problems.ts';

/** What a repair would do. Making one changes nothing. */
export interface RepairPlan {
  readonly originals: readonly WholeTrip[];
  readonly results: readonly { readonly draft: TripDraft; readonly figures: Figures }[];
  /** Photos and videos from a stretch that is cut. They stay with the original. */
  readonly mediaLeftBehind: number;
  /** Why it cannot be applied. */
  readonly problem: RepairProblem | null;
}

export function planRepair(original: WholeTrip, repair: Repair): RepairPlan {
  const rides = applyRepair(original.ride, repair);
  const media = shareMedia(original.ride, repair, rides, original.media);
  const labels = labelsAfterRepair([original], rides.length);
  const landmarks = shareLandmarks(
    original,
    rides.map(({ track }) => track),
  );
  const drafts = rides.map((ride, i) => ({
    ...inheritedFrom([original], i),
    ...labels[i],
    ...landmarks[i],
    ride,
    media: media[i],
  }));
  return planOf([original], drafts, null);
}

/** For a change that keeps every point in its place and time. */
export function planWithTrack(original: WholeTrip, track: Track): RepairPlan {
  const { waypoints, laps, media, ride, startPlace } = original;
  const draft = {
    ...inheritedFrom([original], 0),
    ...labelsAfterRepair([original], 1)[0],
    ...{ waypoints, laps, media, startPlace },
    ride: { ...ride, track },
  };
  return planOf([original], [draft], null);
}

export function planMerge(trips: readonly WholeTrip[]): RepairPlan {
  const originals = [...trips].sort((a, b) => a.startedAtMs - b.startedAtMs);
  const draft = {
    ...inheritedFrom(originals, 0),
    ...labelsAfterRepair(originals, 1)[0],
    waypoints: originals.flatMap((trip) => trip.waypoints),
    laps: originals.flatMap((trip) => trip.laps),
    ride: chainRides(originals.map((trip) => trip.ride)),
    media: [...new Map(originals.flatMap((trip) => trip.media).map((item) => [item.id, item])).values()],
  };
  return planOf(originals, [draft], mergeProblem(originals));
}

function planOf(
  originals: readonly WholeTrip[],
  drafts: readonly (TripDraft & Labels)[],
  problem: RepairProblem | null,
): RepairPlan {
  const keptIds = new Set(drafts.flatMap((draft) => draft.media ?? []).map(({ id }) => id));
  const leftBehindIds = originals
    .flatMap((trip) => trip.media.map(({ id }) => id))
    .filter((id) => !keptIds.has(id));
  const results = drafts.map((draft) => ({
    draft: { ...draft, history: historyAfterRepair(originals, draft) },
    figures: figuresOnceSaved(draft),
  }));
  const short = results.find(({ draft, figures }) => isTooShortToKeep(draft, figures));
  const tooShort: RepairProblem =
    short?.draft.hasPlaces === false
      ? { code: 'repair-too-brief' }
      : { code: 'repair-too-short', minDistanceM: MIN_TRIP_DISTANCE_M };
  return {
    originals,
    results,
    mediaLeftBehind: leftBehindIds.length,
    problem: problem ?? (short ? tooShort : null),
  };
}

function figuresOnceSaved({ source, ride, hasPlaces = true }: TripDraft): Figures {
  return computeFigures(
    hasFoundPauses(source, ride) ? { ...ride, pauses: finish(filePauseSteps(ride.track, hasPlaces)) } : ride,
  );
}

function inheritedFrom(originals: readonly WholeTrip[], part: number): Omit<TripDraft, 'name' | 'ride'> {
  const [first] = originals;
  // A route has no times to be dated by, and its parts must sort in order to merge again.
  const isDatedByImport = first.kind === 'route' || !first.ride.track.timeMs;
  const startedAtMs = isDatedByImport ? first.startedAtMs + part : undefined;
  return {
    ...combineFields(INHERITED_FIELDS, originals),
    startedAtMs,
    startPlace: first.isIndoor || !first.hasPlaces ? null : undefined,
  };
}

function mergeProblem(originals: readonly WholeTrip[]): RepairProblem | null {
  if (originals.length < 2) return { code: 'merge-needs-two' };
  if (originals.some(({ kind }) => kind !== originals[0].kind)) {
    return { code: 'merge-mixes-kinds' };
  }
  const [{ sport, isIndoor, hasPlaces }] = originals;
  if (
    originals.some(
      (trip) => trip.sport !== sport || trip.isIndoor !== isIndoor || trip.hasPlaces !== hasPlaces,
    )
  ) {
    return { code: 'merge-mixes-sports' };
  }
  const spans = originals.map(({ ride }) => timeSpanOf(ride.track));
  const late = spans.findIndex(([startMs], i) => i > 0 && startMs < spans[i - 1][1]);
  if (late < 0) return null;
  return { code: 'merge-overlaps', earlierName: originals[late - 1].name, laterName: originals[late].name };
}
