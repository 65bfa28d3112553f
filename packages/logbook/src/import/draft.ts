import { isPlannedRoute } from '@bike/core/formats/route-file';
import type { RouteFile } from '@bike/core/formats/route-file';
import { extentOf } from '@bike/core/math/extent';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { isTimeZone } from '@bike/core/time/local-time';
import { positionOf } from '@bike/core/track/track';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { BasePorts } from '../ports.ts';
import { fitName, fitNotes } from '../trips/labels.ts';
import type { TripDraft } from '../trips/trip.ts';

export type ImportedDraft = TripDraft & Required<Pick<TripDraft, 'kind' | 'notes'>>;

/** The trip that a file becomes. Its pauses count against moving time only: points and segments stay as they are. */
export async function draftOf(
  file: RouteFile,
  { placeNamer, clock, locale }: Pick<BasePorts, 'placeNamer' | 'clock' | 'locale'>,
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
    ride: { track, pauses: findPauses(track) },
  };
}
