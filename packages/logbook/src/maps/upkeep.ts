import { tileOf } from '@bike/core/tiles/cells';
import type { Cell } from '@bike/core/tiles/cells';
import { Mutex } from 'async-mutex';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import { nameProblem } from '../trips/labels.ts';
import { storedCellsOf } from './areas.ts';
import type { Area, AreaChange, Areas } from './areas.ts';
import type { Downloads } from './downloads.ts';
import { MOST_CELLS } from './estimate.ts';
import { fileLister, filesOf, SPRITE_BASE, tilePath } from './layout.ts';
import type { Store } from './store.ts';

const FOLDERS = ['sprites', 'tiles', 'terrain', 'fonts'];
const NEW_PART = { partTiles: 0, partBytes: 0 };
const LOST = { state: 'stopped', problem: { code: 'map-files-lost' } } as const;

interface Starting {
  readonly mayUseMobileData?: boolean;
}

/** What a rider does with areas. Each download or part needs a call of its own, on the rider's tap. */
export interface Upkeep {
  /** Resolves with the area's id once it is queued. */
  download(wish: { readonly name: string; readonly cells: readonly Cell[] } & Starting): Promise<string>;
  /** Starts the next part, goes on after a stop, or tries now instead of later. */
  proceed(id: string, starting?: Starting): Promise<void>;
  /** Fetches all its tiles anew. The old ones serve until then. */
  update(id: string): Promise<void>;
  /** Keeps what has arrived. */
  cancel(id: string): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  /** Keeps the tiles that other areas share. */
  remove(id: string): Promise<void>;
  /** For a stored file that cannot be decoded. Its areas say so, and offer to fetch it again. */
  reportDamaged(path: string): Promise<void>;
  /** Finishes deletions that a kill cut short, and notices a phone restored without its maps. */
  tidy(): Promise<void>;
}

interface Needs {
  readonly areas: Areas;
  readonly store: Store;
  readonly downloads: Downloads;
  readonly onFiles: () => void;
}

function checkedName(name: string): string {
  const problem = nameProblem(name);
  if (problem) throw new RiderError(problem);
  return name.trim();
}

export function createUpkeep({ db, newId }: Context, { areas, store, downloads, onFiles }: Needs): Upkeep {
  // A new area must not count on files that are just being deleted.
  const turns = new Mutex();
  // Stopping takes a moment, and must not undo a start that follows it.
  const orders = new Mutex();

  /** The rider can stop and delete on a full disk too. */
  const saveOrNote = (id: string, change: AreaChange): Promise<void> =>
    db.write((tx) => areas.update(tx, id, change)).catch(() => areas.note(id, change));

  const start = (id: string, changeOf: (area: Area) => AreaChange): Promise<void> =>
    orders.runExclusive(async () => {
      await downloads.interrupt(id);
      await db.write(async (tx) => {
        const area = areas.get(id);
        if (!area || area.state === 'deleting') return;
        await areas.update(tx, id, { ...changeOf(area), state: 'wanted', problem: null });
        await downloads.enqueue(tx, id);
      });
    });

  const halt = (id: string, change: AreaChange): Promise<void> =>
    orders.runExclusive(async () => {
      // Noted first, so that it does not start meanwhile.
      areas.note(id, change);
      await downloads.interrupt(id);
      await saveOrNote(id, change);
      onFiles();
    });

  async function erase({ id, cells }: Area): Promise<void> {
    const others = areas.all().filter((area) => area.id !== id);
    const notShared = fileLister();
    others.forEach((area) => area.cells.forEach(notShared));
    const paths = others.length > 0 ? cells.flatMap(notShared).map(({ path }) => path) : FOLDERS;
    const pace = pacer();
    for (const path of paths) {
      await store.delete(path);
      await pace();
    }
    await db.write((tx) => areas.delete(tx, id));
  }

  return {
    async download({ name, cells, mayUseMobileData = false }) {
      if (cells.length > MOST_CELLS) throw new RiderError({ code: 'map-area-too-large' });
      const area: Area = {
        ...{ id: newId(), name: checkedName(name), cells, mayUseMobileData, state: 'wanted', problem: null },
        ...{
          storedCells: 0,
          gaps: [],
          renewedCells: null,
          renewedPaths: [],
          sizeBytes: 0,
          completedAtMs: null,
        },
        ...{ part: 1, ...NEW_PART },
      };
      await turns.runExclusive(() =>
        db.write(async (tx) => {
          await areas.insert(tx, area);
          await downloads.enqueue(tx, area.id);
        }),
      );
      return area.id;
    },
    proceed: (id, starting) =>
      start(id, ({ state, part, mayUseMobileData }) => ({
        // Leave to use mobile data is for one part.
        mayUseMobileData: starting?.mayUseMobileData ?? (state === 'wanted' && mayUseMobileData),
        ...(state === 'part-done' && { part: part + 1, ...NEW_PART }),
      })),
    update: (id) =>
      start(id, () => ({ renewedCells: 0, renewedPaths: [], part: 1, mayUseMobileData: false, ...NEW_PART })),
    async cancel(id) {
      const area = areas.get(id);
      if (!area || area.state === 'complete' || area.state === 'deleting') return;
      const isWhole = area.renewedCells !== null && storedCellsOf(area).length === area.cells.length;
      await halt(id, {
        problem: null,
        ...(isWhole ? { state: 'complete', renewedCells: null } : { state: 'stopped' }),
      });
    },
    rename: async (id, name) => db.write((tx) => areas.update(tx, id, { name: checkedName(name) })),
    async remove(id) {
      await halt(id, { state: 'deleting' });
      await turns.runExclusive(async () => {
        const area = areas.get(id);
        if (area) await erase(area);
      });
    },
    async reportDamaged(path) {
      if ((await store.sizeOf(path)) > 0) await store.delete(path);
      for (const { id, state, problem, cells, gaps } of areas.all()) {
        const lost = cells.filter((cell) => tilePath(tileOf(cell)) === path && !gaps.includes(cell));
        // A map asks again whenever the coverage changes, so only news may change it.
        const isNews =
          state === 'complete'
            ? filesOf(cells).some((file) => file.path === path)
            : problem?.code === LOST.problem.code && lost.length > 0;
        if (isNews) await halt(id, { ...LOST, gaps: [...gaps, ...lost], part: 1, ...NEW_PART });
      }
    },
    tidy: () =>
      turns.runExclusive(async () => {
        for (const area of areas.all()) if (area.state === 'deleting') await erase(area);
        const claimed = areas.all().filter(({ storedCells }) => storedCells > 0);
        if (claimed.length === 0 || (await store.sizeOf(`${SPRITE_BASE}.json`)) > 0) return;
        const nothing = { storedCells: 0, renewedCells: null, sizeBytes: 0, part: 1, ...NEW_PART };
        for (const { id } of claimed) await halt(id, { ...LOST, ...nothing });
      }),
  };
}
