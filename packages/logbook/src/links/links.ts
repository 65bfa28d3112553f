import { safeFileName } from '@bike/core/formats/file-name';
import type { LinkInfo, PageHead, PageRide } from '@bike/protocol/links';
import { paths } from '@bike/protocol/paths';
import { Mutex } from 'async-mutex';
import type { Backup } from '../backup/backup.ts';
import { failedWith } from '../backup/client/cloud-store.ts';
import type { Context } from '../context.ts';
import { problemOf, RiderError } from '../errors.ts';
import type { ExportedFile } from '../export/exports.ts';
import type { ExportPorts } from '../export/ports.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import type { Problem } from '../problems.ts';
import type { SharedRide, SharePreview } from '../sharing/shared-ride.ts';
import { linkClient } from './client.ts';
import { WITHHELD } from './obeyed.ts';
import { pageRideOf } from './page-ride.ts';
import { openLinkShelf } from './shelf.ts';
import type { KeptLink, LinkChoice } from './shelf.ts';
import { createUpkeep, sharedStagesOf } from './upkeep.ts';
import type { UpkeepNeeds, UpkeepOptions } from './upkeep.ts';
import type { UpkeepJob } from './watch.ts';

export { MAX_SHARED_PHOTOS } from '@bike/protocol/links';
export type { PageHead };

export interface SharedLink extends KeptLink {
  readonly url: string;
  /** Why the server's copy is behind, as far as this device has tried. */
  readonly problem: Problem | null;
  /** Its ride lies wholly in hidden areas, so it opens nothing until one is made smaller. Only `list` finds that out. */
  readonly isHidden: boolean;
}

export interface LinkWish {
  readonly subjectId: string;
  readonly head: PageHead;
  readonly choice: LinkChoice;
  /** Of a new link. */
  readonly expiresInDays: number | null;
}

type RenderPage = (ride: PageRide, photos: readonly Uint8Array[]) => string;

/** Pages for friends without the app: as a file, or as a link to the rider's server. Changes announce 'settings' or 'links'. */
export interface Links {
  writePage(
    ride: SharedRide,
    preview: SharePreview,
    photoIds: readonly string[],
    render: RenderPage,
  ): Promise<ExportedFile>;
  /** What a tour's link would show of each stage. */
  previewTour(tourId: string): Promise<{ tripId: string; preview: SharePreview }[]>;
  /** Makes the subject's one link, or brings it up to the wish. Resolves once the server shows it. */
  share(wish: LinkWish): Promise<SharedLink>;
  /** The signed-in rider's links as this device knows them, the newest first. */
  known(): SharedLink[];
  /** As the server has them, with those of devices that never synced. */
  list(): Promise<SharedLink[]>;
  /** Also offline: the link then ends as soon as the server is reached. */
  revoke(link: KeptLink): Promise<void>;
  /** The outbox's job. */
  keepUp(job: UpkeepJob): Promise<'done' | 'wait'>;
}

const NO_CHOICE: LinkChoice = { showsEnds: false, stayIds: [], photoIds: [] };

function unlessEnded(error: unknown): void {
  if (!failedWith(error, 'not_found')) throw error;
}

export function createLinks(
  context: Context,
  { fileWords }: ExportPorts,
  { backup, sharing, tours }: Omit<UpkeepNeeds, 'client'> & { backup: Backup },
): Links {
  const shelf = openLinkShelf(context.settings);
  const client = linkClient(backup.backend);
  const upkeep = createUpkeep(context, { client, sharing, tours });
  const mutex = new Mutex();
  const problems = new Map<string, Problem | null>();
  const own = (): KeptLink[] => shelf.list().filter(({ userId }) => userId === backup.sync.rider()?.userId);

  const shown = (link: KeptLink): SharedLink => ({
    ...link,
    url: `${backup.account.serverUrl()}${paths.shared}/${link.id}`,
    problem: problems.get(link.id) ?? null,
    isHidden: false,
  });

  async function showsNothing({ kind, subjectId, choice }: KeptLink, { stages }: LinkInfo): Promise<boolean> {
    const isShown = stages.some(({ version }) => version !== WITHHELD);
    if (kind !== 'ride' || isShown || !(await context.trips.find(subjectId))) return false;
    return !(await sharing.preview(subjectId, choice.showsEnds, choice.stayIds)).ride;
  }

  function signedIn(): string {
    const rider = backup.sync.rider();
    if (!rider) throw new RiderError({ code: 'signed-out' });
    return rider.userId;
  }

  function keptOf({ id, subjectId, head, createdAtMs, expiresAtMs }: LinkInfo, userId: string): KeptLink {
    const { kind, title } = head;
    return {
      id,
      userId,
      kind,
      subjectId,
      formerIds: [],
      title,
      createdAtMs,
      expiresAtMs,
      choice: NO_CHOICE,
      isRevoked: false,
    };
  }

  async function end({ id }: KeptLink): Promise<void> {
    await client.revoke(id);
    await shelf.remove([id]);
  }

  async function bringUp(link: KeptLink, options: UpkeepOptions): Promise<void> {
    const remote = !link.isRevoked && (await client.list()).find(({ id }) => id === link.id);
    if (!remote) return end(link);
    const outcome = await upkeep(link, remote, options);
    // A repair may have moved it meanwhile, and has then queued its own upkeep.
    if (outcome === 'ended' && shelf.find(link.id)?.subjectId === link.subjectId) await end(link);
  }

  function note(id: string, problem: Problem | null): void {
    problems.set(id, problem);
    context.changes.announce('links');
  }

  return {
    async writePage(ride, preview, photoIds, render) {
      const photos: Uint8Array[] = [];
      for (const { id } of preview.photos)
        if (photoIds.includes(id)) photos.push((await sharing.photo(preview, id)).jpeg);
      const page = new TextEncoder().encode(render(await pageRideOf(ride, preview), photos));
      const name = safeFileName(ride.document.name, 'html', fileWords.untitledFile());
      return {
        file: await writeFile(context.files, `${SCRATCH_FOLDER}/${context.newId()}/${name}`, [page]),
        mimeType: 'text/html',
      };
    },

    async previewTour(tourId) {
      const tour = await (await tours()).find(tourId);
      const stages = [];
      for (const { id } of tour ? sharedStagesOf(tour) : [])
        stages.push({ tripId: id, preview: await sharing.preview(id, false) });
      return stages;
    },

    share: ({ subjectId, head, choice, expiresInDays }) =>
      mutex.runExclusive(async () => {
        const userId = signedIn();
        // Or the server would answer with the very link that the rider has taken back.
        const earlier = own().filter((link) => link.subjectId === subjectId);
        for (const link of earlier) if (link.isRevoked) await end(link);
        // The server may have yet to hear of a repair, and would make a second link.
        const moved = earlier.find((link) => !link.isRevoked && link.formerIds.length > 0);
        if (moved) await client.change(moved.id, { ...head, subjectId }).catch(unlessEnded);
        const remote = await client.create({ subjectId, head, expiresInDays });
        const isNew = remote.stages.length === 0 && !shelf.find(remote.id);
        const link = {
          ...keptOf(remote, userId),
          formerIds: moved?.formerIds ?? [],
          title: head.title,
          choice,
        };
        await shelf.put([link]);
        try {
          await client.change(link.id, head);
          await upkeep(link, { ...remote, head }, { isAsked: true });
        } catch (error) {
          if (isNew) await shelf.put([{ ...link, isRevoked: true }]);
          throw error;
        }
        return shown(link);
      }),

    known: () =>
      own()
        .filter(({ expiresAtMs }) => (expiresAtMs ?? Infinity) > context.clock.nowMs())
        .sort((a, b) => b.createdAtMs - a.createdAtMs)
        .map(shown),

    async list() {
      const userId = signedIn();
      const links: SharedLink[] = [];
      for (const remote of await client.list()) {
        const link = { ...(shelf.find(remote.id) ?? keptOf(remote, userId)), title: remote.head.title };
        links.push({ ...shown(link), isHidden: await showsNothing(link, remote) });
      }
      return links;
    },

    revoke: (link) => shelf.put([{ ...link, isRevoked: true }]),

    keepUp: ({ linkId: id, goneTripId, isRevoked }) =>
      mutex.runExclusive(async () => {
        const link = own().find((each) => each.id === id);
        if (!link) return shelf.find(id) ? 'wait' : 'done';
        try {
          await (isRevoked ? end(link) : bringUp(link, { goneTripId }));
          note(id, null);
          return 'done';
        } catch (error) {
          note(id, problemOf(error));
          if (failedWith(error, 'quota_full', 'too_large', 'session_ended')) return 'wait';
          throw error;
        }
      }),
  };
}
