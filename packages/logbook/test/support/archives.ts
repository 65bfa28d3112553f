import { chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import { generateJpeg, generateMp4 } from '@bike/core/testing/media-files';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { bytesOf } from '@bike/core/testing/route-files';
import { DAY_MS } from '@bike/core/time/durations';
import { tripDraft } from './device.ts';
import { memoryFile } from './media-ports.ts';

export const offer = (file) => ({ name: file.name, open: async () => file });
export const offerContent = (name, content) => offer(memoryFile(name, bytesOf(content)));
export const contentOf = (file) => collectBytes(chunksOf(file));

export async function startImport(logbook, files, choices = {}) {
  const prepared = await logbook.imports.bulk.prepare(files);
  await prepared.start({ otherSports: false, settings: true, ...choices });
}

/** Runs an import to its end. */
export async function importAll(logbook, files, choices = {}) {
  await startImport(logbook, files, choices);
  await logbook.outbox.idle();
  return {
    ...(await logbook.imports.bulk.status()),
    results: await logbook.imports.bulk.report(),
  };
}

/** The trips outside Recently deleted, the oldest first. */
export async function tripsOf(device) {
  const ids = await device.ports.sql.query(
    'SELECT id FROM trips WHERE deleted_at_ms IS NULL ORDER BY started_at_ms, id',
  );
  return Promise.all(ids.map(([id]) => device.logbook.trips.get(id)));
}

/** All that two equal libraries have in common: rows, points, pauses, pins, the bytes of the media, and settings. */
export async function libraryOf(device) {
  const { trips, media, settings } = device.logbook;
  async function pinOf(item) {
    const original = await media.openOriginal(item);
    return { ...item, assetId: null, filePath: null, content: original && (await contentOf(original)) };
  }
  const whole = async (trip) => ({
    trip,
    ride: await trips.ride(trip.id),
    pins: await Promise.all((await trips.media(trip.id)).map(pinOf)),
  });
  return { trips: await Promise.all((await tripsOf(device)).map(whole)), settings: settings.current() };
}

/** One of everything that an archive has to carry. */
export async function fillVariedLibrary({ trips, media, settings }) {
  const ride = generateRide({ points: 150, sensors: true, stops: [{ atPoint: 60, seconds: 90 }] });
  const column = (value) =>
    Float64Array.from(ride.track.lat, (_, i) => (i % 7 === 3 ? NaN : value + (i % 5)));
  const route = await trips.add(
    tripDraft({
      name: 'Planned: Havel loop',
      source: 'imported',
      ride: { points: 80, seed: 5, times: false },
    }),
  );
  const recorded = await trips.add(
    tripDraft({
      name: '../Café <&> "ride" 🚲',
      notes: 'Headwind.\nThen cake.',
      bike: 'Blue Surly',
      followedTripId: route.id,
      ride: {
        track: { ...ride.track, speedMps: column(5.25), accuracyM: column(3.5) },
        pauses: ride.pauses.map((pause) => ({ ...pause, kind: 'manual' })),
      },
    }),
  );
  await media.attachFiles(recorded.id, [
    {
      file: memoryFile(
        'photo.jpg',
        generateJpeg({ width: 16, height: 12, position: { lat: 52.521, lon: 13.406 } }),
      ),
    },
    { file: memoryFile('clip.mp4', generateMp4({ createdMs: RIDE_START_MS + 30_000 })) },
  ]);
  // A friend's copy of the same ride, with the same name and a photo in common.
  const [shared] = await trips.media(recorded.id);
  await trips.add(
    tripDraft({ name: recorded.name, source: 'imported', inTotals: false, ride, media: [shared] }),
  );
  const abroad = {
    points: 80,
    seed: 2,
    elevation: false,
    start: { lat: -36.85, lon: 174.76 },
    startMs: RIDE_START_MS - 400 * DAY_MS,
  };
  await trips.add(tripDraft({ name: 'Auckland', timeZone: 'Pacific/Auckland', ride: abroad }));
  const course = { points: 80, seed: 3, startMs: RIDE_START_MS - DAY_MS };
  await trips.add(tripDraft({ name: 'Course with times', kind: 'route', source: 'imported', ride: course }));
  await settings.update({
    units: 'imperial',
    lineColor: '#123456',
    autoPause: false,
    hiddenAreas: [{ id: 'home', lat: 52.5, lon: 13.4, radiusM: 300 }],
  });
}
