import { createPlacer } from '@bike/core/media/placement';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { allowsReading } from './ports.ts';
import type { LibraryAsset, MediaLibrary } from './ports.ts';
import { answeredMediaOffers } from './schema.ts';

export interface Candidate extends LibraryAsset {
  readonly isAttached: boolean;
}

/** Attaches from the rider's library, by reference: nothing is copied. */
export interface LibraryMedia {
  /** What was taken between the trip's start and end. Empty without access, which this never asks for. */
  candidates(tripId: string): Promise<Candidate[]>;
  /** The candidates to offer unasked: none once the rider has attached some or declined. */
  offer(tripId: string): Promise<Candidate[]>;
  declineOffer(tripId: string): Promise<void>;
  /** Attaches all that can be placed, in one transaction. */
  attachAssets(
    tripId: string,
    assets: readonly LibraryAsset[],
  ): Promise<{ attached: number; unplaced: number }>;
}

/** EXIF counts whole seconds. */
export function momentOf({ kind, takenAtMs }: Pick<MediaItem, 'kind' | 'takenAtMs'>): string {
  return `${kind} ${Math.floor(takenAtMs / 1000)}`;
}

/** An item from a file or the cloud has no asset id here, so its asset is known by when it was taken. */
function attachmentTest(items: readonly MediaItem[]): (asset: Omit<LibraryAsset, 'uri'>) => boolean {
  const known = new Set(items.map((item) => item.assetId ?? momentOf(item)));
  return (asset) => known.has(asset.assetId) || known.has(momentOf(asset));
}

export function createLibraryMedia({ db, newId, trips }: Context, library: MediaLibrary): LibraryMedia {
  async function candidates(tripId: string): Promise<Candidate[]> {
    const { kind, startedAtMs, endedAtMs } = await trips.get(tripId);
    if (kind === 'route' || !allowsReading(await library.access())) return [];
    const isAttached = attachmentTest(await trips.media(tripId));
    const assets = await library.takenBetween(startedAtMs, endedAtMs);
    return assets.map((asset) => ({ ...asset, isAttached: isAttached(asset) }));
  }

  async function closeOffer(tx: Transaction, tripId: string): Promise<void> {
    await tx.insert(answeredMediaOffers).values({ tripId }).onConflictDoNothing();
    tx.changed('media');
  }

  return {
    candidates,
    async offer(tripId) {
      const answer = await db.read
        .select()
        .from(answeredMediaOffers)
        .where(eq(answeredMediaOffers.tripId, tripId))
        .get();
      return answer ? [] : (await candidates(tripId)).filter(({ isAttached }) => !isAttached);
    },
    declineOffer: (tripId) => db.write((tx) => closeOffer(tx, tripId)),
    async attachAssets(tripId, assets) {
      const place = createPlacer(await trips.ride(tripId));
      const distinct = [...new Map(assets.map((asset) => [asset.assetId, asset])).values()];
      const positions = await Promise.all(
        distinct.map(({ assetId }) => library.positionOf(assetId).catch(() => null)),
      );
      const placed = distinct.flatMap(({ assetId, kind, takenAtMs }, index) => {
        const placement = place({ takenAtMs, position: positions[index] });
        return placement ? [{ id: newId(), kind, takenAtMs, ...placement, assetId, filePath: null }] : [];
      });
      return db.write(async (tx) => {
        const writer = trips.within(tx);
        // Judged inside the transaction, so that a double tap makes one pin.
        const isAttached = attachmentTest(await writer.media(tripId));
        const attach = placed.filter((item) => !isAttached(item));
        if (attach.length > 0) await writer.edit(tripId, { attach });
        await closeOffer(tx, tripId);
        return { attached: attach.length, unplaced: distinct.length - placed.length };
      });
    },
  };
}
