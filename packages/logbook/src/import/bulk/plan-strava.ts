import { isListedAsOtherSport } from '@bike/core/archive/activity-kind';
import { readStravaTable } from '@bike/core/archive/strava-table';
import type { Listing } from '@bike/core/archive/strava-table';
import { hasMediaName } from '@bike/core/media/extensions';
import type { Pace } from '@bike/core/pace';
import { RiderError } from '../../errors.ts';
import { baseNameOf, folderOf, readEntry } from './entry.ts';
import type { Entry } from './entry.ts';
import { MAX_TABLE_BYTES } from './limits.ts';
import { failedTask } from './task.ts';
import type { Plan, Verdict } from './task.ts';

/** What an export holds beside its tracks. Any other picked file is read as a track, so that the report accounts for it. */
const isTableOrMedia = ({ name }: Entry): boolean => baseNameOf(name).endsWith('.csv') || hasMediaName(name);

/**
 * Adds Strava's bulk export to the plan: the `whole` of it from a ZIP, or files `picked` from an unpacked one.
 * Gives the entries that lie outside it. Only the two tables, the tracks and the listed media are ever opened.
 */
export async function planStravaExport(
  plan: Plan,
  entries: readonly Entry[],
  pace: Pace,
  extent: 'whole' | 'picked',
): Promise<readonly Entry[]> {
  const activitiesTable = entries.find(({ name }) => baseNameOf(name) === 'activities.csv');
  if (!activitiesTable) return entries;
  const root = folderOf(activitiesTable.name);
  const tracksIn = (folder: string): Entry[] =>
    entries.filter(({ name }) => name.startsWith(root + folder) && !baseNameOf(name).startsWith('.'));
  const activities =
    extent === 'whole' ? tracksIn('activities/') : entries.filter((entry) => !isTableOrMedia(entry));
  if (activities.length === 0) return entries;
  const byBaseName = new Map(
    entries.filter(({ name }) => name.startsWith(root)).map((entry) => [baseNameOf(entry.name), entry]),
  );

  async function addTracks(
    tracks: readonly Entry[],
    table: Entry | undefined,
    isRoute: boolean,
  ): Promise<void> {
    const listings = table && tracks.length > 0 ? await readTable(plan, table, pace) : [];
    const byStem = new Map(listings.map((listing) => [stemOf(listing.path), listing]));
    for (const entry of tracks) {
      const { key, name } = entry;
      const listing = byStem.get(stemOf(name)) ?? null;
      const media = listing?.mediaPaths.map((path) => byBaseName.get(baseNameOf(path)) ?? null) ?? [];
      plan.tasks.push({
        type: 'track',
        key,
        title: listing?.name || name,
        fileName: name,
        entry,
        listing,
        isRoute,
        media,
      });
    }
    if (extent === 'picked') return;
    const stems = new Set(tracks.map(({ name }) => stemOf(name)));
    listings.forEach((listing, index) => {
      if (stems.has(stemOf(listing.path))) return;
      const title = listing.name || listing.path;
      const key = `${table?.key}#${index}`;
      plan.tasks.push({
        type: 'settled',
        key,
        title,
        fileName: listing.path || null,
        verdict: verdictWithoutTrack(listing),
      });
    });
  }

  await addTracks(activities, activitiesTable, false);
  await addTracks(tracksIn('routes/'), byBaseName.get('routes.csv'), true);
  return entries.filter(({ name }) => !name.startsWith(root));
}

/** A table that cannot be used gets a line in the report, and its tracks are imported without it. */
async function readTable(plan: Plan, table: Entry, pace: Pace): Promise<Listing[]> {
  try {
    const listings = readStravaTable(await readEntry(table, pace, MAX_TABLE_BYTES));
    if (listings) return listings;
    throw new RiderError({ code: 'unknown-columns' });
  } catch (error) {
    plan.tasks.push(failedTask(table.key, table.name, error));
    return [];
  }
}

/** The same for a file that was gunzipped along the way. */
function stemOf(path: string): string {
  return baseNameOf(path).replace(/\.gz$/, '');
}

function verdictWithoutTrack({ path, sport }: Listing): Verdict {
  return path && !isListedAsOtherSport(sport)
    ? { outcome: 'failed', remarks: [{ code: 'listed-file-missing' }] }
    : { outcome: 'no-route', remarks: [{ code: 'no-file-at-strava' }] };
}
