import type { Network } from '../backup/client/ports.ts';
import type { Sync } from '../backup/sync/sync.ts';
import type { Context } from '../context.ts';
import type { OnDemand } from '../on-demand.ts';
import { AREA_KEY_PREFIX } from '../settings/entries.ts';
import { followed } from './follow.ts';
import type { Links } from './links.ts';
import { isRevocation, LINK_KEY_PREFIX, openLinkShelf } from './shelf.ts';

export interface UpkeepJob {
  readonly linkId: string;
  /** A trip that was deleted. By the time that the job runs, it may be erased without trace. */
  readonly goneTripId?: string;
  /** The shelf may forget that, since another device's later change to the link replaces the entry. */
  readonly isRevoked?: boolean;
}

/** Queues a link's upkeep with whatever may outdate it, be it the rider's doing or another device's. */
export function watchLinks(
  { trips, settings, outbox, changes }: Context,
  { network, sync, links }: { network: Network; sync: Pick<Sync, 'rider'>; links: OnDemand<Links> },
): void {
  const shelf = openLinkShelf(settings);
  const queue = outbox.queue<UpkeepJob>('link', async (_key, job) =>
    shelf.find(job.linkId) ? (await links()).keepUp(job) : 'done',
  );

  trips.observe(async (tx, event) => {
    if (!('replaces' in event) || event.replaces.length !== 1) return;
    const beforeId = event.replaces[0].id;
    for (const link of shelf.list().filter(({ subjectId }) => subjectId === beforeId)) {
      const moved = followed(link, await trips.within(tx).get(beforeId), event);
      if (moved) await shelf.put([moved], tx);
    }
  });

  trips.observe(async (tx, event) => {
    const { id, tourIds } = event.trip;
    const subjectIds = [id, ...tourIds, ...(event.type === 'edited' ? event.before.tourIds : [])];
    const isGone = event.type === 'deleted' || event.type === 'erased';
    for (const link of shelf.list().filter(({ subjectId }) => subjectIds.includes(subjectId))) {
      const linkId = link.id;
      if (isGone || (link.kind === 'tour' && !tourIds.includes(link.subjectId)))
        await queue.add(tx, `${linkId}/${id}`, { linkId, goneTripId: id });
      else await queue.add(tx, linkId, { linkId });
    }
  });

  settings.observe(async (tx, entries) => {
    const keys = entries.map(({ key }) => key);
    const outdated = shelf
      .list()
      .filter(({ subjectId }) =>
        keys.some((key) => key.startsWith(AREA_KEY_PREFIX) || key.endsWith(`/${subjectId}`)),
      );
    for (const { id } of outdated) await queue.add(tx, id, { linkId: id });
    for (const { key, value } of entries.filter(({ key }) => key.startsWith(LINK_KEY_PREFIX))) {
      const linkId = key.slice(LINK_KEY_PREFIX.length);
      if (isRevocation(value)) await queue.add(tx, `${linkId}/revoked`, { linkId, isRevoked: true });
      else await queue.add(tx, linkId, { linkId });
    }
  });

  function wake(): void {
    // A failure here is the database's, and leaves the jobs queued.
    if (shelf.list().length > 0) queue.wake().catch(() => undefined);
  }

  network.subscribe(wake);
  let userId = sync.rider()?.userId;
  changes.subscribe(() => {
    if (userId === sync.rider()?.userId) return;
    userId = sync.rider()?.userId;
    wake();
  });
}
