import { z } from 'zod';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { FieldId } from './fields.ts';

/** More would be too small to read on a small phone. */
export const MOST_FIELDS = 10;

/** The first field of a page is its large one. */
export const PRESETS = {
  standard: {
    hasMap: true,
    fields: [
      'speed',
      'distance',
      'movingTime',
      'avgSpeed',
      'elevation',
      'elapsedTime',
      'heartRate',
      'cadence',
      'power',
    ],
  },
  commute: { hasMap: true, fields: ['speed', 'clock', 'distance', 'movingTime', 'arrival'] },
  road: {
    hasMap: false,
    fields: [
      'speed',
      'power',
      'heartRate',
      'cadence',
      'normalizedPower',
      'avgSpeed',
      'distance',
      'movingTime',
      'climb',
      'gradient',
    ],
  },
  tour: {
    hasMap: false,
    fields: ['distance', 'toGo', 'arrival', 'clock', 'sunset', 'climb', 'maxSpeed', 'pausedTime', 'battery'],
  },
  climb: {
    hasMap: false,
    fields: [
      'gradient',
      'climb',
      'elevation',
      'toClimb',
      'speed',
      'heartRate',
      'heartRateZone',
      'power',
      'cadence',
    ],
  },
  laps: {
    hasMap: false,
    fields: ['lapTime', 'lapDistance', 'lapSpeed', 'lapHeartRate', 'lapPower', 'lapNumber', 'lastLapTime'],
  },
} as const satisfies Record<string, { hasMap: boolean; fields: readonly FieldId[] }>;

export type Preset = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as Preset[];

const schema = z.object({
  id: z.string(),
  /** What it was made from, which names it. */
  preset: z.enum(PRESET_NAMES),
  rank: z.number(),
  hasMap: z.boolean(),
  // Not only this release's, so that a page keeps a later one's fields.
  fields: z.array(z.string()).min(1).readonly(),
});

export type Page = Readonly<z.infer<typeof schema>>;

const pageOf = (preset: Preset, rank: number, id: string = preset): Page => ({
  id,
  preset,
  rank,
  ...PRESETS[preset],
});
const AT_FIRST = (['standard', 'tour', 'laps'] as const).map((preset, rank) => pageOf(preset, rank));

/** Record's pages of figures. There is always one. */
export interface Pages {
  /** The same array until a page changes. */
  readonly list: () => readonly Page[];
  add(preset: Preset): Promise<void>;
  change(id: string, patch: Partial<Pick<Page, 'hasMap' | 'fields'>>): Promise<void>;
  move(id: string, by: -1 | 1): Promise<void>;
  remove(id: string): Promise<void>;
  reset(): Promise<void>;
}

export function withSwapped<Item>(items: readonly Item[], a: Item, b: Item): Item[] {
  return items.map((item) => (item === a ? b : item === b ? a : item));
}

export function openPages(settings: Settings): Pages {
  const shelf = openShelf<Page>(settings, 'pages', schema);
  let seen: Record<'shelved' | 'ranked', readonly Page[]> = { shelved: [], ranked: [] };

  function list(): readonly Page[] {
    const shelved = shelf.list();
    if (shelved.length === 0) return AT_FIRST;
    if (shelved !== seen.shelved) seen = { shelved, ranked: [...shelved].sort((a, b) => a.rank - b.rank) };
    return seen.ranked;
  }

  /** Writes what differs from the shelf, which at the rider's first change is every page. */
  async function arrange(pages: readonly Page[]): Promise<void> {
    const ranked = pages.map((page, rank) => (page.rank === rank ? page : { ...page, rank }));
    const gone = shelf.list().filter(({ id }) => !pages.some((page) => page.id === id));
    await shelf.put(ranked.filter((page) => page !== shelf.find(page.id)));
    await shelf.remove(gone.map(({ id }) => id));
  }

  return {
    list,
    add(preset) {
      const pages = list();
      let copy = 1;
      while (pages.some(({ id }) => id === `${preset}-${copy}`)) copy++;
      return arrange([...pages, pageOf(preset, pages.length, `${preset}-${copy}`)]);
    },
    change: (id, patch) => arrange(list().map((page) => (page.id === id ? { ...page, ...patch } : page))),
    move(id, by) {
      const pages = list();
      const index = pages.findIndex((page) => page.id === id);
      return arrange(withSwapped(pages, pages[index], pages[index + by] ?? pages[index]));
    },
    remove: (id) => arrange(list().filter((page) => page.id !== id)),
    reset: () => arrange([]),
  };
}
