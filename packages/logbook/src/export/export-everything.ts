import { writeZip } from '@bike/core/archive/write-zip';
import type { ZipInput } from '@bike/core/archive/write-zip';
import { chunksOf, CHUNK_BYTES, split } from '@bike/core/formats/packing/bytes';
import type { Chunks } from '@bike/core/formats/packing/bytes';
import type { TripDocument } from '@bike/core/formats/trip-document';
import { writeRouteFile } from '@bike/core/formats/write';
import { mediaFormatOf } from '@bike/core/media/media-file';
import { localDateOf } from '@bike/core/time/local-time';
import type { Context } from '../context.ts';
import type { ExportedFile, Exports } from './exports.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import { isKept } from '../trips/conditions.ts';
import type { Media } from '../media/media.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { encodeTripObject } from '../serialization/trip-object.ts';
import { trips } from '../trips/schema.ts';
import type { Trip, WholeTrip } from '../trips/trip.ts';
import { encodeManifest, MANIFEST_NAME } from '../serialization/manifest.ts';
import type { Manifest } from '../serialization/manifest.ts';
import type { ExportPorts } from './ports.ts';
import { uniquePaths } from './unique-paths.ts';

export interface ExportedLibrary extends ExportedFile {
  readonly tripCount: number;
  readonly mediaCount: number;
  /** Deleted from the phone's library, or in the cloud and out of reach. Their pins are in the archive. */
  readonly missingMediaCount: number;
  readonly unreadableTripNames: readonly string[];
}

type Listed = Pick<Trip, 'id' | 'name' | 'localDate'>;

const EXPORTS_FOLDER = `${SCRATCH_FOLDER}/archives`;

/** Writes every trip outside Recently deleted to one ZIP, holding one trip in memory at a time. */
export async function exportEverything(
  context: Context,
  { media, documentOf, fileWords }: ExportPorts & { media: Media; documentOf: Exports['documentOf'] },
  job: Job,
): Promise<ExportedLibrary> {
  const { db, files, zlib, settings, clock, newId } = context;
  const listed: Listed[] = await db.read
    .select({ id: trips.id, name: trips.name, localDate: trips.localDate })
    .from(trips)
    .where(isKept)
    .orderBy(trips.startedAtMs, trips.id);
  const exportedAt = new Date(clock.nowMs()).toISOString();
  const manifest: Manifest = { exportedAt, settings: settings.entries(), trips: [], media: [] };
  const unreadableTripNames: string[] = [];
  const isMediaWritten = new Map<string, boolean>();
  const pathOf = uniquePaths();
  const pace = pacer(job);

  async function* paced(pieces: Iterable<Uint8Array> | Chunks): Chunks {
    for await (const piece of pieces) {
      yield piece;
      await pace(manifest.trips.length / Math.max(1, listed.length));
    }
  }

  /** The record is the object that the cloud would hold, since GPX cannot say all of a trip. */
  async function readTrip(
    id: string,
  ): Promise<{ trip: WholeTrip; document: TripDocument; record: Uint8Array }> {
    const trip = await context.trips.whole(id);
    return {
      trip,
      document: await documentOf(id),
      record: encodeTripObject({ deletesAndRestores: 0, trip }),
    };
  }

  async function* mediaInputs(trip: WholeTrip, row: Listed): AsyncIterable<ZipInput> {
    for (const item of trip.media.filter(({ id }) => !isMediaWritten.get(id))) {
      isMediaWritten.set(item.id, false);
      const file = await media.openOriginal(item).catch(() => null);
      if (!file) continue;
      const format = await mediaFormatOf(file).catch(() => null);
      const name = pathOf('media', row, format?.extension ?? 'bin');
      let writtenShare = 0;
      // An original that stops being readable must not cost the whole archive. The manifest leaves its stump out.
      const read = (offset: number, length: number): Promise<Uint8Array> =>
        file.read(offset, length).catch(() => new Uint8Array(0));
      const content = chunksOf(
        { sizeBytes: file.sizeBytes, read },
        { pace: (fraction = 0) => void (writtenShare = fraction) },
      );
      try {
        yield { name, content: paced(content), isPacked: true };
      } finally {
        await file.discard?.();
      }
      if (writtenShare < 1) continue;
      isMediaWritten.set(item.id, true);
      manifest.media.push({ id: item.id, file: name });
    }
  }

  async function* inputs(): AsyncIterable<ZipInput> {
    for (const row of listed) {
      const read = await readTrip(row.id).catch(() => void unreadableTripNames.push(row.name));
      if (!read) continue;
      const { trip, document, record } = read;
      // GPX cannot hold a ride without positions.
      const format = trip.hasPlaces ? 'gpx' : 'fit';
      const paths = { gpx: pathOf('trips', row, format), record: `data/${trip.id}.json` };
      yield { name: paths.gpx, content: paced(writeRouteFile(format, document)) };
      yield { name: paths.record, content: paced(split(record, CHUNK_BYTES)) };
      yield* mediaInputs(trip, row);
      manifest.trips.push({ id: trip.id, name: trip.name, ...paths });
    }
    yield { name: MANIFEST_NAME, content: paced(split(encodeManifest(manifest), CHUNK_BYTES)) };
  }

  // An earlier archive may be as large as this one.
  await files.delete(EXPORTS_FOLDER);
  const fileName = `${fileWords.archive(localDateOf(clock.nowMs(), clock.timeZone()))}.zip`;
  const file = await writeFile(files, `${EXPORTS_FOLDER}/${newId()}/${fileName}`, writeZip(inputs(), zlib));
  return {
    file,
    mimeType: 'application/zip',
    tripCount: manifest.trips.length,
    mediaCount: manifest.media.length,
    missingMediaCount: isMediaWritten.size - manifest.media.length,
    unreadableTripNames,
  };
}
