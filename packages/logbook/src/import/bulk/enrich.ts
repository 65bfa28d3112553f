import { defaultTripName } from '../../places/default-name.ts';
import { momentOf } from '../../media/library-media.ts';
import { historyOf } from '../../trips/edits.ts';
import { isEdited } from '../../trips/history.ts';
import { fitName, fitNotes } from '../../trips/labels.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { Trip } from '../../trips/trip.ts';
import type { TripChange } from '../../trips/writer.ts';
import type { TaskTools, Verdict } from './task.ts';

/** What an archive says of a ride. */
export interface Brought {
  readonly name: string;
  readonly notes: string;
  readonly bike: string | null;
  readonly tags?: readonly string[];
  readonly tourIds?: readonly string[];
  readonly media: readonly MediaItem[];
  /** The name inside the track's file. */
  readonly fileName?: string;
}

/**
 * The verdict on a ride that is there already, whole or as the parts of a split. They take what the archive brings,
 * except where the rider has decided. `keep` stores the file of an item that is new.
 */
export async function enrich(
  forms: readonly Trip[],
  brought: Brought,
  { context, namedIds }: TaskTools,
  keep: (item: MediaItem) => Promise<MediaItem> = async (item) => item,
): Promise<Verdict> {
  const attached = (await Promise.all(forms.map(({ id }) => context.trips.media(id)))).flat();
  const isNew = (item: MediaItem): boolean =>
    !forms.some((trip) => item.id in historyOf(trip).media) &&
    !attached.some((other) => other.id === item.id || (other.assetId && momentOf(other) === momentOf(item)));
  const ownerOf = ({ takenAtMs }: MediaItem): Trip =>
    forms.findLast(({ startedAtMs }) => startedAtMs <= takenAtMs) ?? forms[0];
  const media: MediaItem[] = [];
  for (const item of brought.media.filter(isNew)) media.push(await keep(item));

  const edits = forms.flatMap((trip) => {
    const attach = media.filter((item) => ownerOf(item) === trip);
    const name =
      forms.length === 1 && !namedIds.has(trip.id) && hasGivenName(trip, brought, context.locale())
        ? fitName(brought.name)
        : '';
    const isOpen = (field: 'notes' | 'bike'): boolean =>
      !trip[field] && !isEdited(historyOf(trip).fields[field]);
    const added = (field: 'tags' | 'tourIds'): TripChange =>
      brought[field]?.length && trip[field].length === 0 && !isEdited(historyOf(trip).fields[field])
        ? { [field]: brought[field] }
        : {};
    const change: TripChange = {
      ...added('tags'),
      ...added('tourIds'),
      ...(name && name !== trip.name && { name }),
      ...(brought.notes && isOpen('notes') && { notes: fitNotes(brought.notes) }),
      ...(brought.bike && isOpen('bike') && { bike: brought.bike }),
      ...(attach.length > 0 && { attach }),
    };
    return Object.keys(change).length > 0 ? [{ id: trip.id, change }] : [];
  });
  for (const { id } of forms) namedIds.add(id);
  return {
    outcome: 'duplicate',
    remarks: [
      { code: 'same-as', name: forms[0].name },
      ...(edits.length > 0 ? [{ code: 'enriched' as const }] : []),
    ],
    edits,
  };
}

/** Whether the name came from the app or from a file. Release 1 did not note which names were typed. */
function hasGivenName(trip: Trip, { fileName }: Brought, locale: string): boolean {
  if (isEdited(historyOf(trip).fields.name)) return false;
  const { name, startPlace, startedAtMs, timeZone, source, identity } = trip;
  return (
    (source === 'imported' && identity !== null) ||
    [fileName, defaultTripName(startPlace, startedAtMs, timeZone, locale)].includes(name)
  );
}
