import { OUTLINE_POINTS } from '@bike/core/privacy/visible-part';
import { MAX_SHARED_PHOTOS } from '@bike/protocol/links';
import type { LinkInfo, Obeyed, PageRide } from '@bike/protocol/links';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import base64 from 'base64-js';
import { CloudError } from '../backup/client/cloud-store.ts';
import { findLink } from '../backup/sync/links.ts';
import type { Context } from '../context.ts';
import type { OnDemand } from '../on-demand.ts';
import { whyUncounted } from '../overview/counting.ts';
import { isDeleted } from '../serialization/deletion.ts';
import { AREA_KEY_PREFIX } from '../settings/entries.ts';
import type { SharePreview } from '../sharing/shared-ride.ts';
import type { Sharing } from '../sharing/sharing.ts';
import type { Tour } from '../tours/tour.ts';
import type { Tours } from '../tours/tours.ts';
import type { LinkClient } from './client.ts';
import { hasNews, newsIn, obeyedBy, timesOf, WITHHELD } from './obeyed.ts';
import { pageRideOf } from './page-ride.ts';
import type { KeptLink } from './shelf.ts';

export interface UpkeepNeeds {
  readonly client: LinkClient;
  readonly sharing: Sharing;
  readonly tours: OnDemand<Tours>;
}

export interface UpkeepOptions {
  readonly goneTripId?: string;
  /** The rider is waiting, and is told of a photo that cannot be read. Otherwise the rest goes out without it. */
  readonly isAsked?: boolean;
}

/** Makes what the server shows agree with this device. 'ended' means that the link's trip or tour is gone. */
export type Upkeep = (link: KeptLink, remote: LinkInfo, options: UpkeepOptions) => Promise<'kept' | 'ended'>;

interface Content {
  readonly tripId: string;
  /** Null when it lies wholly in hidden areas. */
  readonly ride: PageRide | null;
  readonly obeyed: Obeyed;
  readonly preview: SharePreview;
  readonly photoIds: readonly string[];
}

/** The rides that its totals count, as far as they have a line on a map. */
export const sharedStagesOf = ({ rides }: Tour): Tour['rides'] =>
  rides.filter((ride) => ride.hasPlaces && !ride.isIndoor && !whyUncounted(ride));

const versionOf = (ride: PageRide, photoIds: readonly string[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify([ride, photoIds]))));

const shownOf = ({ stages }: LinkInfo, tripId: string): LinkInfo['stages'][number] | undefined =>
  stages.find((stage) => stage.tripId === tripId);

const isRefusal = (error: unknown): boolean => error instanceof CloudError && error.code !== 'unreachable';

export function createUpkeep(
  { db, trips, settings }: Context,
  { client, sharing, tours }: UpkeepNeeds,
): Upkeep {
  const areaEntries = () => settings.entries().filter(({ key }) => key.startsWith(AREA_KEY_PREFIX));

  /** Its backup still tells of a trip that was erased before this device heard of the link. */
  async function wasErased({ userId }: KeptLink, tripId: string): Promise<boolean> {
    const backup = await findLink(db.read, { userId, tripId });
    return backup !== undefined && isDeleted(backup) && !backup.isReplaced;
  }

  async function contentOf({ id, kind, title, choice }: KeptLink, tripId: string): Promise<Content> {
    const preview = await sharing.preview(tripId, choice.showsEnds, choice.stayIds);
    const obeyed = obeyedBy(settings.entries(), id, preview.areas);
    if (!preview.ride) return { tripId, obeyed, ride: null, preview, photoIds: [] };
    const ride = await pageRideOf(preview.ride, preview, kind === 'tour' ? OUTLINE_POINTS : undefined);
    const photoIds = preview.photos.map(({ id }) => id).filter((id) => choice.photoIds.includes(id));
    // Without its track, of which a long tour has too many to hold.
    return {
      tripId,
      obeyed,
      ride: kind === 'ride' ? { ...ride, name: title } : ride,
      preview: { ...preview, ride: null },
      photoIds: photoIds.slice(0, MAX_SHARED_PHOTOS),
    };
  }

  /** A stage's door may lie on an earlier stage's way, so it goes round again until no area is new. */
  async function contentsOf(link: KeptLink, tripIds: readonly string[]): Promise<Content[]> {
    const before = JSON.stringify(areaEntries());
    const contents: Content[] = [];
    for (const tripId of tripIds) contents.push(await contentOf(link, tripId));
    return JSON.stringify(areaEntries()) === before ? contents : contentsOf(link, tripIds);
  }

  async function photosOf({ preview, photoIds }: Content, isAsked?: boolean): Promise<Map<string, string>> {
    const photos = new Map<string, string>();
    for (const id of photoIds) {
      try {
        photos.set(id, base64.fromByteArray((await sharing.photo(preview, id)).jpeg));
      } catch (error) {
        if (isAsked) throw error;
      }
    }
    return photos;
  }

  const withhold = (remote: LinkInfo, tripId: string, obeyed: Obeyed): Promise<unknown> =>
    client.putStage(remote.id, tripId, { version: WITHHELD, obeyed, place: 0, ride: null, photos: [] });

  async function put(remote: LinkInfo, content: Content, isAsked?: boolean): Promise<unknown> {
    const { tripId, ride, obeyed } = content;
    if (!ride) return withhold(remote, tripId, obeyed);
    const photos = await photosOf(content, isAsked);
    const version = versionOf(ride, [...photos.keys()]);
    if (shownOf(remote, tripId)?.version === version) return;
    const place = ride.lines[0][0][3] ?? 0;
    return client.putStage(remote.id, tripId, { version, obeyed, place, ride, photos: [...photos.values()] });
  }

  async function publish(
    remote: LinkInfo,
    content: Content,
    isBehind: boolean,
    isAsked?: boolean,
  ): Promise<void> {
    const { tripId, ride, photoIds, obeyed } = content;
    const shown = shownOf(remote, tripId);
    if (ride && shown?.version === versionOf(ride, photoIds)) return;
    try {
      if (!isBehind) await put(remote, content, isAsked);
      // Each device hides something that the other shows, so neither's line may stand.
      else if (shown && hasNews(obeyed, shown.obeyed))
        await withhold(remote, tripId, { ...shown.obeyed, ...newsIn(obeyed, shown.obeyed) });
    } catch (error) {
      if (!shown || !isRefusal(error)) throw error;
      // The old one may show a door that is now hidden. Taking it down needs no room, and the line alone little.
      await client.removeStage(remote.id, tripId);
      if (!isBehind) await put({ ...remote, stages: [] }, { ...content, photoIds: [] });
      throw error;
    }
  }

  return async (link, remote, { goneTripId, isAsked }) => {
    const tour = link.kind === 'tour' ? await (await tours()).find(link.subjectId) : null;
    const trip = link.kind === 'ride' ? await trips.find(link.subjectId) : null;
    const { subjectId } = link;
    // Another device has moved the link to a repaired trip. Hearing of that brings this one back here.
    if (![subjectId, ...link.formerIds].includes(remote.subjectId)) return 'kept';
    const isGone = async (tripId: string) => tripId === goneTripId || wasErased(link, tripId);
    const isTripGone = trip ? trip.deletedAtMs !== null : await isGone(subjectId);
    if (link.kind === 'tour' ? !tour : isTripGone) return 'ended';
    const title = tour?.name ?? link.title;
    if (title !== remote.head.title || subjectId !== remote.subjectId)
      await client.change(link.id, { ...remote.head, title, subjectId });

    const stages = tour ? sharedStagesOf(tour) : trip ? [trip] : [];
    const contents = await contentsOf(
      link,
      stages.map(({ id }) => id),
    );
    for (const { tripId } of remote.stages) {
      if (contents.some((content) => content.tripId === tripId)) continue;
      // A stage that this device has never had is another's to keep up.
      const isKnown = link.formerIds.includes(tripId) || (await isGone(tripId)) || (await trips.find(tripId));
      if (isKnown) await client.removeStage(link.id, tripId);
    }

    const heard = timesOf(settings.entries());
    // Another device has hidden something that this one has yet to hear of. Hearing of it brings it back here.
    const isBehind = !isAsked && remote.stages.some(({ obeyed }) => hasNews(obeyed, heard));
    const failures: unknown[] = [];
    for (const content of contents)
      await publish(remote, content, isBehind, isAsked).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        failures.push(error);
      });
    if (failures.length > 0) throw failures[0];
    return 'kept';
  };
}
