import { foldText } from '@bike/core/text/fold';
import { and, count, desc, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { inBatches } from '../db/batches.ts';
import type { Database, Reader } from '../db/database.ts';
import type { Job } from '../pace.ts';
import { isSameLabel, tidyTags } from './labels.ts';
import { trips as tripTable } from './schema.ts';
import type { Trips } from './trips.ts';

/** A word that trips carry, so it syncs with them. Those that differ only in case or accents are one tag. */
export interface Tag {
  readonly name: string;
  readonly trips: number;
}

export interface Tags {
  /** The most used first. */
  list(): Promise<Tag[]>;
  /** Those that every one of the trips has. */
  sharedBy(tripIds: readonly string[]): Promise<readonly string[]>;
  /** Leaves the trips' other tags as they are. */
  change(tripIds: readonly string[], change: TagChange, job?: Job): Promise<void>;
}

export interface TagChange {
  readonly add?: readonly string[];
  readonly remove?: readonly string[];
}

/** A literal, or SQLite would not use the index of tagged trips. */
const isTagged = sql`${tripTable.tags} <> '[]'`;

/** Matches the trips with a tag, however each of them spells it. */
export async function hasTag(reader: Reader, name: string): Promise<SQL> {
  const lists = await reader.selectDistinct({ tags: tripTable.tags }).from(tripTable).where(isTagged);
  return inArray(
    tripTable.tags,
    lists.map(({ tags }) => tags).filter((tags) => tags.some((tag) => isSameLabel(tag, name))),
  );
}

export function changedTags(
  tags: readonly string[],
  { add = [], remove = [] }: TagChange,
): readonly string[] {
  return tidyTags([...tags.filter((tag) => !remove.some((other) => isSameLabel(tag, other))), ...add]);
}

export function createTags(db: Database, trips: Pick<Trips, 'changeEach'>): Tags {
  return {
    async list() {
      const lists = await db.read
        .select({ tags: tripTable.tags, trips: count() })
        .from(tripTable)
        // The plus keeps SQLite to the index of tagged trips.
        .where(and(isTagged, sql`+${tripTable.deletedAtMs} is null`))
        .groupBy(tripTable.tags)
        .orderBy(desc(count()));
      const tags = new Map<string, Tag>();
      for (const list of lists)
        for (const spelling of list.tags) {
          const { name = spelling, trips = 0 } = tags.get(foldText(spelling)) ?? {};
          tags.set(foldText(spelling), { name, trips: trips + list.trips });
        }
      return [...tags.values()].sort((a, b) => b.trips - a.trips);
    },
    async sharedBy(tripIds) {
      const lists: (readonly string[])[] = [];
      for (const ids of inBatches(tripIds)) {
        const rows = await db.read
          .selectDistinct({ tags: tripTable.tags })
          .from(tripTable)
          .where(inArray(tripTable.id, ids));
        lists.push(...rows.map(({ tags }) => tags));
      }
      return (lists.at(0) ?? []).filter((tag) =>
        lists.every((tags) => tags.some((own) => isSameLabel(own, tag))),
      );
    },
    change: (tripIds, change, job) =>
      trips.changeEach(
        tripIds,
        async (writer, id) => {
          const before = (await writer.get(id)).tags;
          const tags = changedTags(before, change);
          if (tags.join('\n') !== before.join('\n')) await writer.edit(id, { tags });
        },
        job,
      ),
  };
}
