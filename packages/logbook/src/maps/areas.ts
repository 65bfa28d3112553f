import type { Cell } from '@bike/core/tiles/cells';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.ts';
import { mapAreaCells, mapAreas } from './schema.ts';

export type Area = Readonly<typeof mapAreas.$inferSelect> & { readonly cells: readonly Cell[] };
export type AreaChange = Partial<Omit<Area, 'id' | 'cells'>>;

/** The areas' table, mirrored in memory so that a map can ask without waiting. */
export interface Areas {
  /** Oldest first. */
  all(): Area[];
  get(id: string): Area | undefined;
  insert(tx: Transaction, area: Area): Promise<void>;
  update(tx: Transaction, id: string, change: AreaChange): Promise<void>;
  delete(tx: Transaction, id: string): Promise<void>;
  /** In memory only, for what must show even if the disk is full. */
  note(id: string, change: AreaChange): void;
}

export function storedCellsOf({ cells, storedCells, gaps, state }: Area): Cell[] {
  const missing = new Set(gaps);
  return state === 'deleting' ? [] : cells.slice(0, storedCells).filter((cell) => !missing.has(cell));
}

export async function openAreas(db: Database, onChange: () => void): Promise<Areas> {
  const rows = await db.read
    .select()
    .from(mapAreas)
    .innerJoin(mapAreaCells, eq(mapAreaCells.areaId, mapAreas.id))
    .orderBy(sql`${mapAreas}.rowid`);
  const byId = new Map<string, Area>(
    rows.map(({ map_areas: area, map_area_cells: { cells } }) => [area.id, { ...area, cells }]),
  );

  function put(id: string, area: Area | null): void {
    if (area) byId.set(id, area);
    else byId.delete(id);
    onChange();
  }

  function note(id: string, change: AreaChange): void {
    const area = byId.get(id);
    if (area) put(id, { ...area, ...change });
  }

  return {
    note,
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    async insert(tx, area) {
      const { cells, ...row } = area;
      await tx.insert(mapAreas).values(row);
      await tx.insert(mapAreaCells).values({ areaId: area.id, cells });
      tx.afterCommit(() => put(area.id, area));
    },
    async update(tx, id, change) {
      await tx.update(mapAreas).set(change).where(eq(mapAreas.id, id));
      tx.afterCommit(() => note(id, change));
    },
    async delete(tx, id) {
      await tx.delete(mapAreas).where(eq(mapAreas.id, id));
      await tx.delete(mapAreaCells).where(eq(mapAreaCells.areaId, id));
      tx.afterCommit(() => put(id, null));
    },
  };
}
