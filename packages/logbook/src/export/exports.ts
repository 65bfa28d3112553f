import type { TripDocument } from '@bike/core/formats/trip-document';
import type { ExportFormat } from '@bike/core/formats/write';
import { count, countDistinct, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { LocalFile } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import type { Media } from '../media/media.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { storedGuide } from '../routes/stored-guide.ts';
import type { SettingValues } from '../settings/values.ts';
import { isKept } from '../trips/conditions.ts';
import { mediaItems, trips } from '../trips/schema.ts';
import type { WholeTrip } from '../trips/trip.ts';
import type { ExportedLibrary } from './export-everything.ts';
import type { Packing } from './oversized.ts';
import type { ExportPorts } from './ports.ts';

/** A file for the share sheet. It is deleted at the next launch. */
export interface ExportedFile {
  readonly file: LocalFile;
  readonly mimeType: string;
}

export interface Exports {
  documentOf(tripId: string): Promise<TripDocument>;
  write(document: TripDocument, format: ExportFormat): Promise<ExportedFile>;
  /** With `packing` it gives a ZIP, for a file that would be too large to import again. */
  exportTrip(tripId: string, format: ExportFormat, packing?: Packing): Promise<ExportedFile>;
  /** What `exportEverything` would write. */
  exportable(): Promise<{ tripCount: number; mediaCount: number }>;
  exportEverything(job?: Job): Promise<ExportedLibrary>;
}

type Documented =
  'name' | 'notes' | 'kind' | 'ride' | 'media' | 'sport' | 'isIndoor' | 'hasPlaces' | 'waypoints' | 'laps';

/** All of a trip that a file can say. */
export function documentFrom(
  {
    name,
    notes,
    kind,
    ride,
    media,
    sport,
    isIndoor,
    hasPlaces,
    waypoints,
    laps,
  }: Pick<WholeTrip, Documented>,
  settings?: SettingValues,
): TripDocument {
  // With the made-up times of a course, the file would come back as a ride.
  const track = kind === 'route' ? { ...ride.track, timeMs: null } : ride.track;
  return {
    ...{ name, description: notes, sport, isIndoor, hasPlaces, track, waypoints, laps },
    isRoute: kind === 'route',
    pauses: kind === 'route' ? [] : ride.pauses,
    media: hasPlaces ? media : [],
    line: settings && { color: settings.lineColor, width: settings.lineWidth },
  };
}

export function createExports(context: Context, { fileWords }: ExportPorts, media: Media): Exports {
  const { db, settings, files, newId } = context;

  /** A route without turns of its own takes along those that the map gave it. */
  async function documentOf(tripId: string): Promise<TripDocument> {
    const trip = await context.trips.whole(tripId, pacer());
    const { coursePointOf, turnOfCoursePoint } = await import('@bike/routing/cues/course-points');
    const guide = trip.waypoints.some(turnOfCoursePoint) ? null : await storedGuide(db.read, tripId);
    const turns = guide?.cues.map((cue) => coursePointOf(cue, fileWords.turn(cue))) ?? [];
    return documentFrom({ ...trip, waypoints: [...trip.waypoints, ...turns] }, settings.current());
  }

  async function write(
    document: TripDocument,
    format: ExportFormat,
    packing?: Packing,
  ): Promise<ExportedFile> {
    if (document.hasPlaces === false && format !== 'fit')
      throw new RiderError({ code: 'trip-without-places' });
    const { EXPORT_FORMATS, writeRouteFile } = await import('@bike/core/formats/write');
    const { safeFileName } = await import('@bike/core/formats/file-name');
    const { writeZip } = await import('@bike/core/archive/write-zip');
    const { packedFiles } = await import('./oversized.ts');
    const pace = pacer();
    const pins = document.media?.map((pin, index) => ({ ...pin, name: fileWords.pin(pin.kind, index + 1) }));
    async function* pieces(part: TripDocument): AsyncIterable<Uint8Array> {
      for (const piece of writeRouteFile(format, part)) {
        yield piece;
        await pace();
      }
    }
    const nameWith = (extension: string): string =>
      safeFileName(document.name, extension, fileWords.untitledFile());
    const whole = { ...document, media: pins };
    const content = packing
      ? writeZip(packedFiles(whole, packing, pieces, nameWith(format)), context.zlib)
      : pieces(whole);
    const path = `${SCRATCH_FOLDER}/exports/${newId()}/${nameWith(packing ? 'zip' : format)}`;
    const mimeType = packing ? 'application/zip' : EXPORT_FORMATS[format].mimeType;
    return { file: await writeFile(files, path, content), mimeType };
  }

  return {
    documentOf,
    write,
    exportTrip: async (tripId, format, packing) => write(await documentOf(tripId), format, packing),
    async exportable() {
      const [{ tripCount }] = await db.read.select({ tripCount: count() }).from(trips).where(isKept);
      const [{ mediaCount }] = await db.read
        .select({ mediaCount: countDistinct(mediaItems.id) })
        .from(mediaItems)
        .innerJoin(trips, eq(trips.id, mediaItems.tripId))
        .where(isKept);
      return { tripCount, mediaCount };
    },
    async exportEverything(job = {}) {
      const { exportEverything } = await import('./export-everything.ts');
      return exportEverything(context, { media, documentOf, fileWords }, job);
    },
  };
}
