import { profileOf } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { figureSteps } from '@bike/core/figures/figures';
import { safeFileName } from '@bike/core/formats/file-name';
import type { LatLon } from '@bike/core/geo/distance';
import type { TripDocument } from '@bike/core/formats/trip-document';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { doorsOf } from '@bike/core/privacy/doors';
import { covers } from '@bike/core/privacy/hidden-area';
import { sharedName } from '@bike/core/privacy/shared-name';
import { areasOn, isVisible, visiblePart } from '@bike/core/privacy/visible-part';
import { pickPoints } from '@bike/core/track/edit';
import type { Figures } from '@bike/core/track/ride';
import { mostSignificant } from '@bike/core/track/simplify';
import { finishResting } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { Track } from '@bike/core/track/track';
import base64 from 'base64-js';
import { desc } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { ExportedFile, Exports } from '../exports/exports.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { isKept } from '../library/conditions.ts';
import { pacer } from '../pace.ts';
import { trips } from '../trips/schema.ts';
import type { HiddenArea } from '../settings/values.ts';
import { createHiddenAreas } from './areas.ts';
import type { HiddenAreas } from './areas.ts';

const OUTLINE_POINTS = 1500;

/** All that a friend gets. Each part is worked out from the visible points alone. */
export interface SharedRide {
  readonly document: TripDocument;
  readonly figures: Figures;
  readonly profile: Profile;
  /** The track simplified for drawing. */
  readonly outline: Track;
}

export interface SharePreview {
  /** Null when the whole ride lies in hidden areas. */
  readonly ride: SharedRide | null;
  /** The areas that take something out of this ride. They are for the rider's eyes only. */
  readonly areas: readonly HiddenArea[];
}

export interface Sharing {
  readonly areas: HiddenAreas;
  /** Where the latest trip began, as a place for the map of areas to open at. */
  lastStart(): Promise<LatLon | null>;
  /** Saves a drawn PNG for the share sheet. */
  writePicture(name: string, pngBase64: string): Promise<ExportedFile>;
  /** With `showsEnds`, only the areas that hold neither the start nor the end are left out. */
  preview(tripId: string, showsEnds: boolean): Promise<SharePreview>;
}

export function createSharing(context: Context, exports: Pick<Exports, 'documentOf'>): Sharing {
  const hiddenAreas = createHiddenAreas(context);
  return {
    areas: hiddenAreas,
    async lastStart() {
      const start = await context.db.read
        .select({ lat: trips.startLat, lon: trips.startLon })
        .from(trips)
        .where(isKept)
        .orderBy(desc(trips.startedAtMs))
        .limit(1)
        .get();
      return start ?? null;
    },
    async writePicture(name, pngBase64) {
      const path = `${SCRATCH_FOLDER}/${context.newId()}/${safeFileName(name, 'png')}`;
      return {
        file: await writeFile(context.files, path, [base64.toByteArray(pngBase64)]),
        mimeType: 'image/png',
      };
    },
    async preview(tripId, showsEnds) {
      // The rider's notes stay behind: they are private, and may name the door.
      const { name, line, track: whole, media = [] } = await exports.documentOf(tripId);
      const { ends, stays } = doorsOf(whole);
      await hiddenAreas.hide(showsEnds ? stays : [...ends, ...stays]);
      const applied = context.settings
        .current()
        .hiddenAreas.filter((area) => !(showsEnds && ends.some((end) => covers(area, end))));
      const areas = areasOn(whole, applied);
      const track = visiblePart(whole, areas);
      if (track.length === track.segmentStarts.length) return { ride: null, areas };

      const pace = pacer();
      const survey = await finishResting(surveySteps({ track, pauses: findPauses(track) }), pace);
      // Without their times, which would tell how long a hidden stretch really took.
      const pins = media
        .filter((pin) => isVisible(pin, applied))
        .map(({ kind, lat, lon }) => ({ kind, lat, lon }));
      const ride = {
        document: { name: sharedName(name), line, track, media: pins },
        figures: await finishResting(figureSteps(survey), pace),
        profile: profileOf(survey),
        outline: pickPoints(track, mostSignificant(survey.significanceM, OUTLINE_POINTS)),
      };
      return { ride, areas };
    },
  };
}
