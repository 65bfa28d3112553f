import { profileSteps } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { figureSteps } from '@bike/core/figures/figures';
import { safeFileName } from '@bike/core/formats/file-name';
import type { LatLon } from '@bike/core/geo/distance';
import type { TripDocument } from '@bike/core/formats/trip-document';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { doorsOf, stayedMs } from '@bike/core/privacy/doors';
import type { Door } from '@bike/core/privacy/doors';
import { covers } from '@bike/core/privacy/hidden-area';
import { sharedName } from '@bike/core/privacy/shared-name';
import { visibleMedia } from '@bike/core/privacy/visible-media';
import { areasOn, outlineClearOf, visiblePart } from '@bike/core/privacy/visible-part';
import { pickPoints } from '@bike/core/track/edit';
import type { Figures } from '@bike/core/track/ride';
import { mostSignificant, significanceSteps } from '@bike/core/track/simplify';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { Track } from '@bike/core/track/track';
import base64 from 'base64-js';
import { and, desc } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { documentFrom } from '../export/exports.ts';
import type { ExportedFile } from '../export/exports.ts';
import type { ExportPorts } from '../export/ports.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { isKept, isOutdoors } from '../trips/conditions.ts';
import { pacer } from '../pace.ts';
import { trips } from '../trips/schema.ts';
import type { HiddenArea } from '../settings/values.ts';
import { createHiddenAreas } from './areas.ts';
import type { HiddenAreas } from './areas.ts';
import { publicNameOf } from '../trips/filing.ts';

const OUTLINE_POINTS = 1500;

/** All that a friend gets. Each part is worked out from the visible points alone. */
export interface SharedRide {
  readonly document: TripDocument;
  readonly figures: Figures;
  readonly profile: Profile;
  /** The track simplified for drawing. */
  readonly outline: Track;
}

/** A place on the way where the rider stayed twenty minutes or more. */
export interface Stay {
  readonly id: number;
  readonly place: LatLon;
  readonly arrivedAtMs: number;
  readonly durationS: number;
  /** Also when the rider chose to show it, while its area holds a place that is still hidden. */
  readonly isHidden: boolean;
}

export interface SharePreview {
  /** Null when the whole ride lies in hidden areas. */
  readonly ride: SharedRide | null;
  /** The areas that take something out of this ride. They are for the rider's eyes only. */
  readonly areas: readonly HiddenArea[];
  readonly stays: readonly Stay[];
  readonly hidesAnEnd: boolean;
  readonly timeZone: string;
}

/** What the map of areas opens on. */
export interface Surroundings {
  /** Where the latest trip began. */
  readonly lastStart?: LatLon;
  /** The whole of the trip that was asked about, simplified, and the areas that it touches. */
  readonly outline?: Track;
  readonly areaIds: readonly string[];
}

export interface Sharing {
  readonly areas: HiddenAreas;
  surroundings(tripId?: string): Promise<Surroundings>;
  /** Saves a drawn PNG for the share sheet. */
  writePicture(name: string, pngBase64: string): Promise<ExportedFile>;
  /** Showing the ends or a stay lifts the areas that hold them, except those that also hold a hidden one. */
  preview(tripId: string, showsEnds: boolean, shownStayIds?: readonly number[]): Promise<SharePreview>;
}

export function createSharing(context: Context, { fileWords }: ExportPorts): Sharing {
  const hiddenAreas = createHiddenAreas(context);
  return {
    areas: hiddenAreas,
    async surroundings(tripId) {
      // Unites the twins that a sync has brought together.
      await hiddenAreas.hide([]);
      const lastStart = await context.db.read
        .select({ lat: trips.startLat, lon: trips.startLon })
        .from(trips)
        .where(and(isKept, isOutdoors))
        .orderBy(desc(trips.startedAtMs))
        .limit(1)
        .get();
      if (!tripId) return { lastStart, areaIds: [] };
      const pace = pacer();
      const { track } = await context.trips.ride(tripId, pace);
      const significanceM = await finishPaced(significanceSteps(track), pace);
      return {
        lastStart,
        outline: pickPoints(track, mostSignificant(significanceM, OUTLINE_POINTS)),
        areaIds: areasOn(track, context.settings.current().hiddenAreas).map(({ id }) => id),
      };
    },
    async writePicture(name, pngBase64) {
      const path = `${SCRATCH_FOLDER}/${context.newId()}/${safeFileName(name, 'png', fileWords.untitledFile())}`;
      return {
        file: await writeFile(context.files, path, [base64.toByteArray(pngBase64)]),
        mimeType: 'image/png',
      };
    },
    async preview(tripId, showsEnds, shownStayIds = []) {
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
      const track = visiblePart(whole, { areas, visits, spikes: doors.spikes });
      const stays = doors.stays.map((door) => ({
        id: stayIdOf(door),
        place: door.places[0],
        arrivedAtMs: door.visits[0].fromMs,
        durationS: stayedMs(door) / 1000,
        isHidden: isHidden(door),
      }));
      const choices = { areas, stays, hidesAnEnd: isHidden(doors.ends), timeZone: trip.timeZone };
      if (track.length === 0) return { ride: null, ...choices };

      const survey = await finishPaced(surveySteps({ track, pauses: findPauses(track) }), pace);
      const outline = outlineClearOf(track, mostSignificant(survey.significanceM, OUTLINE_POINTS), areas);
      // Without their times, which would tell how long a hidden stretch really took.
      const media = visibleMedia(
        trip.media,
        { whole: trip.ride.track, outline },
        { areas: applied, visits },
      ).map(({ kind, lat, lon }) => ({ kind, lat, lon }));
      const ride = {
        // The rider's notes stay behind: they are private, and may name the door.
        document: {
          name:
            sharedName({ ...(await context.trips.get(tripId)), name: publicNameOf(trip) }) ||
            fileWords.untitledRide(),
          ...{ line, sport, isIndoor, track, media },
        },
        figures: await finishPaced(figureSteps(survey), pace),
        profile: await finishPaced(profileSteps(survey), pace),
        outline,
      };
      return { ride, ...choices };
    },
  };
}

function holds(area: HiddenArea, { places }: Door): boolean {
  return places.some((place) => covers(area, place));
}

function stayIdOf({ visits }: Door): number {
  return visits[0].start;
}
