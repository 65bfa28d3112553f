import { figureSteps } from '@bike/core/figures/figures';
import { extent } from '@bike/core/math/extent';
import { localDateOf } from '@bike/core/time/local-time';
import { decodeSteps, encodeSteps } from '@bike/core/track/codec';
import { finishPaced } from '@bike/core/track/steps';
import type { Pace } from '@bike/core/pace';
import { surveySteps } from '@bike/core/track/survey';
import type { Survey } from '@bike/core/track/survey';
import { thumbnailPath } from '@bike/core/track/thumbnail';
import { positionOf } from '@bike/core/track/track';
import { placeLabelAt } from '../places/default-name.ts';
import type { BasePorts } from '../ports.ts';
import { editedColumns, withDefaults } from './field-values.ts';
import type { MediaItem } from './media-item.ts';
import { tripIdAt } from './trip-id.ts';
import type { Trip, TripDraft } from './trip.ts';

/** A draft with everything computed, so that the transaction which stores it stays short. */
export interface PreparedTrip {
  readonly trip: Trip;
  readonly survey: Survey;
  readonly chunks: readonly Uint8Array[];
  readonly media: readonly MediaItem[];
}

export async function prepareTrip(
  draft: TripDraft,
  { clock, newId, placeNamer }: Pick<BasePorts, 'clock' | 'newId' | 'placeNamer'>,
  pace?: Pace,
): Promise<PreparedTrip> {
  const chunks = await finishPaced(encodeSteps(draft.ride.track), pace);
  // Figures come from the track as stored, so that every device that loads it computes the same ones.
  const track = await finishPaced(decodeSteps(chunks), pace);
  const { pauses } = draft.ride;
  const survey = await finishPaced(surveySteps({ track, pauses }), pace);
  const figures = await finishPaced(figureSteps(survey), pace);
  const start = positionOf(track, 0);
  const kind = draft.kind ?? (track.timeMs ? 'ride' : 'route');
  const [firstMs, lastMs] = kind === 'ride' && track.timeMs ? extent(track.timeMs) : [null, null];
  const startedAtMs =
    draft.startedAtMs ??
    (firstMs === null ? clock.nowMs() : Math.min(firstMs, pauses[0]?.startMs ?? firstMs));
  const fields = withDefaults({
    ...draft,
    kind,
    startedAtMs,
    id: draft.id ?? tripIdAt(startedAtMs, newId()),
    startPlace: draft.startPlace === undefined ? await placeLabelAt(placeNamer, start) : draft.startPlace,
    updatedAtMs: draft.updatedAtMs ?? clock.nowMs(),
  });
  const trip: Trip = {
    ...fields,
    ...editedColumns(fields),
    endedAtMs: lastMs === null ? startedAtMs : Math.max(lastMs, pauses.at(-1)?.endMs ?? lastMs),
    localDate: localDateOf(startedAtMs, draft.timeZone),
    startLat: start.lat,
    startLon: start.lon,
    ...figures,
    pointCount: track.length,
    segmentCount: track.segmentStarts.length,
    thumbnail: thumbnailPath(survey),
    deletedAtMs: null,
    deletedBecause: null,
    cloudState: 'local',
    healthWritten: false,
  };
  await pace?.();
  return { trip, survey, chunks, media: draft.media ?? [] };
}
