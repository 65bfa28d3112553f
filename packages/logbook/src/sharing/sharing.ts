import { safeFileName } from '@bike/core/formats/file-name';
import type { TripDocument } from '@bike/core/formats/trip-document';
import type { LatLon } from '@bike/core/geo/distance';
import type { BareJpeg } from '@bike/core/privacy/bare-jpeg';
import { areasOn, OUTLINE_POINTS } from '@bike/core/privacy/visible-part';
import { pickPoints } from '@bike/core/track/edit';
import { mostSignificant, significanceSteps } from '@bike/core/track/simplify';
import { finishPaced } from '@bike/core/track/steps';
import type { Track } from '@bike/core/track/track';
import base64 from 'base64-js';
import { and, desc } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { documentFrom } from '../export/exports.ts';
import type { ExportedFile } from '../export/exports.ts';
import type { ExportPorts } from '../export/ports.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import type { Media } from '../media/media.ts';
import type { MediaPorts } from '../media/ports.ts';
import { pacer } from '../pace.ts';
import { isKept, isOutdoors } from '../trips/conditions.ts';
import { publicNameOf } from '../trips/filing.ts';
import { trips } from '../trips/schema.ts';
import { createHiddenAreas } from './areas.ts';
import type { HiddenAreas } from './areas.ts';
import type { SharePreview } from './shared-ride.ts';

const PHOTO_PX = 1280;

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
  /** One of a preview's photos, at most `sizePx` on its longer side and without any metadata. Refuses any other. */
  photo(preview: SharePreview, photoId: string, sizePx?: number): Promise<BareJpeg>;
  /** For another app, which may publish it: all that was measured, but no notes, photos or named places. */
  wholeRide(tripId: string): Promise<TripDocument>;
}

export function createSharing(
  context: Context,
  { fileWords, thumbnailer }: ExportPorts & MediaPorts,
  media: Media,
): Sharing {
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
      const { previewOf } = await import('./preview.ts');
      return previewOf(context, { hiddenAreas, fileWords }, { tripId, showsEnds, shownStayIds });
    },
    async wholeRide(tripId) {
      const trip = await context.trips.whole(tripId, pacer());
      return documentFrom({ ...trip, name: publicNameOf(trip), notes: '', media: [] });
    },
    async photo({ photos }, photoId, sizePx = PHOTO_PX) {
      const { barePhotoOf } = await import('./photos.ts');
      return barePhotoOf(
        photos.find(({ id }) => id === photoId),
        sizePx,
        { media, thumbnailer },
      );
    },
  };
}
