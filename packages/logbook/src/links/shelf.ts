import { z } from 'zod';
import { SHELF_KEY_PREFIX } from '../settings/entries.ts';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { Shelf } from '../settings/shelves.ts';

const LINKS_SHELF = 'links';
export const LINK_KEY_PREFIX = `${SHELF_KEY_PREFIX}${LINKS_SHELF}/`;

/** What the rider chose to show. With it, any of their devices can make the link's content again. */
const choiceSchema = z.object({
  showsEnds: z.boolean(),
  stayIds: z.array(z.number()).readonly(),
  photoIds: z.array(z.string()).readonly(),
});

const keptLinkSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(['ride', 'tour']),
  subjectId: z.string(),
  /** The trips that it showed before repairs replaced them. */
  formerIds: z.array(z.string()).readonly().default([]),
  title: z.string(),
  createdAtMs: z.number(),
  expiresAtMs: z.number().nullable(),
  choice: choiceSchema,
  /** Until the server has confirmed it. Then the link leaves the shelf. */
  isRevoked: z.boolean(),
});

export type LinkChoice = z.output<typeof choiceSchema>;
export type KeptLink = z.output<typeof keptLinkSchema>;

export const openLinkShelf = (settings: Settings): Shelf<KeptLink> =>
  openShelf(settings, LINKS_SHELF, keptLinkSchema);

export const isRevocation = (value: unknown): boolean =>
  keptLinkSchema.safeParse(value).data?.isRevoked ?? false;
