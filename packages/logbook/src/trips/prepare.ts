import { extent } from '@bike/core/math/extent';
import { localDateOf } from '@bike/core/time/local-time';
import { decodeSteps, encodeSteps } from '@bike/core/track/codec';
import { finishPaced } from '@bike/core/track/steps';
import type { Pace } from '@bike/core/pace';
import type { Figures } from '@bike/core/track/ride';
import type { Survey } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Reader } from '../db/database.ts';
import { survey } from '../derived/entries/ride.ts';
import type { Computed, Rules } from '../derived/rules.ts';
import { placeLabelAt } from '../places/default-name.ts';
import type { BasePorts } from '../ports.ts';
import { editedColumns, withDefaults } from './field-values.ts';
import { newIdentity } from './identity.ts';
import type { MediaItem } from './media-item.ts';
import { tripIdAt } from './trip-id.ts';
import type { Trip, TripDraft } from './trip.ts';

/** A draft with everything computed, so that the transaction which stores it stays short. */
export interface PreparedTrip {
  readonly trip: Trip;
  readonly survey: Survey;
  readonly computed: Computed;
  readonly chunks: readonly Uint8Array[];
  readonly media: readonly MediaItem[];
}

interface Needs extends Pick<BasePorts, 'clock' | 'newId' | 'placeNamer'> {
  readonly rules: Rules;
  readonly db: Reader;
}

export async function prepareTrip(
  draft: TripDraft,
  { clock, newId, placeNamer, rules, db }: Needs,
  pace?: Pace,
): Promise<PreparedTrip> {
  const chunks = await finishPaced(encodeSteps(draft.ride.track), pace);
  // All is derived from the track as stored, so that every device that loads it computes the same.
  const track = await finishPaced(decodeSteps(chunks), pace);
  const { pauses } = draft.ride;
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
  await pace?.();
  const { id, source, hasPlaces } = fields;
  const computed = await rules.compute({
    id,
    kind,
    source,
    hasPlaces,
    given: { track, pauses },
    db,
    placeNamer,
    pace,
  });
  const row: Trip = {
    ...fields,
    ...editedColumns({ ...fields, towns: computed.columns.towns ?? null }),
    endedAtMs: lastMs === null ? startedAtMs : Math.max(lastMs, pauses.at(-1)?.endMs ?? lastMs),
    localDate: localDateOf(startedAtMs, draft.timeZone),
    startLat: start.lat,
    startLon: start.lon,
    ...{ endLat: null, endLon: null, towns: null },
    ...(computed.columns as Pick<Trip, keyof Figures | 'thumbnail' | 'looksDriven' | 'hasCorrectedHeights'>),
    pointCount: track.length,
    segmentCount: track.segmentStarts.length,
    deletedAtMs: null,
    deletedBecause: null,
    cloudState: 'local',
    healthWritten: false,
  };
  const trip = draft.identity === undefined ? { ...row, identity: newIdentity(track, row) } : row;
  return { trip, survey: computed.valueOf(survey), computed, chunks, media: draft.media ?? [] };
}
