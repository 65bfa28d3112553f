import type { OnProgress } from '@bike/core/formats/packing/bytes';
import { baseNameOf, folderOf, readEntry } from './entry.ts';
import type { Entry } from './entry.ts';
import { decodeManifest, MANIFEST_NAME } from './manifest.ts';
import { failedTask } from './task.ts';
import type { Plan } from './task.ts';

/** Adds an archive from Export everything to the plan, also from inside a folder. False when it is no such archive. */
export async function planOwnArchive(
  plan: Plan,
  entries: readonly Entry[],
  pace: OnProgress,
): Promise<boolean> {
  const manifestEntry = entries.find(({ name }) => baseNameOf(name) === MANIFEST_NAME);
  if (!manifestEntry) return false;
  const manifest = await readEntry(manifestEntry, pace)
    .then(decodeManifest)
    .catch(
      (error: unknown) => void plan.tasks.push(failedTask(manifestEntry.key, manifestEntry.name, error)),
    );
  if (!manifest) return false;

  // macOS decomposes accents when it packs a folder again.
  const byName = new Map(entries.map((entry) => [entry.name.normalize(), entry]));
  const entryAt = (path: string): Entry | null =>
    byName.get((folderOf(manifestEntry.name) + path).normalize()) ?? null;
  const media = new Map<string, Entry>();
  for (const { id, file } of manifest.media) {
    const entry = entryAt(file);
    if (entry) media.set(id, entry);
  }
  const archive = { tripIds: new Set(manifest.trips.map(({ id }) => id)), media };
  manifest.trips.forEach(({ id, name, gpx, record }, index) =>
    plan.tasks.push({
      type: 'own-trip',
      key: `${manifestEntry.key}#${index}`,
      title: name,
      fileName: gpx,
      tripId: id,
      record: entryAt(record),
      gpx: entryAt(gpx),
      archive,
    }),
  );
  manifest.settings.forEach((entry) => plan.settings.push(entry));
  return true;
}
