import type { Pace } from '@bike/core/pace';
import { baseNameOf, folderOf, readEntry } from './entry.ts';
import type { Entry } from './entry.ts';
import { decodeManifest, MANIFEST_NAME } from '../../serialization/manifest.ts';
import type { Manifest } from '../../serialization/manifest.ts';
import { failedTask } from './task.ts';
import type { Plan } from './task.ts';

/** Adds each archive from Export everything to the plan, also from inside a folder. Gives the entries left over. */
export async function planOwnArchives(
  plan: Plan,
  entries: readonly Entry[],
  pace: Pace,
): Promise<readonly Entry[]> {
  const manifestEntries = entries.filter(({ name }) => baseNameOf(name) === MANIFEST_NAME);
  if (manifestEntries.length === 0) return entries;
  // macOS decomposes accents when it packs a folder again.
  const byName = new Map(entries.map((entry) => [entry.name.normalize(), entry]));
  const taken = new Set<Entry>();

  for (const manifestEntry of manifestEntries) {
    const { key, name } = manifestEntry;
    const manifest = await readEntry(manifestEntry, pace)
      .then(decodeManifest)
      .catch((error: unknown) => void plan.tasks.push(failedTask(key, name, error)));
    if (!manifest) continue;
    addArchive(plan, key, manifest, (path) => {
      const entry = byName.get((folderOf(name) + path).normalize());
      if (entry) taken.add(entry);
      return entry ?? null;
    });
  }
  return entries.filter((entry) => !taken.has(entry));
}

function addArchive(plan: Plan, key: string, manifest: Manifest, take: (path: string) => Entry | null): void {
  const media = new Map<string, Entry>();
  for (const { id, file } of manifest.media) {
    const entry = take(file);
    if (entry) media.set(id, entry);
  }
  const archive = { tripIds: new Set(manifest.trips.map(({ id }) => id)), media };
  manifest.trips.forEach(({ id, name, gpx, record }, index) =>
    plan.tasks.push({
      type: 'own-trip',
      key: `${key}#${index}`,
      title: name,
      fileName: gpx,
      tripId: id,
      record: take(record),
      gpx: take(gpx),
      archive,
    }),
  );
  manifest.settings.forEach((entry) => plan.settings.push(entry));
}
