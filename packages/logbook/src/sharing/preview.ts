import { profileSteps } from '@bike/core/digest/profile';
import { figureSteps } from '@bike/core/figures/figures';
import { extentOf } from '@bike/core/math/extent';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { doorsOf, stayedMs } from '@bike/core/privacy/doors';
import type { Door } from '@bike/core/privacy/doors';
import { fairTotals } from '@bike/core/privacy/fair-totals';
import { covers } from '@bike/core/privacy/hidden-area';
import { sharedName } from '@bike/core/privacy/shared-name';
import { visibleMedia } from '@bike/core/privacy/visible-media';
import { areasOn, OUTLINE_POINTS, outlineClearOf, visiblePart } from '@bike/core/privacy/visible-part';
import { mostSignificant } from '@bike/core/track/simplify';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { documentFrom } from '../export/exports.ts';
import type { FileWords } from '../export/ports.ts';
import { pacer } from '../pace.ts';
import type { HiddenArea } from '../settings/values.ts';
import { publicNameOf } from '../trips/filing.ts';
import type { HiddenAreas } from './areas.ts';
import type { SharePreview } from './shared-ride.ts';

/** The one place that decides what a file, a picture, a page or a link may show of a trip. */
export async function previewOf(
  context: Context,
  { hiddenAreas, fileWords }: { hiddenAreas: HiddenAreas; fileWords: FileWords },
  {
    tripId,
    showsEnds,
    shownStayIds,
  }: { tripId: string; showsEnds: boolean; shownStayIds: readonly number[] },
): Promise<SharePreview> {
  const pace = pacer();
  const trip = await context.trips.whole(tripId, pace);
  if (!trip.hasPlaces) throw new RiderError({ code: 'trip-without-places' });
  // From the stored track: a ride that was marked as a route is shared without times, but had its stays.
  const doors = doorsOf(trip.ride.track);
  const isShown = (door: Door): boolean =>
    door === doors.ends ? showsEnds : shownStayIds.includes(stayIdOf(door));
  const all = [doors.ends, ...doors.stays];
  const hidden = all.filter((door) => !isShown(door));
  const places = hidden.flatMap((door) => door.places);
  // A game's places get no lasting area. They are hidden all the same, since a trainer may stand at a real door.
  if (!trip.isIndoor) await hiddenAreas.hide(places);
  const known = trip.isIndoor ? await hiddenAreas.hiding(places) : context.settings.current().hiddenAreas;
  await pace();

  const settings = context.settings.current();
  const applied = known.filter(
    (area) => hidden.some((door) => holds(area, door)) || !all.some((door) => holds(area, door)),
  );
  const areas = areasOn(trip.ride.track, applied);
  const isHidden = (door: Door): boolean => applied.some((area) => holds(area, door));
  const visits = all.filter(isHidden).flatMap((door) => door.visits);
  const { line, sport, isIndoor, track: whole } = documentFrom(trip, settings);
  const cover = { areas, visits, spikes: doors.spikes };
  const track = visiblePart(whole, cover);
  const stays = doors.stays.map((door) => ({
    id: stayIdOf(door),
    place: door.places[0],
    arrivedAtMs: door.visits[0].fromMs,
    durationS: stayedMs(door) / 1000,
    isHidden: isHidden(door),
  }));
  const choices = { areas, stays, hidesAnEnd: isHidden(doors.ends), timeZone: trip.timeZone };
  if (track.length === 0) return { ride: null, photos: [], ...choices };

  const survey = await finishPaced(surveySteps({ track, pauses: findPauses(track) }), pace);
  const outline = outlineClearOf(track, mostSignificant(survey.significanceM, OUTLINE_POINTS), areas);
  const items = visibleMedia(trip.media, { whole: trip.ride.track, outline }, { areas: applied, visits });
  // Without their times, which would tell how long a hidden stretch really took.
  const media = items.map(({ kind, lat, lon }) => ({ kind, lat, lon }));
  const figures = await finishPaced(figureSteps(survey), pace);
  const ride = {
    // The rider's notes stay behind: they are private, and may name the door.
    document: {
      name:
        sharedName({ ...(await context.trips.get(tripId)), name: publicNameOf(trip) }) ||
        fileWords.untitledRide(),
      ...{ line, sport, isIndoor, track, media },
    },
    figures,
    totals: fairTotals(figures, whole, cover),
    startedAtMs: extentOf(track.timeMs)?.min ?? null,
    profile: await finishPaced(profileSteps(survey), pace),
    outline,
  };
  return { ride, photos: items.filter(({ kind }) => kind === 'photo'), ...choices };
}

function holds(area: HiddenArea, { places }: Door): boolean {
  return places.some((place) => covers(area, place));
}

function stayIdOf({ visits }: Door): number {
  return visits[0].start;
}
