import { CELL_ZOOM } from '@bike/core/tiles/cells';
import type { Cell } from '@bike/core/tiles/cells';
import { problemOf, RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { Area, AreaChange } from './areas.ts';
import { fileLister } from './layout.ts';
import type { TileFile } from './layout.ts';
import { allEnded, createLettering, fillMissingGlyphs } from './lettering.ts';
import type { MapDisk } from './ports.ts';
import type { Source } from './source.ts';
import type { Store } from './store.ts';
import { PART_BYTES, REQUESTS_AT_ONCE } from './terms.ts';

/** More than there are requests, so that the disk works while the network does. */
const CELLS_AT_ONCE = 2 * REQUESTS_AT_ONCE;
/** A map never takes the room that a ride needs. */
const KEPT_FREE_BYTES = 100_000_000;
/** After so many in a row it is not the tiles that are at fault. */
const MOST_BAD_IN_A_ROW = 12;

export interface DownloadNeeds {
  readonly store: Store;
  readonly source: Source;
  readonly disk: MapDisk;
  /** Hears how far it is after each cell, and when it ends for any reason. */
  readonly onStep: (progress: AreaChange) => void;
}

/**
 * Stores what an area lacks, in the order of its cells. The files themselves say what is there, so it can be killed at
 * any point. Throws a `PartFullError` when the rider has to start the next part.
 */
export async function downloadArea(area: Area, needs: DownloadNeeds, job: Job): Promise<void> {
  const { store, source, disk, onStep } = needs;
  if ((await disk.freeBytes()) < KEPT_FREE_BYTES + PART_BYTES) throw new RiderError({ code: 'map-no-room' });

  const { cells, renewedCells } = area;
  const allowance = { partTiles: area.partTiles, partBytes: area.partBytes };
  const asking = { signal: job.signal, allowance };
  const lettering = createLettering(store, source, asking);
  const newFilesOf = fileLister();
  const pace = pacer(job);
  const oldGaps = new Set(area.gaps);
  const newGaps = new Set<Cell>();
  /** The files that an update has fetched ahead of the first unfinished cell, each with its own cell. */
  const renewed = new Map(area.renewedPaths.map((path) => [path, Infinity]));
  const unfinished = new Set<number>();
  let [next, sizeBytes, badCount, badInARow, hasFailed] = [0, 0, 0, 0, false];

  async function storeFile(file: TileFile, index: number): Promise<void> {
    const isDue = renewedCells !== null && index >= renewedCells && !renewed.has(file.path);
    if (renewed.has(file.path)) renewed.set(file.path, index);
    let size = await store.sizeOf(file.path);
    try {
      if (size > 0 && !isDue) return;
      const { bytes, glyphRanges } = await source.tile(file, asking);
      // Letters first, so that a stored tile never lacks them.
      await lettering.storeGlyphs(glyphRanges);
      await store.write(file.path, bytes);
      if (isDue) renewed.set(file.path, index);
      [size, badInARow] = [bytes.length, 0];
    } catch (error) {
      const { code } = problemOf(error);
      if ((code !== 'map-not-a-map' && code !== 'map-not-found') || ++badInARow > MOST_BAD_IN_A_ROW)
        throw error;
      badCount++;
      if (size === 0 && file.tile.z === CELL_ZOOM) newGaps.add(cells[index]);
    } finally {
      sizeBytes += size;
    }
  }

  function report(): void {
    const done = Math.min(next, ...unfinished);
    const isThrough = done === cells.length;

    for (const [path, index] of renewed) if (index < done) renewed.delete(path);
    onStep({
      ...allowance,
      renewedPaths: [...renewed.keys()],
      storedCells: Math.max(done, area.storedCells),
      gaps: [...new Set([...oldGaps, ...newGaps])],
      renewedCells: renewedCells === null || isThrough ? null : Math.max(done, renewedCells),
      sizeBytes: isThrough ? sizeBytes : Math.max(sizeBytes, area.sizeBytes),
    });
  }

  async function work(): Promise<void> {
    try {
      while (next < cells.length && !hasFailed) {
        const index = next++;
        unfinished.add(index);

        await allEnded(newFilesOf(cells[index]).map((file) => storeFile(file, index)));
        unfinished.delete(index);
        oldGaps.delete(cells[index]);
        report();
        await pace();
      }
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  }

  try {
    await allEnded([lettering.storeSprites(), lettering.storeGlyphs([0])]);
    if (disk.folderUri()) await fillMissingGlyphs(store, job);
    await allEnded(Array.from({ length: CELLS_AT_ONCE }, work));
  } finally {
    report();
  }
  if (badCount > 0) throw new RiderError({ code: 'map-tiles-bad', count: badCount });
}
