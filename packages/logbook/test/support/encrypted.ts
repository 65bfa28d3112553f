import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateJpeg } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import Sqlite from 'better-sqlite3';
import { tripDraft } from './device.ts';
import { memoryFile } from './media-ports.ts';

/** Turns encryption on, lets the conversion run, and gives the recovery key. */
export async function encrypt({ logbook }) {
  const recoveryKey = logbook.backup.encryption.newRecoveryKey();
  await logbook.backup.encryption.turnOn(recoveryKey);
  await logbook.backup.sync.syncNow();
  await logbook.outbox.idle();
  return recoveryKey;
}

export async function addRideWithPhoto({ logbook }, seed = 1) {
  const startMs = RIDE_START_MS + seed * 86_400_000;
  const trip = await logbook.trips.add(
    tripDraft({ name: `Secret valley ${seed}`, ride: { seed, startMs, points: 120 } }),
  );
  const photo = generateJpeg({ seed });
  await logbook.media.attachFiles(trip.id, [
    { file: memoryFile('a.jpg', photo), fallback: { takenAtMs: startMs + 9000 } },
  ]);
  return { trip, photo: Buffer.from(photo) };
}

export async function photoOf({ logbook }, trip) {
  const [item] = await logbook.trips.media(trip.id);
  const file = await logbook.media.openOriginal(item);
  return file && Buffer.from(await file.read(0, file.sizeBytes));
}

/** Runs SQL on the server's database, as its operator could. */
export function onServer({ server }, sql, ...values) {
  const db = new Sqlite(join(server.dataDir, 'server.db'));
  try {
    const statement = db.prepare(sql);
    return statement.reader ? statement.all(values) : statement.run(values);
  } finally {
    db.close();
  }
}

/** The server's rows of one kind: 'trips', 'media' or 'settings'. */
export const storedRows = (cloud, kind) =>
  onServer(cloud, 'select * from objects where key like ?', `%/${kind}%`);

/** Flips bits in the first object of a kind, in its middle unless told where, and gives it a new ETag. */
export function spoil(cloud, kind, { at, bits = 1 } = {}) {
  const [{ key, blob_id }] = storedRows(cloud, kind);
  const path = join(cloud.server.dataDir, 'objects', blob_id);
  const bytes = readFileSync(path);
  bytes[at ?? bytes.length >> 1] ^= bits;
  writeFileSync(path, bytes);
  onServer(cloud, `update objects set kept_etag = '"spoilt"' where key = ?`, key);
}
