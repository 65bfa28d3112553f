import { GLYPHS_PER_RANGE } from '@bike/core/tiles/letters';
import { problemOf } from '../errors.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { FONT_STACKS, glyphPath, SPRITE_BASE, SPRITE_ENDINGS } from './layout.ts';
import type { Asking } from './provider.ts';
import type { Source } from './source.ts';
import type { Store } from './store.ts';

const LETTERS = 0x10000;
const NOTHING = new Uint8Array();

/** Like `Promise.all`, but nothing is still running when it rejects. */
export async function allEnded(works: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(works);
  await Promise.all(works);
}

/** What all areas share: icons, and letters as labels need them. */
export interface Lettering {
  storeSprites(): Promise<void>;
  storeGlyphs(ranges: Iterable<number>): Promise<void>;
}

export function createLettering(store: Store, source: Source, asking: Asking): Lettering {
  const byRange = new Map<number, Promise<void>>();

  async function storeOnce(path: string, fetchBytes: () => Promise<Uint8Array>): Promise<void> {
    if ((await store.sizeOf(path)) === 0) await store.write(path, await fetchBytes());
  }

  const glyphsOrNothing = (stack: string, range: number): Promise<Uint8Array> =>
    source.glyphs(stack, range, asking).catch((error: unknown) => {
      if (problemOf(error).code !== 'map-not-found') throw error;
      return NOTHING;
    });

  function storeRange(range: number): Promise<void> {
    const storing =
      byRange.get(range) ??
      allEnded(
        FONT_STACKS.map((stack) => storeOnce(glyphPath(stack, range), () => glyphsOrNothing(stack, range))),
      );
    byRange.set(range, storing);
    return storing;
  }

  return {
    storeGlyphs: (ranges) => allEnded([...ranges].map(storeRange)),
    storeSprites: () =>
      allEnded(
        SPRITE_ENDINGS.map((ending) => storeOnce(SPRITE_BASE + ending, () => source.sprite(ending, asking))),
      ),
  };
}

/** MapLibre on a phone draws no tile while it waits for a glyph range that is not there. */
export async function fillMissingGlyphs(store: Store, job: Job): Promise<void> {
  const pace = pacer(job);
  for (const stack of FONT_STACKS) {
    const folder = `fonts/${stack}`;
    const present = new Set((await store.list(folder)).map((name) => `${folder}/${name}`));
    for (let range = 0; range < LETTERS; range += GLYPHS_PER_RANGE) {
      if (!present.has(glyphPath(stack, range))) await store.write(glyphPath(stack, range), NOTHING);
      await pace();
    }
  }
}
